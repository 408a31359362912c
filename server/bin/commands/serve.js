import {createLog} from '../../src/log.js';
import {startNode} from '../node.js';
import {stopSignal, surviveRejections} from '../signals.js';

export async function serve(settings, givenAdapters) {
  const log = createLog(settings.logLevel);
  surviveRejections(log);
  const stopped = stopSignal();
  const node = await startNode(settings, log, givenAdapters);
  await stopped;
  log.info(
    'Stopping once the running calls have ended. A second signal ends them now.',
  );
  await Promise.race([node.context.calls.drain(), stopSignal()]);
  await node.close();
}
