import {nextTurnAt, settlePeriods} from './periods.js';
import {settleWaiting} from './purchases.js';
import {nextChargeAt, settleDays} from './recorderDays.js';

function settleDue(ledger) {
  settlePeriods(ledger);
  settleDays(ledger);
  settleWaiting(ledger);
}

/**
 * Brings a plan up to `now` and applies `rule` to it. Pure: the plan passed in
 * is left as it was.
 *
 * @param {(ledger: import('./plan.js').Ledger) => *} [rule]
 * @returns {{plan: object, entries: object[], result: *}} `result` is the rule's.
 */
export function applyRule({plan, now, timeZone}, rule) {
  const ledger = {plan: structuredClone(plan), entries: [], now, timeZone};
  settleDue(ledger);
  const result = rule?.(ledger);
  settleDue(ledger);
  ledger.plan.dueAt = nextTurnAt(ledger.plan) ?? nextChargeAt(ledger);
  return {plan: ledger.plan, entries: ledger.entries, result};
}
