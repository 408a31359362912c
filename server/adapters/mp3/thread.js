import {getPriority, setPriority} from 'node:os';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {parentPort} from 'node:worker_threads';
import {createMp3File} from './file.js';

// Live audio goes first. Only Linux gives a thread a priority of its own.
if (process.platform === 'linux') {
  setPriority(Math.min(getPriority() + 5, 19));
}

const files = new Map();

const STEPS = {
  async open({fileId, path, recordedAt}) {
    files.set(fileId, await createMp3File({path, recordedAt}));
  },
  write: ({fileId, block}) => files.get(fileId).write(block),
  finish: ({fileId}) => files.get(fileId).finish(),
  close({fileId}) {
    const file = files.get(fileId);
    files.delete(fileId);
    file?.close();
  },
};

parentPort.on('message', async ({requestId, step, ...request}) => {
  // Node would take up to 1,000 messages in a row, while another file waits to open or finish.
  await nextTurn();
  try {
    parentPort.postMessage({requestId, result: await STEPS[step](request)});
  } catch ({message, code}) {
    parentPort.postMessage({requestId, error: {message, code}});
  }
});
