import assert from 'node:assert/strict';
import fs from 'node:fs';
import {syncBuiltinESMExports} from 'node:module';
import {join} from 'node:path';
import {test} from 'node:test';
import {sql} from 'kysely';
import {openFolder} from '../../../server/src/db/durableFolder.js';
import {CHECKPOINT_EVERY_MS} from '../../../server/src/db/embedded.js';
import {openDatabase} from '../../../server/src/db/index.js';
import {vacuumChangedTables} from '../../../server/src/db/vacuum.js';
import {seedDataFolder} from '../../support/database.js';
import {eventually} from '../../support/eventually.js';
import {testLog as log} from '../../support/log.js';
import {scratchFolder} from '../../support/scratch.js';

const folder = await seedDataFolder(scratchFolder());

test('a commit reaches the disk before it returns', async t => {
  const engine = await openFolder(folder);
  t.after(() => engine.close());
  const fsync = t.mock.method(fs, 'fsyncSync');
  syncBuiltinESMExports();
  await engine.query("insert into spent_trials values ('a')");
  assert.ok(fsync.mock.callCount() > 0);
});

test('a query leaves the event loop free, and a second opener is turned away', async t => {
  const {db, close} = await openDatabase({folder, log});
  t.after(close);
  const query = sql`select count(*) from generate_series(1, 500000)`.execute(
    db,
  );
  assert.equal(
    await Promise.race([
      query,
      new Promise(resolve => setImmediate(resolve, 'free')),
    ]),
    'free',
  );
  assert.deepEqual((await query).rows, [{count: 500000}]);
  await assert.rejects(
    openDatabase({folder, log}),
    /Another Saidso process is using/,
  );
});

test('the write-ahead log is let go while the database runs', async t => {
  t.mock.timers.enable({apis: ['setInterval']});
  const {pool, close} = await openDatabase({folder, log});
  t.after(close);
  const {rows} = await pool.query(
    'select pg_walfile_name(pg_current_wal_lsn()) as name, pg_switch_wal()',
  );
  const filled = join(folder, 'pg_wal', rows[0].name);
  assert.ok(fs.existsSync(filled));
  t.mock.timers.tick(CHECKPOINT_EVERY_MS);
  await pool.query('select 1');
  assert.equal(fs.existsSync(filled), false);
});

test('only a table that has changed much is vacuumed, and only once', async t => {
  const {db, pool, close} = await openDatabase({folder, log});
  t.after(close);
  async function vacuum() {
    await vacuumChangedTables(db);
    const {rows} = await pool.query(
      'select relname, vacuum_count from pg_stat_user_tables where vacuum_count > 0',
    );
    return rows;
  }
  await pool.query('insert into spent_trials select generate_series(1, 100)');
  // The engine publishes its counts at most once a second.
  await eventually(async () => (await vacuum()).length > 0);
  assert.deepEqual(await vacuum(), [
    {relname: 'spent_trials', vacuum_count: 1},
  ]);
});

test('a folder of another PostgreSQL major is refused with the way out', async () => {
  const other = scratchFolder();
  fs.writeFileSync(join(other, 'PG_VERSION'), '17\n');
  await assert.rejects(
    openDatabase({folder: other, log}),
    /holds PostgreSQL 17 data.*saidso backup/,
  );
});
