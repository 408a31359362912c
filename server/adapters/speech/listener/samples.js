import {SAMPLE_RATE} from '../../../src/ports/spool.js';

/** Sound is weighed in steps of 20 ms. */
export const STEP = SAMPLE_RATE / 50;

export const stepsIn = seconds => Math.round((seconds * SAMPLE_RATE) / STEP);

export const totalLength = pieces =>
  pieces.reduce((sum, {length}) => sum + length, 0);

export function joinSamples(pieces) {
  const all = new Int16Array(totalLength(pieces));
  pieces.reduce((at, piece) => {
    all.set(piece, at);
    return at + piece.length;
  }, 0);
  return all;
}

/** The whole steps in `samples`, as views. */
export const stepsOf = samples =>
  Array.from({length: samples.length / STEP}, (_, index) =>
    samples.subarray(index * STEP, (index + 1) * STEP),
  );

/** Decibels from full scale, with little regard for hum and rumble. */
export function levelOf(step) {
  let energy = 1;
  for (let at = 1; at < step.length; at++) {
    energy += (step[at] - 0.9 * step[at - 1]) ** 2;
  }
  return 10 * Math.log10(energy / step.length / 2 ** 30);
}
