import {DateTime} from 'luxon';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const inZone = (ms, zone) => DateTime.fromMillis(ms, {zone});

/** The calendar day, such as `2027-01-07`. */
export const dayOf = (ms, timeZone) => inZone(ms, timeZone).toISODate();

export const nextMidnight = (ms, timeZone) =>
  inZone(ms, timeZone).startOf('day').endOf('day').toMillis() + 1;

export const monthsAfter = (ms, months) =>
  inZone(ms, 'utc').plus({months}).toMillis();
