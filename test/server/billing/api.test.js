import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, test} from 'node:test';
import {MEXICAN_LANDLINE, MEXICAN_MOBILE} from '../../../dev/fakes/lookup.js';
import {DAY_MS} from '../../../server/src/calendar.js';
import {
  createCalendarClock,
  give,
  receiptFor,
  spend,
} from '../../support/billing.js';
import {balancesFrom, balancesOf} from '../../support/ledger.js';
import {lineNumber} from '../../../dev/numbers.js';
import {startTestServer} from '../../support/server.js';
import {connectApp} from '../../support/socket.js';

const MONTHLY = 'subscription.monthly';

const server = await startTestServer({
  adapters: {clock: createCalendarClock(new Date('2027-01-07T17:00Z'))},
});
after(() => server.close());

const send = async ({api}, receipt) =>
  (await api('POST /billing/receipt', receipt)).body;
const check = async ({api}, e164) =>
  (await api('POST /calls/check', {e164})).body;

async function accountWith(productId) {
  const account = await server.signIn();
  await give(server, account, productId);
  return account;
}

describe('purchases', () => {
  test('a switch is quoted, confirmed, and forfeits only when its receipt arrives', async () => {
    const account = await accountWith('credit.500');
    const {forfeit} = await account.api.ok('POST /billing/quote', {
      productId: MONTHLY,
    });
    assert.deepEqual(forfeit, {cents: 500, minutes: 0});
    const confirmed = await account.api.ok('POST /billing/confirm', {
      productId: MONTHLY,
      forfeit,
    });
    assert.equal(confirmed.plan.creditCents, 500);

    assert.equal(
      (await send(account, receiptFor(server, MONTHLY))).outcome,
      'granted',
    );
    const {usage} = await account.api.ok('GET /plan');
    assert.deepEqual(
      usage
        .slice(0, 2)
        .map(({type, minutes, amountCents}) => [type, minutes, amountCents]),
      [
        ['purchase', 100, 0],
        ['forfeit', null, 500],
      ],
    );
  });

  test('a renewal that meets credit waits until the whole loss is confirmed', async () => {
    const account = await accountWith('credit.500');
    const {outcome, plan} = await send(account, receiptFor(server, MONTHLY));
    assert.deepEqual(
      [outcome, plan.creditCents, plan.waitingProducts],
      ['waiting', 500, [MONTHLY]],
    );

    const confirm = async cents =>
      (
        await account.api('POST /billing/confirm', {
          productId: MONTHLY,
          forfeit: {cents, minutes: 0},
        })
      ).body;
    const {code, forfeit} = await confirm(100);
    assert.deepEqual([code, forfeit.cents], ['confirm_forfeit', 500]);
    const switched = (await confirm(500)).plan;
    assert.deepEqual(
      [switched.kind, switched.creditCents, switched.waitingProducts],
      ['subscription', 0, []],
    );
  });

  test('a receipt grants once, across accounts and after its own is deleted', async () => {
    const buyer = await server.signIn();
    const receipt = receiptFor(server, 'pack.100');
    await send(buyer, receipt);
    const {outcome, plan} = await send(buyer, receipt);
    assert.deepEqual([outcome, plan.packMinutes], ['repeated', 100]);
    assert.equal(
      (await send(await server.signIn(), receipt)).code,
      'receipt_used',
    );
    await buyer.api.ok('DELETE /me');
    assert.equal(
      (await send(await server.signIn(buyer.user.phoneE164), receipt)).code,
      'receipt_used',
    );
  });

  test('the operator needs --forfeit only to take what was paid for', async () => {
    const {phoneE164} = (await server.signIn()).user;
    const grant = (productId, more) =>
      server.billing.grant({phoneE164, productId, ...more});
    assert.equal((await grant('credit.500')).plan.kind, 'prepaid');
    await assert.rejects(
      grant(MONTHLY),
      /forfeits \$5\.00 of credit\. Add --forfeit/,
    );
    assert.deepEqual((await grant(MONTHLY, {forfeit: true})).forfeited, {
      cents: 500,
      minutes: 0,
    });
    await assert.rejects(grant('credit.500'), /forfeits 100 minutes/);
    await assert.rejects(
      grant('credit.1'),
      /Choose one of subscription\.monthly/,
    );
    await assert.rejects(
      grant('pack.100', {phoneE164: 'nobody'}),
      /No account/,
    );
  });
});

describe('usage', () => {
  test('a call is billed once, however often it is settled', async () => {
    const account = await accountWith('credit.500');
    const callId = randomUUID();
    for (const minutes of [3, 9, 0]) {
      assert.equal(await spend(server, account, minutes, callId), 3);
    }
    assert.equal((await account.api.ok('GET /plan')).plan.creditCents, 485);
  });

  test('the log pages back to the trial, and adds up to the balances', async () => {
    const {api} = await accountWith('credit.2000');
    await api.ok('PUT /line/state', {state: 'on'});
    server.clock.skip(119 * DAY_MS);
    const log = [];
    let page = {nextCursor: ''};
    while (page.nextCursor !== null) {
      page = await api.ok(`GET /plan?cursor=${page.nextCursor}`);
      log.push(...page.usage);
    }
    assert.deepEqual(
      [page.plan.creditCents, log.length, log.at(-1).productId],
      [800, 123, 'trial'],
    );
    assert.deepEqual(balancesFrom(log), balancesOf(page.plan));
    assert.equal((await api('GET /plan?cursor=soon')).status, 400);
  });

  test('an open app hears of its trial’s end without asking', async () => {
    const {token} = await server.signIn();
    const app = await connectApp(server.url, token);
    server.clock.skip(7 * DAY_MS);
    await server.jobs.send('settle-plans');
    assert.equal((await app.next('changed')).subject, 'plan');
  });

  test('an empty balance asks for credit, or for a subscription if there are pack minutes', async () => {
    const account = await server.signIn();
    await spend(server, account, 30);
    assert.equal((await check(account, '+14165550123')).message, 'Add credit');
    await give(server, account, 'pack.100');
    assert.equal((await check(account, '+14165550123')).code, 'subscribe');
  });
});

describe('destinations', () => {
  test('an allowed number is approved in any spelling', async () => {
    const account = await server.signIn();
    assert.equal(
      (await check(account, '1 (808) 555-0123')).e164,
      '+18085550123',
    );
    assert.equal(
      (await check(account, '011 52 55 5555 0100')).e164,
      MEXICAN_LANDLINE,
    );
  });

  test('any other is refused with its cause', async () => {
    const account = await server.signIn();
    for (const [text, cause] of [
      ['+19075550123', /Alaska/],
      [MEXICAN_MOBILE, /mobile/],
      ['+525555550200', /not listed/],
      [account.user.phoneE164, /own number/],
      [account.recorderLine.numberE164, /recorder line/],
      [lineNumber(99), /recorder line/],
      ['911', /phone’s own dialer/],
      ['555-0123', /not a complete/],
    ]) {
      const {code, message, reason} = await check(account, text);
      assert.deepEqual(
        [code, message],
        ['destination', 'Destination not supported'],
      );
      assert.match(reason, cause);
    }
  });

  test('a lookup gives the line type that the numbering plan lists', async () => {
    const {api} = await server.signIn();
    for (const [e164, lineType] of [
      [MEXICAN_LANDLINE, 'landline'],
      [MEXICAN_MOBILE, 'mobile'],
      ['+14165550123', 'unknown'],
    ]) {
      assert.deepEqual(await api.ok('POST /lookup', {e164}), {lineType});
    }
  });
});
