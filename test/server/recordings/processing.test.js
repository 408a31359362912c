import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {after, afterEach, test} from 'node:test';
import {writeSpool} from '../../../dev/fakes/spool.js';
import {personOn} from '../../support/calling.js';
import {eventually} from '../../support/eventually.js';
import {startTestServer} from '../../support/server.js';
import {createLog} from '../../../server/src/log.js';
import {filesOf, idsOf, LONG_OPENING, ownerOn, turnsOf} from './owner.js';

const SWEEP_MS = 15000;
const DAY_MS = 24 * 60 * 60 * 1000;

// These tests cause the errors that a log would show.
const server = await startTestServer({log: createLog('silent')});
const {speech, spool, storage, clock} = server;
after(server.close);
afterEach(() => {
  speech.setStatus({state: 'ready'});
  speech.script([]);
});

const whenUnspooled = ({callId}) =>
  eventually(async () => !(await spool.list()).includes(callId));
const textsOf = ({segments}) => segments.map(({text}) => text);
const refuse = async () => {
  throw Object.assign(new Error('No space left on device'), {code: 'ENOSPC'});
};

async function endAfter(person, {callId}, seconds) {
  clock.advance(seconds * 1000);
  await person.tell({type: 'hangUp', callId});
  await person.aftermath();
}

test('a call is transcribed and takes bookmarks while it runs, and is listed when it ends', async () => {
  const person = await ownerOn(server, await personOn(server));
  speech.script(turnsOf('Good morning.', 'Hello.'));
  const call = await person.answer();
  const recording = {id: call.recordingId};
  call.bridge.speak({them: new Int16Array(24000)});
  await person.api.ok(`PUT /recordings/${recording.id}/notes/${randomUUID()}`, {
    text: 'Offer',
    atSec: 1,
  });
  await eventually(
    async () => (await person.transcript(recording)).segments.length === 2,
  );
  assert.deepEqual(await person.list(), []);
  assert.equal(await server.recordings.begin(call.callId), recording.id);

  await endAfter(person, call, 4);
  assert.equal(
    (await person.whenState(recording, 'ready')).previewText,
    'Good morning. Hello.',
  );
  assert.deepEqual(idsOf(await person.search('offer morning')), [recording.id]);
  await whenUnspooled(call);
  assert.equal(await server.recordings.finish(call.callId), true);
  assert.equal((await person.read(recording)).state, 'ready');
});

test('a call under three seconds leaves no recording and no file', async () => {
  const owner = await ownerOn(server);
  const before = await filesOf(server);
  assert.equal(await owner.hangUp({durationSec: 2.9}), undefined);
  assert.deepEqual(await filesOf(server), before);
});

test('a call that could not be spooled is listed as failed', async t => {
  const person = await ownerOn(server, await personOn(server));
  server.media.diskFull = true;
  t.after(() => (server.media.diskFull = false));
  await endAfter(person, await person.answer(), 4);
  const [recording] = await person.list();
  assert.equal(recording.state, 'failed');
  assert.equal((await person.transcript(recording)).state, 'unavailable');
  assert.equal(
    (await person.api(`GET /recordings/${recording.id}/audio`)).status,
    409,
  );
});

test('a recording is ready with its preview, and the rest of its text then waits behind other previews', async t => {
  const owner = await ownerOn(server);
  const urgencies = [];
  let goOn;
  t.mock.method(speech, 'transcribe', async function* (audio, {urgency}) {
    const [first, second] = turnsOf(LONG_OPENING, 'Goodbye.');
    urgencies.push(urgency());
    yield {segments: [first]};
    urgencies.push(urgency());
    await new Promise(resolve => (goOn = resolve));
    yield {segments: [second]};
  });
  const recording = await owner.hangUp();
  const {previewText} = await owner.whenState(recording, 'ready');
  assert.ok(LONG_OPENING.startsWith(`${previewText} `));
  assert.equal((await owner.transcript(recording)).complete, false);
  assert.ok(urgencies[0] > urgencies[1]);
  assert.ok((await spool.list()).includes(recording.callId));

  goOn();
  await whenUnspooled(recording);
  assert.deepEqual(idsOf(await owner.search('goodbye')), [recording.id]);
});

test('after ten minutes a recording is ready without its preview, which still attaches', async () => {
  const owner = await ownerOn(server);
  const release = speech.hold();
  const recording = await owner.hangUp({segments: turnsOf('At last.')});
  await eventually(async () => (await owner.read(recording)).sizeBytes > 0);
  assert.equal((await owner.read(recording)).state, 'processing');

  clock.advance(600000 + SWEEP_MS);
  assert.equal((await owner.whenState(recording, 'ready')).previewText, null);
  release();
  await whenUnspooled(recording);
  assert.equal((await owner.read(recording)).previewText, 'At last.');
});

for (const state of ['loading', 'unavailable']) {
  test(`while the model is ${state} a recording is ready at once, and gets its text later`, async () => {
    const owner = await ownerOn(server);
    const before = await filesOf(server);
    speech.setStatus({state});
    const recording = await owner.hangUp({segments: turnsOf('Better late.')});
    assert.equal((await owner.whenState(recording, 'ready')).previewText, null);
    if (state === 'unavailable') {
      await whenUnspooled(recording);
    }

    speech.setStatus({state: 'ready'});
    await owner.whenTranscript(recording, 'complete');
    assert.equal((await owner.read(recording)).previewText, 'Better late.');
    clock.advance(SWEEP_MS);
    await eventually(
      async () => (await filesOf(server)).length === before.length + 1,
    );
  });
}

test('when the recogniser dies during a call, the transcript goes on where it was and keeps corrections', async () => {
  const person = await ownerOn(server, await personOn(server));
  speech.script(turnsOf('Won.', 'Two.'));
  const call = await person.answer();
  const recording = {id: call.recordingId};
  call.bridge.speak({them: new Int16Array(8000)});
  const first = await eventually(
    async () => (await person.transcript(recording)).segments[0],
  );
  await person.api.ok(
    `PATCH /recordings/${recording.id}/transcript/${first.id}`,
    {text: 'One.'},
  );

  const heal = speech.fail();
  call.bridge.speak({them: new Int16Array(8000)});
  await eventually(() => speech.sessions.size === 0);
  heal();
  await endAfter(person, call, 4);
  assert.deepEqual(
    textsOf(await person.whenTranscript(recording, 'complete')),
    ['One.', 'Two.'],
  );
  await whenUnspooled(call);
});

for (const [adapter, method] of [
  ['storage', 'put'],
  ['encoder', 'encode'],
]) {
  test(`a recording that timed out while the ${adapter} was failing heals by itself`, async t => {
    const owner = await ownerOn(server);
    const {mock} = t.mock.method(server[adapter], method, refuse);
    const recording = await owner.hangUp();
    await eventually(() => mock.callCount() > 0);
    clock.advance(600000 + SWEEP_MS);
    await owner.whenState(recording, 'failed');

    mock.restore();
    clock.advance(SWEEP_MS);
    const {sizeBytes} = await owner.whenState(recording, 'ready');
    assert.equal((await owner.audio(recording)).length, sizeBytes);
    await whenUnspooled(recording);
  });
}

test('a store that is away gives a clear error for audio, and no ZIP that looks whole', async t => {
  const owner = await ownerOn(server);
  await owner.record();
  const link = await owner.link(await owner.record());
  const {url} = await owner.api.ok('POST /exports', {timeZone: 'UTC'});
  const {mock} = t.mock.method(storage, 'read');
  mock.mockImplementationOnce(refuse, 0);
  mock.mockImplementationOnce(refuse, 2);

  assert.equal((await (await fetch(link)).json()).code, 'unavailable');
  await assert.rejects(async () => (await fetch(url)).arrayBuffer());
});

for (const [what, routeOf] of [
  ['recording', ({id}) => `/recordings/${id}`],
  ['account', () => '/me'],
]) {
  test(`an upload that ends after the ${what} was deleted brings nothing back`, async t => {
    const owner = await ownerOn(server);
    const before = await filesOf(server);
    const {put} = storage;
    let goOn;
    const {mock} = t.mock.method(storage, 'put', async (...file) => {
      await new Promise(resolve => (goOn = resolve));
      await put(...file);
    });
    const release = speech.hold();
    const recording = await owner.hangUp({
      segments: turnsOf('Off the record.'),
    });
    await eventually(() => goOn);
    await owner.api.ok(`DELETE ${routeOf(recording)}`);
    release();
    goOn();
    await mock.calls[0].result;

    await whenUnspooled(recording);
    clock.advance(SWEEP_MS);
    await eventually(
      async () => (await filesOf(server)).length === before.length,
    );
    assert.deepEqual(
      await server.db
        .selectFrom('segments')
        .selectAll()
        .where('recordingId', '=', recording.id)
        .execute(),
      [],
    );
  });
}

test('the sweep removes a spool that has no call, and leaves a running call alone', async () => {
  const person = await ownerOn(server, await personOn(server));
  const call = await person.answer();
  const stray = {callId: randomUUID()};
  await writeSpool({
    ...stray,
    folder: join(server.dataDir, 'spool'),
    durationSec: 5,
  });
  clock.advance(SWEEP_MS);
  await whenUnspooled(stray);
  assert.deepEqual(await person.list(), []);

  await endAfter(person, call, 1);
  const ready = await person.whenState({id: call.recordingId}, 'ready');
  assert.ok(ready.sizeBytes > 16 * 4000);
  await whenUnspooled(call);
});

test('after 30 days without a model only the MP3 is kept', async () => {
  const owner = await ownerOn(server);
  const before = await filesOf(server);
  speech.setStatus({state: 'unavailable'});
  const recording = await owner.record();
  assert.equal((await owner.transcript(recording)).state, 'waiting');
  await server.db
    .updateTable('recordings')
    .set({processingSince: new Date(clock.now() - 31 * DAY_MS)})
    .where('id', '=', recording.id)
    .execute();

  clock.advance(SWEEP_MS);
  await owner.whenTranscript(recording, 'unavailable');
  clock.advance(SWEEP_MS);
  await eventually(
    async () => (await filesOf(server)).length === before.length + 1,
  );
  assert.equal((await owner.read(recording)).state, 'ready');
});
