import moment from 'moment';
import {describeAmount, formatCents, RATES} from '#contract';

const LOW_MINUTES = 5;

export const formatDate = time =>
  moment(time).format(moment().isSame(time, 'year') ? 'MMM D' : 'll');

const minutesText = minutes => describeAmount({minutes});

/** `18 min`, `$4.85`. */
export const describeBalance = plan =>
  plan.kind === 'prepaid'
    ? formatCents(plan.creditCents)
    : `${plan.affordableMinutes} min`;

function subscriptionStatus({periodEnd}, now) {
  return moment(periodEnd).isAfter(now)
    ? `period ends ${formatDate(periodEnd)}`
    : 'waiting for renewal';
}

function lapsedStatus({periodEnd, trialEndsAt}) {
  if (periodEnd) {
    return `subscription ended ${formatDate(periodEnd)}`;
  }
  return trialEndsAt
    ? `trial ended ${formatDate(trialEndsAt)}`
    : 'trial already used';
}

const allowance = (plan, total, name) => ({
  share: plan.includedMinutesLeft / total,
  detail: `${plan.includedMinutesLeft} of ${total} ${name}`,
});

const SUMMARIES = {
  trial: plan => ({
    status: `Free trial · ends ${formatDate(plan.trialEndsAt)}`,
    ...allowance(plan, RATES.trialMinutes, 'trial minutes'),
  }),
  subscription: (plan, now) => ({
    status: `Monthly plan · ${subscriptionStatus(plan, now)}`,
    ...allowance(plan, RATES.includedMinutes, 'included'),
    packs: plan.packMinutes > 0 && `${plan.packMinutes} from packs`,
    paidAhead:
      plan.paidThrough !== plan.periodEnd &&
      `Paid through ${formatDate(plan.paidThrough)}`,
  }),
  prepaid: plan => ({
    status: 'Pay as you go · credit never expires',
    amount: formatCents(plan.creditCents),
    unit: 'credit left',
    detail:
      plan.creditCents > 0 &&
      `Enough for ${minutesText(plan.affordableMinutes)} of talk`,
  }),
  none: plan => ({status: `No plan · ${lapsedStatus(plan)}`}),
};

/** What the balance card says. `share` is how much of an allowance is left. */
export function summarisePlan(plan, now) {
  const {detail, packs, paidAhead, ...summary} = {
    amount: String(plan.affordableMinutes),
    unit: plan.affordableMinutes === 1 ? 'minute left' : 'minutes left',
    packs:
      plan.packMinutes > 0 &&
      `${minutesText(plan.packMinutes)} from packs, kept until you subscribe`,
    ...SUMMARIES[plan.kind](plan, now),
  };
  return {...summary, notes: [detail, packs, paidAhead].filter(Boolean)};
}

/** Why no call can be paid for. */
export function whyEmpty({kind, periodEnd, trialEndsAt}) {
  if (kind === 'none' && !periodEnd) {
    return trialEndsAt
      ? 'Your trial has ended.'
      : 'This number has had its trial.';
  }
  return {
    none: 'Your subscription has ended.',
    trial: 'Your trial minutes are used up.',
    prepaid: 'Your credit is used up.',
    subscription: 'Your minutes are used up.',
  }[kind];
}

/** `stopsCalls` is true when forwarded calls no longer ring, or soon will not. */
export function warningFor(plan, now) {
  const trialEnd = plan.kind === 'trial' && moment(plan.trialEndsAt);
  // Offline, the saved plan still says "trial" after its end.
  const isTrialOver = trialEnd && trialEnd.isBefore(now);
  if (plan.refusal || isTrialOver) {
    return {
      title: whyEmpty(isTrialOver ? {...plan, kind: 'none'} : plan),
      message: 'Forwarded calls go to voicemail, and you cannot call out.',
      stopsCalls: true,
    };
  }
  if (trialEnd && trialEnd.diff(now, 'hours') < 24) {
    const day = trialEnd.isAfter(now, 'day') ? 'tomorrow' : 'today';
    return {
      title: `Your trial ends ${day} at ${trialEnd.format('LT')}.`,
      message: 'After that, forwarded calls go to voicemail.',
      stopsCalls: true,
    };
  }
  if (plan.affordableMinutes <= LOW_MINUTES) {
    return {
      title: `Only ${minutesText(plan.affordableMinutes)} left.`,
      message: 'A call ends when your balance runs out.',
      stopsCalls: false,
    };
  }
  return null;
}
