import {usePlan} from '../../../../hooks/usePlan';
import {usePurchasePrompt} from '../../../../hooks/usePurchasePrompt';
import {useThisMinute} from '../../../../hooks/useClock';
import {remedyFor} from '../../../../utils/offers';
import {warningFor} from '../../../../utils/planWords';
import {Banner} from '../../../common';
import {RecorderOffButton} from '../../recorder/RecorderOffButton';
import {WaitingPurchase} from '../WaitingPurchase';

/** Whatever about the plan needs the user's attention, which is mostly nothing. */
export function BalanceWarning() {
  const plan = usePlan();
  const now = useThisMinute();
  const promptPurchase = usePurchasePrompt();
  if (!plan) {
    return null;
  }
  const warning = warningFor(plan, now);
  const [waitingProduct] = plan.waitingProducts;
  return (
    <>
      {waitingProduct && <WaitingPurchase productId={waitingProduct} />}
      {warning && (
        <Banner
          icon={warning.stopsCalls ? 'alert-outline' : 'timer-sand'}
          title={warning.title}
          message={warning.message}
          action={{
            label: remedyFor(plan).label,
            onPress: () => promptPurchase(),
          }}>
          {warning.stopsCalls && <RecorderOffButton kind="link" />}
        </Banner>
      )}
    </>
  );
}
