import {randomUUID} from 'node:crypto';
import {anyOf} from './queries.js';

const UPLOAD_LIMIT_MS = 60 * 60 * 1000;
const REMOVALS_AT_ONCE = 20;

/**
 * Keeps the store and the database in step. Every file is named by a recording
 * or by a row of `loose_files`, so a crash at any moment leaves none behind.
 */
export function createFiles({db, storage, clock, settings}) {
  const uploading = new Set();

  async function discard(executor, keys) {
    const due = {removeAfter: clock.now(), uploadingNode: null};
    const rows = [...new Set(keys)].filter(Boolean).map(key => ({key, ...due}));
    for (let from = 0; from < rows.length; from += 1000) {
      await executor
        .insertInto('looseFiles')
        .values(rows.slice(from, from + 1000))
        .onConflict(conflict => conflict.column('key').doUpdateSet(due))
        .execute();
    }
  }

  async function handOver(trx, key, adopt) {
    const inTime = await trx
      .deleteFrom('looseFiles')
      .where('key', '=', key)
      .where('removeAfter', '>', clock.now())
      .returning('key')
      .executeTakeFirst();
    if (!inTime) {
      throw new Error('The upload took too long and was given up.');
    }
    const isWanted = Boolean(await adopt(trx, key));
    if (!isWanted) {
      await discard(trx, [key]);
    }
    return isWanted;
  }

  /** Stores a file, then `adopt(trx, key)` gives it to a recording or answers that it is no longer wanted. */
  async function keep({path, extension, adopt}) {
    const key = `${randomUUID()}.${extension}`;
    uploading.add(key);
    try {
      await db
        .insertInto('looseFiles')
        .values({
          key,
          removeAfter: new Date(clock.now().getTime() + UPLOAD_LIMIT_MS),
          uploadingNode: settings.nodeId,
        })
        .execute();
      await storage.put(key, path).catch(async error => {
        await discard(db, [key]);
        throw error;
      });
      const isWanted = await db
        .transaction()
        .execute(trx => handOver(trx, key, adopt));
      if (!isWanted) {
        // The deletion's own sweep came too early for this file.
        await removeDue();
      }
    } finally {
      uploading.delete(key);
    }
  }

  /** Gives up what this node was storing when it last stopped. */
  async function abandonUploads() {
    const rows = await db
      .selectFrom('looseFiles')
      .select('key')
      .where('uploadingNode', '=', settings.nodeId)
      .execute();
    await db
      .updateTable('looseFiles')
      .set({removeAfter: clock.now()})
      .where(
        'key',
        '=',
        anyOf(rows.map(({key}) => key).filter(key => !uploading.has(key))),
      )
      .execute();
  }

  async function removeDue() {
    for (;;) {
      const rows = await db
        .selectFrom('looseFiles')
        .select('key')
        .where('removeAfter', '<=', clock.now())
        .limit(REMOVALS_AT_ONCE)
        .execute();
      if (rows.length === 0) {
        return;
      }
      const keys = rows.map(({key}) => key);
      await Promise.all(keys.map(key => storage.remove(key)));
      await db
        .deleteFrom('looseFiles')
        .where('key', '=', anyOf(keys))
        .execute();
    }
  }

  return {keep, discard, abandonUploads, removeDue};
}
