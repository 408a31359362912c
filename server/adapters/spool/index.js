import {EventEmitter} from 'node:events';
import {mkdir, open, readdir, rm} from 'node:fs/promises';
import {basename} from 'node:path';
import {SAMPLE_RATE} from '../../src/ports/spool.js';
import {
  decodeFrames,
  EXTENSION,
  FOLDER_MODE,
  FRAME_BYTES,
  HEADER_BYTES,
  isSealed,
  offsetOf,
  samplesIn,
  SEALED_MODE,
  spoolPath,
  summarize,
} from './format.js';

const BLOCK_SAMPLES = 2 * SAMPLE_RATE;
const LOOK_EVERY_MS = 1000;

async function readAt(file, position, length) {
  const bytes = Buffer.alloc(length);
  await file.read(bytes, 0, length, position);
  return bytes;
}

function nullIfMissing(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

/** @returns {Promise<import('../../src/ports/spool.js').Spool>} */
export async function openSpool({folder}) {
  await mkdir(folder, {recursive: true, mode: FOLDER_MODE});
  // Sealing or removing wakes a call's followers, so a hang-up waits for no timer.
  const endings = new EventEmitter().setMaxListeners(0);

  async function* follow(callId, {signal} = {}) {
    const path = spoolPath(folder, callId);
    const file = await open(path);
    let stopWaiting;
    const wake = () => stopWaiting();
    endings.on(path, wake);
    signal?.addEventListener('abort', wake);
    try {
      for (let position = 0; ;) {
        const woken = new Promise(resolve => (stopWaiting = resolve));
        signal?.throwIfAborted();
        const stats = await file.stat();
        const samples = Math.min(samplesIn(stats) - position, BLOCK_SAMPLES);
        if (samples > 0) {
          yield decodeFrames(
            await readAt(file, offsetOf(position), samples * FRAME_BYTES),
          );
          position += samples;
        }
        if (position < samplesIn(stats)) {
          continue;
        }
        if (isSealed(stats)) {
          return;
        }
        if (stats.nlink === 0) {
          throw new Error('The spool was removed before it was sealed.');
        }
        const timer = setTimeout(wake, LOOK_EVERY_MS);
        await woken;
        clearTimeout(timer);
      }
    } finally {
      endings.off(path, wake);
      signal?.removeEventListener('abort', wake);
      await file.close();
    }
  }

  return {
    follow,

    list: async () =>
      (await readdir(folder))
        .filter(name => name.endsWith(EXTENSION))
        .map(name => basename(name, EXTENSION)),

    async seal(callId) {
      const path = spoolPath(folder, callId);
      const file = await open(path).catch(nullIfMissing);
      if (!file) {
        return null;
      }
      try {
        await file.chmod(SEALED_MODE);
        endings.emit(path);
        const header = await readAt(file, 0, HEADER_BYTES);
        return summarize(header, samplesIn(await file.stat()));
      } finally {
        await file.close();
      }
    },

    async remove(callId) {
      const path = spoolPath(folder, callId);
      await rm(path, {force: true});
      endings.emit(path);
    },
  };
}
