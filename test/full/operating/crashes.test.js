import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {secondsHeard} from '../../support/audio.js';
import {CALLER} from '../../support/calling.js';
import {startServed} from '../../support/command.js';
import {assertSurvived, crashUnder} from '../../support/crashes.js';
import {eventually} from '../../support/eventually.js';
import {audioFilesOf} from '../../support/files.js';
import {
  MY_PITCH,
  recordRealCall,
  sidesOf,
  startRealCall,
  THEIR_PITCH,
} from '../../support/realCalls.js';

const served = await startServed();
const account = await served.signIn();
after(() => served.close());

async function crash() {
  await served.process.stop('SIGKILL');
  await served.start();
}

test('after kill -9 in a call, the recording holds both sides and is billed once', async () => {
  const call = await startRealCall(served, account);
  await call.talkFor(6);
  const heardSec = await crashUnder(served, call);
  const {left, right, durationSec} = await sidesOf(
    (await assertSurvived(account, call.callId)).mp3,
  );
  assert.ok(
    durationSec >= heardSec - 1,
    `${durationSec} s of ${heardSec} s were kept`,
  );
  assert.ok(
    secondsHeard(left, THEIR_PITCH) > 3 && secondsHeard(right, MY_PITCH) > 3,
  );
});

test('after kill -9 at hang-up, while the call is settled and encoded, the same holds', async () => {
  const call = await startRealCall(served, account);
  await call.talkFor(4.5);
  await call.hangUp();
  await crashUnder(served, call);
  await assertSurvived(account, call.callId);
});

test('after kill -9 while it rings, the call is a free missed call and the user is not busy', async () => {
  const far = served.carrier.call({
    from: CALLER,
    to: account.recorderLine.numberE164,
  });
  await far.until('ringing');
  await crash();
  far.hangUp();
  assert.equal(
    (await account.api.ok('GET /notices')).notices[0].kind,
    'missed_call',
  );
  await recordRealCall(served, account);
  assert.equal(
    (await account.api.ok('GET /plan')).plan.includedMinutesLeft,
    27,
  );
});

test('after kill -9 in a deletion, the recordings stay gone and their files go', async () => {
  const {recordings} = await account.api.ok('GET /recordings');
  await account.api.ok('POST /recordings/delete', {
    recordingIds: recordings.map(({id}) => id),
  });
  await crash();
  await eventually(() => audioFilesOf(served.dataDir).length === 0);
  assert.deepEqual((await account.api.ok('GET /recordings')).recordings, []);
});
