import {CATALOGUE, describeAmount, RATES} from '#contract';

export const OFFERS = {
  subscription: {
    title: 'Monthly plan',
    detail: `${RATES.includedMinutes} minutes a month, no recorder fees. Renews until you cancel.`,
  },
  pack: {
    title: 'Talk pack',
    detail: 'Extra minutes, used while you subscribe',
    terms:
      'Pack minutes never expire. They are used after your included minutes, and only while you subscribe.',
  },
  credit: {
    title: 'Pay as you go',
    detail: `${RATES.talkCentsPerMinute}¢ a minute, ${RATES.recorderCentsPerDay}¢ a recorder day`,
    terms: `On credit, calls cost ${RATES.talkCentsPerMinute}¢ a minute, rounded up, and each day with the recorder on costs ${RATES.recorderCentsPerDay}¢. Credit never expires.`,
  },
};

export const offerOf = productId => OFFERS[CATALOGUE[productId].kind];

/** Smallest first. */
export const productsOfKind = kind =>
  Object.keys(CATALOGUE).filter(id => CATALOGUE[id].kind === kind);

export function describeProduct(productId) {
  const product = CATALOGUE[productId];
  if (product.kind === 'subscription') {
    return OFFERS.subscription;
  }
  return {
    title: describeAmount(product),
    detail:
      product.kind === 'credit'
        ? `Up to ${product.cents / RATES.talkCentsPerMinute} minutes of talk`
        : OFFERS.pack.title,
  };
}

export const kindsOnOffer = plan =>
  plan.kind === 'subscription'
    ? ['pack', 'credit']
    : ['subscription', 'credit', 'pack'];

export const hasWaiting = (plan, kind) =>
  plan?.waitingProducts.some(id => CATALOGUE[id].kind === kind);

/** What gets this account more talk time. `code` is the refusal that it met, if any. */
export function remedyFor(plan, code = plan?.refusal) {
  if (code === 'subscribe') {
    return {label: 'Subscribe', kinds: ['subscription']};
  }
  return (
    {
      subscription: {label: 'Add minutes', kinds: ['pack']},
      prepaid: {label: 'Add credit', kinds: ['credit']},
    }[plan?.kind] ?? {label: 'Choose a plan', kinds: ['subscription', 'credit']}
  );
}
