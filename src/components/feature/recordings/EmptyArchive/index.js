import {useGoTo} from '../../../../hooks/useGoTo';
import {useOnline} from '../../../../hooks/useOnline';
import {useShort} from '../../../../hooks/useShort';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {EmptyState} from '../../../common';
import {styles} from './style';

export function EmptyArchive({view, onClearSearch}) {
  const goTo = useGoTo();
  const online = useOnline();
  const short = useShort();
  const states = {
    recent: {
      icon: 'waveform',
      title: 'No recordings yet — make or receive a call',
      action: {
        label: 'Forwarding Setup',
        onPress: () => goTo(ROUTES.ForwardingSetup),
      },
    },
    tag: {
      icon: 'tag-outline',
      title: 'Nothing is tagged yet',
      message: 'Open a recording and tap “Add tag”.',
    },
    search: {
      icon: 'magnify',
      title: 'No matching recordings',
      message: online
        ? 'Try fewer words, the start of a word, or part of a number.'
        : 'Offline, only the recordings saved here are searched.',
      action: {label: 'Show all recordings', onPress: onClearSearch},
    },
  };
  return (
    <EmptyState
      {...(states[view] ?? states.recent)}
      style={short ? styles.tight : styles.roomy}
    />
  );
}
