import {z} from 'zod';
import {toE164} from './phoneNumbers.js';
import {countCharacters} from './text.js';

export const idField = z.guid();
export const timeField = z.iso.datetime({offset: true});
export const countField = z.number().int().nonnegative();
export const cursorField = z.string().max(200);

const E164 = /^\+[1-9]\d{6,14}$/;
const NOT_A_NUMBER = 'Write the number like +14165550123.';

export const e164Field = z.string().regex(E164, NOT_A_NUMBER);

/** A number as an address book has it. One in E.164 skips the slow parser. */
export const savedNumberField = z
  .string()
  .max(40, {abort: true})
  .overwrite(text => (E164.test(text) ? text : (toE164(text) ?? text)))
  .regex(E164, NOT_A_NUMBER);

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

// Half an emoji has no UTF-8 form, and the embedded database fails on some.
const wellFormed = text => text.replace(/\p{Cs}/gu, '\ufffd');

/** Trimmed text of at most `limit` characters as people see them. */
export function textField(limit) {
  const error = `Use at most ${limit} characters.`;
  return z
    .string()
    .trim()
    .max(limit * UNITS_PER_CHARACTER, {error, abort: true})
    .overwrite(wellFormed)
    .refine(text => countCharacters(text) <= limit, error)
    .refine(text => !text.includes('\0'), 'Remove the null character.');
}
