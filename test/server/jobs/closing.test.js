import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {openDatabase} from '../../../server/src/db/index.js';
import {startJobs} from '../../../server/src/jobs/index.js';
import {seedDataFolder} from '../../support/database.js';
import {testLog as log} from '../../support/log.js';
import {scratchFolder} from '../../support/scratch.js';

test('closing waits for a job that was still being fetched', async t => {
  const folder = await seedDataFolder(scratchFolder());
  const {pool, close} = await openDatabase({folder, log});
  t.after(close);
  const jobs = await startJobs({pool, log});
  await jobs.define('late');
  await jobs.send('late', {});

  // Holding the one connection keeps the worker's first fetch under way.
  const {release} = await pool.connect();
  await jobs.work('late', () => pool.query('select 1'));
  await Promise.all([jobs.close(), sleep(100).then(release)]);

  const {rows} = await pool.query(
    "select state from pgboss.job where name = 'late'",
  );
  assert.deepEqual(rows, [{state: 'completed'}]);
});
