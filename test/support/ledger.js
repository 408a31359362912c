import {applyRule} from '../../server/src/billing/rules/index.js';
import {emptyPlan, startTrial} from '../../server/src/billing/rules/plan.js';
import {
  agreeToLose,
  lossFrom,
  receivePurchase,
} from '../../server/src/billing/rules/purchases.js';
import {
  changeTimeZone,
  followRecorder,
} from '../../server/src/billing/rules/recorderDays.js';
import {
  affordableMinutes,
  reserveTalk,
  settleTalk,
} from '../../server/src/billing/rules/talk.js';

/** A trial account under the billing rules alone. */
export function openLedger({
  at = '2027-01-07T17:00Z',
  timeZone = 'America/New_York',
} = {}) {
  const account = {
    now: Date.parse(at),
    timeZone,
    plan: emptyPlan(Date.parse(at)),
    log: [],

    apply(rule) {
      const {plan, entries, result} = applyRule(account, rule);
      account.plan = plan;
      account.log.push(...entries);
      return result;
    },
    wait(ms) {
      account.now += ms;
      account.apply();
    },
    waitUntil: time => account.wait(new Date(time) - account.now),
    agree: productId =>
      account.apply(ledger => {
        const loss = lossFrom(ledger.plan, productId);
        return loss && agreeToLose(ledger, {productId, ...loss});
      }),
    receive: (productId, purchase) =>
      account.apply(ledger =>
        receivePurchase(ledger, {productId, ...purchase}),
      ),
    buy(productId, purchase) {
      account.agree(productId);
      return account.receive(productId, purchase);
    },
    turn(state) {
      const isOn = state === 'on';
      account.apply(ledger =>
        followRecorder(ledger, {turnedOn: isOn, staysOn: isOn}),
      );
    },
    moveTo(zone) {
      account.apply(ledger => changeTimeZone(ledger, zone));
      account.timeZone = zone;
    },
    reserve(callId) {
      account.apply(ledger => reserveTalk(ledger, callId));
      return affordableMinutes(account.plan, callId);
    },
    settle: (callId, talkSec) =>
      account.apply(ledger => settleTalk(ledger, {callId, talkSec})),
    talk(talkSec) {
      account.reserve('call');
      return account.settle('call', talkSec);
    },
    entries: type => account.log.filter(entry => entry.type === type),
  };
  account.apply(startTrial);
  return account;
}

/** The balances that a usage log adds up to. */
export function balancesFrom(log) {
  const total = field =>
    log.reduce((sum, entry) => sum + (entry[field] ?? 0), 0);
  return {
    creditCents: total('creditChange'),
    includedMinutesLeft: total('includedChange'),
    packMinutes: total('packChange'),
  };
}

export const balancesOf = ({
  creditCents,
  includedMinutesLeft,
  packMinutes,
}) => ({
  creditCents,
  includedMinutesLeft,
  packMinutes,
});
