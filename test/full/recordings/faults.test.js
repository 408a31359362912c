import assert from 'node:assert/strict';
import {fork} from 'node:child_process';
import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {createFakeSpeech} from '../../../dev/fakes/speech.js';
import {openS3Storage} from '../../../server/adapters/storage/s3.js';
import {createLog} from '../../../server/src/log.js';
import {startTranscriptionWorker} from '../../../server/src/recordings/index.js';
import {
  filesOf,
  LONG_OPENING,
  ownerOn,
  turnsOf,
} from '../../server/recordings/owner.js';
import {joinAudio, silence, tone, whenHeard} from '../../support/audio.js';
import {eventually} from '../../support/eventually.js';
import {startObjectStore} from '../../support/objectStore.js';
import {startPostgres} from '../../support/postgres.js';
import {scratchFolder} from '../../support/scratch.js';
import {startTestServer} from '../../support/server.js';

const postgres = await startPostgres();
after(postgres.stop);

async function startNode(t, options) {
  const server = await startTestServer({
    databaseUrl: options?.databaseUrl ?? (await postgres.createDatabase()),
    log: createLog('silent'),
    ...options,
  });
  t.after(server.close);
  return server;
}

async function restartAfterKill(t, moment) {
  const node = {
    dataDir: scratchFolder(),
    databaseUrl: await postgres.createDatabase(),
  };
  const child = fork(
    new URL('dyingNode.js', import.meta.url),
    [moment, ...Object.values(node)],
    {timeout: 90000},
  );
  assert.deepEqual(await once(child, 'exit'), [null, 'SIGKILL']);

  const speech = createFakeSpeech();
  speech.script(turnsOf('One.', 'Two.'));
  const server = await startNode(t, {...node, adapters: {speech}});
  // Past the wait between two sign-in codes.
  server.clock.advance(120000);
  return {server, owner: await ownerOn(server)};
}

for (const moment of ['encoding', 'storing', 'transcription']) {
  test(`a kill during ${moment} leaves one whole recording after a restart`, async t => {
    const {server, owner} = await restartAfterKill(t, moment);
    await eventually(async () => (await server.spool.list()).length === 0);
    const [row, ...others] = await owner.list();
    assert.deepEqual(
      [row.state, row.durationSec, row.previewText, others],
      ['ready', 10, 'One. Two.', []],
    );
    assert.equal(
      createHash('sha256')
        .update(await owner.audio(row))
        .digest('hex'),
      (await owner.read(row)).sha256,
    );
    await eventually(async () => (await filesOf(server)).length === 1);
  });
}

test('a kill during deletion leaves no file after a restart', async t => {
  const {server, owner} = await restartAfterKill(t, 'deletion');
  assert.deepEqual(await owner.list(), []);
  await eventually(async () => (await filesOf(server)).length === 0);
});

test('processing outlasts a database that goes away', async t => {
  const server = await startNode(t);
  const owner = await ownerOn(server);
  const release = server.speech.hold();
  const recording = await owner.hangUp({
    durationSec: 120,
    segments: turnsOf('Still here.'),
  });
  await eventually(() => server.speech.sessions.size === 1);
  await postgres.stop();
  release();
  await eventually(() => server.speech.sessions.size === 0);
  await postgres.start();

  await owner.whenTranscript(recording, 'complete');
  assert.equal(
    (await owner.whenState(recording, 'ready')).previewText,
    'Still here.',
  );
});

test('a worker hears each side apart through the store, and takes a long call in turns', async t => {
  const store = await startObjectStore();
  const server = await startNode(t, {
    adapters: {storage: await openS3Storage(store)},
  });
  t.after(store.stop);
  server.speech.setStatus({state: 'unavailable'});
  const owner = await ownerOn(server);
  const recording = await owner.record({
    durationSec: 6,
    audio: {
      them: joinAudio([tone(440, 1), silence(3), tone(440, 1)]),
      me: joinAudio([silence(2), tone(440, 1)]),
    },
  });
  assert.equal(store.keys().length, 2);

  const transcribe = t.mock.fn(async function* (audio) {
    const blocks = [];
    for await (const block of audio) {
      blocks.push(block);
    }
    const turns = ['them', 'me'].flatMap(speaker =>
      whenHeard(joinAudio(blocks.map(block => block[speaker])), 440).map(
        span => ({...span, speaker, text: LONG_OPENING}),
      ),
    );
    for (const turn of turns.sort((a, b) => a.startSec - b.startSec)) {
      server.clock.advance(61000);
      yield {segments: [turn]};
    }
  });
  const worker = await startTranscriptionWorker({
    ...server,
    speech: {...createFakeSpeech(), transcribe},
  });
  const {segments} = await owner.whenTranscript(recording, 'complete');
  await worker.close();

  assert.deepEqual(
    segments.map(({speaker, startSec, endSec}) => [speaker, startSec, endSec]),
    [
      ['them', 0, 1],
      ['me', 2, 3],
      ['them', 4, 5],
    ],
  );
  assert.equal(transcribe.mock.callCount(), 4);
  server.clock.advance(15000);
  await eventually(() => store.keys().length === 1);
});
