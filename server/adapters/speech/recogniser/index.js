import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createQueue} from './queue.js';
import {createStatus} from './status.js';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 15 * 60 * 1000;
const STARTING = {state: 'loading', progress: 0};
const SWITCHED_OFF = {
  state: 'unavailable',
  problem: 'Speech recognition is switched off.',
};

/** Keeps a process with the model running, and feeds it one clip at a time. */
export function startRecogniser(options, log) {
  const isWanted = options.model !== 'none';
  const status = createStatus(isWanted ? STARTING : SWITCHED_OFF, log);
  const queue = createQueue();
  let child = null;
  let retryMs = FIRST_RETRY_MS;
  let retry;

  function feed() {
    const samples = status.get().state === 'ready' && queue.take();
    if (samples) {
      child.send(samples);
    }
  }

  function onMessage(message) {
    if (message.words) {
      queue.finish(message.words);
    } else {
      status.set(message);
    }
    feed();
  }

  function onClose(code, signal) {
    child = null;
    queue.interrupt();
    if (status.get().state === 'ready') {
      log.warn(
        {code, signal},
        'The speech recogniser stopped, and is starting again',
      );
      retryMs = FIRST_RETRY_MS;
      status.set(STARTING);
      start();
      return;
    }
    const {
      problem = `The speech recogniser stopped (${signal ?? code}) while loading. It needs 1.5 GB of free memory.`,
    } = status.get();
    status.set({state: 'unavailable', problem});
    queue.failAll(new Error(problem));
    retry = setTimeout(start, retryMs);
    retryMs = Math.min(2 * retryMs, LAST_RETRY_MS);
  }

  function start() {
    child = fork(new URL('./process.js', import.meta.url), {
      execArgv: [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    child.on('error', err =>
      log.warn({err}, 'Could not reach the speech recogniser'),
    );
    child.on('message', onMessage).on('close', onClose).send(options);
  }

  if (isWanted) {
    start();
  }

  return {
    status: status.get,
    onStatus: status.onChange,
    untilReady: status.untilReady,

    /** Resolves to the words in `samples`, as `{text, startSec, endSec}`. */
    async recognise(samples, {urgency, signal}) {
      await status.untilReady(signal);
      const words = queue.add(samples, {urgency, signal});
      feed();
      return words;
    },

    async close(problem) {
      const running = child?.off('message', onMessage).off('close', onClose);
      child = null;
      clearTimeout(retry);
      status.set({state: 'unavailable', problem}, {quietly: true});
      if (running?.kill('SIGKILL')) {
        await once(running, 'close');
      }
    },
  };
}
