import {View} from 'react-native';
import {formatNumber} from '#contract';
import {useShort} from '../../../../hooks/useShort';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useCallClock} from '../../../../hooks/useCallClock';
import {alertsFor, statusOf} from '../../../../utils/callWords';
import {AppText, Banner} from '../../../common';
import {styles} from './style';

const LONG_NAME = 18;

/** Who is on the line, for how long, and anything that has gone wrong. */
export function CallStatus({call, name}) {
  const short = useShort();
  const elapsedSec = useCallClock(call);
  const alerts = call.phase === 'ended' ? [] : alertsFor(call, elapsedSec);
  const number = formatNumber(call.remoteE164);
  useAnnouncement(alerts[0]?.title);

  return (
    <View style={styles.status}>
      <AppText
        heading
        center
        aria-level={1}
        variant={short || name?.length > LONG_NAME ? 'title' : 'display'}
        numberOfLines={short ? 2 : 3}>
        {name ?? number}
      </AppText>
      {name && !call.connectedAt && (
        <AppText center tone="highlight">
          {number}
        </AppText>
      )}
      <AppText center variant="lead" weight="regular" style={styles.clock}>
        {statusOf(call, elapsedSec)}
      </AppText>
      {alerts.map(alert => (
        <Banner key={alert.title} {...alert} />
      ))}
    </View>
  );
}
