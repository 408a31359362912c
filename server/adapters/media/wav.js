import {readFile} from 'node:fs/promises';
import {AudioSampleSink, BufferSource, Input, WAVE} from 'mediabunny';
import {SAMPLE_RATE} from '../../src/ports/spool.js';

function toPcm(pieces) {
  const pcm = new Int16Array(pieces.reduce((sum, {length}) => sum + length, 0));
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

/** Turns successive Float32Arrays at `sampleRate` into one Int16Array at 8 kHz. */
export async function toCallAudio(pieces, sampleRate) {
  if (sampleRate === SAMPLE_RATE) {
    return toPcm(pieces);
  }
  // Unlike mediabunny's resampler, this one filters out what would alias.
  const {default: sherpa} = await import('sherpa-onnx-node');
  const resampler = new sherpa.LinearResampler(sampleRate, SAMPLE_RATE);
  return toPcm(
    pieces.map((piece, index) =>
      index < pieces.length - 1
        ? resampler.resample(piece)
        : resampler.flush(piece),
    ),
  );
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
