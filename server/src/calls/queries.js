import {SHORTEST_RECORDING_SEC} from '#contract';
import {NODE_LOST_AFTER_SEC} from './limits.js';

const RUNNING = ['ringing', 'active'];
const secondsBefore = (date, seconds) => new Date(date - seconds * 1000);

export const findUser = (db, userId) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

export const findDevices = (db, userId) =>
  db
    .selectFrom('devices')
    .select('notificationsAllowed')
    .where('userId', '=', userId)
    .execute();

export const findCall = (db, callId) =>
  db
    .selectFrom('calls')
    .selectAll()
    .where('id', '=', callId)
    .executeTakeFirst();

export const insertCall = (
  db,
  {id, direction, remoteE164, startedAt},
  {user, ...values},
) =>
  db
    .insertInto('calls')
    .values({
      id,
      direction,
      remoteE164,
      startedAt,
      aliveAt: startedAt,
      status: 'ringing',
      userId: user.id,
      ownE164: user.phoneE164,
      ...values,
    })
    .execute();

/** Resolves with whether the call was still running. A settled call never changes. */
export async function updateRunningCall(db, callId, values) {
  const {numUpdatedRows} = await db
    .updateTable('calls')
    .set(values)
    .where('id', '=', callId)
    .where('status', 'in', RUNNING)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** The call that the user is on or being rung for, on any living node. */
export async function findConversationId(db, userId, {clock, settings}) {
  const call = await db
    .selectFrom('calls')
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'in', RUNNING)
    .where('voicemailReason', 'is', null)
    .where(is =>
      is('nodeId', '=', settings.nodeId).or(
        'aliveAt',
        '>',
        secondsBefore(clock.now(), NODE_LOST_AFTER_SEC),
      ),
    )
    .executeTakeFirst();
  return call?.id ?? null;
}

export const findRunningCallsOn = (db, nodeId) =>
  db
    .selectFrom('calls')
    .selectAll()
    .where('nodeId', '=', nodeId)
    .where('status', 'in', RUNNING)
    .execute();

export async function markAlive(db, callIds, aliveAt) {
  if (callIds.length > 0) {
    await db
      .updateTable('calls')
      .set({aliveAt})
      .where('id', 'in', callIds)
      .execute();
  }
}

async function countRecentCalls(db, {userId, now, withinSec}, condition) {
  const {count} = await db
    .selectFrom('calls')
    .select(db.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('startedAt', '>', secondsBefore(now, withinSec))

    .where(condition)
    .executeTakeFirst();
  return count;
}

export const countDialsInHour = (db, userId, now) =>
  countRecentCalls(db, {userId, now, withinSec: 3600}, is =>
    is('direction', '=', 'outbound'),
  );

export const countWakesInHour = (db, userId, now) =>
  countRecentCalls(db, {userId, now, withinSec: 3600}, is =>
    is('wokeUser', '=', true),
  );

/** Messages still being left count too. */
export const countMessagesInDay = (db, userId, now) =>
  countRecentCalls(db, {userId, now, withinSec: 24 * 3600}, is =>
    is.and([
      is('inMailbox', '=', true),
      is('durationSec', '>=', SHORTEST_RECORDING_SEC).or(
        'status',
        'in',
        RUNNING,
      ),
    ]),
  );
