export const CODE_LENGTH = 6;

const WHOLE_CODE = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** The digits to show after typing or pasting, even of a whole text message. */
export function readCode(text, previous) {
  const plain = text.normalize('NFKC');
  const added = plain.startsWith(previous)
    ? plain.slice(previous.length)
    : plain;
  const pasted = added.match(WHOLE_CODE);
  return pasted
    ? pasted[1] + pasted[2]
    : plain.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
