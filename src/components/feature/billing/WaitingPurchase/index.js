import {useMutation, useQueryClient} from '@tanstack/react-query';
import {CATALOGUE} from '#contract';
import {quotePurchase, reloadPlan} from '../../../../api/billing';
import {useSheet} from '../../../../hooks/useSheet';
import {useToast} from '../../../../hooks/useToast';
import {Banner} from '../../../common';

const WORDS = {
  subscription: {
    title: 'A paid month is waiting.',
    message:
      'It starts when your balance runs out, or when you switch. Only the store can stop further renewals.',
  },
  credit: {
    title: 'Paid credit is waiting.',
    message: 'You get it when your current plan ends, or when you switch.',
  },
};

/** A purchase that the server keeps because granting it would forfeit something. */
export function WaitingPurchase({productId}) {
  const queryClient = useQueryClient();
  const openSheet = useSheet();
  const {showError} = useToast();
  const switchNow = useMutation({
    async mutationFn() {
      const {forfeit} = await quotePurchase(productId);
      return forfeit
        ? openSheet('forfeit', {
            title: 'Switch now?',
            productId,
            forfeit,
            isPaid: true,
          })
        : reloadPlan(queryClient);
    },
    onError: showError,
  });
  return (
    <Banner
      icon="wallet-plus-outline"
      {...WORDS[CATALOGUE[productId].kind]}
      action={{
        label: 'Switch now',
        busy: switchNow.isPending,
        onPress: () => switchNow.mutate(),
      }}
    />
  );
}
