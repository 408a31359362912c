import fc from 'fast-check';
import {synthesize} from '../../server/adapters/media/samples.js';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';
import {excerpt, joinAudio, silence} from './audio.js';

const chord = (frequencies, seconds) =>
  synthesize(frequencies, seconds * SAMPLE_RATE, 3000);

export const repeatedFor = (seconds, audio) =>
  excerpt(
    joinAudio(
      Array(Math.ceil((seconds * SAMPLE_RATE) / audio.length)).fill(audio),
    ),
    0,
    seconds,
  );

export const noise = (seconds, amplitude) =>
  Int16Array.from(
    fc.sample(fc.noBias(fc.integer({min: -amplitude, max: amplitude})), {
      seed: 1,
      numRuns: seconds * SAMPLE_RATE,
    }),
  );

function pluckedNote(semitone) {
  const hertz = 220 * 2 ** (semitone / 12);
  return chord(
    [1, 2, 3, 4, 5].map(harmonic => harmonic * hertz),
    0.5,
  ).map((value, at) => value * Math.exp((-6 * at) / SAMPLE_RATE));
}

/** What a telephone line carries besides speech, each as one cycle. */
export const WORDLESS_SOUNDS = {
  silence: silence(1),
  'steady noise': noise(3, 3000),
  'bursts of noise': joinAudio([noise(0.5, 8000), noise(1, 100)]),
  ringback: joinAudio([chord([440, 480], 2), silence(4)]),
  'a busy signal': joinAudio([chord([480, 620], 0.5), silence(0.5)]),
  'keypad digits': joinAudio([
    chord([697, 1209], 0.2),
    silence(0.3),
    chord([852, 1477], 0.2),
    silence(0.3),
  ]),
  'a plucked tune': joinAudio([0, 4, 7, 12, 9, 5, 2, 7].map(pluckedNote)),
};
