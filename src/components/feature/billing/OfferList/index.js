import {useQuery} from '@tanstack/react-query';
import {pricesQuery} from '../../../../api/billing';
import {useCheckout} from '../../../../hooks/useCheckout';
import {useOnline} from '../../../../hooks/useOnline';
import {usePlan} from '../../../../hooks/usePlan';
import {useServices} from '../../../../hooks/useServices';
import {useSheet} from '../../../../hooks/useSheet';
import {
  describeProduct,
  hasWaiting,
  OFFERS,
  productsOfKind,
} from '../../../../utils/offers';
import {Banner} from '../../../common';
import {OfferCard} from '../OfferCard';

/** The store's products of these `kinds`. When `folded`, a kind's sizes share one card. */
export function OfferList({kinds, folded, onBought}) {
  const {billingService} = useServices();
  const {
    data: prices,
    isError,
    isLoading,
    refetch,
  } = useQuery(pricesQuery(billingService));
  const plan = usePlan();
  const checkout = useCheckout();
  const openSheet = useSheet();
  const disabled = !useOnline() || !prices || checkout.isPending;

  if (!billingService) {
    return (
      <Banner
        kind="plain"
        icon="store-off-outline"
        title="Purchases are unavailable here."
        message="This version of Saidso has no store. Whoever runs your Saidso server can give you a plan."
      />
    );
  }
  if (isError && !prices) {
    return (
      <Banner
        kind="plain"
        icon="store-alert-outline"
        title="The store did not answer."
        action={{label: 'Try again', onPress: () => refetch()}}
      />
    );
  }

  function cardsOf(kind) {
    // What is paid for and waiting is not sold again.
    if (hasWaiting(plan, kind)) {
      return [];
    }
    const productIds = productsOfKind(kind).filter(id => !prices || prices[id]);
    const {title, detail, terms} = OFFERS[kind];
    if (folded && productIds.length > 1) {
      const onPress = () =>
        openSheet('offers', {title, message: terms, kinds: [kind]});
      return {
        title,
        detail,
        price: prices?.[productIds[0]],
        isLowest: true,
        busy: isLoading,
        onPress,
      };
    }
    return productIds.map(id => ({
      ...describeProduct(id),
      price: prices?.[id],
      isMonthly: kind === 'subscription',
      busy: isLoading || (checkout.isPending && checkout.variables === id),
      onPress: () =>
        checkout.mutate(id, {onSuccess: bought => bought && onBought?.()}),
    }));
  }

  return (
    <>
      {checkout.error && (
        <Banner
          role="alert"
          kind="danger"
          icon="alert-circle-outline"
          message={checkout.error.message}
        />
      )}
      {kinds.flatMap(cardsOf).map(card => (
        <OfferCard key={card.title} disabled={disabled} {...card} />
      ))}
    </>
  );
}
