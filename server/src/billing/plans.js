import {isDeepStrictEqual} from 'node:util';
import {Refusal} from '#contract';
import * as queries from './queries.js';
import {applyRule} from './rules/index.js';
import {emptyPlan, startTrial} from './rules/plan.js';

/**
 * Runs the rules on stored plans. The plan's row lock is the account's lock:
 * whatever changes an account's money or line takes it first.
 */
export function createPlans({db, clock, apps}) {
  /** Resolves with `{plan, entries, result}`, and holds the lock until `trx` ends. */
  async function apply(trx, userId, rule) {
    const plan = await queries.lockPlan(trx, userId);
    if (!plan) {
      throw new Refusal('unauthorized');
    }
    const timeZone = await queries.timeZoneOf(trx, userId);
    const outcome = applyRule(
      {plan, timeZone, now: clock.now().getTime()},
      rule,
    );
    if (!isDeepStrictEqual(outcome.plan, plan)) {
      await queries.savePlan(trx, outcome);
    }
    return outcome;
  }

  /** `apply` in a transaction of its own. */
  async function commit(userId, rule) {
    const outcome = await db
      .transaction()
      .execute(trx => apply(trx, userId, rule));
    apps.announceChange(userId, 'plan');
    return outcome;
  }

  async function open(trx, {userId, withTrial}) {
    await queries.insertPlan(trx, {
      ...emptyPlan(clock.now().getTime()),
      userId,
    });
    if (withTrial) {
      await apply(trx, userId, startTrial);
    }
  }

  async function read(userId) {
    const plan = await queries.findPlan(db, userId);
    const isCurrent = plan && (plan.dueAt ?? Infinity) > clock.now().getTime();
    return isCurrent ? plan : (await commit(userId)).plan;
  }

  async function settleAllDue() {
    for (const {userId} of await queries.listDuePlans(db, clock.now())) {
      await commit(userId);
    }
  }

  return {apply, commit, open, read, settleAllDue};
}
