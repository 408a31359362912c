import {useGoTo} from '../../../../hooks/useGoTo';
import {usePlan} from '../../../../hooks/usePlan';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {describeBalance} from '../../../../utils/planWords';
import {Chip} from '../../../common';

export function BalancePill({style}) {
  const plan = usePlan();
  const goTo = useGoTo();
  if (!plan) {
    return null;
  }
  return (
    <Chip
      selected
      label={plan.kind === 'none' ? 'No plan' : `${describeBalance(plan)} left`}
      accessibilityHint="Opens Plan & Balance"
      onPress={() => goTo(ROUTES.Plan)}
      style={style}
    />
  );
}
