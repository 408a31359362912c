import {serveMetrics} from '../src/metrics.js';
import {startServer} from '../src/server.js';
import {closeAdapters, openAdapters} from './adapters.js';
import {writeBackup} from './backup/write.js';
import {isServing, serveCommands} from './control.js';
import {
  assertSharedSecret,
  openDatabaseOf,
  prepareDataFolder,
} from './dataFolder.js';
import {examineNode} from './examination.js';
import {OperatorError, withSetting} from './OperatorError.js';

const operatorCommands = (context, database) => ({
  grant: context.billing.grant,
  listLines: context.lines.list,
  addLines: context.lines.add,
  removeLine: context.lines.remove,
  warnLine: context.lines.warn,
  releaseLine: context.lines.release,
  examine: () => examineNode(context.settings, async part => context[part]),
  backup: folder => writeBackup(folder, {...context, database}),
});

function blameListenAddress(error) {
  throw error.syscall === 'listen'
    ? new OperatorError(`SAIDSO_HTTP_LISTEN cannot be used: ${error.message}`)
    : error;
}

/** Starts a server on the real adapters, but for those that are `given`. */
export async function startNode(chosenSettings, log, given) {
  const settings = await prepareDataFolder(chosenSettings);
  if (await isServing(settings.dataDir)) {
    throw new OperatorError(
      'SAIDSO_DATA_DIR is in use by another Saidso server.',
    );
  }
  const adapters = await openAdapters(settings, log, given);
  const database = await openDatabaseOf(settings, log);
  await assertSharedSecret(database.db, settings.secret);
  const {context, url, close} = await startServer({
    database,
    adapters,
    settings,
    log,
  }).catch(blameListenAddress);
  const stopCommands = await withSetting('SAIDSO_DATA_DIR', () =>
    serveCommands(settings.dataDir, operatorCommands(context, database)),
  );
  const metrics =
    settings.metricsListen &&
    (await withSetting('SAIDSO_METRICS_LISTEN', () => serveMetrics(context)));
  log.info(
    {url, sip: adapters.trunk.address, metrics: metrics?.listeningOrigin},
    'Saidso is ready',
  );

  return {
    context,
    url,
    async close() {
      stopCommands();
      await metrics?.close();
      await close();
      await closeAdapters(adapters);
      await database.close();
    },
  };
}
