import {
  findPhoneNumbersInText,
  formatIncompletePhoneNumber,
} from 'libphonenumber-js/max';
import {isEmergencyNumber, judgeDestination, toE164} from '#contract';

const MOST_KEYS = 20;
const CARRIER_CODE = /^\s*[*#]/;

export const KEYPAD = [
  ['1', ''],
  ['2', 'ABC'],
  ['3', 'DEF'],
  ['4', 'GHI'],
  ['5', 'JKL'],
  ['6', 'MNO'],
  ['7', 'PQRS'],
  ['8', 'TUV'],
  ['9', 'WXYZ'],
  ['*', ''],
  ['0', '+'],
  ['#', ''],
];

/** What a keypad could have typed of `text`. */
export const keysIn = text =>
  text
    .normalize('NFKC')
    .replace(/[^\d*#+]/g, '')
    .replace(/(?!^)\+/g, '')
    .slice(0, MOST_KEYS);

function onlyNumberIn(prose) {
  const found = findPhoneNumbersInText(prose, 'US');
  return found.length === 1 ? found[0].number.number : null;
}

/** The keys that dial the number in a pasted text, without its label or extension. */
export function keysForPasted(text) {
  const e164 = !CARRIER_CODE.test(text) && (toE164(text) ?? onlyNumberIn(text));
  return e164 ? e164.replace(/^\+1/, '') : keysIn(text);
}

export const showKeys = keys =>
  /[*#]/.test(keys) || keys.length <= 3
    ? keys
    : formatIncompletePhoneNumber(keys, 'US');

const extraCharacterIn = (longer, shorter) =>
  longer
    .split('')
    .findIndex(
      (_, at) => longer.slice(0, at) + longer.slice(at + 1) === shorter,
    );

/** The keys after the user has edited their formatted form into `text`. */
export function keysAfterEdit(keys, text) {
  const shown = showKeys(keys);
  const deletedAt = extraCharacterIn(shown, text);
  if (deletedAt >= 0 && keysIn(text) === keys) {
    // A deleted bracket would come straight back, so the digit before it goes.
    return (
      keysIn(text.slice(0, deletedAt)).slice(0, -1) +
      keysIn(text.slice(deletedAt))
    );
  }
  const isKeystroke = deletedAt >= 0 || extraCharacterIn(text, shown) >= 0;
  return isKeystroke ? keysIn(text) : keysForPasted(text);
}

/** The contract's verdicts, and `emergency` and `incomplete`. */
export function judgeKeys(keys, ownNumbers) {
  if (isEmergencyNumber(keys)) {
    return {verdict: 'emergency'};
  }
  if (/[*#]/.test(keys)) {
    return {
      verdict: 'refused',
      reason: 'Dial codes with * or # in your phone’s own dialer.',
    };
  }
  const e164 = toE164(keys);
  return e164
    ? {e164, ...judgeDestination(e164, ownNumbers)}
    : {verdict: 'incomplete'};
}
