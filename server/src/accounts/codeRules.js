import {DAY_MS, HOUR_MS, MINUTE_MS} from '../calendar.js';

export const CODE_MINUTES = 10;
export const RESEND_AFTER_SEC = 30;
const MAX_TRIES = 5;

// Per number and channel. A code that was used counts against none of these.
const UNUSED_CODE_LIMITS = [
  {max: 1, withinMs: RESEND_AFTER_SEC * 1000},
  {max: 5, withinMs: HOUR_MS},
  {max: 10, withinMs: DAY_MS},
];

/** `codes` are newest first, here and below. */
function waitUnder({max, withinMs}, codes, now) {
  const oldestCounted = codes[max - 1];
  return oldestCounted ? withinMs - (now - oldestCounted.sentAt) : 0;
}

/** Seconds until another code may be sent; 0 if it may be now. */
export function secondsToWait(
  {toSubject, fromRequester, fromServer},
  settings,
  now,
) {
  const unused = toSubject.filter(code => !code.used);
  const hourly = (max, codes) =>
    waitUnder({max, withinMs: HOUR_MS}, codes, now);
  const waitMs = Math.max(
    0,
    ...UNUSED_CODE_LIMITS.map(limit => waitUnder(limit, unused, now)),
    hourly(settings.codesPerAddressHour, fromRequester),
    hourly(settings.codesPerServerHour, fromServer),
  );
  return Math.ceil(waitMs / 1000);
}

/** The codes that can still be entered: at most the newest of each channel. */
export const liveCodes = (codes, now) =>
  codes.filter(
    code =>
      code === codes.find(({channel}) => channel === code.channel) &&
      !code.used &&
      code.tries < MAX_TRIES &&
      now - code.sentAt < CODE_MINUTES * MINUTE_MS,
  );

/** Such as "in 25 seconds". */
export function describeWait(seconds) {
  const words = new Intl.RelativeTimeFormat('en');
  const minutes = Math.ceil(seconds / 60);
  if (minutes > 90) {
    return words.format(Math.ceil(minutes / 60), 'hour');
  }
  return seconds > 90
    ? words.format(minutes, 'minute')
    : words.format(seconds, 'second');
}
