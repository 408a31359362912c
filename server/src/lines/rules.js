import {DAY_MS, nextMidnight} from '../calendar.js';

export const IDLE_DAYS = 30;
export const WARNING_DAYS = 7;
const REST_DAYS = 90;

export const daysAfter = (time, days) => new Date(Number(time) + days * DAY_MS);

export const restEnd = now => daysAfter(now, REST_DAYS);

/** The line as it stands at `now`: an unconfirmed "on" ends at midnight. */
export const asOf = (line, now) =>
  line.unconfirmedUntil && line.unconfirmedUntil <= now
    ? {
        ...line,
        state: 'unknown',
        stateChangedAt: line.unconfirmedUntil,
        unconfirmedUntil: null,
      }
    : line;

/** What every change of owner resets. */
export const cleanSlate = now => ({
  state: 'unknown',
  stateChangedAt: now,
  unconfirmedUntil: null,
  testEndsAt: null,
  testDetected: false,
  warnedAt: null,
  formerOwnerHash: null,
  restsUntil: null,
});

export const withState = (line, state, now) => ({
  ...line,
  state,
  stateChangedAt: state === line.state ? line.stateChangedAt : now,
  unconfirmedUntil: null,
});

/** What a call to the line says about its owner's forwarding. */
export function afterCall(line, {owner, divertedFrom, now}) {
  const namesOwner = divertedFrom.includes(owner.phoneE164);
  if (divertedFrom.length > 0 && !namesOwner) {
    return line;
  }
  if (line.testEndsAt > now) {
    return {...withState(line, 'on', now), testDetected: true};
  }
  if (namesOwner) {
    return withState(line, 'on', now);
  }
  // Many carriers send no forwarding header, but neither does a robocall.
  return line.state === 'on'
    ? line
    : {
        ...withState(line, 'on', now),
        unconfirmedUntil: new Date(nextMidnight(now.getTime(), owner.timeZone)),
      };
}

export function statusOf(line, now) {
  if (line.userId) {
    return 'assigned';
  }
  return line.restsUntil > now ? 'resting' : 'free';
}

/** A warning counts only if the account has had no plan since. */
export const standingWarning = ({warnedAt}, idleSince) =>
  idleSince && warnedAt >= idleSince ? warnedAt : null;
