import {affordableMinutes, talkRefusal} from './rules/talk.js';

const toTime = ms => ms && new Date(ms).toISOString();

export const planView = plan => ({
  userId: plan.userId,
  kind: plan.kind,
  trialEndsAt: toTime(plan.trialEndsAt),
  creditCents: plan.creditCents,
  includedMinutesLeft: plan.includedMinutesLeft,
  packMinutes: plan.packMinutes,
  periodEnd: toTime(plan.periodEnd),
  paidThrough: toTime(plan.paidPeriodEnds.at(-1) ?? plan.periodEnd),
  storeProductId: plan.storeProductId,
  affordableMinutes: affordableMinutes(plan),
  refusal: talkRefusal(plan)?.code ?? null,
  waitingProducts: plan.waitingProducts,
});

const minutesOf = entry =>
  entry.type === 'talk'
    ? entry.billedMinutes
    : Math.abs(entry.includedChange + entry.packChange) || null;

export const entryView = entry => ({
  ...entry,
  at: entry.at.toISOString(),
  minutes: minutesOf(entry),
  amountCents: Math.abs(entry.creditChange),
  call: entry.direction && {
    remoteE164: entry.remoteE164,
    direction: entry.direction,
    startedAt: entry.startedAt.toISOString(),
    talkSec: entry.talkSec,
  },
});
