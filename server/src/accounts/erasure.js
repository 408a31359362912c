import {deleteUser, findUser, listErasedUsers, updateUser} from './queries.js';

const CLEARING = 'clear-erased-accounts';

/**
 * Deletes an account in two steps. First it loses its number, devices and plan,
 * which puts it out of reach. Then its calls go a few at a time, since the
 * embedded database serves nobody else during a transaction.
 */
export function createErasure(
  {db, jobs, apps, billing, lines, calls, recordings},
  {devices},
) {
  let closed = false;

  async function putOutOfReach(trx, userId) {
    await billing.lockAccount(trx, userId);
    await lines.retire(trx, await findUser(trx, userId));
    await billing.closePlan(trx, userId);
    await updateUser(trx, userId, {phoneE164: null, email: null});
    return devices.removeAllOf(trx, userId);
  }

  /** Resolves with whether more is left. */
  async function clearSome(userId) {
    const hasMore = await recordings.eraseSomeOf(userId);
    if (!hasMore) {
      await deleteUser(db, userId);
    }
    return hasMore;
  }

  async function clearAll() {
    for (const {id} of await listErasedUsers(db)) {
      for (let hasMore = true; hasMore && !closed;) {
        hasMore = await clearSome(id);
      }
    }
  }

  return {
    async erase(userId) {
      await calls.hangUpFor(userId);
      const deviceIds = await db
        .transaction()
        .execute(trx => putOutOfReach(trx, userId));
      apps.disconnect(userId, deviceIds);
      if (await clearSome(userId)) {
        await jobs.send(CLEARING, {});
      }
    },

    // The schedule takes up what a restart or an outage has interrupted.
    start: () => jobs.repeat(CLEARING, '*/5 * * * *', clearAll),

    close() {
      closed = true;
    },
  };
}
