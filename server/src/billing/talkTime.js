import {Refusal} from '#contract';
import {findTalkEntry, lockPlan} from './queries.js';
import * as rules from './rules/talk.js';

function allowanceOf(plan, callId) {
  const refusal = rules.talkRefusal(plan, callId);
  if (refusal) {
    throw new Refusal(refusal.code, undefined, {reason: refusal.reason});
  }
  return {affordableMinutes: rules.affordableMinutes(plan, callId)};
}

/** What a call asks of billing, inside the caller's transaction. */
export function createTalkTime(plans) {
  return {
    /** Throws `add_credit` or `subscribe` unless a new call can be paid for. */
    async talkAllowance(trx, userId) {
      const {plan} = await plans.apply(trx, userId);
      return allowanceOf(plan);
    },

    /** The same, and holds the balance. Asked again, it answers the call's new total. */
    async reserveTalk(trx, {userId, callId}) {
      const {plan} = await plans.apply(trx, userId, ledger =>
        rules.reserveTalk(ledger, callId),
      );
      return allowanceOf(plan, callId);
    },

    /** Bills a call once, however often it is asked, and resolves with the minutes. */
    async settleTalk(trx, {userId, callId, talkSec}) {
      const accountExists = await lockPlan(trx, userId);
      if (!accountExists) {
        return 0;
      }
      const settled = await findTalkEntry(trx, callId);
      const {result} = await plans.apply(trx, userId, ledger =>
        rules.settleTalk(ledger, {callId, talkSec: settled ? 0 : talkSec}),
      );
      return settled?.billedMinutes ?? result;
    },
  };
}
