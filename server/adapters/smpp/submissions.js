import {randomInt} from 'node:crypto';
import smpp from 'smpp';

// GSM characters travel one to a byte here, and the carrier packs them.
const GSM = {
  codec: smpp.encodings.ASCII,
  dataCoding: smpp.ENCODING.SMSC_DEFAULT,
  wholeBytes: 160,
  partBytes: 153,
};
const UNICODE = {
  codec: smpp.encodings.UCS2,
  dataCoding: smpp.ENCODING.UCS2,
  wholeBytes: 140,
  partBytes: 134,
};
const MAX_PARTS = 10;
const CONCATENATION_HEADER = [0x05, 0x00, 0x03];

// By character, so that no escape sequence or surrogate pair is cut in two.
function split(text, {codec, wholeBytes, partBytes}) {
  const whole = codec.encode(text);
  if (whole.length <= wholeBytes) {
    return [whole];
  }
  const parts = [[]];
  for (const character of text) {
    const bytes = codec.encode(character);
    if (parts.at(-1).length + bytes.length > partBytes) {
      parts.push([]);
    }
    parts.at(-1).push(...bytes);
  }
  if (parts.length > MAX_PARTS) {
    throw new Error(`A text may have at most ${MAX_PARTS} parts.`);
  }
  const header = [...CONCATENATION_HEADER, randomInt(256), parts.length];
  return parts.map((part, index) =>
    Buffer.from([...header, index + 1, ...part]),
  );
}

/** How a number, short code or name is declared as the sender. With none, the carrier picks. */
export function senderFields(from = '') {
  const fields = (ton, npi, address) => ({
    source_addr_ton: smpp.TON[ton],
    source_addr_npi: smpp.NPI[npi],
    source_addr: address,
  });
  const compact = from.replace(/[-.()\s]/g, '');
  if (compact === '') {
    return fields('UNKNOWN', 'UNKNOWN', '');
  }
  if (/^\d{3,8}$/.test(compact)) {
    return fields('NETWORK_SPECIFIC', 'UNKNOWN', compact);
  }
  if (/^\+?\d{9,15}$/.test(compact)) {
    const number = /^\d{10}$/.test(compact) ? `1${compact}` : compact;
    return fields('INTERNATIONAL', 'ISDN', number.replace('+', ''));
  }
  if (/^[ -~]{1,11}$/.test(from)) {
    return fields('ALPHANUMERIC', 'UNKNOWN', from);
  }
  throw new Error(
    'The sender of texts must be a phone number, a short code, or a name of up to 11 unaccented characters.',
  );
}

/** The fields of each submit_sm that carries a text. */
export function submissionsOf({to, text}) {
  const alphabet = GSM.codec.match(text) ? GSM : UNICODE;
  const parts = split(text, alphabet);
  return parts.map(part => ({
    dest_addr_ton: smpp.TON.INTERNATIONAL,
    dest_addr_npi: smpp.NPI.ISDN,
    destination_addr: to.replace('+', ''),
    esm_class: parts.length > 1 ? smpp.ESM_CLASS.UDH_INDICATOR : 0,
    data_coding: alphabet.dataCoding,
    short_message: part,
  }));
}
