import {CODECS} from './g711.js';
import {samplesOfMs, synthesize} from './samples.js';

const EVENTS = [...'0123456789*#'];
const KEYPAD = [...'123456789*0#'];
const ROW_HERTZ = [697, 770, 852, 941];
const COLUMN_HERTZ = [1209, 1336, 1477];
const MINUS_DBM0 = 10;
const TONE_AMPLITUDE = 7000;

export const DIGIT_SAMPLES = samplesOfMs(120);

export const isDigit = digit => EVENTS.includes(digit);

/** The payload of a telephone event (RFC 4733). `duration` is in samples. */
export const buildDigitEvent = ({digit, ended, duration}) =>
  Uint8Array.of(
    EVENTS.indexOf(digit),
    (ended ? 0x80 : 0) | MINUS_DBM0,
    duration >> 8,
    duration,
  );

/** A key as µ-law sound, for a far end that takes no telephone events. */
export function digitTone(digit, samples) {
  const key = KEYPAD.indexOf(digit);
  const pair = [ROW_HERTZ[Math.floor(key / 3)], COLUMN_HERTZ[key % 3]];
  return CODECS.PCMU.encode(synthesize(pair, samples, TONE_AMPLITUDE));
}
