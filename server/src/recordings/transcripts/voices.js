// The MP3 blends the two sides, so workers get their own file: 8 kHz, 16-bit
// little-endian samples, theirs and the user's in turn, gzipped.
import {createWriteStream} from 'node:fs';
import {pipeline as pipe} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {createGunzip, createGzip} from 'node:zlib';

const PAIR_BYTES = 4;

async function* interleave(audio) {
  for await (const {them, me} of audio) {
    const pairs = new Int16Array(them.length * 2);
    for (let index = 0; index < them.length; index += 1) {
      pairs[2 * index] = them[index];
      pairs[2 * index + 1] = me[index];
    }
    yield Buffer.from(pairs.buffer);
  }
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
  let bytes = Buffer.alloc(0);
  for await (const chunk of chunks) {
    bytes = Buffer.concat([bytes, chunk]);
    const length = Math.floor(bytes.length / PAIR_BYTES);
    const voices = {them: new Int16Array(length), me: new Int16Array(length)};
    for (let index = 0; index < length; index += 1) {
      voices.them[index] = bytes.readInt16LE(index * PAIR_BYTES);
      voices.me[index] = bytes.readInt16LE(index * PAIR_BYTES + 2);
    }
    bytes = bytes.subarray(length * PAIR_BYTES);
    yield voices;
  }
}
