import {SAMPLE_RATE} from '../../src/ports/spool.js';

/** All time in the media engine is counted in samples. */
export const samplesOfMs = ms => Math.round((ms * SAMPLE_RATE) / 1000);
export const samplesNow = () => samplesOfMs(performance.now());

export const PACKET_SAMPLES = samplesOfMs(20);

/** The sum of sine waves, each of the given amplitude, as PCM. */
export const synthesize = (frequencies, samples, amplitude) =>
  Int16Array.from({length: samples}, (_, index) =>
    frequencies.reduce(
      (sum, hertz) =>
        sum + amplitude * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE),
      0,
    ),
  );
