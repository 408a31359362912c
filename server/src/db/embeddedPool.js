import {once} from 'node:events';
import {Worker} from 'node:worker_threads';

// PostgreSQL's own code for a database that cannot be reached just now.
const outage = cause =>
  Object.assign(new Error(`The embedded database stopped: ${cause.message}`), {
    code: '57P03',
  });

/**
 * Lends the engine's one connection to one user at a time. An engine that has
 * crashed, as it may on a full disk, is started again for the next.
 */
export function createEmbeddedPool(folder) {
  let lastTurn = Promise.resolve();
  let worker = null;
  let ended = false;

  async function takeTurn() {
    let release;
    const earlierTurn = lastTurn;
    lastTurn = new Promise(resolve => (release = resolve));
    await earlierTurn;
    return release;
  }

  async function startEngine() {
    if (ended) {
      throw new Error('It was closed.');
    }
    const thread = new Worker(new URL('embeddedThread.js', import.meta.url), {
      workerData: {folder},
      execArgv: [],
    });
    await once(thread, 'message');
    return thread;
  }

  async function stopEngine() {
    await worker.terminate();
    worker = null;
  }

  async function ask(request) {
    worker.postMessage(request);
    const [{result, error, hasCrashed}] = await once(worker, 'message');
    if (hasCrashed) {
      await stopEngine();
      throw outage(error);
    }
    if (error) {
      throw Object.assign(new Error(error.message), error);
    }
    return result;
  }

  async function query(text, values = []) {
    if (!worker) {
      throw outage({message: 'The transaction was lost.'});
    }
    return ask({text, values});
  }

  async function connect() {
    const release = await takeTurn();
    try {
      worker ??= await startEngine();
    } catch (error) {
      release();
      throw outage(error);
    }
    return {query, release};
  }

  return {
    connect,

    async query(text, values) {
      const {release} = await connect();
      return query(text, values).finally(release);
    },

    async end() {
      const release = await takeTurn();
      ended = true;
      if (worker) {
        await ask({close: true});
        await stopEngine();
      }
      release();
    },
  };
}
