import FFT from 'fft.js';

const FULL_SCALE = 32768;

/**
 * Returns a function giving the power spectrum of the `length` samples from
 * `start`, under a Hann window. Each call overwrites the previous result.
 */
export function createSpectrum(length, size) {
  const fft = new FFT(size);
  const taper = Float64Array.from(
    {length},
    (_, at) => Math.sin((Math.PI * (at + 0.5)) / length) ** 2 / FULL_SCALE,
  );
  const tapered = new Float64Array(size);
  const complex = new Float64Array(2 * size);
  const power = new Float64Array(size / 2 + 1);

  return (samples, start) => {
    tapered.fill(0);
    const end = Math.min(length, samples.length - start);
    for (let at = Math.max(0, -start); at < end; at++) {
      tapered[at] = samples[start + at] * taper[at];
    }
    fft.realTransform(complex, tapered);
    for (let bin = 0; bin < power.length; bin++) {
      power[bin] = complex[2 * bin] ** 2 + complex[2 * bin + 1] ** 2;
    }
    return power;
  };
}
