import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {OFFER, personOn} from '../../support/calling.js';
import {eventually} from '../../support/eventually.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
after(() => server.close());
const pass = seconds => server.clock.advance(seconds * 1000);
const lastPrompts = () =>
  server.media.bridges.at(-1).played.map(({prompt}) => prompt);

const whenTakingMessage = ({user}) =>
  eventually(() =>
    server.db
      .selectFrom('calls')
      .select('id')
      .where('userId', '=', user.id)
      .where('status', '=', 'active')
      .where('voicemailReason', 'is not', null)
      .executeTakeFirst(),
  );

async function leaveMessage(person, leg) {
  await whenTakingMessage(person);
  pass(4);
  leg.far.end('hung_up');
}

// Each resolves with the leg of a call that falls to voicemail for that reason.
const WAYS_TO_MISS = {
  async trial_ended(person) {
    await server.db
      .updateTable('plans')
      .set({trialEndsAt: server.clock.now()})
      .where('userId', '=', person.user.id)
      .execute();
    return person.callIn();
  },
  async no_balance(person) {
    await person.talk();
    pass(30 * 60);
    await person.aftermath();
    return person.callIn();
  },
  async no_notifications(person) {
    await person.api.ok('PATCH /devices/current', {
      notificationsAllowed: false,
    });
    return person.callIn();
  },
  async signed_out(person) {
    await person.api.ok('POST /auth/sign-out');
    return person.callIn();
  },
  async declined(person) {
    const {leg, callId} = await person.ring();
    await person.tell({type: 'decline', callId});
    return leg;
  },
  async no_answer(person) {
    const {leg} = await person.ring();
    pass(30);
    assert.equal(
      (await person.app.nextCall({phase: 'ended'})).endReason,
      'voicemail',
    );
    return leg;
  },
  async unreachable(person) {
    const leg = person.callIn();
    await person.app.nextCall({phase: 'incoming'});
    pass(45);
    return leg;
  },
};

for (const [reason, miss] of Object.entries(WAYS_TO_MISS)) {
  test(`a call missed for ${reason} becomes a free voicemail with a notice`, async () => {
    const person = await personOn(server);
    await leaveMessage(person, await miss(person));
    assert.deepEqual(lastPrompts(), ['greeting']);

    const {api} = await server.signIn(person.user.phoneE164);
    const notice = await eventually(
      async () => (await api.ok('GET /notices')).notices[0],
    );
    const recording = await eventually(async () =>
      (await api.ok('GET /recordings')).recordings.find(
        ({voicemail}) => voicemail,
      ),
    );
    assert.deepEqual(
      [notice.kind, notice.reason, notice.recordingId],
      ['voicemail', reason, recording.id],
    );
    const {usage} = await api.ok('GET /plan');
    assert.ok(usage.every(({callId}) => callId !== recording.callId));
  });
}

test('a second call reaches voicemail and leaves the first untouched', async () => {
  const person = await personOn(server);
  const first = await person.answer();
  await leaveMessage(person, person.callIn({from: '+16045550117'}));
  assert.equal(first.leg.state, 'answered');
  assert.ok(
    person.app.received.every(({call}) => !call || call.id === first.callId),
  );

  first.leg.far.end('hung_up');
  const {recordings, notices, talk} = await person.aftermath();
  assert.deepEqual(
    recordings.map(({voicemail}) => voicemail),
    [true, false],
  );
  assert.deepEqual(
    [notices[0].reason, talk.map(({callId}) => callId)],
    ['busy', [first.callId]],
  );
});

test('a call in the mailbox can no longer be answered, and does not keep the user busy', async () => {
  const person = await personOn(server);
  const leg = await WAYS_TO_MISS.declined(person);
  const {id: callId} = await whenTakingMessage(person);
  person.app.send({type: 'answer', callId, sdp: OFFER});
  assert.equal((await person.app.next('refused')).refusal.code, 'not_found');
  (await person.talk()).leg.far.end('hung_up');
  leg.far.end('hung_up');
});

test('a caller who leaves no message is a missed call that still says why', async () => {
  const person = await personOn(server);
  const leg = await WAYS_TO_MISS.no_notifications(person);
  leg.far.end('cancelled');
  const {recordings, notices} = await person.aftermath();
  assert.deepEqual(
    [recordings, notices[0].kind, notices[0].reason],
    [[], 'missed_call', 'no_notifications'],
  );
});

test('a message is cut at two minutes', async () => {
  const person = await personOn(server);
  const leg = await WAYS_TO_MISS.declined(person);
  await whenTakingMessage(person);
  pass(100);
  assert.equal(leg.state, 'answered');
  pass(20);
  assert.equal(leg.state, 'ended');
  assert.equal((await person.aftermath()).recordings[0].voicemail, true);
});

test('the mailbox takes fifty messages a day, also when they come at once', async () => {
  const person = await personOn(server);
  await person.api.ok('PATCH /devices/current', {notificationsAllowed: false});
  const legs = Array.from({length: 52}, () => person.callIn());
  const prompts = () =>
    server.media.bridges
      .slice(-52)
      .flatMap(({played}) => played.map(({prompt}) => prompt));
  await eventually(
    () =>
      legs.every(leg => ['answered', 'ended'].includes(leg.state)) &&
      prompts().length === 52,
  );
  assert.equal(prompts().filter(prompt => prompt === 'greeting').length, 50);

  legs.forEach(leg => leg.far.end('hung_up'));
  const {notices} = await person.aftermath();
  assert.equal(
    notices.filter(({reason}) => reason === 'mailbox_full').length,
    2,
  );
});

test('callers of a released line hear that it is unavailable, and nothing is stored', async () => {
  const person = await personOn(server);
  await person.api.ok('DELETE /me');
  const leg = person.callIn();
  await eventually(() => leg.state === 'ended');
  assert.deepEqual(lastPrompts(), ['unavailable']);
  const calls = await server.db
    .selectFrom('calls')
    .select('id')
    .where('lineE164', '=', person.recorderLine.numberE164)
    .execute();
  assert.deepEqual(calls, []);
});
