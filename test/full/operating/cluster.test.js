import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {after, test} from 'node:test';
import {startCarrier} from '../../../dev/carrier/index.js';
import {CONVERSATIONS} from '../../../dev/samples/index.js';
import {spoolPath} from '../../../server/adapters/spool/format.js';
import {spoolFolderOf} from '../../../server/bin/dataFolder.js';
import {readWav} from '../../support/audio.js';
import {runSaidso, spawnSaidso, startServed} from '../../support/command.js';
import {assertSurvived} from '../../support/crashes.js';
import {eventually} from '../../support/eventually.js';
import {createKamailio} from '../../support/kamailio.js';
import {testLog} from '../../support/log.js';
import {startObjectStore} from '../../support/objectStore.js';
import {startPostgres} from '../../support/postgres.js';
import {recordRealCall, startRealCall} from '../../support/realCalls.js';
import {scratchFolder} from '../../support/scratch.js';
import {assertTranscribed} from '../../support/words.js';

const [postgres, store, kamailio, carrier] = await Promise.all([
  startPostgres(),
  startObjectStore(),
  createKamailio(),
  startCarrier({log: testLog}),
]);
const environment = {
  SAIDSO_DATABASE_URL: await postgres.createDatabase(),
  SAIDSO_STORAGE_URL: store.url,
  SAIDSO_TRUNK_URL: kamailio.trunkUrl,
  SAIDSO_SECRET: 'One secret that both of the nodes share.',
};
const nodes = await Promise.all(
  [0, 1].map(() => startServed({carrier, environment})),
);
const [survivor, victim] = nodes;
await kamailio.start({
  nodes: nodes.map(node => node.sipAddress),
  trunkUrl: carrier.trunkUrl,
});
await carrier.connect({sipAddress: kamailio.address, appUrl: survivor.url});
after(async () => {
  await Promise.all([...nodes, kamailio, carrier].map(part => part.close()));
  await Promise.all([postgres.stop(), store.stop()]);
});

const carries = (node, {callId}) =>
  existsSync(spoolPath(spoolFolderOf(node), callId));

/** Calls until Kamailio puts one on `node`. The app is always connected to the survivor. */
async function callLandingOn(node, t) {
  const account = await survivor.signIn();
  for (let tries = 0; tries < 25; tries++) {
    const call = await startRealCall(survivor, account);
    t.after(call.abandon);
    await eventually(() => nodes.some(one => carries(one, call)));
    if (carries(node, call)) {
      return {...call, account};
    }
    await call.hangUp();
    await eventually(() => !nodes.some(one => carries(one, call)));
  }
  throw new Error('Kamailio never chose this node.');
}

test('a call on one node rings an app on the other, and losing a node ends only its own calls', async t => {
  const kept = await callLandingOn(survivor, t);
  const lost = await callLandingOn(victim, t);
  lost.app.sendDigit('7');
  await eventually(() => lost.far.digits === '7');
  await lost.talkFor(4.5);
  await victim.process.stop('SIGKILL');

  await eventually(() => lost.app.call().phase === 'ended', {withinMs: 90000});
  await kept.talkFor(1);
  await kept.hangUp();
  await assertSurvived(kept.account, kept.callId);
  await recordRealCall(survivor, lost.account);

  await victim.start();
  await assertSurvived(lost.account, lost.callId);
});

test('a worker transcribes from the store, keeping the two sides apart', async t => {
  const {file, segments} = CONVERSATIONS[0];
  const [theySay, iSay] = await readWav(file);
  const account = await survivor.signIn();
  const call = await startRealCall(survivor, account, {theySay, iSay});
  await call.talkFor(segments[1].endSec + 0.5);
  await call.hangUp();
  const {recording} = await assertSurvived(account, call.callId);
  assert.equal(recording.previewText, null);

  const worker = spawnSaidso(['worker'], {
    ...survivor.environment,
    SAIDSO_DATA_DIR: scratchFolder(),
    SAIDSO_SPEECH_MODEL: '',
  });
  t.after(() => worker.stop('SIGKILL'));
  const read = () =>
    account.api.ok(`GET /recordings/${recording.id}/transcript`);
  await eventually(async () => (await read()).complete, {
    withinMs: 400000,
    everyMs: 500,
  });
  const turns = (await read()).segments;
  for (const {speaker, text} of segments.slice(0, 2)) {
    assertTranscribed(turns, speaker, text);
  }
  assert.equal((await worker.stop()).status, 0);
});

test('a node with another secret does not join', async () => {
  const {stderr} = await runSaidso(['serve'], {
    ...survivor.environment,
    SAIDSO_DATA_DIR: scratchFolder(),
    SAIDSO_SIP_LISTEN: '127.0.0.1:0',
    SAIDSO_SECRET: '',
  });
  assert.match(stderr, /^SAIDSO_SECRET must be/);
});
