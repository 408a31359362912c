import {
  AudioSample,
  AudioSampleSource,
  FilePathTarget,
  Output,
  WavOutputFormat,
} from 'mediabunny';
import {SAMPLE_RATE} from '../server/src/ports/spool.js';

export function joinAudio(pieces) {
  const all = new Int16Array(pieces.reduce((sum, {length}) => sum + length, 0));
  let at = 0;
  for (const piece of pieces) {
    all.set(piece, at);
    at += piece.length;
  }
  return all;
}

/** Writes one 8 kHz Int16Array a channel. The codec `ulaw` halves the size. */
export async function writeWav(path, channels, {codec = 'pcm-s16'} = {}) {
  const length = Math.max(...channels.map(channel => channel.length));
  const data = new Int16Array(length * channels.length);
  channels.forEach((channel, index) => data.set(channel, index * length));
  const sample = new AudioSample({
    data,
    format: 's16-planar',
    numberOfChannels: channels.length,
    sampleRate: SAMPLE_RATE,
    timestamp: 0,
  });
  const output = new Output({
    format: new WavOutputFormat(),
    target: new FilePathTarget(path),
  });
  const source = new AudioSampleSource({codec});
  output.addAudioTrack(source);
  await output.start();
  await source.add(sample);
  sample.close();
  await output.finalize();
}
