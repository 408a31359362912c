import {SAMPLE_RATE} from '../../../src/ports/spool.js';
import {FEATURES_PER_SEC, MEL_BANDS} from '../model/format.js';
import {createSpectrum} from '../spectrum.js';

// The model was trained at 16 kHz. Half its window and transform at half the
// rate give the same bins up to 4 kHz, so the audio is never resampled.
const MODEL_RATE = 16000;
const WINDOW = 200;
const TRANSFORM = 256;
const HOP = SAMPLE_RATE / FEATURES_PER_SEC;
const BIN_HZ = SAMPLE_RATE / TRANSFORM;
const PRE_EMPHASIS = 0.97;
const LOG_GUARD = 2 ** -24;

// Slaney's scale: linear up to 1 kHz, logarithmic above.
const LOG_STEP = Math.log(6.4) / 27;
const TOP_MEL = 15 + Math.log(MODEL_RATE / 2000) / LOG_STEP;

function edgeHz(edge) {
  const mel = (edge * TOP_MEL) / (MEL_BANDS + 1);
  return mel < 15 ? (mel * 200) / 3 : 1000 * Math.exp((mel - 15) * LOG_STEP);
}

function emphasis(hz) {
  const cosine = Math.cos((2 * Math.PI * hz) / MODEL_RATE);
  return 1 + PRE_EMPHASIS ** 2 - 2 * PRE_EMPHASIS * cosine;
}

// With nothing above 4 kHz the model skips sentences and slips into English,
// so that band is filled with the mirror image of the one below.
const folded = bin => Math.min(bin, TRANSFORM - bin);

function melFilter(band) {
  const [low, middle, high] = [band, band + 1, band + 2].map(edgeHz);
  const height = (2 / (high - low)) * (MODEL_RATE / SAMPLE_RATE) ** 2;
  const firstBin = Math.ceil(low / BIN_HZ);
  const lastBin = Math.floor(high / BIN_HZ);
  const weights = Float64Array.from(
    {length: lastBin - firstBin + 1},
    (_, at) => {
      const hz = (firstBin + at) * BIN_HZ;
      const slope = Math.min(
        (hz - low) / (middle - low),
        (high - hz) / (high - middle),
      );
      return slope * height * emphasis(hz);
    },
  );
  return {
    weights,
    bins: Uint8Array.from(weights, (_, at) => folded(firstBin + at)),
  };
}

const FILTERS = Array.from({length: MEL_BANDS}, (_, band) => melFilter(band));
const spectrumAt = createSpectrum(WINDOW, TRANSFORM);

function standardise(features, band) {
  const count = features.length / MEL_BANDS;
  let sum = 0;
  let squares = 0;
  for (let at = band; at < features.length; at += MEL_BANDS) {
    sum += features[at];
    squares += features[at] ** 2;
  }
  const mean = sum / count;
  const spread = Math.sqrt(Math.max(0, squares / count - mean ** 2)) + 1e-5;
  for (let at = band; at < features.length; at += MEL_BANDS) {
    features[at] = (features[at] - mean) / spread;
  }
}

/** The encoder's input: [steps, MEL_BANDS] of log energy, each band standardised. */
export function melFeatures(samples) {
  const steps = Math.floor(samples.length / HOP);
  const features = new Float32Array(steps * MEL_BANDS);
  for (let step = 0; step < steps; step++) {
    const power = spectrumAt(samples, step * HOP - WINDOW / 2);
    FILTERS.forEach(({bins, weights}, band) => {
      let energy = LOG_GUARD;
      for (let at = 0; at < weights.length; at++) {
        energy += weights[at] * power[bins[at]];
      }
      features[step * MEL_BANDS + band] = Math.log(energy);
    });
  }
  FILTERS.forEach((_, band) => standardise(features, band));
  return features;
}
