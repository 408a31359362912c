import {formatIncompletePhoneNumber} from 'libphonenumber-js/max';
import {formatNumber, parseNumber, toE164} from '#contract';

export const countryOf = text => parseNumber(text)?.country;

/** Formats what is typed or pasted. A correction is left alone, or the cursor would jump. */
export function tidyOwnNumber(text, previous) {
  const correcting =
    !text.startsWith(previous) && Math.abs(text.length - previous.length) <= 1;
  if (correcting) {
    return text;
  }
  const e164 = toE164(text);
  return e164?.startsWith('+1')
    ? formatNumber(e164)
    : formatIncompletePhoneNumber(text, 'US');
}
