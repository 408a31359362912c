import assert from 'node:assert/strict';
import {statSync, truncateSync} from 'node:fs';
import {open} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {startSpool, writeSpool} from '../../../dev/fakes/spool.js';
import {
  FRAME_BYTES,
  offsetOf,
  spoolPath,
} from '../../../server/adapters/spool/format.js';
import {openSpool} from '../../../server/adapters/spool/index.js';
import {createSpoolWriter} from '../../../server/adapters/spool/writer.js';
import {SAMPLE_RATE} from '../../../server/src/ports/spool.js';
import {excerpt, readSpool, tone, whenHeard} from '../../support/audio.js';
import {eventually} from '../../support/eventually.js';
import {scratchFolder} from '../../support/scratch.js';

const callId = 'call';

async function emptySpool() {
  const folder = join(scratchFolder(), 'spool');
  return {
    folder,
    path: spoolPath(folder, callId),
    spool: await openSpool({folder}),
  };
}

/** Makes every write fail until the returned mock is restored. */
async function fillDisk(t) {
  const file = await open(import.meta.filename);
  await file.close();
  return t.mock.method(Object.getPrototypeOf(file), 'write', async () => {
    throw Object.assign(new Error('No space left.'), {code: 'ENOSPC'});
  }).mock;
}

function startWriter(folder) {
  const events = [];
  const writer = createSpoolWriter({
    folder,
    callId,
    onFailed: ({code}) => events.push(code),
    onRestored: () => events.push('restored'),
  });
  const writeSecond = second =>
    writer.write(
      second * SAMPLE_RATE,
      Buffer.alloc(SAMPLE_RATE * FRAME_BYTES, 64),
    );
  return {...writer, events, writeSecond};
}

test('a spool gives back each track, its length and its pauses', async () => {
  const {folder, spool} = await emptySpool();
  const pauses = [{startSec: 3, endSec: 4.5}];
  await writeSpool({
    folder,
    callId,
    them: tone(400, 3),
    me: tone(700, 2),
    prompts: tone(1000, 1),
    durationSec: 5,
    pauses,
  });

  const {them, me, prompts} = await readSpool(spool, callId);
  assert.deepEqual(whenHeard(them, 400), [{startSec: 0, endSec: 3}]);
  assert.deepEqual(whenHeard(me, 700), [{startSec: 0, endSec: 2}]);
  assert.deepEqual(whenHeard(prompts, 1000), [{startSec: 0, endSec: 1}]);
  assert.deepEqual(await spool.seal(callId), {durationSec: 5, pauses});
  assert.deepEqual(await spool.seal(callId), {durationSec: 5, pauses});
});

test('spools are private, listed, and gone once removed', async () => {
  const {folder, path, spool} = await emptySpool();
  const live = await startSpool({folder, callId});
  assert.equal((statSync(folder).mode | statSync(path).mode) & 0o077, 0);
  await live.close();
  assert.deepEqual(await spool.list(), [callId]);

  await spool.remove(callId);
  await spool.remove(callId);
  assert.deepEqual(await spool.list(), []);
  assert.equal(await spool.seal(callId), null);
  await assert.rejects(readSpool(spool, callId), {code: 'ENOENT'});
  await assert.rejects(spool.remove('../database'), /not a call id/);
});

test('a follower gets audio as it is written, and ends at the seal', async () => {
  const {folder, spool} = await emptySpool();
  const live = await startSpool({folder, callId});
  const follower = spool.follow(callId);
  for (const hertz of [400, 700]) {
    const next = follower.next();
    live.append({me: tone(hertz, 0.05)});
    assert.equal(whenHeard((await next).value.me, hertz).length, 1);
  }
  const last = follower.next();
  await live.close();
  assert.equal((await last).done, true);
});

test('a waiting follower stops on its signal, and when its spool is removed', async t => {
  const {folder, spool} = await emptySpool();
  t.after((await startSpool({folder, callId})).close);
  const signal = AbortSignal.timeout(20);
  const removed = assert.rejects(spool.follow(callId).next(), /removed/);
  await assert.rejects(spool.follow(callId, {signal}).next(), {
    name: 'TimeoutError',
  });
  await spool.remove(callId);
  await removed;
});

test('a spool cut off at any byte by a crash seals with what it has', async t => {
  const {folder, path, spool} = await emptySpool();
  const live = await startSpool({folder, callId});
  t.after(live.close);
  live.append({them: tone(400, 2)});
  await live.markPaused(true, 0.5);

  truncateSync(path, offsetOf(SAMPLE_RATE) + 2);
  assert.deepEqual(await spool.seal(callId), {
    durationSec: 1,
    pauses: [{startSec: 0.5, endSec: 1}],
  });
  assert.equal((await readSpool(spool, callId)).them.length, SAMPLE_RATE);

  await (await open(spoolPath(folder, 'empty'), 'w')).close();
  assert.deepEqual(await spool.seal('empty'), {durationSec: 0, pauses: []});
});

test('a full disk is reported once, and the last minute is written when it has room', async t => {
  const {folder, path, spool} = await emptySpool();
  const writer = startWriter(folder);
  writer.writeSecond(0);
  await eventually(() => statSync(path).size === offsetOf(SAMPLE_RATE));

  const disk = await fillDisk(t);
  for (let second = 1; second <= 70; second += 1) {
    writer.writeSecond(second);
  }
  await eventually(() => writer.events.length > 0);
  disk.restore();
  writer.writeSecond(71);
  await writer.close();

  assert.deepEqual(writer.events, ['ENOSPC', 'restored']);
  assert.deepEqual(await spool.seal(callId), {
    durationSec: 72,
    pauses: [{startSec: 1, endSec: 10}],
  });
  const {them} = await readSpool(spool, callId);
  assert.ok(
    excerpt(them, 0, 1).every(Boolean) && excerpt(them, 10).every(Boolean),
  );
});

test('a call that began on a full disk is recorded from its start once there is room', async t => {
  const {folder, spool} = await emptySpool();
  const disk = await fillDisk(t);
  const writer = startWriter(folder);
  writer.writeSecond(0);
  await assert.rejects(writer.started, {code: 'ENOSPC'});
  disk.restore();
  writer.writeSecond(1);
  await writer.close();

  assert.deepEqual(writer.events, ['ENOSPC', 'restored']);
  const {them} = await readSpool(spool, callId);
  assert.equal(them.filter(Boolean).length, 2 * SAMPLE_RATE);
});
