import {once} from 'node:events';
import {MessageChannel, Worker} from 'node:worker_threads';
import {unlessAborted} from '../unlessAborted.js';

// Posting a view would copy the whole buffer behind it.
const copyOf = ({them, me, prompts = new Int16Array(them.length)}) => ({
  them: them.slice(),
  me: me.slice(),
  prompts: prompts.slice(),
});

/** Finds the speech in calls on a thread of its own, which the model never keeps waiting. */
export function createListener(log) {
  let thread = null;

  function startThread() {
    const worker = new Worker(new URL('./thread.js', import.meta.url));
    worker.on('error', err => log.error({err}, 'Voice detection stopped'));
    return worker.on('exit', () => (thread = null));
  }

  async function* clipsOf(audio, signal) {
    signal.throwIfAborted();
    const {port1: port, port2} = new MessageChannel();
    const lost = new AbortController();
    port.on('close', () => lost.abort(new Error('Voice detection stopped.')));
    (thread ??= startThread()).postMessage(port2, [port2]);
    const blocks = audio[Symbol.asyncIterator]();
    try {
      for (let block = {done: false}; !block.done;) {
        block = await unlessAborted(blocks.next(), signal);
        port.postMessage(block.done ? null : copyOf(block.value));
        const [clips] = await unlessAborted(once(port, 'message'), lost.signal);
        yield* clips;
      }
    } finally {
      port.close();
      // A live source may be waiting for its next block, so this is not awaited.
      blocks.return?.().catch(err => log.debug({err}, 'Could not close audio'));
    }
  }

  return {clipsOf, close: () => thread?.terminate()};
}
