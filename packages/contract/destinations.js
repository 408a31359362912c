import {parseNumber} from './phoneNumbers.js';

const ALASKA = '907';
const HOME_COUNTRIES = ['US', 'CA'];
const GEOGRAPHIC_TYPES = ['FIXED_LINE', 'MOBILE', 'FIXED_LINE_OR_MOBILE'];

const refused = reason => ({verdict: 'refused', reason});

/** Whether `e164` can belong to a person in the US or Canada. */
export function isHomeNumber(e164) {
  const number = parseNumber(e164);
  return (
    HOME_COUNTRIES.includes(number?.country) &&
    GEOGRAPHIC_TYPES.includes(number.getType())
  );
}

/**
 * What the digits alone say about calling `e164`.
 *
 * @returns {{verdict: 'allowed' | 'needs_lookup', region: string} | {verdict: 'refused', reason: string}}
 */
export function judgeDestination(e164, {ownE164, lineE164} = {}) {
  if (e164 === ownE164) {
    return refused('This is your own number.');
  }
  if (e164 === lineE164) {
    return refused('This is your recorder line.');
  }
  const number = parseNumber(e164);
  if (!number?.isValid()) {
    return refused('This is not a valid phone number.');
  }
  if (number.country === 'MX') {
    return {verdict: 'needs_lookup', region: 'Mexico'};
  }
  if (!HOME_COUNTRIES.includes(number.country)) {
    return refused(
      'Saidso calls the contiguous US, Hawaii, Canada and landlines in Mexico.',
    );
  }
  if (number.nationalNumber.startsWith(ALASKA)) {
    return refused('Saidso cannot call Alaska.');
  }
  if (number.getType() === 'TOLL_FREE') {
    return {verdict: 'allowed', region: 'Toll-free'};
  }
  if (!isHomeNumber(e164)) {
    return refused('Saidso cannot call premium or special service numbers.');
  }
  return {
    verdict: 'allowed',
    region: number.country === 'CA' ? 'Canada' : 'United States',
  };
}
