import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {SOCKET_UNAUTHORIZED} from '#contract';
import {finalValues} from '../../../server/src/calls/outcome.js';
import {CALLER, OFFER, personOn} from '../../support/calling.js';
import {eventually} from '../../support/eventually.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
after(() => server.close());
const pass = seconds => server.clock.advance(seconds * 1000);
const endReasonFor = async ({app}) =>
  (await app.nextCall({phase: 'ended'})).endReason;
const minutesOf = ({talk}) => talk.map(({minutes}) => minutes);

async function refusalOf({app}, e164, sdp = OFFER) {
  app.send({type: 'dial', e164, sdp});
  return (await app.next('refused')).refusal.code;
}

test('an outbound call shows the user’s own number, and its ringing is free', async () => {
  const person = await personOn(server);
  const {leg, callId} = await person.dial('(416) 555-0123');
  assert.deepEqual([leg.to, leg.from], [CALLER, person.user.phoneE164]);
  await leg.far.earlyMedia();
  await person.app.nextCall({
    phase: 'ringing',
    earlyMedia: true,
    recording: 'off',
  });
  pass(50);
  await leg.far.answer();
  await person.app.nextCall({phase: 'active', recording: 'on'});
  pass(30);
  await person.tell({type: 'hangUp', callId});

  const aftermath = await person.aftermath();
  assert.deepEqual(
    [leg.state, aftermath.recordings[0].direction, minutesOf(aftermath)],
    ['ended', 'outbound', [1]],
  );
});

for (const reason of ['busy', 'declined', 'invalid_number', 'failed']) {
  test(`a call that ends as ${reason} says so and costs nothing`, async () => {
    const person = await personOn(server);
    (await person.dial()).leg.far.end(reason);
    assert.equal(await endReasonFor(person), reason);
    const {recordings, notices, talk} = await person.aftermath();
    assert.deepEqual([recordings, notices, talk], [[], [], []]);
  });
}

test('a call that nobody answers stops ringing', async () => {
  const person = await personOn(server);
  const {leg} = await person.dial();
  pass(90);
  assert.deepEqual(
    [await endReasonFor(person), leg.state],
    ['no_answer', 'ended'],
  );
});

test('refused destinations and unusable offers never reach the trunk', async () => {
  const person = await personOn(server);
  const dialledBefore = server.trunk.dialled.length;
  for (const e164 of [
    '+19075550123',
    '+19005550123',
    '+442079460123',
    '911',
    'x@example.com',
    person.user.phoneE164,
    person.recorderLine.numberE164,
  ]) {
    assert.equal(await refusalOf(person, e164), 'destination', e164);
    assert.equal(
      (await person.api('POST /calls/check', {e164})).body.code,
      'destination',
      e164,
    );
  }
  assert.equal(await refusalOf(person, CALLER, 'malformed'), 'invalid');
  assert.equal(server.trunk.dialled.length, dialledBefore);
  assert.deepEqual(await person.api.ok('POST /calls/check', {e164: CALLER}), {
    e164: CALLER,
    affordableMinutes: 30,
  });
});

test('an account has one call at a time, and can dial again the moment it hangs up', async () => {
  const person = await personOn(server);
  const {callId} = await person.talk();
  assert.equal(await refusalOf(person, CALLER), 'on_a_call');
  person.app.send({type: 'hangUp', callId});
  (await person.talk()).leg.far.end('hung_up');
});

test('the tone starts 30 seconds before the last minute ends, and the cut keeps the recording', async () => {
  const person = await personOn(server);
  const {bridge} = await person.talk();
  const warnings = () =>
    bridge.played.filter(({prompt}) => prompt === 'warning');
  pass(1740);
  await person.api.ok('GET /me');
  assert.deepEqual(warnings(), []);
  pass(30);
  const {call} = await person.app.next('call', message => message.call.cut);
  assert.deepEqual(
    [call.cut, warnings()[0].to],
    [{atSec: 1800, reason: 'no_balance'}, 'app'],
  );
  pass(30);

  assert.equal(await endReasonFor(person), 'no_balance');
  const aftermath = await person.aftermath();
  assert.deepEqual(
    [aftermath.recordings[0].durationSec, minutesOf(aftermath)],
    [1800, [30]],
  );
  assert.equal(await refusalOf(person, CALLER), 'add_credit');
});

test('a purchase during the warning extends the call', async () => {
  const person = await personOn(server);
  const {leg} = await person.talk();
  pass(1770);
  await person.app.next('call', ({call}) => call.cut);
  await server.billing.grant({
    phoneE164: person.user.phoneE164,
    productId: 'credit.500',
  });
  pass(40);
  await person.app.next(
    'call',
    ({call}) => call.elapsedSec > 1800 && !call.cut,
  );
  assert.equal(leg.state, 'answered');
  leg.far.end('hung_up');
});

test('digits, hold and pause reach the audio, and the app sees each state', async () => {
  const person = await personOn(server);
  const {leg, callId, bridge} = await person.talk();
  await person.tell({type: 'digit', callId, digit: '#'});
  await person.tell({type: 'hold', callId, held: true});
  await person.tell({type: 'pause', callId, paused: true});
  bridge.emit('farHold', {held: true});
  await person.app.nextCall({
    held: true,
    heldByThem: true,
    recording: 'paused',
  });
  assert.deepEqual(
    [bridge.digits, bridge.held, bridge.paused],
    [['#'], true, true],
  );
  leg.far.end('hung_up');
});

test('“Recording” shows only while audio is written, and the call goes on without it', async t => {
  const person = await personOn(server);
  server.media.diskFull = true;
  t.after(() => (server.media.diskFull = false));
  const {leg, bridge} = await person.dial();
  await leg.far.answer();
  await person.app.nextCall({phase: 'active', recording: 'failed'});
  assert.ok(person.app.received.every(({call}) => call?.recording !== 'on'));
  bridge.emit('recordingRestored');
  await person.app.nextCall({phase: 'active', recording: 'on'});
  leg.far.end('hung_up');
});

test('a far end that vanishes ends the call, billed to its last audio', async () => {
  const person = await personOn(server);
  const {leg, bridge} = await person.talk();
  pass(65);
  leg.alive = false;
  bridge.emit('farSilent', {silentSec: 30});
  assert.equal(await endReasonFor(person), 'lost');
  assert.deepEqual(minutesOf(await person.aftermath()), [1]);
});

test('silence ends a call whose proxy still answers, but not a call on hold', async () => {
  const person = await personOn(server);
  const {leg, bridge} = await person.talk();
  bridge.emit('farHold', {held: true});
  bridge.emit('farSilent', {silentSec: 600});
  await person.api.ok('GET /me');
  assert.equal(leg.state, 'answered');
  bridge.emit('farHold', {held: false});
  bridge.emit('farSilent', {silentSec: 60});
  assert.equal(await endReasonFor(person), 'lost');
});

test('an app that comes back on another network keeps the call and its one recording', async () => {
  const person = await personOn(server);
  const {leg, callId, bridge} = await person.talk();
  person.app.close();
  bridge.emit('appLost');
  pass(10);
  const again = await person.connect(person.app.clientId);
  const connected = new Promise(resolve =>
    bridge.once('appConnected', resolve),
  );
  again.send({type: 'reconnect', callId, sdp: OFFER});
  await Promise.all([again.next('media'), connected]);
  pass(60);
  assert.equal(leg.state, 'answered');
  leg.far.end('hung_up');
  assert.equal((await person.aftermath()).recordings.length, 1);
});

test('an app that stays away ends the call, and the wait is not billed', async () => {
  const person = await personOn(server);
  const {leg, bridge} = await person.talk();
  pass(40);
  bridge.emit('appLost');
  pass(30);
  assert.deepEqual(
    [minutesOf(await person.aftermath()), leg.state],
    [[1], 'ended'],
  );
});

test('signing a device out closes its socket and ends its call', async () => {
  const person = await personOn(server);
  const {leg} = await person.talk();
  await (
    await server.signIn(person.user.phoneE164)
  ).api.ok('DELETE /devices/others');
  assert.equal(await person.app.closed, SOCKET_UNAUTHORIZED);
  await eventually(() => leg.state === 'ended');
});

test('the clock is stored in the whole seconds that the user is shown', () => {
  const stored = seconds =>
    finalValues({durationSec: seconds, talkSec: seconds}).talkSec;
  assert.deepEqual(
    [0, 0.4, 2.9, 59.6, 60.4, 61].map(stored),
    [0, 1, 2, 59, 60, 61],
  );
});
