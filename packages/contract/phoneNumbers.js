import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const EMERGENCY_NUMBERS = ['911', '112', '988'];

export const UNKNOWN_CALLER = 'Unknown caller';

/** Reads a number however it was typed, pasted or saved; +1 is assumed. */
export const parseNumber = text =>
  parsePhoneNumberFromString(
    text.replace(DIRECTION_MARKS, '').normalize('NFKC'),
    'US',
  );

/** The E.164 form of `text`, or null when it holds no whole number. */
export function toE164(text) {
  const number = parseNumber(text ?? '');
  // libphonenumber finds seven digits possible in Canada, with no area code.
  const lacksAreaCode =
    number?.countryCallingCode === '1' && number.nationalNumber.length !== 10;
  return number?.isPossible() &&
    !lacksAreaCode &&
    number.number.length > 7 &&
    number.number.length <= 16
    ? number.number
    : null;
}

/** `(416) 555-0123` at home, `+52 55 5658 1234` abroad. */
export function formatNumber(e164) {
  if (!e164) {
    return UNKNOWN_CALLER;
  }
  const number = parseNumber(e164);
  if (!number) {
    return e164;
  }
  return number.countryCallingCode === '1'
    ? number.formatNational()
    : number.formatInternational();
}

export const isEmergencyNumber = text =>
  EMERGENCY_NUMBERS.includes(text.replace(/\D/g, ''));
