import {randomBytes} from 'node:crypto';
import {MINUTE_MS} from '../calendar.js';
import {hashToken} from './hashes.js';

const LAST_SEEN_STEP_MS = 10 * MINUTE_MS;

/** One row, and one token, for each signed-in device. */
export function createDevices({db, clock, apps, log}) {
  /** Resolves with the new device's token. */
  async function enrol(trx, {userId, name}) {
    const token = randomBytes(32).toString('hex');
    const now = clock.now();
    await trx
      .insertInto('devices')
      .values({
        userId,
        name: name || 'Unnamed device',
        tokenHash: hashToken(token),
        signedInAt: now,
        lastSeenAt: now,
      })
      .execute();
    return token;
  }

  async function authenticate(token) {
    const device = await db
      .selectFrom('devices')
      .select(['id', 'userId', 'lastSeenAt'])
      .where('tokenHash', '=', hashToken(token))
      .executeTakeFirst();
    if (!device) {
      return null;
    }
    if (clock.now() - device.lastSeenAt > LAST_SEEN_STEP_MS) {
      // A full disk must not keep users from reading their recordings.
      await db
        .updateTable('devices')
        .set({lastSeenAt: clock.now()})
        .where('id', '=', device.id)
        .execute()
        .catch(error =>
          log.warn({err: error}, 'Could not note a device’s visit'),
        );
    }
    return {userId: device.userId, deviceId: device.id};
  }

  async function list({userId, deviceId}) {
    const devices = await db
      .selectFrom('devices')
      .select(['id', 'name', 'signedInAt', 'lastSeenAt'])
      .where('userId', '=', userId)
      .orderBy('lastSeenAt', 'desc')
      .execute();
    return devices.map(device => ({
      ...device,
      signedInAt: device.signedInAt.toISOString(),
      lastSeenAt: device.lastSeenAt.toISOString(),
      current: device.id === deviceId,
    }));
  }

  async function revokeWhere(comparison, {userId, deviceId}) {
    const revoked = await db
      .deleteFrom('devices')
      .where('userId', '=', userId)
      .where('id', comparison, deviceId)
      .returning('id')
      .execute();
    apps.disconnect(
      userId,
      revoked.map(({id}) => id),
    );
    apps.announceChange(userId, 'account');
  }

  /** Resolves with their ids, for the caller to disconnect after its commit. */
  async function removeAllOf(trx, userId) {
    const removed = await trx
      .deleteFrom('devices')
      .where('userId', '=', userId)
      .returning('id')
      .execute();
    return removed.map(({id}) => id);
  }

  return {
    enrol,
    authenticate,
    list,
    removeAllOf,
    revoke: identity => revokeWhere('=', identity),
    revokeOthers: identity => revokeWhere('!=', identity),
    update: (deviceId, changes) =>
      db
        .updateTable('devices')
        .set(changes)
        .where('id', '=', deviceId)
        .execute(),
  };
}
