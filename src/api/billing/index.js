import {request} from '../client';
import {queryKeys} from '../queryKeys';

export const usageQuery = {
  queryKey: [...queryKeys.plan, 'usage'],
  queryFn: ({pageParam, signal}) =>
    request('readPlan', {query: {cursor: pageParam}, signal}),
  initialPageParam: '',
  getNextPageParam: page => page.nextCursor,
  select: ({pages}) => pages.flatMap(page => page.usage),
  meta: {persist: true},
};

/** The store's price for each product that it sells, by product id. */
export const pricesQuery = billingService => ({
  queryKey: ['prices'],
  async queryFn() {
    const onSale = (await billingService.getProducts()).filter(
      ({status}) => status === 'ok',
    );
    if (onSale.length === 0) {
      throw new Error('The store has nothing on sale.');
    }
    return Object.fromEntries(
      onSale.map(({productId, price}) => [productId, price]),
    );
  },
  enabled: Boolean(billingService),
});

export const quotePurchase = productId =>
  request('quotePurchase', {body: {productId}});
export const confirmForfeit = body => request('confirmForfeit', {body});

/** The plan itself arrives with the account. */
export const reloadPlan = queryClient =>
  Promise.all(
    [queryKeys.plan, queryKeys.account].map(queryKey =>
      queryClient.invalidateQueries({queryKey}),
    ),
  );
