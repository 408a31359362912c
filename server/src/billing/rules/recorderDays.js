import {RATES} from '#contract';
import {dayOf, nextMidnight} from '../../calendar.js';
import {post} from './plan.js';
import {heldUntil} from './talk.js';

const paysFees = plan => plan.kind === 'prepaid' && plan.creditCents > 0;

function chargeDay(ledger, {day, at}) {
  const {plan} = ledger;
  const lastDay = plan.owedDays.at(-1)?.day ?? plan.lastFeeDay ?? '';
  if (!paysFees(plan) || day <= lastDay) {
    return;
  }
  if (heldUntil(ledger)) {
    plan.owedDays.push({day, at});
    return;
  }
  plan.lastFeeDay = day;
  post(ledger, {
    type: 'recorderDay',
    day,
    at,
    creditChange: -Math.min(RATES.recorderCentsPerDay, plan.creditCents),
  });
}

const chargeDayOf = (ledger, at) =>
  chargeDay(ledger, {day: dayOf(at, ledger.timeZone), at});

/** Charges the days that waited for a call, then each midnight that has passed. */
export function settleDays(ledger) {
  const {plan, now, timeZone} = ledger;
  plan.owedDays.splice(0).forEach(owed => chargeDay(ledger, owed));
  while (plan.nextFeeAt !== null && plan.nextFeeAt <= now) {
    chargeDayOf(ledger, plan.nextFeeAt);
    plan.nextFeeAt = nextMidnight(
      paysFees(plan) ? plan.nextFeeAt : now,
      timeZone,
    );
  }
}

/** `staysOn` is whether the line will still be on after midnight. */
export function followRecorder(ledger, {turnedOn, staysOn}) {
  const {plan, now, timeZone} = ledger;
  if (turnedOn) {
    chargeDayOf(ledger, now);
  }
  plan.nextFeeAt = staysOn ? nextMidnight(now, timeZone) : null;
}

export function changeTimeZone(ledger, timeZone) {
  const {plan, now} = ledger;
  const skipsMidnight = dayOf(now, timeZone) > dayOf(now, ledger.timeZone);
  ledger.timeZone = timeZone;
  if (plan.nextFeeAt !== null) {
    followRecorder(ledger, {turnedOn: skipsMidnight, staysOn: true});
  }
}

export function nextChargeAt(ledger) {
  const {plan} = ledger;
  if (plan.owedDays.length > 0) {
    return heldUntil(ledger);
  }
  return paysFees(plan) ? plan.nextFeeAt : null;
}
