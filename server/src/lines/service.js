import {FORWARDING_TEST_SEC, parseNumber, Refusal} from '#contract';
import {hashPhone} from '../accounts/hashes.js';
import {findUser} from '../accounts/queries.js';
import * as queries from './queries.js';
import {
  afterCall,
  asOf,
  cleanSlate,
  restEnd,
  statusOf,
  withState,
} from './rules.js';

/** An account's line: who has it, and whether calls are forwarded to it. */
export function createLineService({
  db,
  clock,
  settings,
  apps,
  billing,
  notices,
}) {
  async function lineOf(userId, executor = db) {
    const line = await queries.findLineOf(executor, userId);
    return line ? asOf(line, clock.now()) : null;
  }

  async function assign(trx, user) {
    const now = clock.now();
    const free = await queries.lockFreeLine(trx, {
      ownerHash: hashPhone(settings.secret, user.phoneE164),
      country: parseNumber(user.phoneE164).country,
      now,
    });
    if (!free) {
      throw new Refusal('no_lines');
    }
    return queries.updateLine(trx, {
      ...cleanSlate(now),
      id: free.id,
      userId: user.id,
    });
  }

  async function claim(userId) {
    const line = await db.transaction().execute(async trx => {
      await billing.lockAccount(trx, userId);
      return (
        (await lineOf(userId, trx)) ?? assign(trx, await findUser(trx, userId))
      );
    });
    apps.announceChange(userId, 'account');
    return line;
  }

  /** The carrier may go on forwarding, so the line rests before anyone else gets it. */
  async function retire(trx, user) {
    await billing.followRecorder(trx, user.id, {staysOn: false});
    const line = await lineOf(user.id, trx);
    if (line) {
      const now = clock.now();
      await queries.updateLine(trx, {
        ...cleanSlate(now),
        id: line.id,
        userId: null,
        formerOwnerHash: hashPhone(settings.secret, user.phoneE164),
        restsUntil: restEnd(now),
      });
    }
  }

  /** Saves what `revise` makes of the account's line. Resolves with null if it has none. */
  async function change(userId, revise) {
    const [before, after] = await db.transaction().execute(async trx => {
      await billing.lockAccount(trx, userId);
      const line = await lineOf(userId, trx);
      const revised = line && (await revise(line, trx));
      if (revised !== line) {
        await queries.updateLine(trx, revised);
        const isOn = revised.state === 'on';
        await billing.followRecorder(trx, userId, {
          turnedOn: isOn && line.state !== 'on',
          staysOn: isOn && !revised.unconfirmedUntil,
        });
      }
      return [line, revised];
    });
    if (before?.state !== after?.state) {
      apps.announceChange(userId, 'account');
      apps.announceChange(userId, 'plan');
    }
    return after;
  }

  async function routeToOwner({id, userId}, {remoteE164, divertedFrom}) {
    let mayBeRobocall = false;
    const owned = await change(userId, async (line, trx) => {
      const owner = await findUser(trx, userId);
      const revised = afterCall(line, {owner, divertedFrom, now: clock.now()});
      mayBeRobocall = revised.unconfirmedUntil && !line.unconfirmedUntil;
      if (mayBeRobocall) {
        await notices.add(trx, {userId, kind: 'line_turned_on', remoteE164});
      }
      return revised;
    });
    if (mayBeRobocall) {
      apps.announceChange(userId, 'notices');
    }
    // The line may have been released while this waited for the account's lock.
    return owned?.id === id ? {outcome: 'owned', userId} : {outcome: 'resting'};
  }

  /** Whose call this is. A line that is free counts as unknown. */
  async function routeCall({lineE164, remoteE164, divertedFrom = []}) {
    const line = await queries.findLine(db, lineE164);
    if (!line) {
      return {outcome: 'unknown'};
    }
    if (line.userId) {
      return routeToOwner(line, {remoteE164, divertedFrom});
    }
    const stillForwards = divertedFrom.some(
      number => hashPhone(settings.secret, number) === line.formerOwnerHash,
    );
    if (stillForwards) {
      await queries.extendRest(db, line.id, restEnd(clock.now()));
    }
    const rests = stillForwards || statusOf(line, clock.now()) === 'resting';
    return {outcome: rests ? 'resting' : 'unknown'};
  }

  return {
    lineOf,
    assign,
    claim,
    retire,
    routeCall,
    isRecorderLine: async e164 => Boolean(await queries.findLine(db, e164)),
    setState: (userId, state) =>
      change(userId, line => withState(line, state, clock.now())),
    startTest: userId =>
      change(userId, line => ({
        ...line,
        testEndsAt: new Date(
          clock.now().getTime() + FORWARDING_TEST_SEC * 1000,
        ),
        testDetected: false,
      })),
  };
}
