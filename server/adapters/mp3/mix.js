import {SAMPLE_RATE} from '../../src/ports/spool.js';

const FULL_SCALE = 32768;
const TARGET_PEAK = 0.65;
const MAX_GAIN = 8;
const NOISE_FLOOR = 0.01;
// The gain may double over four seconds of quieter speech.
const RELEASE = 0.5 ** (1 / (4 * SAMPLE_RATE));

// Fully separate sides tire the ear, and one earbud would lose a speaker.
const CROSSFEED = 0.4;
const PROMPT_GAIN = 0.8 / FULL_SCALE;

/** Brings one side's speech to a steady level. The gain holds still between words, so noise does not swell. */
export function createLeveller() {
  const lowestPeak = TARGET_PEAK / MAX_GAIN;
  let lastPeak = lowestPeak;
  return samples => {
    const levelled = new Float32Array(samples.length);
    let peak = lastPeak;
    for (let index = 0; index < samples.length; index += 1) {
      const sample = samples[index] / FULL_SCALE;
      const size = Math.abs(sample);
      if (size > NOISE_FLOOR) {
        peak = Math.max(size, peak * RELEASE, lowestPeak);
      }
      levelled[index] = (sample * TARGET_PEAK) / peak;
    }
    lastPeak = peak;
    return levelled;
  };
}

function channelOf(near, far, prompts) {
  const channel = new Float32Array(near.length);
  for (let index = 0; index < channel.length; index += 1) {
    const sum =
      near[index] + far[index] * CROSSFEED + prompts[index] * PROMPT_GAIN;
    channel[index] = Math.max(-1, Math.min(1, sum));
  }
  return channel;
}

/** `[left, right]`: them to the left, the user to the right, prompts in the middle. */
export const blend = ({them, me, prompts}) => [
  channelOf(them, me, prompts),
  channelOf(me, them, prompts),
];
