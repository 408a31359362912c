import {createLog} from '../../src/log.js';
import {openAdapter} from '../adapters.js';
import {readManifest, restoreBackup} from '../backup/restore.js';
import {writeBackup} from '../backup/write.js';
import {askServer, isServing} from '../control.js';
import {
  assertSharedSecret,
  hasServed,
  openDatabaseOf,
  prepareDataFolder,
} from '../dataFolder.js';
import {OperatorError} from '../OperatorError.js';

async function withStoppedServer(chosenSettings, databaseOptions, task) {
  const settings = await prepareDataFolder(chosenSettings);
  const log = createLog('error');
  const storage = await openAdapter('storage', settings, log);
  const database = await openDatabaseOf(settings, log, databaseOptions);
  try {
    return await task({settings, log, storage, database, db: database.db});
  } finally {
    await database.close();
  }
}

export async function backUp(settings, folder) {
  if (!hasServed(settings)) {
    throw new OperatorError(
      `No server has ever run on SAIDSO_DATA_DIR (${settings.dataDir}), so there is nothing to back up.`,
    );
  }
  const count = (await isServing(settings.dataDir))
    ? await askServer(settings.dataDir, 'backup', folder)
    : await withStoppedServer(settings, {}, async context => {
        await assertSharedSecret(context.db, context.settings.secret);
        return writeBackup(folder, context);
      });
  console.log(`Backed up to ${folder}. Recordings: ${count}.`);
}

export async function restore(settings, folder) {
  const manifest = await readManifest(folder);
  if (await isServing(settings.dataDir)) {
    throw new OperatorError('Stop the server before restoring.');
  }
  await withStoppedServer(settings, {upTo: manifest.migration}, context =>
    restoreBackup(folder, manifest, context),
  );
  console.log(
    `Restored the backup of ${manifest.createdAt}. Recordings, each with its checksum verified: ${manifest.recordings}.`,
  );
}
