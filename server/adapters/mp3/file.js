import {createHash} from 'node:crypto';
import {
  appendFileSync,
  closeSync,
  createReadStream,
  openSync,
  readFileSync,
  writeSync,
} from 'node:fs';
import {createEncoder} from 'wasm-media-encoders';
import {SAMPLE_RATE} from '../../src/ports/spool.js';
import {dateTag, KILOBITS, MP3_SAMPLE_RATE, seekHeader} from './headers.js';
import {blend, createLeveller} from './mix.js';
import {createWaveform} from './waveform.js';

const lame = new WebAssembly.Module(
  readFileSync(new URL(import.meta.resolve('wasm-media-encoders/wasm/mp3'))),
);

/** One call's MP3, written as its audio arrives. Writes block, so this runs on its own thread. */
export async function createMp3File({path, recordedAt}) {
  const encoder = await createEncoder('audio/mpeg', lame);
  encoder.configure({
    channels: 2,
    sampleRate: SAMPLE_RATE,
    outputSampleRate: MP3_SAMPLE_RATE,
    bitrate: KILOBITS,
  });
  const levelThem = createLeveller();
  const levelMe = createLeveller();
  const waveform = createWaveform();
  const descriptor = openSync(path, 'w', 0o600);
  const written = {audioBytes: 0, samples: 0};
  const heading = () =>
    Buffer.concat([dateTag(recordedAt), seekHeader(written)]);

  function append(frames) {
    if (written.audioBytes === 0 && frames.length > 0) {
      appendFileSync(descriptor, heading());
    }
    appendFileSync(descriptor, frames);
    written.audioBytes += frames.length;
  }

  return {
    write(block) {
      const voices = {them: levelThem(block.them), me: levelMe(block.me)};
      waveform.add(voices);
      written.samples += (block.them.length * MP3_SAMPLE_RATE) / SAMPLE_RATE;
      append(encoder.encode(blend({...voices, prompts: block.prompts})));
    },

    async finish() {
      append(encoder.finalize());
      const head = heading();
      writeSync(descriptor, head, {position: 0});
      const hash = createHash('sha256');
      for await (const bytes of createReadStream(path, {
        highWaterMark: 2 ** 20,
      })) {
        hash.update(bytes);
      }
      return {
        sizeBytes: head.length + written.audioBytes,
        sha256: hash.digest('hex'),
        waveform: waveform.levels(),
      };
    },

    close: () => closeSync(descriptor),
  };
}
