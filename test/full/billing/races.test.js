import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {DAY_MS} from '../../../server/src/calendar.js';
import {
  createCalendarClock,
  give,
  receiptFor,
  spend,
} from '../../support/billing.js';
import {lineNumbers, userNumber} from '../../../dev/numbers.js';
import {startPostgres} from '../../support/postgres.js';
import {startTestServer} from '../../support/server.js';

const postgres = await startPostgres();
const server = await startTestServer({
  databaseUrl: await postgres.createDatabase(),
  settings: {lines: lineNumbers(30)},
  adapters: {clock: createCalendarClock(new Date('2027-01-07T17:00Z'))},
});
after(async () => {
  await server.close();
  await postgres.stop();
});

const fifty = act =>
  Promise.all(Array.from({length: 50}, (_, index) => act(index)));
const planOf = async ({api}) => (await api.ok('GET /plan')).plan;

/** How often each answer came to fifty simultaneous requests. */
async function race(request) {
  const counts = {};
  for (const {body} of await fifty(request)) {
    const answer = body?.code ?? body?.outcome ?? 'ok';
    counts[answer] = (counts[answer] ?? 0) + 1;
  }
  return counts;
}

async function withCode(phoneE164) {
  await server.api.ok('POST /auth/code', {phoneE164});
  const {text} = server.sms.sent.findLast(({to}) => to === phoneE164);
  return {phoneE164, code: /\d{6}/.exec(text)[0]};
}

const verify = body => server.api('POST /auth/verify', body);

test('50 sign-ups for 30 lines get one each, and the other 20 keep their trials', async () => {
  const attempts = await fifty(index => withCode(userNumber(100 + index)));
  assert.deepEqual(await race(index => verify(attempts[index])), {
    ok: 30,
    no_lines: 20,
  });
  const owners = (await server.lines.list()).map(line => line.ownerE164);
  assert.equal(new Set(owners.filter(Boolean)).size, 30);

  await server.lines.add(lineNumbers(200));
  for (const attempt of attempts.filter(
    ({phoneE164}) => !owners.includes(phoneE164),
  )) {
    assert.equal((await verify(attempt)).body.plan.kind, 'trial');
  }
});

test('50 requests for a code send one text', async () => {
  const phoneE164 = userNumber(150);
  assert.deepEqual(
    await race(() => server.api('POST /auth/code', {phoneE164})),
    {ok: 1, rate_limited: 49},
  );
});

test('50 uses of one code sign in once', async () => {
  const attempt = await withCode(userNumber(151));
  assert.deepEqual(await race(() => verify(attempt)), {
    ok: 1,
    code_expired: 49,
  });
});

test('of 50 wrong codes only five are tried', async () => {
  const {phoneE164, code} = await withCode(userNumber(152));
  const wrong = index =>
    String((Number(code) + 1 + index) % 1e6).padStart(6, '0');
  assert.deepEqual(
    await race(index => verify({phoneE164, code: wrong(index)})),
    {wrong_code: 5, code_expired: 45},
  );
});

test('one receipt sent 50 times grants once, from one account or from 50', async () => {
  const accounts = await fifty(() => server.signIn());
  const [own, shared] = [
    receiptFor(server, 'pack.100'),
    receiptFor(server, 'pack.1000'),
  ];
  assert.deepEqual(
    await race(() => accounts[0].api('POST /billing/receipt', own)),
    {granted: 1, repeated: 49},
  );
  assert.deepEqual(
    await race(index => accounts[index].api('POST /billing/receipt', shared)),
    {granted: 1, receipt_used: 49},
  );
  const plans = await Promise.all(accounts.map(planOf));
  assert.equal(
    plans.reduce((sum, plan) => sum + plan.packMinutes, 0),
    1100,
  );
});

test('50 different receipts are all granted', async () => {
  const account = await server.signIn();
  await race(() =>
    account.api('POST /billing/receipt', receiptFor(server, 'pack.100')),
  );
  assert.equal((await planOf(account)).packMinutes, 5000);
});

test('50 settlements bill one call once, and 50 calls no more than the balance', async () => {
  const account = await server.signIn();
  const callId = randomUUID();
  await fifty(() => spend(server, account, 10, callId));
  const billed = await fifty(() => spend(server, account, 1));
  assert.equal(billed.filter(Boolean).length, 20);
});

test('50 toggles and 50 reads charge each day once', async () => {
  const account = await server.signIn();
  await give(server, account, 'credit.500');
  const turn = state => account.api('PUT /line/state', {state});
  assert.deepEqual(await race(index => turn(index % 2 ? 'on' : 'off')), {
    ok: 50,
  });
  await turn('on');
  server.clock.skip(3 * DAY_MS);
  assert.deepEqual(await race(() => account.api('GET /plan')), {ok: 50});
  assert.equal((await planOf(account)).creditCents, 460);
});

test('requests that meet their account’s deletion succeed or are signed out', async () => {
  const {api} = await server.signIn();
  const requests = [
    () => api('PUT /line/state', {state: 'on'}),
    () => api('POST /billing/receipt', receiptFor(server, 'pack.100')),
    () => api('PATCH /me', {timeZone: 'America/Toronto'}),
    () => api('GET /me'),
    () => api('DELETE /me'),
  ];
  const answers = await race(index => requests[index % requests.length]());
  assert.deepEqual(Object.keys(answers).sort(), ['ok', 'unauthorized']);
});
