import {formatIncompletePhoneNumber} from 'libphonenumber-js/max';
import {isEmergencyNumber, judgeDestination, toE164} from '#contract';

const MOST_KEYS = 20;
const CARRIER_CODE = /^[*#]|[*#]$|\*/;
const SPELLED_TOLL_FREE = /^\W*1?\W*8\d\d[\s).-]+[\w\s.-]*[a-z]{3}[\w\s.-]*$/i;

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

const keyFor = letter =>
  KEYPAD.find(([, letters]) => letters.includes(letter.toUpperCase()))[0];

/** What a keypad could have typed of `text`. */
export const keysIn = text =>
  text
    .normalize('NFKC')
    .replace(/[^\d*#+]/g, '')
    .replace(/(?!^)\+/g, '')
    .slice(0, MOST_KEYS);

// As in 1-800-FLOWERS. The network ignores letters past the tenth digit.
const unspell = text =>
  keysIn(text.replace(/[a-z]/gi, keyFor)).replace(/^\+?1/, '').slice(0, 10);

/** The keys that dial the number in a pasted text, without its label or extension. */
export function keysForPasted(text) {
  if (CARRIER_CODE.test(text.trim())) {
    return keysIn(text);
  }
  const e164 = toE164(text);
  if (e164) {
    return e164.replace(/^\+1/, '');
  }
  return SPELLED_TOLL_FREE.test(text) ? unspell(text) : keysIn(text);
}

export const showKeys = keys =>
  /[*#]/.test(keys) || keys.length <= 3
    ? keys
    : formatIncompletePhoneNumber(keys, 'US');

/** The keys after the user has edited their formatted form into `text`. */
export function keysAfterEdit(keys, text) {
  const shown = showKeys(keys);
  if (Math.abs(text.length - shown.length) > 1) {
    return keysForPasted(text);
  }
  if (text.length < shown.length && keysIn(text) === keys) {
    // A deleted bracket would come straight back, so the digit before it goes.
    const gap = [...shown].findIndex((symbol, at) => symbol !== text[at]);
    return keysIn(text.slice(0, gap)).slice(0, -1) + keysIn(text.slice(gap));
  }
  return keysIn(text);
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
