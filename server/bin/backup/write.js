import {createWriteStream} from 'node:fs';
import {chmod, cp, mkdir, readdir, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {openDatabase} from '../../src/db/index.js';
import {listMigrations} from '../../src/db/migrate.js';
import {spoolFolderOf} from '../dataFolder.js';
import {OperatorError} from '../OperatorError.js';
import {BACKUP_FORMAT, layoutOf, listStoredFiles} from './layout.js';
import {dumpTables} from './tables.js';

// Before the tables: a spool that goes in the meantime has been stored by then.
async function copySpools(from, to) {
  await mkdir(to);
  await mkdir(from, {recursive: true});
  for (const name of await readdir(from)) {
    await cp(join(from, name), join(to, name), {recursive: true}).catch(
      error => {
        if (error.code !== 'ENOENT') {
          throw error;
        }
        return rm(join(to, name), {recursive: true, force: true});
      },
    );
  }
}

/** Runs `read` on one moment of the database, without holding up calls. */
async function inSnapshot({database, log}, scratchFolder, read) {
  if (!database.embedded) {
    return database.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(read);
  }
  await database.copyTo(scratchFolder);
  const copy = await openDatabase({folder: scratchFolder, log});
  try {
    return await copy.db.transaction().execute(read);
  } finally {
    await copy.close();
    await rm(scratchFolder, {recursive: true});
  }
}

/** Resolves with the keys of files that their recordings gave up since the snapshot. */
async function copyFiles(files, folder, {database, storage}) {
  await mkdir(folder);
  async function isGone({id, column, key}) {
    try {
      await pipeline(
        await storage.read(key),
        createWriteStream(join(folder, key), {flush: true}),
      );
      return false;
    } catch (error) {
      const owner = await database.db
        .selectFrom('recordings')
        .select('id')
        .where('id', '=', id)
        .where(column, '=', key)
        .executeTakeFirst();
      if (owner) {
        throw new OperatorError(
          `The audio of recording ${id} could not be copied: ${error.message}`,
        );
      }
      return true;
    }
  }
  return Readable.from(files).filter(isGone, {concurrency: 8}).toArray();
}

/** Resolves with how many recordings the backup holds. */
export async function writeBackup(folder, context) {
  const {settings} = context;
  const layout = layoutOf(folder);
  await mkdir(folder, {recursive: true});
  if ((await readdir(folder)).length > 0) {
    throw new OperatorError(
      `${folder} is not empty. Give each backup a new folder.`,
    );
  }
  await chmod(folder, 0o700);
  await copySpools(spoolFolderOf(settings), layout.spool);
  const files = await inSnapshot(
    context,
    join(folder, 'database'),
    async trx => {
      await dumpTables(trx, layout.tables);
      return listStoredFiles(trx);
    },
  );
  const goneKeys = await copyFiles(files, layout.audio, context);
  const manifest = {
    format: BACKUP_FORMAT,
    migration: (await listMigrations()).at(-1),
    createdAt: new Date(),
    recordings: files.filter(
      ({sha256, key}) => sha256 && !goneKeys.includes(key),
    ).length,
    goneKeys,
  };
  await writeFile(layout.secret, settings.secret, {flush: true});
  await writeFile(layout.manifest, JSON.stringify(manifest, null, 2), {
    flush: true,
  });
  return manifest.recordings;
}
