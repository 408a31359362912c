import {RATES} from '#contract';
import {DAY_MS} from '../../calendar.js';

/**
 * The rules in this folder write to a ledger and to nothing else. They read no
 * clock or database. Times are milliseconds since 1970.
 *
 * @typedef {object} Ledger
 * @property {object} plan
 * @property {object[]} entries What the rules have added to the usage log.
 * @property {number} now
 * @property {string} timeZone
 */

export const emptyPlan = now => ({
  kind: 'none',
  creditCents: 0,
  // Also holds the trial's minutes.
  includedMinutesLeft: 0,
  packMinutes: 0,
  trialEndsAt: null,
  periodEnd: null,
  storeProductId: null,
  // Since when the account has had no plan, or no credit on a prepaid one.
  idleSince: now,
  // The next midnight, while the recorder line is on.
  nextFeeAt: null,
  lastFeeDay: null,
  // Recorder days whose fee waits for a running call to be settled.
  owedDays: [],
  // The ends of periods that are paid for and have not begun.
  paidPeriodEnds: [],
  // Paid for, and granted once the user agrees to what they would forfeit.
  waitingProducts: [],
  // Calls that are not settled, oldest first.
  reservations: [],
  consent: null,
  entryCount: 0,
});

/** The only way in which a balance changes, so the log always explains it. */
export function post({plan, entries, now}, entry) {
  const {
    at = now,
    creditChange = 0,
    includedChange = 0,
    packChange = 0,
  } = entry;
  plan.creditCents += creditChange;
  plan.includedMinutesLeft += includedChange;
  plan.packMinutes += packChange;
  plan.entryCount += 1;
  if (plan.kind === 'prepaid' && creditChange !== 0) {
    plan.idleSince = plan.creditCents === 0 ? at : null;
  }
  entries.push({...entry, at, position: plan.entryCount});
}

export const minutesFor = cents => Math.floor(cents / RATES.talkCentsPerMinute);

/** Takes all credit and included minutes. A call begun on them can still use them. */
export function forfeit(ledger, reason, at) {
  const {creditCents, includedMinutesLeft, reservations} = ledger.plan;
  if (creditCents === 0 && includedMinutesLeft === 0) {
    return;
  }
  for (const reservation of reservations) {
    reservation.coveredMinutes += includedMinutesLeft + minutesFor(creditCents);
  }
  post(ledger, {
    type: 'forfeit',
    reason,
    at,
    creditChange: -creditCents,
    includedChange: -includedMinutesLeft,
  });
}

export function startTrial(ledger) {
  Object.assign(ledger.plan, {
    kind: 'trial',
    trialEndsAt: ledger.now + RATES.trialDays * DAY_MS,
    idleSince: null,
  });
  post(ledger, {
    type: 'purchase',
    productId: 'trial',
    includedChange: RATES.trialMinutes,
  });
}
