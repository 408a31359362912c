import {formatNumber, parseNumber, toE164} from '#contract';

export const countryOf = text => parseNumber(text)?.country;

/** Tidies the number once it is whole, unless the user is correcting a part of it. */
export function tidyOwnNumber(text, previous) {
  const e164 = toE164(text);
  const correcting =
    !text.startsWith(previous) && Math.abs(text.length - previous.length) <= 1;
  return e164?.startsWith('+1') && !correcting ? formatNumber(e164) : text;
}
