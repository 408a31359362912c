// A spool is one file: a header that lists the gaps, then three bytes a sample
// (them, me, prompts). Each is µ-law with its bits inverted, so that zeros and
// holes are silence and a file cut off anywhere is still valid. Sealing makes
// the file read-only, which works on a full disk.
import {join} from 'node:path';
import {SAMPLE_RATE} from '../../src/ports/spool.js';
import {decodeSample, SILENCE} from '../media/g711.js';

export const TRACKS = {them: 0, me: 1, prompts: 2};
export const FRAME_BYTES = 3;
export const HEADER_BYTES = 4096;
export const MAX_GAPS = 500;
export const OPEN_ENDED = 0xffffffff;
export const EXTENSION = '.spool';
export const FOLDER_MODE = 0o700;
export const OPEN_MODE = 0o600;
export const SEALED_MODE = 0o400;

const SIGNATURE = 'Saidso spool v1\n';
const PCM_OF_BYTE = Int16Array.from({length: 256}, (_, byte) =>
  decodeSample(byte ^ SILENCE),
);
const gapOffset = index => SIGNATURE.length + index * 8;

export function spoolPath(folder, callId) {
  if (!/^[\w-]+$/.test(callId)) {
    throw new TypeError('That is not a call id.');
  }
  return join(folder, callId + EXTENSION);
}

export const isSealed = ({mode}) => (mode & 0o200) === 0;
export const offsetOf = sample => HEADER_BYTES + sample * FRAME_BYTES;
export const samplesIn = ({size}) =>
  Math.max(0, Math.floor((size - HEADER_BYTES) / FRAME_BYTES));

/** `gaps` are `{start, end}` in samples. */
export function encodeHeader(gaps) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write(SIGNATURE);
  gaps.slice(0, MAX_GAPS).forEach(({start, end}, index) => {
    header.writeUInt32LE(start, gapOffset(index));
    header.writeUInt32LE(end, gapOffset(index) + 4);
  });
  return header;
}

export function summarize(header, samples) {
  const secondsAt = offset =>
    Math.min(header.readUInt32LE(offset), samples) / SAMPLE_RATE;
  const gaps = Array.from({length: MAX_GAPS}, (_, index) => ({
    startSec: secondsAt(gapOffset(index)),
    endSec: secondsAt(gapOffset(index) + 4),
  }))
    .filter(gap => gap.endSec > gap.startSec)
    .sort((a, b) => a.startSec - b.startSec);

  const pauses = [];
  for (const gap of gaps) {
    const last = pauses.at(-1);
    if (last && gap.startSec <= last.endSec) {
      last.endSec = Math.max(last.endSec, gap.endSec);
    } else {
      pauses.push(gap);
    }
  }
  return {durationSec: samples / SAMPLE_RATE, pauses};
}

/** Puts µ-law audio into one track of `frames`, from the sample `at` on. */
export function placeTrack(frames, track, at, audio) {
  let offset = at * FRAME_BYTES + track;
  for (let index = 0; index < audio.length; index += 1) {
    frames[offset] = audio[index] ^ SILENCE;
    offset += FRAME_BYTES;
  }
}

export function decodeFrames(frames) {
  const length = frames.length / FRAME_BYTES;
  const [them, me, prompts] = Object.keys(TRACKS).map(
    () => new Int16Array(length),
  );
  for (let index = 0, offset = 0; index < length; index += 1) {
    them[index] = PCM_OF_BYTE[frames[offset++]];
    me[index] = PCM_OF_BYTE[frames[offset++]];
    prompts[index] = PCM_OF_BYTE[frames[offset++]];
  }
  return {them, me, prompts};
}
