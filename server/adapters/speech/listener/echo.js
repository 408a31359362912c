import FFT from 'fft.js';
import {SAMPLE_RATE} from '../../../src/ports/spool.js';
import {levelOf, STEP, stepsOf} from './samples.js';

const MEMORY = 10 * SAMPLE_RATE;
const LONGEST_DELAY = SAMPLE_RATE;
// Unrelated sounds peak at about five times their usual likeness.
const LEAST_PROMINENCE = 10;
const PROMPT_RANGE_DB = 15;
const GAIN_QUANTILE = 0.3;
const ROOM_DECAY_DB = 2;
const ABOVE_ECHO_DB = 10;
const SPEECH_REACH_STEPS = 8;

/** How late `prompt` sounds again in `heard`, by phase correlation, or null if it does not. */
function findEcho(heard, prompt) {
  const fft = new FFT(2 ** Math.ceil(Math.log2(prompt.length)));
  const [near, far] = [heard, prompt].map(samples => {
    const padded = new Float64Array(fft.size);
    const spectrum = new Float64Array(2 * fft.size);
    padded.set(samples);
    fft.realTransform(spectrum, padded);
    fft.completeSpectrum(spectrum);
    return spectrum;
  });
  for (let at = 0; at < far.length; at += 2) {
    const real = far[at] * near[at] + far[at + 1] * near[at + 1];
    const imaginary = far[at + 1] * near[at] - far[at] * near[at + 1];
    const size = Math.hypot(real, imaginary) || 1;
    far[at] = real / size;
    far[at + 1] = imaginary / size;
  }
  fft.inverseTransform(near, far);
  const likeness = Array.from({length: LONGEST_DELAY + 1}, (_, shift) =>
    Math.abs(near[2 * shift]),
  );
  const peak = Math.max(...likeness);
  const usual = Math.hypot(...likeness) / Math.sqrt(likeness.length);
  return peak > LEAST_PROMINENCE * usual
    ? LONGEST_DELAY - likeness.indexOf(peak)
    : null;
}

/** Silences all of `heard` but what is louder than the echo of `prompt` would be. */
function keepWhatIsLouder(heard, prompt) {
  const heardLevels = stepsOf(heard).map(levelOf);
  const promptLevels = stepsOf(prompt.subarray(0, heard.length)).map(levelOf);
  const loud = Math.max(...promptLevels) - PROMPT_RANGE_DB;
  const gains = promptLevels
    .flatMap((level, at) => (level > loud ? heardLevels[at] - level : []))
    .sort((a, b) => a - b);
  const gain = gains[Math.floor(gains.length * GAIN_QUANTILE)];

  const kept = new Int16Array(heard.length);
  let ringing = loud;
  heardLevels.forEach((level, at) => {
    ringing = Math.max(
      ringing - ROOM_DECAY_DB,
      loud - ABOVE_ECHO_DB,
      ...promptLevels.slice(at, at + 2),
    );
    if (level > ringing + gain + ABOVE_ECHO_DB) {
      const from = Math.max(0, at - SPEECH_REACH_STEPS) * STEP;
      kept.set(heard.subarray(from, (at + SPEECH_REACH_STEPS) * STEP), from);
    }
  });
  return kept;
}

/** Remembers the prompts played lately, to keep a speakerphone's echo of them out of the text. */
export function createEchoFilter() {
  let played = [];
  let position = 0;

  function playedBetween(from, to) {
    const prompt = new Int16Array(to - from);
    for (const {start, samples} of played.filter(piece => piece.start < to)) {
      prompt.set(
        samples.subarray(Math.max(0, from - start), to - start),
        Math.max(0, start - from),
      );
    }
    return prompt;
  }

  return {
    play(samples) {
      played = played.filter(({start}) => start > position - MEMORY);
      if (samples.some(Boolean)) {
        played.push({start: position, samples});
      }
      position += samples.length;
    },

    removeFrom({start, samples}) {
      const prompt = playedBetween(
        start - LONGEST_DELAY,
        start + samples.length,
      );
      const delay = prompt.some(Boolean) ? findEcho(samples, prompt) : null;
      return delay === null
        ? samples
        : keepWhatIsLouder(samples, prompt.subarray(LONGEST_DELAY - delay));
    },
  };
}
