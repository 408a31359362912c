import {RATES} from '#contract';
import {HOUR_MS} from '../../calendar.js';
import {minutesFor, post} from './plan.js';

// Longer than any call. After this, a lost node's call no longer delays fees.
const HOLD_MS = 12 * HOUR_MS;

const reservationOf = (plan, callId) =>
  plan.reservations.find(reservation => reservation.callId === callId);

/** The minutes that a call can draw on, in the order in which they are drawn. */
function sourcesFor(plan, callId) {
  const reservation = reservationOf(plan, callId);
  const mayUsePacks = plan.kind === 'subscription' || reservation?.mayUsePacks;
  return [
    reservation?.coveredMinutes ?? 0,
    plan.includedMinutesLeft,
    mayUsePacks ? plan.packMinutes : 0,
    minutesFor(plan.creditCents),
  ];
}

/** How long a new call can last or, with `callId`, that call in all. */
export const affordableMinutes = (plan, callId) =>
  sourcesFor(plan, callId).reduce((sum, minutes) => sum + minutes);

/** Why a call would be refused, or null. */
export function talkRefusal(plan, callId) {
  if (affordableMinutes(plan, callId) > 0) {
    return null;
  }
  const hadOnlyTrial = plan.kind === 'none' && plan.periodEnd === null;
  return {
    code: plan.packMinutes > 0 ? 'subscribe' : 'add_credit',
    reason: hadOnlyTrial ? 'trial_ended' : 'no_balance',
  };
}

/** Until when a running call has first claim on the credit, or null. */
export function heldUntil({plan, now}) {
  const until = plan.reservations.at(-1)?.holdsUntil;
  return until > now ? until : null;
}

export function reserveTalk({plan, now}, callId) {
  if (reservationOf(plan, callId) || talkRefusal(plan)) {
    return;
  }
  for (const superseded of plan.reservations) {
    superseded.holdsUntil = 0;
  }
  plan.reservations.push({
    callId,
    holdsUntil: now + HOLD_MS,
    coveredMinutes: 0,
    mayUsePacks: plan.kind === 'subscription',
  });
}

/** Returns the billed minutes, which are never more than the balance can pay. */
export function settleTalk(ledger, {callId, talkSec}) {
  const {plan} = ledger;
  let unpaid = Math.ceil(talkSec / 60);
  const [covered, included, pack, onCredit] = sourcesFor(plan, callId).map(
    available => {
      const drawn = Math.min(available, unpaid);
      unpaid -= drawn;
      return drawn;
    },
  );
  const billedMinutes = covered + included + pack + onCredit;
  plan.reservations = plan.reservations.filter(
    reservation => reservation.callId !== callId,
  );
  if (talkSec > 0) {
    post(ledger, {
      type: 'talk',
      callId,
      talkSec: Math.ceil(talkSec),
      billedMinutes,
      includedChange: -included,
      packChange: -pack,
      creditChange: -onCredit * RATES.talkCentsPerMinute,
    });
  }
  return billedMinutes;
}
