import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {CATALOGUE} from '#contract';
import {createApprovingReceipts} from '../../../dev/fakes/receipts.js';
import {insertUser} from '../../../server/src/accounts/queries.js';
import {createBilling} from '../../../server/src/billing/index.js';
import {planView} from '../../../server/src/billing/views.js';
import {HOUR_MS} from '../../../server/src/calendar.js';
import {openDatabase} from '../../../server/src/db/index.js';
import {receiptFor} from '../../support/billing.js';
import {balancesFrom, balancesOf, openLedger} from '../../support/ledger.js';
import {testLog} from '../../support/log.js';
import {startPostgres} from '../../support/postgres.js';

const postgres = await startPostgres();
const {db, close} = await openDatabase({
  url: await postgres.createDatabase(),
  log: testLog,
});
after(async () => {
  await close();
  await postgres.stop();
});

const inTransaction = act => db.transaction().execute(act);
const step = (name, ...values) => fc.tuple(fc.constant(name), ...values);

const steps = fc.array(
  fc.oneof(
    step('jump', fc.oneof(fc.nat(30), fc.nat(900))),
    step('turn', fc.boolean()),
    step('dial'),
    step('hangUp', fc.integer({min: 1, max: 4000})),
    step('pay', fc.constantFrom(...Object.keys(CATALOGUE)), fc.boolean()),
    step('replay', fc.nat()),
  ),
  {maxLength: 12, size: 'max'},
);

/** Each move is made on the database and on `model`, which never hears of a replay. */
async function openTwins(model) {
  const clock = {now: () => new Date(model.now)};
  const store = createApprovingReceipts({clock});
  // Verified when bought: a month later this store would take the proof for a renewal.
  const receipts = {verify: purchase => purchase};
  const billing = createBilling({
    db,
    clock,
    receipts,
    apps: {announceChange() {}},
  });
  const userId = await inTransaction(async trx => {
    const {id} = await insertUser(trx, {
      phoneE164: randomUUID(),
      timeZone: model.timeZone,
      createdAt: clock.now(),
    });
    await billing.openPlan(trx, {userId: id, withTrial: true});
    return id;
  });
  const sent = [];
  let callId = randomUUID();

  function send(request) {
    sent.push(request);
    return request();
  }

  const moves = {
    jump(hours) {
      model.wait(hours * HOUR_MS);
      return billing.planOf(userId);
    },
    replay: pick => sent[pick % sent.length]?.(),
    turn(isOn) {
      model.turn(isOn ? 'on' : 'off');
      return inTransaction(trx =>
        billing.followRecorder(trx, userId, {turnedOn: isOn, staysOn: isOn}),
      );
    },
    dial: () =>
      model.reserve(callId) > 0 &&
      inTransaction(trx => billing.reserveTalk(trx, {userId, callId})),
    hangUp(talkSec) {
      const call = {userId, callId, talkSec};
      const minutes = model.settle(callId, talkSec);
      callId = randomUUID();
      return send(async () =>
        assert.equal(
          await inTransaction(trx => billing.settleTalk(trx, call)),
          minutes,
        ),
      );
    },
    async pay(productId, agrees) {
      if (agrees) {
        model.agree(productId);
        await billing.handlers.confirmForfeit({
          userId,
          body: {productId, forfeit: {cents: 1e6, minutes: 100}},
        });
      }
      const body = await store.verify(receiptFor({clock}, productId));
      model.receive(productId, {expiresAt: body.expiresAt?.getTime()});
      await send(() => billing.handlers.submitReceipt({userId, body}));
    },
  };
  return {billing, userId, moves};
}

test('in any history, replayed receipts and settlements change nothing in the database', () =>
  fc.assert(
    fc.asyncProperty(steps, async history => {
      const model = openLedger({at: '2027-03-13T04:30Z'});
      const {billing, userId, moves} = await openTwins(model);
      for (const [name, ...values] of [...history, ['replay', 0]]) {
        await moves[name](...values);
      }
      assert.deepEqual(
        await billing.planOf(userId),
        planView({...model.plan, userId}),
      );
      const log = await db
        .selectFrom('usageEntries')
        .selectAll()
        .where('userId', '=', userId)
        .execute();
      assert.equal(log.length, model.log.length);
      assert.deepEqual(balancesFrom(log), balancesOf(model.plan));
    }),
    {seed: 4, numRuns: 2000},
  ));
