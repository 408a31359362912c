import {Worker} from 'node:worker_threads';

/** A thread that answers each request in its own time. */
function startThread({log, onExit}) {
  const worker = new Worker(new URL('thread.js', import.meta.url), {
    execArgv: [],
  });
  const waiting = new Map();
  let lastRequestId = 0;
  let stopped;

  worker.on('message', ({requestId, result, error}) => {
    const {resolve, reject} = waiting.get(requestId);
    waiting.delete(requestId);
    if (error) {
      reject(Object.assign(new Error(error.message), error));
    } else {
      resolve(result);
    }
  });
  worker.on('error', err => log.error({err}, 'The MP3 encoder failed'));
  worker.on('exit', () => {
    stopped = new Error('The MP3 encoder stopped.');
    waiting.forEach(({reject}) => reject(stopped));
    onExit();
  });

  const ask = request =>
    new Promise((resolve, reject) => {
      if (stopped) {
        throw stopped;
      }
      lastRequestId += 1;
      waiting.set(lastRequestId, {resolve, reject});
      worker.postMessage({...request, requestId: lastRequestId});
    });

  return {ask, stop: () => worker.terminate()};
}

/**
 * Encodes every call on one thread, which starts with the first.
 *
 * @returns {Promise<import('../../src/ports/encoder.js').Encoder>}
 */
export async function openMp3Encoder({log}) {
  let thread = null;
  let lastFileId = 0;

  async function encode(audio, {path, recordedAt, signal}) {
    thread ??= startThread({log, onExit: () => (thread = null)});
    const {ask} = thread;
    const fileId = ++lastFileId;
    try {
      await ask({step: 'open', fileId, path, recordedAt});
      for await (const block of audio) {
        signal?.throwIfAborted();
        await ask({step: 'write', fileId, block});
      }
      return await ask({step: 'finish', fileId});
    } finally {
      // A thread that has stopped has closed its files.
      await ask({step: 'close', fileId}).catch(() => {});
    }
  }

  return {
    encode,
    async close() {
      await thread?.stop();
    },
  };
}
