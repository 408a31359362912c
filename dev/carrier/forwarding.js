import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {toE164} from '#contract';

const TURNS_ON = /^(?:\*72(\+?\d+)|\*{1,2}21\*(\+?\d+)#)$/;
const TURNS_OFF = /^(?:\*73|\*720|#{1,2}21#)$/;

/** The number that a code forwards to, or null for a code that stops forwarding. */
function readCode(code) {
  const keys = code.replace(/^tel:|[-.()\s]/g, '').replaceAll('%23', '#');
  if (TURNS_OFF.test(keys)) {
    return null;
  }
  const [, afterStar72, afterStar21] = TURNS_ON.exec(keys) ?? [];
  const number = toE164(afterStar72 ?? afterStar21);
  if (!number) {
    throw new RangeError(
      'That is not a forwarding code. Dial *72 and a ten-digit number, or *73.',
    );
  }
  return number;
}

/** Where each mobile number's calls go. With a `file`, it outlasts a restart. */
export function openForwarding(file) {
  const targets = new Map(
    file && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [],
  );
  return {
    /** The numbers that have dialled a code, latest last. */
    subscribers: () => [...targets.keys()],

    targetOf: number => targets.get(number) ?? null,

    dial({from, code}) {
      const forwardedTo = readCode(code);
      targets.delete(from);
      targets.set(from, forwardedTo);
      if (file) {
        writeFileSync(file, JSON.stringify([...targets]), {mode: 0o600});
      }
      return {forwardedTo};
    },
  };
}
