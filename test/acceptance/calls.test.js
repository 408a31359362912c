// Chromium is the app, baresip the far phone, and the speech model is the real one.
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {MONOLOGUES} from '../../dev/samples/index.js';
import {
  excerpt,
  joinAudio,
  readWav,
  secondsHeard,
  secondsOfOtherSound,
  silence,
  writeWav,
} from '../support/audio.js';
import {startBaresip} from '../support/baresip.js';
import {launchBrowser} from '../support/browser.js';
import {listenIn} from '../support/earpiece.js';
import {eventually} from '../support/eventually.js';
import {turnRecorderOn} from '../support/onboarding.js';
import {downloadMp3, readyRecording, sidesOf} from '../support/realCalls.js';
import {scratchFolder} from '../support/scratch.js';
import {startStack} from '../support/stack.js';
import {assertTranscribed} from '../support/words.js';

const TORONTO = '+14165550123';
const ANNOUNCEMENT_PITCH = 1400;
const [mine, theirs] = ['claim-approved', 'site-report'].map(name =>
  MONOLOGUES.find(({id}) => id === name),
);

// The announcement has the line to itself, then the user, then the far phone.
const MY_TURN = [5, 22];
const THEIR_TURN = [23, 34];

const microphone = join(scratchFolder(), 'microphone.wav');
await writeWav(microphone, [
  joinAudio([silence(MY_TURN[0]), ...(await readWav(mine.file))]),
]);
const phone = await startBaresip({
  number: TORONTO,
  say: theirs.file,
  afterSec: THEIR_TURN[0],
});
const stack = await startStack({
  realSpeech: true,
  environment: {SAIDSO_TRUNK_URL: phone.trunkUrl},
});
const browser = await launchBrowser({microphone});
after(() => Promise.all([browser, phone, stack].map(part => part.close())));
await eventually(() => stack.speech.status().state !== 'loading', {
  withinMs: 400000,
  everyMs: 500,
});
assert.deepEqual(await stack.api.ok('GET /health'), {speech: 'ready'});

const press = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();
const speaksIn = (audio, turn) =>
  secondsOfOtherSound(excerpt(audio, ...turn)) > 2;

function assertAnnounced(audio) {
  const opening = excerpt(audio, 0, 10);
  assert.ok(secondsHeard(opening, ANNOUNCEMENT_PITCH) >= 0.1, 'the tone');
  assert.ok(
    secondsOfOtherSound(opening, [ANNOUNCEMENT_PITCH]) > 0.5,
    'the words',
  );
}

async function openApp() {
  const account = await stack.signIn();
  const page = await browser.open(stack.url, {account});
  const heardInApp = await listenIn(page);
  await page.getByText('30 min left').waitFor();
  return {account, page, heardInApp};
}

/** Talks, hangs up, and follows the row from Processing to a recording of both voices. */
async function talkAndCheck(
  t,
  {account, page, heardInApp},
  far,
  {seconds, hangUp},
) {
  await page.getByText('Recording', {exact: true}).waitFor();
  await eventually(
    async () => excerpt(await heardInApp(), seconds + 1).length > 0,
    {withinMs: 180000, everyMs: 2000},
  );

  // Processing can be over before a frame is drawn, so the store waits until it has been seen.
  const seen = page.getByText('Processing', {exact: true}).waitFor();
  const {put} = stack.storage;
  t.mock.method(stack.storage, 'put', (...file) =>
    seen.then(() => put(...file)),
  );
  await hangUp();
  await seen;
  await page.getByText(/water damage|your claim/).waitFor();

  const [farHeard, appHeard] = [await far.heard(), await heardInApp()];
  [farHeard, appHeard].forEach(assertAnnounced);
  assert.deepEqual(
    [speaksIn(farHeard, MY_TURN), speaksIn(appHeard, THEIR_TURN)],
    [true, true],
  );

  const recording = await readyRecording(account);
  const {left, right} = await sidesOf(await downloadMp3(account, recording));
  assertAnnounced(left);
  assert.deepEqual(
    [speaksIn(left, THEIR_TURN), speaksIn(right, MY_TURN)],
    [true, true],
  );
  assert.doesNotMatch(recording.previewText, /being recorded/i);

  const read = () =>
    account.api.ok(`GET /recordings/${recording.id}/transcript`);
  await eventually(async () => (await read()).complete, {
    withinMs: 120000,
    everyMs: 200,
  });
  const {segments} = await read();
  assertTranscribed(segments, 'me', mine.text);
  assertTranscribed(segments, 'them', theirs.text.slice(0, 120));
  assert.deepEqual(page.faults, []);
  await page.close();
  return recording;
}

test('3. Inbound recording', async t => {
  const app = await openApp();
  await turnRecorderOn(app.page);
  phone.dial(app.account.recorderLine.numberE164, stack.sipAddress);
  await press(app.page, 'Answer');
  const far = await phone.connected();

  const recording = await talkAndCheck(t, app, far, {
    seconds: 60,
    hangUp: far.hangUp,
  });
  assert.deepEqual(
    [recording.direction, recording.remoteE164],
    ['inbound', TORONTO],
  );
});

test('4. Outbound recording', async t => {
  const app = await openApp();
  await app.page.getByRole('tab', {name: 'Dialer'}).click();
  await app.page
    .getByRole('textbox', {name: 'Phone number'})
    .fill('416 555 0123');
  await press(app.page, 'Call and record');
  const far = await phone.connected();
  assert.deepEqual(
    [app.account.plan.kind, far.callerId],
    ['trial', app.account.user.phoneE164],
  );

  const recording = await talkAndCheck(t, app, far, {
    seconds: THEIR_TURN[1],
    hangUp: () => press(app.page, 'Hang up'),
  });
  assert.deepEqual(
    [recording.direction, recording.remoteE164],
    ['outbound', TORONTO],
  );
});
