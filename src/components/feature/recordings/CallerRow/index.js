import {View} from 'react-native';
import {formatNumber} from '#contract';
import {useDates} from '../../../../hooks/useClock';
import {useGoTo} from '../../../../hooks/useGoTo';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {callerParam} from '../../../../utils/archive/callerGroups';
import {countOf} from '../../../../utils/archive/wording';
import {AppText, Avatar, Card, Icon} from '../../../common';
import {styles} from './style';

export function CallerRow({group: {name, numbers, count, lastAt}}) {
  const {formatClockOrDay} = useDates();
  const goTo = useGoTo();
  return (
    <Card
      onPress={() =>
        goTo(ROUTES.RecordingGroup, {caller: callerParam(numbers[0])})
      }
      style={styles.card}>
      <Avatar name={name} size={40} />
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={1}>
          {name ?? formatNumber(numbers[0])}
        </AppText>
        <AppText variant="caption" tone="muted">
          <AppText tone="highlight">{countOf(count, 'recording')}</AppText>
          {` · ${formatClockOrDay(lastAt)}`}
        </AppText>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Card>
  );
}
