import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {CATALOGUE} from '#contract';
import {applyRule} from '../../../server/src/billing/rules/index.js';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../server/src/calendar.js';
import {balancesFrom, balancesOf, openLedger} from '../../support/ledger.js';

// Havana's clocks change at midnight, so one midnight is missing and another comes twice.
const zone = fc.constantFrom(
  'America/New_York',
  'America/St_Johns',
  'Pacific/Honolulu',
  'America/Havana',
);
const start = fc.constantFrom(
  '2027-01-31T04:50Z',
  '2027-03-13T04:30Z',
  '2027-11-06T03:55Z',
);
const product = fc.constantFrom(...Object.keys(CATALOGUE));
const span = (unitMs, max) =>
  fc.integer({min: 1, max}).map(count => count * unitMs);
const step = (name, ...values) => fc.tuple(fc.constant(name), ...values);

const steps = fc.array(
  fc.oneof(
    step(
      'jump',
      fc.oneof(
        span(MINUTE_MS, 90),
        span(HOUR_MS, 30),
        span(DAY_MS, 36),
        span(-MINUTE_MS, 90),
      ),
    ),
    step('toggle'),
    step('dial'),
    step('hangUp', fc.nat(), fc.oneof(fc.nat(400), fc.nat(8000))),
    step(
      'pay',
      product,
      fc.boolean(),
      fc.option(fc.integer({min: -2, max: 62})),
    ),
    fc.oneof(step('agree', product), step('travel', zone)),
  ),
  {maxLength: 30, size: 'max'},
);

/** Plays steps on an account, and keeps its own count of what the account is owed. */
function play(account) {
  const paid = [];
  const calls = [];
  let running = null;
  let isOn = false;
  let agreements = 0;
  let dialled = 0;

  const moves = {
    jump: account.wait,
    travel: account.moveTo,
    toggle() {
      isOn = !isOn;
      account.turn(isOn ? 'on' : 'off');
    },
    agree(productId) {
      agreements += 1;
      account.agree(productId);
    },
    pay(productId, agrees, expiresInDays) {
      if (agrees) {
        moves.agree(productId);
      }
      const expires =
        CATALOGUE[productId].kind === 'subscription' && expiresInDays !== null;
      account.receive(productId, {
        expiresAt: expires ? account.now + expiresInDays * DAY_MS : null,
      });
      if (!expires || expiresInDays > 0) {
        paid.push(productId);
      }
    },
    // A call that is still open when another is dialled was on a lost node.
    dial() {
      const call = {id: `call ${dialled++}`, at: account.now};
      call.promised = account.reserve(call.id);
      if (call.promised > 0) {
        calls.push(call);
        running = call;
      }
    },
    hangUp(pick, talkSec) {
      const [call] = calls.splice(pick % calls.length, 1);
      if (call) {
        const minutes = Math.ceil(talkSec / 60);
        const billed = account.settle(call.id, talkSec);
        assert.ok(billed <= minutes);
        assert.ok(
          call !== running || billed === Math.min(minutes, call.promised),
        );
        running = null;
      }
    },
  };

  function checkRunningCall() {
    running =
      running && account.now - running.at < 12 * HOUR_MS ? running : null;
    if (running) {
      const affordable = account.reserve(running.id);
      assert.ok(affordable >= running.promised, 'A running call lost minutes');
      running.promised = affordable;
    }
  }

  function checkBooks() {
    const {plan, log} = account;
    assert.deepEqual(balancesFrom(log), balancesOf(plan));
    assert.ok(Object.values(balancesOf(plan)).every(balance => balance >= 0));
    assert.ok(plan.kind === 'prepaid' || plan.creditCents === 0);

    const granted = account
      .entries('purchase')
      .slice(1)
      .map(entry => entry.productId);
    const queued = plan.paidPeriodEnds.map(() => plan.storeProductId);
    assert.deepEqual(
      [...granted, ...queued, ...plan.waitingProducts].sort(),
      paid.sort(),
    );

    const days = account.entries('recorderDay').map(({day}) => day);
    assert.equal(new Set(days).size, days.length);
    assert.ok(
      log.filter(({reason}) => reason === 'switch').length <= agreements,
    );
    assert.ok(plan.dueAt === null || plan.dueAt > account.now);
  }

  return ([name, ...values]) => {
    moves[name](...values);
    checkRunningCall();
    checkBooks();
  };
}

function forHistories(options, extra, check) {
  fc.assert(
    fc.property(start, zone, steps, extra, (at, timeZone, history, value) => {
      const account = openLedger({at, timeZone});
      history.forEach(play(account));
      check(account, value);
    }),
    options,
  );
}

test('in any history balances equal the log, and nothing is overdrawn, charged twice or lost', () =>
  forHistories({seed: 2027, numRuns: 2000}, fc.constant(), account => {
    const again = applyRule({
      ...account,
      now: (account.plan.dueAt ?? account.now + 1) - 1,
    });
    assert.deepEqual(again.entries, []);
  }));

test('time that passes while the server is down settles as if it had been up', () =>
  forHistories({seed: 7, numRuns: 300}, span(DAY_MS, 70), (account, downMs) => {
    const end = account.now + downMs;
    const settledBefore = account.log.length;
    // A waiting purchase begins when it is granted, so that an outage uses none of it.
    account.plan.waitingProducts = [];
    const atOnce = applyRule({...account, now: end});
    while (account.plan.dueAt !== null && account.plan.dueAt <= end) {
      account.waitUntil(account.plan.dueAt);
    }
    assert.deepEqual(atOnce.entries, account.log.slice(settledBefore));
  }));

test('the days charged are exactly the calendar days on which the line was on', () => {
  const halfHours = fc.array(fc.integer({min: 1, max: 100}), {maxLength: 8});
  fc.assert(
    fc.property(start, zone, halfHours, (at, timeZone, stretches) => {
      const account = openLedger({at, timeZone});
      const calendar = new Intl.DateTimeFormat('sv', {timeZone});
      const daysOn = new Set();
      account.buy('credit.2000');
      stretches.forEach((length, index) => {
        const isOn = index % 2 === 0;
        account.turn(isOn ? 'on' : 'off');
        for (let tick = 0; isOn && tick <= length; tick++) {
          daysOn.add(calendar.format(account.now + tick * 30 * MINUTE_MS));
        }
        account.wait(length * 30 * MINUTE_MS);
      });
      assert.deepEqual(
        account.entries('recorderDay').map(({day}) => day),
        [...daysOn],
      );
    }),
    {seed: 10, numRuns: 300},
  );
});
