import {fork} from 'node:child_process';
import {join} from 'node:path';

const MAIN = join(import.meta.dirname, 'engineMain.js');
const PING_EVERY_MS = 5000;
const STUCK_AFTER_PINGS = 4;

/** Runs the engine in a process of its own, where nothing else can hold up audio. */
export function forkEngine(onEvent) {
  const child = fork(MAIN, {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const requests = new Map();
  let lastRequestId = 0;
  let unansweredPings = 0;

  function settle({requestId, result, error}) {
    const request = requests.get(requestId);
    requests.delete(requestId);
    if (error) {
      request?.reject(
        Object.assign(new Error(error.message), {code: error.code}),
      );
    } else {
      request?.resolve(result);
    }
  }

  const abandon = requestId =>
    settle({requestId, error: {message: 'The media process has stopped.'}});

  const ask = (method, ...values) =>
    new Promise((resolve, reject) => {
      const requestId = ++lastRequestId;
      requests.set(requestId, {resolve, reject});
      child.send(
        {requestId, method, values},
        error => error && abandon(requestId),
      );
    });

  const watchdog = setInterval(() => {
    if (++unansweredPings > STUCK_AFTER_PINGS) {
      child.kill('SIGKILL');
    }
    ask('ping').then(
      () => (unansweredPings = 0),
      () => {},
    );
  }, PING_EVERY_MS);

  child.on('message', message =>
    message.event ? onEvent(message) : settle(message),
  );

  const exited = new Promise(resolve => {
    child.once('exit', (status, signal) => resolve({status, signal}));
    child.on('error', err => resolve({err}));
  }).finally(() => {
    clearInterval(watchdog);
    [...requests.keys()].forEach(abandon);
  });

  return {
    ask,
    exited,
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exited;
    },
  };
}
