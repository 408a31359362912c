import {mkdir, open, rm} from 'node:fs/promises';
import {SAMPLE_RATE} from '../../src/ports/spool.js';
import {
  encodeHeader,
  FOLDER_MODE,
  FRAME_BYTES,
  offsetOf,
  OPEN_ENDED,
  OPEN_MODE,
  SEALED_MODE,
  spoolPath,
} from './format.js';

const SYNC_EVERY_SAMPLES = 5 * SAMPLE_RATE;
const MAX_BACKLOG_SAMPLES = 60 * SAMPLE_RATE;

const endOf = ({at, frames}) => at + frames.length / FRAME_BYTES;

async function writeAll(file, bytes, position) {
  for (let done = 0; done < bytes.length;) {
    const left = bytes.length - done;
    done += (await file.write(bytes, done, left, position + done)).bytesWritten;
  }
}

async function syncFolder(folder) {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

async function createFile(folder, callId) {
  const path = spoolPath(folder, callId);
  await mkdir(folder, {recursive: true, mode: FOLDER_MODE});
  const file = await open(path, 'wx', OPEN_MODE);
  try {
    await writeAll(file, encodeHeader([]), 0);
    return file;
  } catch (error) {
    await file.close();
    await rm(path, {force: true});
    throw error;
  }
}

/**
 * Starts a call's spool. No audio waits for the disk. While the disk
 * refuses, the last minute waits in memory, and each new write tries again.
 */
export function createSpoolWriter({folder, callId, onFailed, onRestored}) {
  const backlog = [];
  const gaps = [];
  let file;
  let pause;
  let gapsChanged = false;
  let failure = null;
  let syncedTo = 0;
  let syncing;
  let writing;

  function fail(error) {
    if (!failure) {
      failure = error;
      onFailed?.(error);
    }
  }

  async function sync(upTo) {
    const isFirst = syncedTo === 0;
    syncedTo = upTo;
    await Promise.all([file.datasync(), isFirst && syncFolder(folder)]);
  }

  function forgetOldest() {
    const chunk = backlog.shift();
    const gap = gaps.find(({end}) => end === chunk.at);
    if (gap) {
      gap.end = endOf(chunk);
    } else {
      gaps.push({start: chunk.at, end: endOf(chunk)});
    }
  }

  async function writeNext() {
    if (gapsChanged) {
      gapsChanged = false;
      return writeAll(file, encodeHeader(gaps), 0);
    }
    await writeAll(file, backlog[0].frames, offsetOf(backlog[0].at));
    const end = endOf(backlog.shift());
    if (end - syncedTo >= SYNC_EVERY_SAMPLES) {
      // Writes go on meanwhile: only what was written survives a killed process.
      syncing ??= sync(end)
        .catch(fail)
        .finally(() => (syncing = null));
    }
  }

  async function writeBacklog() {
    const hadAudio = backlog.length > 0;
    try {
      file ??= await createFile(folder, callId);
      while (gapsChanged || backlog.length > 0) {
        await writeNext();
      }
      if (failure && hadAudio) {
        failure = null;
        onRestored?.();
      }
    } catch (error) {
      fail(error);
      gapsChanged = true;
      while (backlog.at(-1)?.at - backlog[0]?.at > MAX_BACKLOG_SAMPLES) {
        forgetOldest();
      }
    }
    writing = null;
  }

  const flush = () => (writing ??= writeBacklog());

  function saveGaps() {
    gapsChanged = true;
    return flush();
  }

  return {
    /** Rejects when the file could not be made. Later writes still try. */
    started: flush().then(() => failure && Promise.reject(failure)),

    /** Adds frames from the sample `at` on. Whatever is skipped is silence. */
    write(at, frames) {
      backlog.push({at, frames});
      flush();
    },

    markPaused(paused, at) {
      if (paused && !pause) {
        pause = {start: at, end: OPEN_ENDED};
        gaps.push(pause);
      } else if (!paused && pause) {
        pause.end = at;
        pause = null;
      }
      return saveGaps();
    },

    /** Seals whatever the disk took. */
    async close() {
      await writing;
      await saveGaps();
      await syncing;
      if (file) {
        await file.chmod(SEALED_MODE).catch(fail);
        await sync(Infinity).catch(fail);
        await file.close().catch(fail);
      }
    },
  };
}
