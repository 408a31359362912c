import {createHash} from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import {join} from 'node:path';
import lockfile from 'proper-lockfile';
import {openDatabase} from '../../server/src/db/index.js';
import {startJobs} from '../../server/src/jobs/index.js';
import {testLog} from './log.js';

const ROOT = join(import.meta.dirname, '../..');
const MIGRATIONS = join(ROOT, 'server/src/db/migrations');
const TEMPLATES = join(ROOT, 'node_modules/.cache/saidso-databases');

function migrationsHash() {
  const hash = createHash('sha256');
  readdirSync(MIGRATIONS).forEach(name =>
    hash.update(name).update(readFileSync(join(MIGRATIONS, name))),
  );
  return hash.digest('hex').slice(0, 16);
}

async function buildTemplate(template) {
  const folder = `${template}.draft`;
  rmSync(folder, {recursive: true, force: true});
  const database = await openDatabase({folder, log: testLog});
  await (await startJobs({pool: database.pool, log: testLog})).close();
  await database.close();
  renameSync(folder, template);
}

/** Copies a migrated database into a data folder, since making one takes seconds. */
export async function seedDataFolder(dataDir) {
  mkdirSync(TEMPLATES, {recursive: true});
  const template = join(TEMPLATES, migrationsHash());
  const unlock = await lockfile.lock(template, {
    realpath: false,
    stale: 30000,
    retries: {retries: 1200, factor: 1, minTimeout: 100},
  });
  try {
    if (!existsSync(template)) {
      await buildTemplate(template);
    }
  } finally {
    await unlock();
  }
  const folder = join(dataDir, 'database');
  cpSync(template, folder, {recursive: true});
  return folder;
}
