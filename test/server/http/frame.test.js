import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {endpoints} from '#contract';
import {personOn} from '../../support/calling.js';
import {scratchFolder} from '../../support/scratch.js';
import {startTestServer} from '../../support/server.js';

const REQUESTS_PER_MINUTE = 60;
const webFolder = scratchFolder();
writeFileSync(join(webFolder, 'index.html'), 'the app');
const server = await startTestServer({
  settings: {
    webFolder,
    requestsPerMinute: REQUESTS_PER_MINUTE,
    appleTeam: 'ABCDE12345',
    appleBundleId: 'app.saidso',
  },
});
after(() => server.close());

const post = async (path, body) => {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body,
  });
  return [response.status, (await response.json()).code];
};

test('the OpenAPI document describes every endpoint', async () => {
  const {paths} = await server.api.ok('GET /openapi.json');
  const described = Object.values(paths).flatMap(methods =>
    Object.values(methods).map(({operationId}) => operationId),
  );
  assert.deepEqual(described.sort(), Object.keys(endpoints).sort());
});

test('every endpoint has a handler', () => {
  const handled = Object.values(server).flatMap(area =>
    Object.keys(area?.handlers ?? {}),
  );
  assert.deepEqual(handled.sort(), Object.keys(endpoints).sort());
});

test('health follows the speech model', async () => {
  server.speech.setStatus({state: 'loading', progress: 0.25});
  assert.deepEqual(await server.api.ok('GET /health'), {
    speech: 'loading',
    speechProgress: 0.25,
  });
  server.speech.setStatus({state: 'ready'});
  assert.deepEqual(await server.api.ok('GET /health'), {speech: 'ready'});
});

test('a bad request gets a code and a message', async () => {
  assert.deepEqual(await post('/auth/code', '{"phoneE164":'), [400, 'invalid']);
  assert.deepEqual(await post('/auth/code', ''), [400, 'invalid']);
  assert.deepEqual(await post('/auth/code', '{"__proto__":{"a":1}}'), [
    400,
    'invalid',
  ]);
  assert.deepEqual(
    await post('/auth/code', JSON.stringify('x'.repeat(1024 * 1024))),
    [413, 'too_large'],
  );
  assert.deepEqual(await post('/nowhere', '{}'), [404, 'not_found']);
  assert.deepEqual(await post('/%zz', '{}'), [400, 'invalid']);
});

test('a body must be labelled as JSON, unless it is empty', async () => {
  const {token} = await server.signIn();
  const send = body =>
    fetch(`${server.url}/forwarding/test`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body,
    }).then(response => response.json());
  assert.deepEqual(await send(''), {detected: false});
  assert.match((await send('{}')).message, /application\/json/);
});

test('the browser app opens at every screen’s address, and phones may claim the call link', async () => {
  for (const path of ['/', '/app', `/app/call/${randomUUID()}`]) {
    const response = await fetch(server.url + path);
    assert.equal(await response.text(), 'the app');
    assert.match(
      response.headers.get('content-security-policy'),
      /script-src 'self';/,
    );
  }
  const {applinks} = await server.api.ok(
    'GET /.well-known/apple-app-site-association',
  );
  assert.deepEqual(applinks.details[0].appIDs, ['ABCDE12345.app.saidso']);
  assert.equal(
    (await server.api('GET /.well-known/assetlinks.json')).status,
    404,
  );
});

test('the embedded database is vacuumed on a schedule', async () => {
  const schedules = await server.db
    .selectFrom('pgboss.schedule')
    .select('name')
    .execute();
  assert.ok(schedules.some(({name}) => name === 'vacuum'));
});

test('malformed socket messages are refused, and floods cut off, while a call goes on', async () => {
  const person = await personOn(server);
  const {leg, callId} = await person.talk();
  const rude = await person.connect();
  const garbage = fc.sample(fc.oneof(fc.json(), fc.string(), fc.uint8Array()), {
    seed: 1,
    numRuns: 150,
  });
  const nearMisses = [
    {type: 'digit', callId, digit: '12'},
    {type: 'answer', callId},
    {type: 'accountErased'},
    {type: 'constructor'},
  ];
  for (const data of [
    ...garbage,
    ...nearMisses.map(message => JSON.stringify(message)),
  ]) {
    rude.sendRaw(data);
    assert.equal((await rude.next('refused')).refusal.code, 'invalid');
  }
  rude.sendRaw('x'.repeat(20000));
  assert.equal(await rude.closed, 1009);

  const flooder = await person.connect();
  Array.from({length: 700}, () => flooder.send({type: 'ping'}));
  assert.equal(await flooder.closed, 1008);
  assert.equal(leg.state, 'answered');
  leg.far.end('hung_up');
});

test('past the rate limit, requests are refused with the time to wait', async () => {
  const answers = await Promise.all(
    Array.from({length: 2 * REQUESTS_PER_MINUTE + 1}, () =>
      server.api('GET /me'),
    ),
  );
  const {body} = answers.find(({status}) => status === 429);
  assert.equal(body.code, 'rate_limited');
  assert.ok(body.retryAfterSec > 0);
});
