import {CODECS, SILENCE} from './g711.js';
import {samplesOfMs, synthesize} from './samples.js';

const EVENTS = [...'0123456789*#'];
const KEYPAD = [...'123456789*0#'];
const ROW_HERTZ = [697, 770, 852, 941];
const COLUMN_HERTZ = [1209, 1336, 1477];
const MINUS_DBM0 = 10;
const TONE_AMPLITUDE = 7000;
const ENDED = 0x80;

const PRESS = samplesOfMs(120);
const REST = samplesOfMs(60);
const END_REPEATS = 2;
const MAX_WAITING = 100;

function toneOf(digit, samples) {
  const key = KEYPAD.indexOf(digit);
  const pair = [ROW_HERTZ[Math.floor(key / 3)], COLUMN_HERTZ[key % 3]];
  return CODECS.PCMU.encode(synthesize(pair, samples, TONE_AMPLITUDE));
}

function packetsOf(digit, size) {
  const length = Math.ceil(PRESS / size) * size;
  const sound = Buffer.alloc(length + END_REPEATS * size, SILENCE);
  sound.set(toneOf(digit, length));
  const press = Array.from({length: sound.length / size}, (_, index) => {
    const elapsed = index * size;
    const duration = Math.min(elapsed + size, length);
    return {
      elapsed,
      sound: sound.subarray(elapsed, elapsed + size),
      event: Uint8Array.of(
        EVENTS.indexOf(digit),
        duration === length ? ENDED | MINUS_DBM0 : MINUS_DBM0,
        duration >> 8,
        duration,
      ),
    };
  });
  return [...press, ...Array(Math.ceil(REST / size)).fill(null)];
}

/** Keypad presses, spaced so that a far end tells them apart however fast they came. */
export class DigitQueue {
  #waiting = [];
  #packets = [];

  get isSounding() {
    return this.#waiting.length + this.#packets.length > 0;
  }

  add(digit) {
    if (EVENTS.includes(digit) && this.#waiting.length < MAX_WAITING) {
      this.#waiting.push(digit);
    }
  }

  /**
   * The next packet of a press, both as a telephone `event` (RFC 4733) and as
   * µ-law `sound` for a far end that takes no events. Nothing between presses.
   */
  next(size) {
    if (this.#packets.length === 0 && this.#waiting.length > 0) {
      this.#packets = packetsOf(this.#waiting.shift(), size);
    }
    return this.#packets.shift();
  }
}
