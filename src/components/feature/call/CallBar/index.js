import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCallerName} from '../../../../hooks/useAddressBook';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useCallClock} from '../../../../hooks/useCallClock';
import {alertsFor, statusOf} from '../../../../utils/callWords';
import {AppText, Icon, Touchable} from '../../../common';
import {styles} from './style';

export function CallBar({call, onPress}) {
  const {top} = useSafeAreaInsets();
  const name = useCallerName(call.remoteE164);
  const elapsedSec = useCallClock(call);
  const [alert] = alertsFor(call, elapsedSec);
  const label = `Return to the call with ${name}`;
  useAnnouncement(alert?.title);

  return (
    <View style={[styles.bar, {paddingTop: top}]}>
      <View style={styles.content}>
        <Touchable
          aria-label={alert ? `${label}. ${alert.title}` : label}
          onPress={onPress}
          style={styles.button}>
          <Icon
            name={alert?.icon ?? 'phone-in-talk'}
            size={20}
            tone={alert ? 'danger' : 'accent'}
          />
          <AppText
            variant="small"
            weight="semibold"
            numberOfLines={alert ? 2 : 1}
            style={styles.name}>
            {alert?.title ?? name}
          </AppText>
          <Icon name="chevron-right" size={20} tone="highlight" />
        </Touchable>
        <AppText variant="small" tone="highlight" style={styles.status}>
          {statusOf(call, elapsedSec)}
        </AppText>
      </View>{' '}
    </View>
  );
}
