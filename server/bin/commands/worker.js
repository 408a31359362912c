import {systemClock as clock} from '../../adapters/clock/index.js';
import {openBus} from '../../src/apps/bus.js';
import {createApps} from '../../src/apps/index.js';
import {startJobs} from '../../src/jobs/index.js';
import {createLog} from '../../src/log.js';
import {startTranscriptionWorker} from '../../src/recordings/index.js';
import {openAdapter} from '../adapters.js';
import {openDatabaseOf} from '../dataFolder.js';
import {stopSignal, surviveRejections} from '../signals.js';

export async function work(settings) {
  const log = createLog(settings.logLevel);
  surviveRejections(log);
  const stopped = stopSignal();
  const storage = await openAdapter('storage', settings, log);
  const speech = await openAdapter('speech', settings, log);
  const database = await openDatabaseOf(settings, log);
  const jobs = await startJobs({pool: database.pool, log});
  const bus = await openBus({database, log});
  const apps = createApps({bus});
  const worker = await startTranscriptionWorker({
    db: database.db,
    jobs,
    apps,
    storage,
    speech,
    clock,
    log,
    settings,
  });
  log.info('The worker is ready');

  await stopped;
  for (const part of [worker, speech, jobs, bus, database]) {
    await part.close();
  }
}
