import {createLog} from '../../src/log.js';
import {startNode} from '../node.js';
import {stopSignal} from '../signals.js';

export async function serve(settings, givenAdapters) {
  const log = createLog(settings.logLevel);
  // One forgotten promise is no reason to drop every call on this node.
  process.on('unhandledRejection', error =>
    log.error({err: error}, 'A task failed'),
  );
  const stopped = stopSignal();
  const node = await startNode(settings, log, givenAdapters);
  await stopped;
  log.info(
    'Stopping once the running calls have ended. A second signal ends them now.',
  );
  await Promise.race([node.context.calls.drain(), stopSignal()]);
  await node.close();
}
