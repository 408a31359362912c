import {SAMPLE_RATE} from '../../../src/ports/spool.js';
import {createSpectrum} from '../spectrum.js';
import {levelOf, STEP, stepsIn, stepsOf} from './samples.js';

const SPAN = 256;
const SHORTEST_PERIOD = SAMPLE_RATE / 400;
const LONGEST_PERIOD = SAMPLE_RATE / 64;
const LEAST_PERIODICITY = 0.5;
const LEAST_VOICED_STEPS = stepsIn(0.08);
const BELOW_PEAK_DB = 20;
const TONE_REACH_BINS = 2;
const MOST_TONE_SHARE = 0.98;

const spectrumAt = createSpectrum(SPAN, SPAN);
const sum = values => values.reduce((total, value) => total + value);

/** Ringback, busy signals and keypad digits are all one or two sine waves. */
function isTone(span) {
  const power = spectrumAt(span, 0);
  const total = sum(power);
  for (let wave = 0; wave < 2; wave++) {
    const peak = power.indexOf(Math.max(...power));
    power.fill(
      0,
      Math.max(0, peak - TONE_REACH_BINS),
      peak + TONE_REACH_BINS + 1,
    );
  }
  return 1 - sum(power) / total > MOST_TONE_SHARE;
}

function hasPitch(span) {
  const slopes = Float32Array.from(
    span.subarray(1),
    (next, at) => next - span[at],
  );
  for (let period = SHORTEST_PERIOD; period <= LONGEST_PERIOD; period++) {
    let product = 0;
    let energy = 0;
    for (let at = period; at < slopes.length; at++) {
      product += 2 * slopes[at] * slopes[at - period];
      energy += slopes[at] ** 2 + slopes[at - period] ** 2;
    }
    if (product > LEAST_PERIODICITY * energy) {
      return true;
    }
  }
  return false;
}

/** False for clicks, breath, noise and signalling tones, in which a model may imagine a word. */
export function mayBeVoice(samples) {
  const levels = stepsOf(samples).map(levelOf);
  const loud = Math.max(...levels) - BELOW_PEAK_DB;
  let voicedSteps = 0;
  return levels.some((level, index) => {
    const span = samples.subarray(index * STEP, index * STEP + SPAN);
    if (level > loud && !isTone(span) && hasPitch(span)) {
      voicedSteps++;
    }
    return voicedSteps >= LEAST_VOICED_STEPS;
  });
}
