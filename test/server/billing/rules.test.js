import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {talkRefusal} from '../../../server/src/billing/rules/talk.js';
import {DAY_MS, HOUR_MS} from '../../../server/src/calendar.js';
import {balancesOf, openLedger} from '../../support/ledger.js';

const MONTHLY = 'subscription.monthly';

function prepaid(cents, options) {
  const account = openLedger(options);
  account.buy('credit.500');
  account.talk(((500 - cents) / 5) * 60);
  return account;
}

function subscriber(minutesLeft) {
  const account = openLedger();
  account.buy(MONTHLY);
  account.talk((100 - minutesLeft) * 60);
  return account;
}

function assertPlan({plan}, kind, balances) {
  assert.deepEqual(
    {kind: plan.kind, ...balancesOf(plan)},
    {kind, creditCents: 0, includedMinutesLeft: 0, packMinutes: 0, ...balances},
  );
}

const daysCharged = account =>
  account.entries('recorderDay').map(({day}) => day);
const lastForfeit = account => account.entries('forfeit').at(-1);

describe('talk time', () => {
  test('a trial has 30 minutes and ends after 7 days', () => {
    const account = openLedger();
    account.wait(7 * DAY_MS - 1);
    assertPlan(account, 'trial', {includedMinutesLeft: 30});
    account.wait(1);
    assertPlan(account, 'none');
    assert.deepEqual(talkRefusal(account.plan), {
      code: 'add_credit',
      reason: 'trial_ended',
    });
  });

  test('each call is rounded up once, at 5 cents a minute', () => {
    const account = prepaid(100);
    assert.deepEqual([0, 0.4, 60, 61, 130].map(account.talk), [0, 1, 1, 2, 3]);
    assertPlan(account, 'prepaid', {creditCents: 65});
  });

  test('a call that overran its credit stops at zero', () => {
    const account = prepaid(10);
    assert.equal(account.talk(121), 2);
    assert.deepEqual(talkRefusal(account.plan), {
      code: 'add_credit',
      reason: 'no_balance',
    });
  });

  test('included minutes go before pack minutes, in one entry', () => {
    const account = subscriber(2);
    account.buy('pack.100');
    account.talk(300);
    const {billedMinutes, includedChange, packChange} = account.log.at(-1);
    assert.deepEqual([billedMinutes, includedChange, packChange], [5, -2, -3]);
  });

  test('pack minutes wait for a subscription while credit pays', () => {
    const account = prepaid(5);
    account.buy('pack.100');
    assert.equal(account.talk(600), 1);
    assert.equal(talkRefusal(account.plan).code, 'subscribe');
    account.buy(MONTHLY);
    assert.equal(account.reserve('next'), 200);
  });
});

describe('recorder days', () => {
  test('a day is charged once, however often the line is turned on', () => {
    const account = prepaid(100);
    ['on', 'off', 'on', 'off'].forEach(account.turn);
    account.wait(5 * DAY_MS);
    assertPlan(account, 'prepaid', {creditCents: 90});
  });

  test('midnight is the account’s own, also when the clocks change', () => {
    const account = prepaid(100, {at: '2027-03-13T17:00Z'});
    account.turn('on');
    account.waitUntil('2027-03-15T03:59:59.999Z');
    assert.deepEqual(daysCharged(account), ['2027-03-13', '2027-03-14']);
    account.wait(1);
    assert.equal(daysCharged(account).at(-1), '2027-03-15');
  });

  test('days that passed unseen are charged as far as the credit goes, and leave no debt', () => {
    const account = prepaid(25);
    account.turn('on');
    account.wait(400 * DAY_MS);
    account.buy('credit.500');
    assert.deepEqual(
      account.entries('recorderDay').map(entry => entry.creditChange),
      [-10, -10, -5],
    );
    account.wait(DAY_MS);
    assertPlan(account, 'prepaid', {creditCents: 490});
  });

  test('trials and subscriptions pay no fee', () => {
    for (const account of [openLedger(), subscriber(100)]) {
      account.turn('on');
      account.wait(3 * DAY_MS);
      account.buy('credit.500');
      assert.deepEqual(daysCharged(account), []);
    }
  });

  test('travel neither skips a day nor charges one twice', () => {
    const account = prepaid(100, {
      at: '2027-01-08T06:00Z',
      timeZone: 'Pacific/Honolulu',
    });
    account.turn('on');
    account.moveTo('America/Toronto');
    account.moveTo('Pacific/Honolulu');
    account.wait(12 * HOUR_MS);
    assert.deepEqual(daysCharged(account), ['2027-01-07', '2027-01-08']);
  });
});

describe('subscription periods', () => {
  test('a renewal that comes early takes effect at the period’s end', () => {
    const account = subscriber(40);
    const expiresAt = Date.parse('2027-03-07T18:00Z');
    account.receive(MONTHLY, {expiresAt});
    assertPlan(account, 'subscription', {includedMinutesLeft: 40});
    account.waitUntil(account.plan.periodEnd);
    assertPlan(account, 'subscription', {includedMinutesLeft: 100});
    assert.equal(lastForfeit(account).includedChange, -40);
    assert.equal(account.plan.periodEnd, expiresAt);
  });

  test('with no proof for 3 days it lapses, and a later proof restores it', () => {
    const account = subscriber(40);
    account.buy('pack.100');
    account.waitUntil(account.plan.periodEnd + 3 * DAY_MS - 1);
    assert.equal(account.plan.kind, 'subscription');
    account.wait(1);
    assertPlan(account, 'none', {packMinutes: 100});
    assert.equal(account.receive(MONTHLY, {expiresAt: account.now}), 'expired');
    assert.equal(
      account.receive(MONTHLY, {expiresAt: account.now + DAY_MS}),
      'granted',
    );
    assertPlan(account, 'subscription', {
      includedMinutesLeft: 100,
      packMinutes: 100,
    });
  });

  test('paid periods that passed unseen are each settled at their own time', () => {
    const account = subscriber(40);
    account.receive(MONTHLY, {quantity: 2});
    account.wait(365 * DAY_MS);
    assert.deepEqual(
      account
        .entries('forfeit')
        .slice(1)
        .map(({at, includedChange}) => [
          new Date(at).toISOString().slice(0, 10),
          includedChange,
        ]),
      [
        ['2027-02-07', -40],
        ['2027-03-07', -100],
        ['2027-04-10', -100],
      ],
    );
  });
});

describe('switching plans', () => {
  test('agreeing loses nothing until the purchase arrives', () => {
    const account = prepaid(100);
    account.agree(MONTHLY);
    assertPlan(account, 'prepaid', {creditCents: 100});
    account.receive(MONTHLY);
    assertPlan(account, 'subscription', {includedMinutesLeft: 100});
    assert.equal(lastForfeit(account).creditChange, -100);
  });

  test('an agreement covers neither a larger loss nor a much later receipt', () => {
    for (const meanwhile of [
      account => account.receive('credit.500'),
      account => account.wait(HOUR_MS),
    ]) {
      const account = prepaid(100);
      account.agree(MONTHLY);
      meanwhile(account);
      assert.equal(account.receive(MONTHLY), 'waiting');
      assert.equal(account.plan.kind, 'prepaid');
    }
  });

  test('a renewal that met credit starts a whole month once the credit is spent', () => {
    const account = prepaid(5);
    account.receive(MONTHLY, {expiresAt: account.now + 30 * DAY_MS});
    account.waitUntil('2027-06-01T12:00Z');
    account.talk(60);
    assertPlan(account, 'subscription', {includedMinutesLeft: 100});
    assert.equal(account.plan.periodEnd, Date.parse('2027-07-01T12:00Z'));
  });

  test('leaving a subscription keeps packs, and periods that have not begun', () => {
    const account = subscriber(0);
    account.buy('pack.100');
    account.receive(MONTHLY);
    assert.equal(account.receive('credit.500'), 'waiting');
    account.agree('credit.500');
    assertPlan(account, 'prepaid', {creditCents: 500, packMinutes: 100});
    assert.deepEqual(account.plan.waitingProducts, [MONTHLY]);
  });
});

describe('during a call', () => {
  test('midnight’s fee waits, and takes only what the call left', () => {
    const account = prepaid(30, {at: '2027-01-08T04:59Z'});
    account.turn('on');
    account.reserve('a');
    account.wait(120000);
    account.turn('off');
    assert.equal(account.reserve('a'), 4);
    assert.equal(account.settle('a', 180), 3);
    const {day, creditChange} = account.log.at(-1);
    assert.deepEqual([day, creditChange], ['2027-01-08', -5]);
  });

  test('the end of the trial does not shorten the call', () => {
    const account = openLedger();
    account.wait(7 * DAY_MS - 1000);
    account.reserve('a');
    account.wait(600000);
    assert.equal(account.reserve('a'), 30);
    assert.equal(account.settle('a', 600), 10);
    assertPlan(account, 'none');
  });

  test('a lapse leaves the call its pack minutes, and they are charged', () => {
    const account = subscriber(2);
    account.buy('pack.100');
    account.waitUntil(account.plan.dueAt - 1000);
    account.reserve('a');
    account.wait(600000);
    account.settle('a', 600);
    assertPlan(account, 'none', {packMinutes: 92});
  });

  test('a new plan extends the call, and pays only for what the old one could not', () => {
    const account = openLedger();
    account.talk(28 * 60);
    assert.equal(account.reserve('a'), 2);
    account.buy('credit.500');
    assert.equal(account.reserve('a'), 102);
    assert.equal(account.settle('a', 300), 5);
    assertPlan(account, 'prepaid', {creditCents: 485});
  });

  test('a lost call blocks neither later calls nor fees, and is billed from what is left', () => {
    const account = prepaid(50);
    account.reserve('lost');
    assert.equal(account.talk(360), 6);
    account.turn('on');
    assertPlan(account, 'prepaid', {creditCents: 10});
    assert.equal(account.settle('lost', 300), 2);
  });
});
