import {memo} from 'react';
import {View} from 'react-native';
import {formatDuration} from '#contract';
import {useCallerName} from '../../../../hooks/useAddressBook';
import {usePlayer} from '../../../../hooks/usePlayer';
import {useTurnMenu} from '../../../../hooks/useTurnMenu';
import {AppText, Icon} from '../../../common';
import {MarkedText} from '../../recordings/MarkedText';
import {Entry} from '../Entry';
import {styles} from './style';

export const TurnRow = memo(({turn, recording, marked, current}) => {
  const {play} = usePlayer(recording);
  const showMenu = useTurnMenu(recording);
  const callerName = useCallerName(recording.remoteE164);
  const theirs = turn.speaker === 'them';
  const time = formatDuration(turn.startSec);

  return (
    <Entry
      current={current}
      lead={theirs ? callerName : 'You'}
      tone={theirs ? 'highlight' : 'accent'}
      aside={turn.originalText === null ? time : `${time} · Corrected`}
      bookmarked={turn.bookmarked}
      text={marked ? <MarkedText {...marked} /> : turn.text}
      onPress={() => play(turn.startSec)}
      menuLabel={`Options for the turn at ${time}`}
      onMenu={() => showMenu(turn)}
    />
  );
});

export function PauseRow({pause: {startSec, endSec}}) {
  return (
    <View style={styles.pause}>
      <Icon name="pause-circle-outline" size={16} tone="muted" />
      <AppText variant="caption" tone="muted" style={styles.shrinking}>
        {`Recording paused, ${formatDuration(startSec)} to ${formatDuration(endSec)}`}
      </AppText>
    </View>
  );
}
