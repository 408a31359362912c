import {RATES} from '#contract';
import {DAY_MS, monthsAfter} from '../../calendar.js';
import {forfeit, post} from './plan.js';

function startPeriod(ledger, {at, end}) {
  const {plan} = ledger;
  forfeit(ledger, 'period_ended', at);
  plan.periodEnd = end;
  for (const reservation of plan.reservations) {
    reservation.mayUsePacks = true;
  }
  post(ledger, {
    type: 'purchase',
    productId: plan.storeProductId,
    at,
    includedChange: RATES.includedMinutes,
  });
}

/**
 * Each paid period is served in turn, so one that is paid early takes nothing
 * from the current one. It runs to the store's date, or else for a month.
 */
export function addPaidPeriod(ledger, {productId, expiresAt}) {
  const {plan, now} = ledger;
  const start = Math.max(
    now,
    plan.paidPeriodEnds.at(-1) ?? plan.periodEnd ?? 0,
  );
  const end = expiresAt > start ? expiresAt : monthsAfter(start, 1);
  plan.storeProductId = productId;
  if (start > now) {
    plan.paidPeriodEnds.push(end);
  } else {
    startPeriod(ledger, {at: now, end});
  }
}

/** When the trial ends, the next paid period begins or the subscription lapses. */
export function nextTurnAt(plan) {
  if (plan.kind === 'subscription') {
    const isRenewed = plan.paidPeriodEnds.length > 0;
    return plan.periodEnd + (isRenewed ? 0 : RATES.graceDays * DAY_MS);
  }
  return plan.kind === 'trial' ? plan.trialEndsAt : null;
}

export function settlePeriods(ledger) {
  const {plan, now} = ledger;
  for (let at; (at = nextTurnAt(plan)) !== null && at <= now;) {
    if (plan.paidPeriodEnds.length > 0) {
      startPeriod(ledger, {at, end: plan.paidPeriodEnds.shift()});
    } else {
      forfeit(
        ledger,
        plan.kind === 'trial' ? 'trial_ended' : 'period_ended',
        at,
      );
      Object.assign(plan, {kind: 'none', storeProductId: null, idleSince: at});
    }
  }
}
