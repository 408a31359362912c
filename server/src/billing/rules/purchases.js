import {CATALOGUE} from '#contract';
import {HOUR_MS} from '../../calendar.js';
import {addPaidPeriod} from './periods.js';
import {forfeit, post} from './plan.js';

// Time enough to get through the store's own screens.
const CONSENT_MS = HOUR_MS;
const PLAN_KINDS = {credit: 'prepaid', subscription: 'subscription'};

const kindAfter = (plan, productId) =>
  PLAN_KINDS[CATALOGUE[productId].kind] ?? plan.kind;

/** What the user must agree to lose for this product, or null. */
export function lossFrom(plan, productId) {
  const loss = {cents: plan.creditCents, minutes: plan.includedMinutesLeft};
  // Leaving a subscription also ends its period, even with no minutes left.
  const losesSomething =
    loss.cents > 0 || loss.minutes > 0 || plan.kind === 'subscription';
  return kindAfter(plan, productId) !== plan.kind && losesSomething
    ? loss
    : null;
}

export const isWithin = (loss, agreed) =>
  loss.cents <= agreed.cents && loss.minutes <= agreed.minutes;

function mayGrant({plan, now}, productId) {
  const loss = lossFrom(plan, productId);
  const {consent} = plan;
  return (
    !loss ||
    (consent?.productId === productId &&
      consent.until > now &&
      isWithin(loss, consent))
  );
}

function switchTo(ledger, kind) {
  const {plan} = ledger;
  forfeit(ledger, 'switch');
  const unservedPeriods = plan.paidPeriodEnds.map(() => plan.storeProductId);
  Object.assign(plan, {
    kind,
    trialEndsAt: null,
    periodEnd: null,
    storeProductId: null,
    idleSince: null,
    consent: null,
    owedDays: [],
    paidPeriodEnds: [],
    waitingProducts: [...plan.waitingProducts, ...unservedPeriods],
  });
}

function grant(ledger, purchase) {
  const {productId} = purchase;
  const kind = kindAfter(ledger.plan, productId);
  if (kind !== ledger.plan.kind) {
    switchTo(ledger, kind);
  }
  const product = CATALOGUE[productId];
  if (product.kind === 'subscription') {
    addPaidPeriod(ledger, purchase);
  } else {
    post(ledger, {
      type: 'purchase',
      productId,
      creditChange: product.cents,
      packChange: product.minutes,
    });
  }
}

/** Takes a purchase that has not been seen before, and returns what became of it. */
export function receivePurchase(ledger, {productId, quantity = 1, expiresAt}) {
  if (expiresAt && expiresAt <= ledger.now) {
    return 'expired';
  }
  const items = Array(quantity).fill(productId);
  if (!mayGrant(ledger, productId)) {
    ledger.plan.waitingProducts.push(...items);
    return 'waiting';
  }
  items.forEach(() => grant(ledger, {productId, expiresAt}));
  return 'granted';
}

export function agreeToLose({plan, now}, {productId, cents, minutes}) {
  plan.consent = {productId, cents, minutes, until: now + CONSENT_MS};
}

/** Grants the waiting purchases that are now agreed to, or no longer cost anything. */
export function settleWaiting(ledger) {
  for (const productId of [...ledger.plan.waitingProducts]) {
    if (mayGrant(ledger, productId)) {
      const {waitingProducts} = ledger.plan;
      waitingProducts.splice(waitingProducts.indexOf(productId), 1);
      grant(ledger, {productId});
      // The switch may have freed one that was passed over.
      return settleWaiting(ledger);
    }
  }
}
