import {recountCallers} from './callers.js';
import {anyOf, listedOf} from './queries.js';

// The embedded database serves nobody else during a transaction.
const DELETIONS_AT_ONCE = 100;
// Fewer, since these go on for minutes and every other query waits for one.
const ERASURES_AT_ONCE = 20;

const EMPTIED = {
  state: 'deleted',
  remoteE164: null,
  pauses: '[]',
  title: '',
  titleWords: '',
  previewText: null,
  audioKey: null,
  sizeBytes: 0,
  sha256: null,
  waveform: null,
  transcriptState: 'unavailable',
  voicesKey: null,
};
const CONTENT_TABLES = ['segments', 'notes', 'recordingTags', 'searchEntries'];

const keysOf = rows => rows.flatMap(row => [row.audioKey, row.voicesKey]);

/** Rows go at once. The sweep that follows stops running jobs and removes the files. */
export function createDeletion({db, files, sweeper, apps}) {
  async function empty(trx, userId, chosenIds) {
    const rows = await listedOf(trx, userId)
      .select(['id', 'remoteE164', 'audioKey', 'voicesKey'])
      .where('id', '=', anyOf(chosenIds))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const ids = anyOf(rows.map(({id}) => id));
    await files.discard(trx, keysOf(rows));
    await trx
      .updateTable('recordings')
      .set(EMPTIED)
      .where('id', '=', ids)
      .execute();
    for (const table of CONTENT_TABLES) {
      await trx.deleteFrom(table).where('recordingId', '=', ids).execute();
    }
    await recountCallers(
      trx,
      userId,
      rows.map(({remoteE164}) => remoteE164),
    );
    return rows.length;
  }

  /** Resolves with how many of them the account had. */
  async function remove(userId, ids) {
    let count = 0;
    for (let from = 0; from < ids.length; from += DELETIONS_AT_ONCE) {
      const some = ids.slice(from, from + DELETIONS_AT_ONCE);
      count += await db.transaction().execute(trx => empty(trx, userId, some));
    }
    if (count > 0) {
      sweeper.sweepEveryNode();
      apps.announceChange(
        userId,
        'recordings',
        ids.length === 1 ? ids[0] : undefined,
      );
      apps.announceChange(userId, 'tags');
    }
    return count;
  }

  async function eraseCalls(trx, userId) {
    await trx.deleteFrom('exports').where('userId', '=', userId).execute();
    const calls = await trx
      .selectFrom('calls')
      .select('id')
      .where('userId', '=', userId)
      .orderBy('startedAt', 'desc')
      .limit(ERASURES_AT_ONCE)
      .execute();
    const callIds = anyOf(calls.map(({id}) => id));
    const rows = await trx
      .deleteFrom('recordings')
      .where('callId', '=', callIds)
      .returning(['audioKey', 'voicesKey'])
      .execute();
    await files.discard(trx, keysOf(rows));
    await trx.deleteFrom('calls').where('id', '=', callIds).execute();
    return calls.length === ERASURES_AT_ONCE;
  }

  /** Removes a deleted account's newest calls, and resolves with whether it may have more. */
  const eraseSomeOf = userId =>
    db
      .transaction()
      .execute(trx => eraseCalls(trx, userId))
      .finally(sweeper.sweepEveryNode);

  return {remove, eraseSomeOf};
}
