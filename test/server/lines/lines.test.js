import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {DAY_MS, HOUR_MS, nextMidnight} from '../../../server/src/calendar.js';
import {createCalendarClock, give} from '../../support/billing.js';
import {lineNumber, userNumber} from '../../../dev/numbers.js';
import {startTestServer} from '../../support/server.js';

const CALLER = '+14165550123';

// A server with only the required settings, and an empty pool that each test stocks.
const server = await startTestServer({
  settings: {lines: []},
  adapters: {
    clock: createCalendarClock(),
    mail: null,
    lookup: null,
    receipts: null,
  },
});
after(() => server.close());
const {lines, clock} = server;

let linesAdded = 0;

async function signUp() {
  await lines.add([lineNumber(linesAdded++)]);
  return server.signIn();
}

async function emptyThePool() {
  for (const {numberE164, status} of await lines.list()) {
    if (status === 'free') {
      await lines.remove(numberE164);
    }
  }
}

function passMidnight() {
  const now = clock.now().getTime();
  clock.skip(nextMidnight(now, 'America/New_York') - now + HOUR_MS);
}

const callTo = ({recorderLine}, divertedFrom) =>
  lines.routeCall({
    lineE164: recorderLine.numberE164,
    remoteE164: CALLER,
    divertedFrom,
  });

async function standing({api}) {
  const {recorderLine, plan} = await api.ok('GET /me');
  const {notices} = await api.ok('GET /notices');
  return [recorderLine?.state, plan.creditCents, notices.map(({kind}) => kind)];
}

async function prepaidAccount() {
  passMidnight();
  const account = await signUp();
  await give(server, account, 'credit.500');
  return account;
}

describe('a line’s state', () => {
  test('a forwarded call corrects "off" to "on", which lasts and is charged', async () => {
    const account = await prepaidAccount();
    await account.api.ok('PUT /line/state', {state: 'off'});
    assert.deepEqual(await callTo(account, [account.user.phoneE164]), {
      outcome: 'owned',
      userId: account.user.id,
    });
    passMidnight();
    assert.deepEqual(await standing(account), ['on', 480, []]);
  });

  test('a call diverted from someone else reaches the owner and changes nothing', async () => {
    const account = await prepaidAccount();
    await account.api.ok('POST /forwarding/test');
    assert.equal((await callTo(account, ['+12125550100'])).outcome, 'owned');
    assert.deepEqual(await standing(account), ['unknown', 500, []]);
    assert.deepEqual(await account.api.ok('GET /forwarding/test'), {
      detected: false,
    });
  });

  test('calls with no forwarding header turn it on until midnight, and the user is told once', async () => {
    const account = await prepaidAccount();
    await callTo(account, []);
    await callTo(account, []);
    assert.deepEqual(await standing(account), ['on', 490, ['line_turned_on']]);
    passMidnight();
    assert.deepEqual(await standing(account), [
      'unknown',
      490,
      ['line_turned_on'],
    ]);
  });

  test('a toggle confirms such an "on"', async () => {
    const account = await prepaidAccount();
    await callTo(account, []);
    await account.api.ok('PUT /line/state', {state: 'on'});
    await callTo(account, []);
    passMidnight();
    assert.deepEqual(await standing(account), ['on', 480, ['line_turned_on']]);
  });

  test('the forwarding test detects only a call within its 120 seconds', async () => {
    const account = await signUp();
    for (const [delayMs, detected] of [
      [60000, true],
      [120000, false],
    ]) {
      assert.deepEqual(await account.api.ok('POST /forwarding/test'), {
        detected: false,
      });
      clock.skip(delayMs);
      await callTo(account, []);
      assert.deepEqual(await account.api.ok('GET /forwarding/test'), {
        detected,
      });
    }
    passMidnight();
    assert.deepEqual(await standing(account), ['on', 0, []]);
  });
});

describe('the pool', () => {
  test('with no line free, sign-up spends neither the trial nor the code', async () => {
    const phoneE164 = userNumber(150);
    await server.api.ok('POST /auth/code', {phoneE164});
    const [code] = /\d{6}/.exec(server.sms.sent.at(-1).text);
    const verify = async () =>
      (await server.api('POST /auth/verify', {phoneE164, code})).body;
    assert.equal((await verify()).code, 'no_lines');
    await lines.add(['(416) 555-0188']);
    const {plan, recorderLine} = await verify();
    assert.deepEqual(
      [plan.kind, recorderLine.numberE164],
      ['trial', '+14165550188'],
    );
  });

  test('a released line rests for 90 days from its former owner’s last diverted call', async () => {
    const former = await signUp();
    await former.api.ok('DELETE /me');
    clock.skip(89 * DAY_MS);
    assert.deepEqual(await callTo(former, [former.user.phoneE164]), {
      outcome: 'resting',
    });
    clock.skip(89 * DAY_MS);
    assert.deepEqual(await callTo(former, []), {outcome: 'resting'});
    await assert.rejects(server.signIn(), /no_lines/);
    clock.skip(DAY_MS);
    assert.deepEqual(await callTo(former, []), {outcome: 'unknown'});
    assert.equal(
      (await server.signIn()).recorderLine.numberE164,
      former.recorderLine.numberE164,
    );
  });

  test('the operator releases a line only after 30 days without a plan and a week’s warning', async () => {
    const account = await signUp();
    const {numberE164} = account.recorderLine;
    clock.skip(36 * DAY_MS);
    await assert.rejects(lines.warn(numberE164), /last 30 days/);
    clock.skip(DAY_MS);
    await assert.rejects(lines.release(numberE164), /Warn the owner/);
    await lines.warn(numberE164);
    const {to, text} = server.sms.sent.at(-1);
    assert.equal(to, account.user.phoneE164);
    assert.match(text, /turn off call forwarding/);
    await assert.rejects(lines.release(numberE164), /has until/);
    clock.skip(7 * DAY_MS);
    await lines.release(numberE164);

    assert.deepEqual(await standing(account), [
      undefined,
      0,
      ['line_released'],
    ]);
    assert.equal(
      (await account.api('PUT /line/state', {state: 'on'})).status,
      404,
    );
    await assert.rejects(lines.remove(numberE164), /rests until/);
    assert.equal((await account.api.ok('POST /line')).numberE164, numberE164);
  });

  test('buying a plan cancels the warning for good', async () => {
    const account = await signUp();
    const {numberE164} = account.recorderLine;
    clock.skip(40 * DAY_MS);
    await lines.warn(numberE164);
    await give(server, account, 'subscription.monthly');
    clock.skip(100 * DAY_MS);
    await assert.rejects(lines.release(numberE164), /Warn the owner/);
  });

  test('lines are added once, and removed only when nobody has them', async () => {
    const {user, recorderLine} = await signUp();
    await assert.rejects(
      lines.add(['604 555 0100', '555-0100']),
      /"555-0100" is not/,
    );
    await assert.rejects(lines.add([user.phoneE164]), /own number/);
    assert.deepEqual(
      await lines.add([
        '604 555 0100',
        '+16045550100',
        recorderLine.numberE164,
      ]),
      {
        added: ['+16045550100'],
        present: [recorderLine.numberE164],
      },
    );
    await assert.rejects(
      lines.remove(recorderLine.numberE164),
      /Release it first/,
    );
    await emptyThePool();
    await assert.rejects(lines.remove('+16045550100'), /not in the pool/);
  });
});

test('a server with no mail, store or numbering plan says which it lacks', async () => {
  const {api} = await signUp();
  for (const [route, body, lack] of [
    ['POST /me/email', {email: 'ana@example.com'}, /not set up to send e-mail/],
    [
      'POST /billing/receipt',
      {productId: 'pack.100'},
      /not set up to take purchases/,
    ],
    [
      'POST /calls/check',
      {e164: '+525555550100'},
      /^Destination not supported.*no Mexican numbering plan/,
    ],
  ]) {
    assert.match((await api(route, body)).body.message, lack);
  }
  assert.equal(
    (await api.ok('POST /billing/quote', {productId: 'pack.100'}))
      .takesPurchases,
    false,
  );
  assert.deepEqual(await api.ok('POST /lookup', {e164: '+525555550100'}), {
    lineType: 'unknown',
  });
});
