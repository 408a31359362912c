import {readdir, readFile} from 'node:fs/promises';
import {Migrator, sql} from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

const fromFile = name => ({
  async up(db) {
    await sql.raw(await readFile(new URL(name, FOLDER), 'utf8')).execute(db);
  },
});

async function getMigrations() {
  const names = await readdir(FOLDER);
  return Object.fromEntries(
    names
      .filter(name => name.endsWith('.sql'))
      .map(name => [name, fromFile(name)]),
  );
}

export async function migrate(db) {
  const migrator = new Migrator({db, provider: {getMigrations}});
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
