// The process that fetches, loads and runs the model. It keeps nothing of a
// call, so a new one can take over at any moment.
import {once} from 'node:events';
import {constants, getPriority, setPriority} from 'node:os';

const NICENESS = 5;

// A terminal or systemd signals every process, but calls still draining need this one.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.on('disconnect', () => process.exit());
process.title = 'saidso-speech';
// Threads inherit this, so it comes before the runtime starts any.
setPriority(
  Math.min(getPriority() + NICENESS, constants.priority.PRIORITY_LOW),
);

const send = message => new Promise(resolve => process.send(message, resolve));
const [options] = await once(process, 'message');

try {
  const {prepareModel} = await import('../model/index.js');
  const {loadParakeet} = await import('./parakeet.js');
  const folder = await prepareModel(options, step =>
    send({state: 'loading', ...step}),
  );
  const recognise = await loadParakeet(folder, options.threads);
  process.on('message', async samples =>
    send({words: await recognise(samples)}),
  );
  await send({state: 'ready'});
} catch (error) {
  await send({state: 'unavailable', problem: error.message});
  process.exit(1);
}
