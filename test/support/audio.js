import {joinAudio} from '../../dev/wav.js';
import {synthesize} from '../../server/adapters/media/samples.js';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';

export {joinAudio, writeWav} from '../../dev/wav.js';
export {readWav} from '../../server/adapters/media/wav.js';

const WINDOW_SAMPLES = SAMPLE_RATE / 20;
const toSamples = seconds => Math.round(seconds * SAMPLE_RATE);

/** 8 kHz PCM. Give each party its own pitch, at least 100 Hz from the others. */
export const tone = (hertz, seconds, amplitude = 6000) =>
  synthesize([hertz], toSamples(seconds), amplitude);

export const silence = seconds => new Int16Array(toSamples(seconds));

export const excerpt = (audio, startSec, endSec = Infinity) =>
  audio.subarray(toSamples(startSec), toSamples(endSec));

/** The root mean square, in PCM units. */
export const loudness = audio =>
  Math.sqrt(audio.reduce((sum, value) => sum + value ** 2, 0) / audio.length);

function amplitudeAt(window, hertz) {
  let real = 0;
  let imaginary = 0;
  window.forEach((value, index) => {
    const hann = 1 - Math.cos((2 * Math.PI * index) / window.length);
    const angle = (2 * Math.PI * hertz * index) / SAMPLE_RATE;
    real += value * hann * Math.cos(angle);
    imaginary += value * hann * Math.sin(angle);
  });
  return (2 * Math.hypot(real, imaginary)) / window.length;
}

function spansWhere(audio, isHeard) {
  const spans = [];
  for (let at = 0; at + WINDOW_SAMPLES <= audio.length; at += WINDOW_SAMPLES) {
    if (isHeard(audio.subarray(at, at + WINDOW_SAMPLES))) {
      const startSec = at / SAMPLE_RATE;
      if (spans.at(-1)?.endSec !== startSec) {
        spans.push({startSec});
      }
      spans.at(-1).endSec = (at + WINDOW_SAMPLES) / SAMPLE_RATE;
    }
  }
  return spans;
}

const totalSec = spans =>
  spans.reduce((sum, {startSec, endSec}) => sum + endSec - startSec, 0);

/** When a tone sounds, as `[{startSec, endSec}]` in steps of 50 ms. */
export const whenHeard = (audio, hertz, {minAmplitude = 1000} = {}) =>
  spansWhere(audio, window => amplitudeAt(window, hertz) >= minAmplitude);

export const secondsHeard = (audio, hertz, options) =>
  totalSec(whenHeard(audio, hertz, options));

/** How long something other than these tones sounds, such as a spoken prompt over them. */
export const secondsOfOtherSound = (audio, tones = []) =>
  totalSec(
    spansWhere(audio, window => {
      const tonePower = tones.reduce(
        (sum, hertz) => sum + amplitudeAt(window, hertz) ** 2 / 2,
        0,
      );
      return loudness(window) ** 2 - tonePower * 1.02 > 500 ** 2;
    }),
  );

/** All of a call's spool as `{them, me, prompts}`, once it is sealed. */
export async function readSpool(spool, callId) {
  const blocks = [];
  for await (const block of spool.follow(callId)) {
    blocks.push(block);
  }
  const track = name => joinAudio(blocks.map(block => block[name]));
  return {them: track('them'), me: track('me'), prompts: track('prompts')};
}
