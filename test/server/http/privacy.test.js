// These tests are made from the contract's tables, so a new route or socket message cannot skip them.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {appMessage, endpoints, SOCKET_UNAUTHORIZED} from '#contract';
import {seedRecording} from '../../../dev/seed/recordings.js';
import {apiClient} from '../../../dev/api.js';
import {OFFER, personOn} from '../../support/calling.js';
import {startTestServer} from '../../support/server.js';
import {connectApp, openSocket} from '../../support/socket.js';

const server = await startTestServer();
after(() => server.close());

const SECRET_WORD = 'marmalade';
const SECRET_NUMBER = '+16045550177';
const owner = await personOn(server);
const recording = await seedRecording(server, owner.user.id, {
  remoteE164: SECRET_NUMBER,
  durationSec: 5,
  segments: [{speaker: 'them', startSec: 1, endSec: 2, text: SECRET_WORD}],
});
const tag = await owner.api.ok('POST /tags', {name: SECRET_WORD});
await owner.api.ok(`PUT /recordings/${recording.id}/tags/${tag.id}`);
const note = await owner.api.ok(
  `PUT /recordings/${recording.id}/notes/${randomUUID()}`,
  {text: SECRET_WORD},
);
const {segments} = await owner.api.ok(
  `GET /recordings/${recording.id}/transcript`,
);
(await owner.ring({from: SECRET_NUMBER})).leg.far.end('cancelled');
const {notices} = await owner.aftermath();

// The owner's id for each collection that a path can name.
const IDS = {
  recordings: recording.id,
  audio: recording.id,
  tags: tag.id,
  notes: note.id,
  transcript: segments[0].id,
  exports: randomUUID(),
};

// A valid value for every field of a body, the owner's wherever one can be.
const FIELDS = {
  announceRecording: false,
  atSec: 1,
  code: '123456',
  cursor: undefined,
  e164: '+14165550123',
  email: 'stranger@example.com',
  filters: {tagId: tag.id},
  forfeit: {cents: 0, minutes: 30},
  id: tag.id,
  ids: [notices[0].id],
  limit: 50,
  name: 'Taken',
  names: {},
  notificationsAllowed: false,
  numbers: [SECRET_NUMBER],
  productId: 'credit.500',
  proof: 'proof',
  query: SECRET_WORD,
  recordingIds: [recording.id],
  signature: 'signature',
  state: 'off',
  store: 'apple',
  tagId: tag.id,
  tagIds: [tag.id],
  text: 'Taken',
  textWhenUnreachable: false,
  timeZone: 'Pacific/Honolulu',
  title: 'Taken',
};

function pick(values, shape) {
  return Object.fromEntries(
    Object.keys(shape).map(field => {
      assert.ok(
        field in values,
        `Give this test a value for the field "${field}".`,
      );
      return [field, values[field]];
    }),
  );
}

const aimAtOwner = ({route}) =>
  route.replace(
    /(\w+)\/:\w+/g,
    (_, name) => `${name}/${pick(IDS, {[name]: true})[name]}`,
  );
const bodyOf = ({body}) => body && pick(FIELDS, body.shape);
const withAccess = wanted =>
  Object.values(endpoints).filter(({access = 'account'}) => access === wanted);

const readOwnersData = () =>
  Promise.all(
    withAccess('account')
      .filter(({route}) => route.startsWith('GET') && !route.endsWith('/audio'))
      .map(endpoint => owner.api.ok(aimAtOwner(endpoint))),
  );

const ownersData = await readOwnersData();

function assertNothingOfOwner(text) {
  for (const secret of [
    SECRET_WORD,
    SECRET_NUMBER,
    recording.callId,
    owner.user.id,
    owner.user.phoneE164,
  ]) {
    assert.ok(!text.includes(secret), `${secret} is in ${text}`);
  }
}

test('only signing in and health are public', () => {
  assert.deepEqual(
    withAccess('public').map(({route}) => route),
    ['GET /health', 'POST /auth/code', 'POST /auth/verify'],
  );
  assert.equal(
    ['public', 'link', 'account'].flatMap(withAccess).length,
    Object.keys(endpoints).length,
  );
});

for (const endpoint of withAccess('account')) {
  test(`${endpoint.route} needs a token, and gives a second account nothing of the first`, async () => {
    const request = [aimAtOwner(endpoint), bodyOf(endpoint)];
    for (const token of [undefined, `${owner.token}x`]) {
      assert.equal(
        (await apiClient(server.url, token)(...request)).status,
        401,
      );
    }
    const {status, body} = await (await server.signIn()).api(...request);
    assert.ok(status < 500 && body?.code !== 'invalid', JSON.stringify(body));
    if (endpoint.route.includes(':')) {
      assert.equal(status, 404);
    }
    assertNothingOfOwner(
      JSON.stringify(body) +
        (body?.url ? await (await fetch(body.url)).text() : ''),
    );
    assert.deepEqual(await readOwnersData(), ownersData);
  });
}

for (const endpoint of withAccess('link')) {
  test(`${endpoint.route} needs its signature`, async () => {
    for (const query of [
      '',
      '?expires=99999999999&signature=',
      `?expires=99999999999&signature=${'A'.repeat(43)}`,
    ]) {
      const {status} = await server.api(aimAtOwner(endpoint) + query);
      assert.ok([400, 403, 404].includes(status), String(status));
    }
  });
}

const shapes = appMessage.options.map(({shape}) => shape);
const messageOf = (shape, callId) =>
  pick(
    {
      type: shape.type.value,
      callId,
      token: 'guess',
      clientId: owner.app.clientId,
      sdp: OFFER,
      e164: '911',
      digit: '1',
      held: true,
      paused: true,
    },
    shape,
  );

async function meddle(callId) {
  const stranger = await connectApp(
    server.url,
    (await server.signIn()).token,
    owner.app.clientId,
  );
  for (const shape of shapes) {
    const anonymous = await openSocket(server.url);
    anonymous.send(messageOf(shape, callId));
    assert.deepEqual(
      [await anonymous.closed, anonymous.received],
      [SOCKET_UNAUTHORIZED, []],
    );
    stranger.send(messageOf(shape, callId));
  }
  stranger.sendRaw('the last');
  await stranger.next('refused', ({request}) => request === null);
  return stranger;
}

test('no socket message, with no token or from a second account, reaches another’s call', async () => {
  const {leg, callId, bridge} = await owner.ring();
  const whileRinging = await meddle(callId);
  assert.equal(leg.state, 'ringing');

  owner.app.send({type: 'answer', callId, sdp: OFFER});
  await owner.app.nextCall({phase: 'active'});
  const whileTalking = await meddle(callId);
  assert.deepEqual(
    [leg.state, bridge.digits, bridge.held, bridge.paused],
    ['answered', [], false, false],
  );

  leg.far.end('hung_up');
  await owner.aftermath();
  for (const {type, callId: told} of [
    ...whileRinging.received,
    ...whileTalking.received,
  ]) {
    assert.ok(['ready', 'pong', 'refused'].includes(type) && !told, type);
  }
});
