import {readdir, readFile} from 'node:fs/promises';
import {Migrator, sql} from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

const fromFile = name => ({
  async up(db) {
    await sql.raw(await readFile(new URL(name, FOLDER), 'utf8')).execute(db);
  },
});

export async function listMigrations() {
  return (await readdir(FOLDER)).filter(name => name.endsWith('.sql')).sort();
}

export async function migrate(db, upTo) {
  const names = await listMigrations();
  const migrations = Object.fromEntries(
    names.map(name => [name, fromFile(name)]),
  );
  const migrator = new Migrator({
    db,
    provider: {getMigrations: async () => migrations},
  });
  const {error} = await migrator.migrateTo(upTo ?? names.at(-1));
  if (error) {
    throw error;
  }
}
