import {z} from 'zod';

export const CONTACT_NAMES = {on: 'Recorder ON', off: 'Recorder OFF'};

const tenDigits = lineE164 => lineE164.slice(-10);

/** What to dial, or null where the carrier has no codes. With no line there is only `off`. */
export function codesFor(carrier, lineE164) {
  return carrier?.off
    ? {
        on: lineE164 ? carrier.on.replace('N', tenDigits(lineE164)) : null,
        off: carrier.off,
      }
    : null;
}

const dialCodeField = z
  .string()
  .overwrite(text =>
    text.normalize('NFKC').replace(/[\s().\p{Pd}\p{Cf}]/gu, ''),
  )
  .regex(/^[*#][\d*#+,]{1,39}$/, {
    error: 'Start with * or #, then use only digits, * and #.',
    abort: true,
  });

/** Reads edited codes back into a carrier's form, so that they outlive a change of line. */
export function editedCodesSchema(lineE164) {
  const line = tenDigits(lineE164);
  return z.object({
    on: dialCodeField
      .includes(line, `This code must hold your recorder line, ${line}.`)
      .transform(code => code.replace(line, 'N')),
    off: dialCodeField,
  });
}
