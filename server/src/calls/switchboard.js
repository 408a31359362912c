import {once} from 'node:events';
import {Call} from './Call.js';
import {UPKEEP_EVERY_SEC} from './limits.js';
import {outcomeAfterCrash} from './outcome.js';
import {findRunningCallsOn, markAlive} from './queries.js';
import {settleCall} from './settlement.js';

/** This node's calls, from opening to settlement, whatever fails in between. */
export function createSwitchboard(context) {
  const {db, clock, spool, settings, log} = context;
  const settlements = new Map();
  const unsettled = new Map();
  const endedByReason = new Map();
  let cutOff;
  let draining = false;
  let upkeep;
  let cancelUpkeep;

  const calls = () => [...settlements.keys()];
  const settlementOf = chosen =>
    Promise.all(chosen.map(call => settlements.get(call)));

  async function settleWhenEnded(call) {
    const [reason] = await once(call, 'ended');
    call.log.info({direction: call.direction, reason}, 'Call ended');
    endedByReason.set(reason, (endedByReason.get(reason) ?? 0) + 1);
    await Promise.allSettled([call.bridge?.close(), call.registration]);
    try {
      await settleCall(call.id, call.outcome, context);
    } catch (error) {
      call.log.error({err: error}, 'Could not settle the call yet');
      unsettled.set(call.id, call.outcome);
    }
    settlements.delete(call);
  }

  async function settleLeftovers() {
    for (const [callId, outcome] of unsettled) {
      await settleCall(callId, outcome, context);
      unsettled.delete(callId);
    }

    for (const row of [...cutOff]) {
      log.warn({call: row.id}, 'Recovering a call that was cut off');
      await settleCall(
        row.id,
        outcomeAfterCrash(row, await spool.seal(row.id)),
        context,
      );
      cutOff.delete(row);
    }
  }

  async function keepUp() {
    try {
      await markAlive(
        db,
        calls().map(call => call.id),
        clock.now(),
      );
      await settleLeftovers();
    } catch (error) {
      log.warn({err: error}, 'Could not bring the calls up to date');
    }
    cancelUpkeep = clock.after(
      UPKEEP_EVERY_SEC * 1000,
      () => (upkeep = keepUp()),
    );
  }

  return {
    calls,
    endedByReason,

    hasRoom: () => !draining && settlements.size < settings.maxCalls,

    async start() {
      cutOff = new Set(await findRunningCallsOn(db, settings.nodeId));
      await keepUp();
    },

    open(parties) {
      const call = new Call({...parties, clock, log});
      settlements.set(call, settleWhenEnded(call));
      return call;
    },

    /** A call just ended still counts as running until it is settled. */
    whenSettled: userId =>
      settlementOf(
        calls().filter(call => call.hasEnded && call.user?.id === userId),
      ),

    /** Takes no more calls, and resolves when the last has ended. */
    drain() {
      draining = true;
      return settlementOf(calls());
    },

    async close() {
      await upkeep;
      cancelUpkeep?.();
    },
  };
}
