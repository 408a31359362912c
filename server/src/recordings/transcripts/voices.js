// The MP3 blends the two sides, so workers get their own file: the spool's
// three tracks as interleaved 16-bit little-endian samples at 8 kHz, gzipped.
import {createWriteStream} from 'node:fs';
import {pipeline as pipe} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {createGunzip, createGzip} from 'node:zlib';

const TRACKS = ['them', 'me', 'prompts'];
const SAMPLE_BYTES = 2;
const FRAME_BYTES = TRACKS.length * SAMPLE_BYTES;

const offsetOf = (frame, track) => frame * FRAME_BYTES + track * SAMPLE_BYTES;

async function* interleave(audio) {
  for await (const block of audio) {
    const bytes = Buffer.alloc(block.them.length * FRAME_BYTES);
    TRACKS.forEach((name, track) => {
      const samples = block[name];
      for (let frame = 0; frame < samples.length; frame += 1) {
        bytes.writeInt16LE(samples[frame], offsetOf(frame, track));
      }
    });
    yield bytes;
  }
}

function trackOf(bytes, track) {
  const samples = new Int16Array(Math.floor(bytes.length / FRAME_BYTES));
  for (let frame = 0; frame < samples.length; frame += 1) {
    samples[frame] = bytes.readInt16LE(offsetOf(frame, track));
  }
  return samples;
}

export const writeVoices = (audio, path) =>
  pipeline(
    interleave(audio),
    createGzip({level: 1}),
    createWriteStream(path, {mode: 0o600}),
  );

export async function* readVoices(storage, key) {
  // A failure of either stream surfaces in the loop.
  const chunks = pipe(
    await storage.read(key),
    createGunzip({chunkSize: 65536}),
    () => {},
  );
  let rest = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([rest, chunk]);
    const block = Object.fromEntries(
      TRACKS.map((name, track) => [name, trackOf(bytes, track)]),
    );
    rest = bytes.subarray(block.them.length * FRAME_BYTES);
    yield block;
  }
}
