import assert from 'node:assert/strict';
import {rm, writeFile} from 'node:fs/promises';
import {test} from 'node:test';
import {SAIDSO, startServed} from '../../support/command.js';
import {assertSurvived} from '../../support/crashes.js';
import {eventually} from '../../support/eventually.js';
import {startObjectStore} from '../../support/objectStore.js';
import {startPostgres} from '../../support/postgres.js';
import {recordRealCall, startRealCall} from '../../support/realCalls.js';
import {scratchFolder} from '../../support/scratch.js';

test('a call outlives the database and the store, and is ready once they are back', async t => {
  const [postgres, store] = await Promise.all([
    startPostgres(),
    startObjectStore(),
  ]);
  const served = await startServed({
    environment: {
      SAIDSO_DATABASE_URL: await postgres.createDatabase(),
      SAIDSO_STORAGE_URL: store.url,
    },
  });
  t.after(() => Promise.all([served.close(), postgres.stop(), store.stop()]));
  const account = await served.signIn();
  const call = await startRealCall(served, account);
  t.after(call.abandon);

  await Promise.all([postgres.stop(), store.stop()]);
  const {status, body} = await account.api('GET /recordings');
  assert.deepEqual([status, body.code], [503, 'unavailable']);
  await call.talkFor(5);
  await call.hangUp();
  await served.process.logged('Could not settle the call yet');

  await postgres.start();
  await eventually(
    async () =>
      (await account.api.ok('GET /recordings')).recordings[0].state ===
      'processing',
    {everyMs: 200},
  );
  await store.start();
  assert.ok(
    (await assertSurvived(account, call.callId)).recording.durationSec >= 4,
  );
  await recordRealCall(served, account);
});

test('on a full disk the user is told, the call goes on, and all heals once there is room', async t => {
  const DISK_MB = 128;
  const dataDir = scratchFolder();
  const onSmallDisk = [
    'unshare',
    '--map-root-user',
    '--mount',
    'sh',
    '-c',
    `mount -t tmpfs -o size=${DISK_MB}m tmpfs "$0" && exec "$@"`,
    dataDir,
  ];
  const served = await startServed({
    environment: {SAIDSO_DATA_DIR: dataDir},
    command: [...onSmallDisk, ...SAIDSO],
  });
  t.after(served.close);
  const account = await served.signIn();
  const call = await startRealCall(served, account);
  t.after(call.abandon);
  await call.talkFor(4.5);

  const filler = `/proc/${served.process.pid}/root${dataDir}/filler`;
  await assert.rejects(writeFile(filler, Buffer.alloc(DISK_MB * 2 ** 20)), {
    code: 'ENOSPC',
  });
  await eventually(() => call.app.call().recording === 'failed');
  await call.talkFor(1);

  const note = () =>
    account.api(
      `PUT /recordings/${call.app.call().recordingId}/notes/${crypto.randomUUID()}`,
      {text: crypto.randomUUID().repeat(40)},
    );
  const refusal = await eventually(async () => (await note()).body.code);
  assert.equal(refusal, 'unavailable');
  await call.hangUp();

  await rm(filler);
  assert.ok(
    (await assertSurvived(account, call.callId)).recording.durationSec >= 4,
  );
  await recordRealCall(served, account);
});
