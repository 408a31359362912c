import moment from 'moment';
import {z} from 'zod';

/**
 * @typedef {object} Filters What the user chose; each part may be missing.
 * @property {string} kind A key of `KINDS`.
 * @property {string} tagId
 * @property {string} from The first day, as `2027-01-07`.
 * @property {string} to The last day.
 */

const DAY = 'YYYY-MM-DD';
const SPELLINGS = [
  'YYYY-M-D',
  'M-D-YYYY',
  'D-M-YYYY',
  'MMM-D-YYYY',
  'MMMM-D-YYYY',
  'D-MMM-YYYY',
  'D-MMMM-YYYY',
];
const HOW_TO_WRITE = 'Write it like 2027-01-31 or Jan 31, 2027.';

export const KINDS = {
  inbound: {label: 'Incoming', filter: {direction: 'inbound'}},
  outbound: {label: 'Outgoing', filter: {direction: 'outbound'}},
  voicemail: {label: 'Voicemail', filter: {voicemail: true}},
};

const lastDays = (label, count) => ({
  label,
  from: moment()
    .subtract(count - 1, 'days')
    .format(DAY),
});

export const recentPeriods = () => [
  lastDays('Today', 1),
  lastDays('Last 7 days', 7),
  lastDays('Last 30 days', 30),
];

/** Every day that `text` could mean: 3/4/2027 is March in the US and April in Canada. */
function daysMeant(text) {
  const parts = text
    .normalize('NFKC')
    .replace(/(\d)(st|nd|rd|th)\b/gi, '$1')
    .replace(/\bsept\b/i, 'sep')
    .replace(/[\s,./–-]+/g, '-')
    .replace(/\b0(?=\d\b)/g, '');
  const days = SPELLINGS.map(spelling => moment(parts, spelling, true))
    .filter(day => day.isValid())
    .map(day => day.format(DAY));
  return [...new Set(days)];
}

const dayField = z
  .string()
  .trim()
  .refine(text => !text || daysMeant(text).length > 0, HOW_TO_WRITE)
  .refine(
    text => daysMeant(text).length < 2,
    `Either number could be the month. ${HOW_TO_WRITE}`,
  )
  .transform(text => text && daysMeant(text)[0]);

export const filtersForm = z
  .object({kind: z.string(), tagId: z.string(), from: dayField, to: dayField})
  .refine(({from, to}) => !to || from <= to, {
    path: ['to'],
    error: 'This is before the first day.',
  });

export const NO_FILTERS = {kind: '', tagId: '', from: '', to: ''};

/** The server's form of `Filters`, with days bounded in the device's time zone. */
export const toSearchFilters = ({kind, tagId, from, to}) => ({
  ...KINDS[kind]?.filter,
  ...(tagId && {tagId}),
  ...(from && {from: moment(from, DAY).toISOString()}),
  ...(to && {before: moment(to, DAY).add(1, 'day').toISOString()}),
});

export function describePeriod({from, to}) {
  const [first, last] = [from, to].map(day => moment(day, DAY).format('ll'));
  if (!to) {
    const recent = recentPeriods().find(period => period.from === from);
    return recent?.label ?? (from && `Since ${first}`);
  }
  if (!from) {
    return `Until ${last}`;
  }
  return from === to ? first : `${first} – ${last}`;
}
