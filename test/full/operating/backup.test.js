import assert from 'node:assert/strict';
import {appendFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {seedSamples} from '../../../dev/seed/recordings.js';
import {apiClient} from '../../../dev/api.js';
import {runSaidso, startServed} from '../../support/command.js';
import {assertSurvived} from '../../support/crashes.js';
import {filesUnder} from '../../support/files.js';
import {startObjectStore} from '../../support/objectStore.js';
import {startPostgres} from '../../support/postgres.js';
import {
  downloadMp3,
  recordRealCall,
  startRealCall,
} from '../../support/realCalls.js';
import {scratchFolder} from '../../support/scratch.js';
import {startStack} from '../../support/stack.js';

const [stack, postgres, store] = await Promise.all([
  startStack(),
  startPostgres(),
  startObjectStore(),
]);
after(() => Promise.all([stack.close(), postgres.stop(), store.stop()]));

const account = await stack.signIn();
await seedSamples(stack, account.user.id);
await account.api.ok('POST /tags', {name: 'Café\u2028"東京" \\ 🎙️'});
await stack.billing.grant({
  phoneE164: account.user.phoneE164,
  productId: 'credit.500',
});

async function everythingAt(url) {
  const api = apiClient(url, account.token);
  const {recordings} = await api.ok('GET /recordings');
  const details = await Promise.all(
    recordings.map(({id}) => api.ok(`GET /recordings/${id}`)),
  );
  return {
    details,
    audio: await Promise.all(
      details.map(recording => downloadMp3({api}, recording)),
    ),
    transcripts: await Promise.all(
      recordings.map(({id}) => api.ok(`GET /recordings/${id}/transcript`)),
    ),
    found: await api.ok('POST /recordings/search', {query: 'lease'}),
    rest: await Promise.all(
      ['me', 'plan', 'tags'].map(path => api.ok(`GET /${path}`)),
    ),
  };
}

async function succeed(input, environment) {
  const {status, stderr} = await runSaidso(input, environment);
  assert.deepEqual([status, stderr], [0, '']);
}

const original = await everythingAt(stack.url);
const backup = join(scratchFolder(), 'backup');
const large = {
  SAIDSO_DATA_DIR: scratchFolder(),
  SAIDSO_DATABASE_URL: await postgres.createDatabase(),
  SAIDSO_STORAGE_URL: store.url,
};

test('a backup taken during a call moves everything to PostgreSQL and S3, with the same checksums', async t => {
  const talker = await stack.signIn();
  const call = await startRealCall(stack, talker);
  await call.talkFor(4.5);
  await succeed(['backup', backup], {SAIDSO_DATA_DIR: stack.dataDir});
  await call.hangUp();

  await succeed(['restore', backup], large);
  const served = await startServed({environment: large});
  t.after(served.close);
  assert.ok(original.found.recordings.length > 0);
  assert.deepEqual(await everythingAt(served.url), original);

  const movedTalker = {...talker, api: apiClient(served.url, talker.token)};
  await assertSurvived(movedTalker, call.callId);
  await recordRealCall(served, movedTalker);
});

test('a stopped server backs up too, and moves back to the embedded database', async t => {
  const second = join(scratchFolder(), 'backup');
  const small = {SAIDSO_DATA_DIR: scratchFolder()};
  await succeed(['backup', second], large);
  await succeed(['restore', second], small);
  const served = await startServed({environment: small});
  t.after(served.close);
  assert.deepEqual(await everythingAt(served.url), original);
});

test('nothing is written over, and a damaged backup is refused', async () => {
  const problemOf = async (...details) => (await runSaidso(...details)).stderr;
  const empty = {
    SAIDSO_DATA_DIR: scratchFolder(),
    SAIDSO_DATABASE_URL: await postgres.createDatabase(),
  };
  assert.match(await problemOf(['backup', backup], large), /is not empty/);
  assert.match(
    await problemOf(['backup', scratchFolder()], empty),
    /nothing to back up/,
  );
  assert.match(
    await problemOf(['restore', backup], large),
    /already has accounts/,
  );
  assert.match(
    await problemOf(['restore', backup], {SAIDSO_DATA_DIR: stack.dataDir}),
    /Stop the server/,
  );
  assert.match(
    await problemOf(['restore', scratchFolder()], empty),
    /not a whole backup/,
  );

  appendFileSync(
    filesUnder(backup).find(path => path.endsWith('.mp3')),
    'x',
  );
  assert.match(
    await problemOf(['restore', backup], empty),
    /missing or damaged/,
  );
});
