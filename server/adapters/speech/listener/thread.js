import {parentPort} from 'node:worker_threads';
import {createCallListener} from './call.js';

// Each call has a port of its own, and is forgotten when that closes.
parentPort.on('message', port => {
  const listener = createCallListener();
  port.on('message', block =>
    port.postMessage(block ? listener.hear(block) : listener.end()),
  );
});
