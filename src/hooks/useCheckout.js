import {useMutation, useQueryClient} from '@tanstack/react-query';
import {CATALOGUE, describeAmount} from '#contract';
import {accountQuery} from '../api/account';
import {quotePurchase} from '../api/billing';
import {hasWaiting} from '../utils/offers';
import {usePlan} from './usePlan';
import {useServices} from './useServices';
import {useSheet} from './useSheet';
import {useToast} from './useToast';

const NOT_SELLING =
  'This server does not take purchases. Ask its operator for a plan.';
const UNFINISHED =
  'The purchase did not finish. If you were charged, Restore purchases will add it.';

const PACK_WITHOUT_PLAN = {
  title: 'Packs need the monthly plan',
  message:
    'These minutes never expire, but you cannot use them until you subscribe.',
  confirmLabel: 'Buy anyway',
};

function describeResult(product, plan) {
  if (hasWaiting(plan, product.kind)) {
    return 'Your purchase is kept until you confirm the switch';
  }
  return product.kind === 'subscription'
    ? 'You are on the monthly plan'
    : `${describeAmount(product)} added`;
}

/** A mutation that takes a product through confirmation and the store. Its result is whether it was bought. */
export function useCheckout() {
  const {billingService} = useServices();
  const queryClient = useQueryClient();
  const plan = usePlan();
  const openSheet = useSheet();
  const {showToast} = useToast();

  async function isAgreed(productId) {
    const {forfeit, takesPurchases} = await quotePurchase(productId);
    if (!takesPurchases) {
      throw new Error(NOT_SELLING);
    }
    if (forfeit) {
      return openSheet('forfeit', {title: 'Switch plans?', productId, forfeit});
    }
    const isUnusable =
      CATALOGUE[productId].kind === 'pack' && plan?.kind !== 'subscription';
    return !isUnusable || openSheet('confirm', PACK_WITHOUT_PLAN);
  }

  async function buy(productId) {
    if (!(await isAgreed(productId))) {
      return false;
    }
    const {status} = await billingService.purchase(productId);
    if (status === 'error') {
      throw new Error(UNFINISHED);
    }
    if (status === 'ok') {
      const account = queryClient.getQueryData(accountQuery.queryKey);
      showToast(describeResult(CATALOGUE[productId], account?.plan));
    }
    return status === 'ok';
  }

  return useMutation({mutationFn: buy});
}
