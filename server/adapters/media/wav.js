import {readFile} from 'node:fs/promises';
import {AudioSampleSink, BufferSource, Input, WAVE} from 'mediabunny';
import {SAMPLE_RATE} from '../../src/ports/spool.js';

const lengthOf = pieces => pieces.reduce((sum, {length}) => sum + length, 0);

function toPcm(pieces) {
  const pcm = new Int16Array(lengthOf(pieces));
  let index = 0;
  for (const piece of pieces) {
    for (const value of piece) {
      pcm[index++] = Math.max(
        -32768,
        Math.min(32767, Math.round(value * 32768)),
      );
    }
  }
  return pcm;
}

async function toCallAudio(pieces, sampleRate) {
  if (sampleRate === SAMPLE_RATE) {
    return toPcm(pieces);
  }
  // Unlike mediabunny's resampler, this one filters out what would alias.
  const {default: libsamplerate} =
    await import('@alexanderolsen/libsamplerate-js');
  const resampler = await libsamplerate.create(1, sampleRate, SAMPLE_RATE, {
    converterType: libsamplerate.ConverterType.SRC_SINC_FASTEST,
  });
  // Silence pushes the last samples out of the filter.
  const padded = [...pieces, new Float32Array(sampleRate)];
  const pcm = toPcm(padded.map(piece => resampler.full(piece)));
  resampler.destroy();
  return pcm.slice(0, (lengthOf(pieces) * SAMPLE_RATE) / sampleRate);
}

async function decode(input) {
  const track = await input.getPrimaryAudioTrack();
  const channels = Array.from(
    {length: await track.getNumberOfChannels()},
    () => [],
  );
  for await (const sample of new AudioSampleSink(track).samples()) {
    channels.forEach((pieces, planeIndex) => {
      const piece = new Float32Array(sample.numberOfFrames);
      sample.copyTo(piece, {planeIndex, format: 'f32-planar'});
      pieces.push(piece);
    });
    sample.close();
  }
  return {channels, sampleRate: await track.getSampleRate()};
}

/** Reads a WAV file of any PCM depth and rate as one 8 kHz Int16Array a channel. */
export async function readWav(path) {
  const source = new BufferSource(await readFile(path));
  const {channels, sampleRate} = await decode(
    new Input({source, formats: [WAVE]}),
  ).catch(cause => {
    throw new Error(`${path} is not a PCM WAV file.`, {cause});
  });
  return Promise.all(channels.map(pieces => toCallAudio(pieces, sampleRate)));
}
