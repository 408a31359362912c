import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {openEmbedded} from './embedded.js';
import {migrate} from './migrate.js';
import {openPostgres} from './postgres.js';

/**
 * Opens PostgreSQL at `url`, else the embedded engine in `folder`, else the
 * embedded engine in memory, and brings its tables up to date, or up to the
 * migration named `upTo`.
 */
export async function openDatabase({url, folder, upTo, log}) {
  const engine = url
    ? openPostgres({url, log})
    : await openEmbedded({folder, log});
  const db = new Kysely({
    dialect: new PostgresDialect({pool: engine.pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  try {
    await migrate(db, upTo);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return {db, embedded: !url, ...engine};
}
