import {createHash} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import {cp, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {sql} from 'kysely';
import {listMigrations, migrate} from '../../src/db/migrate.js';
import {secretFileOf, spoolFolderOf} from '../dataFolder.js';
import {OperatorError} from '../OperatorError.js';
import {BACKUP_FORMAT, layoutOf, listStoredFiles} from './layout.js';
import {loadTables} from './tables.js';

export async function readManifest(folder) {
  const path = layoutOf(folder).manifest;
  if (!existsSync(path)) {
    throw new OperatorError(
      `${folder} is not a whole backup: it has no manifest.json.`,
    );
  }
  const manifest = JSON.parse(await readFile(path, 'utf8'));
  if (
    manifest.format > BACKUP_FORMAT ||
    !(await listMigrations()).includes(manifest.migration)
  ) {
    throw new OperatorError(
      `${folder} was written by a newer Saidso. Restore it with that version.`,
    );
  }
  return manifest;
}

async function checksumOf(path) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

async function restoreFile({id, key, sha256}, folder, storage) {
  const path = join(folder, key);
  if (!existsSync(path) || (sha256 && (await checksumOf(path)) !== sha256)) {
    throw new OperatorError(
      `${path}, the audio of recording ${id}, is missing or damaged. Nothing was restored.`,
    );
  }
  await storage.put(key, path);
}

// An MP3 goes only with its recording. The unmixed voices go once they are transcribed.
const forgetFile = (trx, {id, column}) =>
  (column === 'audioKey'
    ? trx.deleteFrom('recordings')
    : trx
        .updateTable('recordings')
        .set({voicesKey: null, transcriptState: 'unavailable'})
  )
    .where('id', '=', id)
    .execute();

/** Loads a backup, all or nothing, into a database at the backup's own migration. */
export async function restoreBackup(folder, manifest, {db, storage, settings}) {
  const layout = layoutOf(folder);
  await db.transaction().execute(async trx => {
    if (
      await trx.selectFrom('users').select('id').limit(1).executeTakeFirst()
    ) {
      throw new OperatorError(
        'This database already has accounts. Restore into a new SAIDSO_DATA_DIR or an empty SAIDSO_DATABASE_URL.',
      );
    }
    await loadTables(trx, layout.tables);
    // This node now finishes whatever any node had left unfinished.
    await trx.updateTable('calls').set({nodeId: settings.nodeId}).execute();
    await Readable.from(await listStoredFiles(trx)).forEach(
      file =>
        manifest.goneKeys.includes(file.key)
          ? forgetFile(trx, file)
          : restoreFile(file, layout.audio, storage),
      {concurrency: 8},
    );
    if (existsSync(layout.spool)) {
      await cp(layout.spool, spoolFolderOf(settings), {recursive: true});
    }
    await writeFile(
      secretFileOf(settings.dataDir),
      await readFile(layout.secret),
      {flush: true},
    );
  });
  await migrate(db);
  await sql`analyze`.execute(db);
}
