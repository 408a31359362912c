import {z} from 'zod';
import {countCharacters} from './text.js';

export const idField = z.guid();
export const timeField = z.iso.datetime({offset: true});
export const countField = z.number().int().nonnegative();
export const cursorField = z.string().max(200);
export const e164Field = z
  .string()
  .regex(/^\+[1-9]\d{6,14}$/, 'Write the number like +14165550123.');

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', {timeZone}));
  } catch {
    return false;
  }
}

export const timeZoneField = z
  .string()
  .max(64)
  .refine(isTimeZone, 'That time zone is unknown.');

// The longest emoji take 15 UTF-16 units.
const UNITS_PER_CHARACTER = 16;

/** Trimmed text of at most `limit` characters as people see them. */
export function textField(limit) {
  const error = `Use at most ${limit} characters.`;
  return z
    .string()
    .trim()
    .max(limit * UNITS_PER_CHARACTER, {error, abort: true})
    .refine(text => countCharacters(text) <= limit, error)
    .refine(text => !text.includes('\0'), 'Remove the null character.');
}
