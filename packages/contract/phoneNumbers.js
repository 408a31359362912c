import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {plainText} from './text.js';

const EMERGENCY_NUMBERS = ['911', '112', '988'];

export const UNKNOWN_CALLER = 'Unknown caller';

const KEYPAD = ['ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

// Letters past the seventh only finish the word.
const spellOut = word =>
  word
    .replace(/[.-]/g, '')
    .slice(0, 7)
    .replace(
      /[A-Z]/g,
      letter => 2 + KEYPAD.findIndex(key => key.includes(letter)),
    );

// Spellings in address books and on web pages that libphonenumber does not read.
const RESPELLINGS = [
  [/^tel:%2B/i, '+'],
  [/[·•_]/g, ' '],
  // Keys to press once connected, after a pause or a wait.
  [/(\d{4})\s*[,;pw][\d\s,;pw*#]+$/i, '$1'],
  [/^00/, '+'],
  // Mexico without its plus, or with a prefix that it dropped in 2019.
  [/^(?:\+|011)?\s*52[\s(-]*(?:0?1)?[\s()-]*(?=(?:\d[\s().-]*){10}$)/, '+52'],
  // 1-800-FLOWERS
  [
    /^((?:\+?1[ .-]?)?8\d\d[.-])(?=[\d.-]{0,5}[A-Z])([A-Z\d.-]{7,})$/,
    (_, areaCode, word) => areaCode + spellOut(word),
  ],
];

/** Reads a number however it was typed, pasted or saved; +1 is assumed. */
export const parseNumber = text =>
  parsePhoneNumberFromString(
    RESPELLINGS.reduce(
      (spelling, [pattern, replacement]) =>
        spelling.replace(pattern, replacement),
      plainText(text),
    ),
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
  EMERGENCY_NUMBERS.includes(plainText(text).replace(/\D/g, ''));
