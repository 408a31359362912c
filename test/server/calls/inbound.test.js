import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {CALLER, OFFER, personOn} from '../../support/calling.js';
import {eventually} from '../../support/eventually.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
after(() => server.close());
const pass = seconds => server.clock.advance(seconds * 1000);
const wakeTexts = ({user}) =>
  server.sms.sent.filter(
    ({to, text}) => to === user.phoneE164 && text.includes('/app/call/'),
  );

test('an answered call is announced, recorded and billed by one clock', async () => {
  const person = await personOn(server);
  const {leg, callId, bridge} = await person.ring();
  assert.equal(leg.state, 'ringing');
  pass(15);
  person.app.send({type: 'answer', callId, sdp: OFFER});
  await person.app.nextCall({phase: 'active', recording: 'on'});
  pass(110);
  leg.far.end('hung_up');

  assert.equal(
    (await person.app.nextCall({phase: 'ended'})).endReason,
    'they_hung_up',
  );
  const {recordings, notices, talk} = await person.aftermath();
  const recording = await person.api.ok(`GET /recordings/${recordings[0].id}`);
  assert.deepEqual(bridge.played, [{prompt: 'announcement', to: 'both'}]);
  assert.deepEqual(
    [
      recording.direction,
      recording.remoteE164,
      recording.announced,
      recording.voicemail,
    ],
    ['inbound', CALLER, true, false],
  );
  assert.deepEqual(
    [talk.length, talk[0].minutes, talk[0].call.talkSec],
    [1, 2, recording.durationSec],
  );
  assert.deepEqual(notices, []);
});

test('the announcement can be switched off, and the call says so', async () => {
  const person = await personOn(server);
  await person.api.ok('PATCH /me', {announceRecording: false});
  const {leg, bridge, recordingId} = await person.answer();
  pass(5);
  leg.far.end('hung_up');
  await person.aftermath();
  assert.deepEqual(bridge.played, []);
  assert.equal(
    (await person.api.ok(`GET /recordings/${recordingId}`)).announced,
    false,
  );
});

test('numbers mean the same however the trunk writes them', async () => {
  const person = await personOn(server);
  const line = person.recorderLine.numberE164;
  for (const start of [1, 2]) {
    const {leg, remoteE164} = await person.ring({
      from: CALLER.slice(start),
      to: line.slice(start),
    });
    assert.equal(remoteE164, CALLER);
    leg.far.end('cancelled');
  }
});

test('a withheld or non-numeric caller is recorded as unknown', async () => {
  const person = await personOn(server);
  for (const from of [null, 'anonymous', 'Restricted']) {
    const {leg} = await person.answer({from});
    pass(4);
    leg.far.end('hung_up');
  }
  const {recordings} = await person.aftermath();
  assert.deepEqual(
    recordings.map(({remoteE164}) => remoteE164),
    [null, null, null],
  );
});

test('a caller who hangs up while it rings is a missed call, with no recording or charge', async () => {
  const person = await personOn(server);
  (await person.ring()).leg.far.end('cancelled');
  assert.equal(
    (await person.app.nextCall({phase: 'ended'})).endReason,
    'missed',
  );
  const {recordings, notices, talk} = await person.aftermath();
  assert.deepEqual([recordings, talk], [[], []]);
  assert.deepEqual(
    notices.map(({kind, reason, remoteE164}) => [kind, reason, remoteE164]),
    [['missed_call', 'caller_hung_up', CALLER]],
  );

  await person.api.ok('POST /notices/dismiss', {ids: [notices[0].id]});
  assert.deepEqual((await person.aftermath()).notices, []);
});

test('a caller who gives up before the call is even stored leaves nothing running', async () => {
  const person = await personOn(server);
  person.callIn().far.end('cancelled');
  assert.equal((await person.aftermath()).notices[0].reason, 'caller_hung_up');
  assert.equal(server.media.bridges.at(-1).closed, true);
  assert.equal((await person.connect()).ready.callId, null);
});

test('a call to a number that is no line is refused', async () => {
  for (const to of ['+12125550199', 'asterisk']) {
    const leg = server.trunk.callIn({from: CALLER, to, divertedFrom: []});
    assert.equal(await eventually(() => leg.refusedWith), 'unknown_number');
  }
});

test('every app rings, and only the first to answer gets the call', async () => {
  const person = await personOn(server);
  const other = await person.connect();
  const {leg, callId, bridge} = await person.answer();
  await other.nextCall({phase: 'incoming'});
  assert.equal(
    (await other.nextCall({phase: 'active'})).clientId,
    person.app.clientId,
  );

  for (const message of [
    {type: 'answer', sdp: OFFER},
    {type: 'reconnect', sdp: OFFER},
    {type: 'digit', digit: '1'},
    {type: 'decline'},
    {type: 'ping'},
  ]) {
    other.send({...message, callId});
  }
  await other.next('pong');
  assert.deepEqual(
    [
      other.received.filter(({type}) => type === 'media'),
      bridge.digits,
      leg.state,
    ],
    [[], [], 'answered'],
  );
  leg.far.end('hung_up');
});

test('an unusable offer is refused and the call rings on', async () => {
  const person = await personOn(server);
  const {leg, callId} = await person.ring();
  person.app.send({type: 'answer', callId, sdp: 'malformed'});
  assert.equal((await person.app.next('refused')).request, 'answer');
  person.app.send({type: 'answer', callId, sdp: OFFER});
  await person.app.nextCall({phase: 'active'});
  leg.far.end('hung_up');
});

test('with no app awake, a text links to the call, which can still be answered after 30 seconds', async () => {
  const person = await personOn(server);
  const leg = person.callIn();
  const {id} = await person.app.nextCall({phase: 'incoming'});
  pass(32);
  const {text} = await eventually(() => wakeTexts(person)[0]);
  assert.equal(
    text,
    `(416) 555-0123 is calling you. Answer in Saidso: ${server.url}/app/call/${id}`,
  );

  const woken = await person.connect();
  assert.equal(woken.ready.callId, id);
  await woken.nextCall({id, phase: 'incoming'});
  woken.send({type: 'answer', callId: id, sdp: OFFER});
  await woken.nextCall({phase: 'active'});
  leg.far.end('hung_up');
});

async function ringUnheard(person) {
  const leg = person.callIn();
  await person.app.nextCall({phase: 'incoming'});
  pass(5);
  // The database answers in turn, so these outlast the decision to text.
  await person.api.ok('GET /me');
  await person.api.ok('GET /me');
  leg.far.end('cancelled');
  await person.aftermath();
}

test('the texts stop at ten an hour, or when switched off', async () => {
  const person = await personOn(server);
  for (let count = 0; count < 12; count++) {
    await ringUnheard(person);
  }
  assert.equal(wakeTexts(person).length, 10);

  pass(3600);
  await ringUnheard(person);
  assert.equal(wakeTexts(person).length, 11);

  await person.api.ok('PATCH /me', {textWhenUnreachable: false});
  await ringUnheard(person);
  assert.equal(wakeTexts(person).length, 11);
});
