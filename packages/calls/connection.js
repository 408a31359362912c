import {serverMessage, SOCKET_PATH, SOCKET_UNAUTHORIZED} from '#contract';

const PACES = {
  idle: {
    pingAfterMs: 25000,
    replyWithinMs: 10000,
    checkWithinMs: 2000,
    longestRetryMs: 10000,
  },
  inCall: {
    pingAfterMs: 2000,
    replyWithinMs: 4000,
    checkWithinMs: 800,
    longestRetryMs: 500,
  },
};
const FIRST_RETRY_MS = 100;

// A newer server may send what this app does not know.
function parse(data) {
  try {
    return serverMessage.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

/**
 * The signed-in socket, opened again whenever it closes or stops answering.
 * `onMessage` gets `ready` first on each socket.
 */
export function openConnection({
  WebSocket,
  serverUrl,
  hello,
  onMessage,
  onDown,
  onUnauthorized,
}) {
  const url =
    serverUrl.replace(/^http/, 'ws').replace(/\/+$/, '') + SOCKET_PATH;
  let socket = null;
  let isReady = false;
  let pace = PACES.idle;
  let failures = 0;
  let timer;
  let waiters = [];

  function after(ms, step) {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function tellWaiters(isAlive) {
    waiters.forEach(resolve => resolve(isAlive));
    waiters = [];
  }

  function send(message) {
    if (isReady) {
      socket.send(JSON.stringify(message));
    }
    return isReady;
  }

  function ping(replyWithinMs) {
    send({type: 'ping'});
    after(replyWithinMs, retry);
  }

  const rest = () => after(pace.pingAfterMs, () => ping(pace.replyWithinMs));

  function dropSocket() {
    const dropped = socket;
    socket = null;
    isReady = false;
    clearTimeout(timer);
    dropped?.close();
  }

  function close() {
    dropSocket();
    tellWaiters(false);
  }

  function retry() {
    close();
    // Spread out, so that a restarted server is not met by every app at once.
    const delayMs = Math.min(
      FIRST_RETRY_MS * 2 ** failures++,
      pace.longestRetryMs,
    );
    after(delayMs * (0.5 + Math.random() / 2), open);
    onDown();
  }

  function receive({data}) {
    const message = parse(data);
    if (message?.type === 'ready') {
      isReady = true;
      failures = 0;
    }
    if (message && isReady) {
      rest();
      tellWaiters(true);
      onMessage(message);
    }
  }

  function onClose({code}) {
    if (code === SOCKET_UNAUTHORIZED) {
      close();
      onUnauthorized();
    } else {
      retry();
    }
  }

  function open() {
    dropSocket();
    const opened = new WebSocket(url);
    const whileCurrent = handle => event => socket === opened && handle(event);
    socket = opened;
    opened.onopen = whileCurrent(() =>
      opened.send(JSON.stringify({type: 'hello', ...hello})),
    );
    opened.onmessage = whileCurrent(receive);
    opened.onclose = whileCurrent(onClose);
    // A close follows every error.
    opened.onerror = () => {};
    after(pace.replyWithinMs, retry);
  }

  /** Asks the server now, or tries a new socket now. Resolves with whether it answered. */
  function check() {
    const answered = new Promise(resolve => waiters.push(resolve));
    if (!isReady) {
      open();
    } else if (waiters.length === 1) {
      ping(pace.checkWithinMs);
    }
    return answered;
  }

  open();
  return {
    send,
    check,
    close,
    whenReady: async () => isReady || check(),

    setInCall(inCall) {
      pace = inCall ? PACES.inCall : PACES.idle;
      if (inCall && isReady && waiters.length === 0) {
        rest();
      }
    },
  };
}
