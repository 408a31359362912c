import {describeAmount} from '#contract';
import {OFFERS, remedyFor} from '../utils/offers';
import {whyEmpty} from '../utils/planWords';
import {usePlan} from './usePlan';
import {useSheet} from './useSheet';

/**
 * `promptPurchase(refusal)` offers what answers an `add_credit` or `subscribe`
 * refusal or, with none, what suits the plan. Resolves with whether the user bought.
 */
export function usePurchasePrompt() {
  const plan = usePlan();
  const openSheet = useSheet();

  return async refusal => {
    const {label, kinds} = remedyFor(plan, refusal?.code);
    const sentences = [
      plan?.refusal && whyEmpty(plan),
      plan?.refusal === 'subscribe' &&
        `You still have ${describeAmount({minutes: plan.packMinutes})} from packs, for use while you subscribe.`,
      kinds.length > 1 && 'Subscribe, or pay as you go.',
      ...kinds.map(kind => OFFERS[kind].terms),
    ];
    const bought = await openSheet('offers', {
      title: refusal?.message ?? label,
      message: sentences.filter(Boolean).join(' '),
      kinds,
    });
    return Boolean(bought);
  };
}
