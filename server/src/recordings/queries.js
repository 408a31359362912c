import {sql} from 'kysely';
import {Refusal} from '#contract';

// Written out, since the planner matches it against the partial indexes.
export const isListed = sql`recordings.state in ('processing', 'ready', 'failed')`;
export const isKept = sql`recordings.state <> 'deleted'`;

/** One parameter however long the list, and valid when it is empty. */
export const anyOf = values => sql`any(${values})`;

export const notFound = () => new Refusal('not_found');

/** Rows that come after `cursor` when the newest is first. */
export const isPast = (cursor, timeColumn, idColumn) =>
  cursor
    ? sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${cursor.at}, ${cursor.id})`
    : sql`true`;

export const ROW_COLUMNS = [
  'id',
  'callId',
  'title',
  'state',
  'previewText',
  'durationSec',
  'remoteE164',
  'direction',
  'startedAt',
  'voicemail',
  'sizeBytes',
]
  .map(column => `recordings.${column}`)
  .concat(
    sql`array(select tag_id from recording_tags where recording_id = recordings.id)`.as(
      'tagIds',
    ),
  );

/** The recordings that an account sees. Every route starts from this or from `keptOf`. */
export const listedOf = (executor, userId) =>
  executor
    .selectFrom('recordings')
    .where('recordings.userId', '=', userId)
    .where(isListed);

/** Those, and the recording of a call that is still running. */
export const keptOf = (executor, userId) =>
  executor
    .selectFrom('recordings')
    .where('recordings.userId', '=', userId)
    .where(isKept);

export const newestFirst = (query, cursor) =>
  query
    .where(isPast(cursor, 'recordings.startedAt', 'recordings.id'))
    .orderBy('recordings.startedAt', 'desc')
    .orderBy('recordings.id', 'desc');

/** Changes to one recording's texts take turns, with each other and with its deletion. */
export const lockRecording = (trx, {userId, id}) =>
  keptOf(trx, userId)
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

export const updateRecording = (executor, id, changes) =>
  executor
    .updateTable('recordings')
    .set(changes)
    .where('id', '=', id)
    .where(isKept)
    .returningAll();

export const findRow = (executor, {userId, id}) =>
  listedOf(executor, userId)
    .select(ROW_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export const findRows = (db, {userId, cursor, limit}) =>
  newestFirst(listedOf(db, userId), cursor)
    .select(ROW_COLUMNS)
    .limit(limit)
    .execute();

export const withDetails = query =>
  query
    .innerJoin('calls', 'calls.id', 'recordings.callId')
    .select(ROW_COLUMNS)
    .select(['endedAt', 'ownE164', 'lineE164', 'announced'])
    .select(['pauses', 'sha256']);

export const findDetails = (db, {userId, id}) =>
  withDetails(listedOf(db, userId))
    .select('waveform')
    .where('recordings.id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export const findListedIds = (db, {userId, ids}) =>
  listedOf(db, userId).select('id').where('id', '=', anyOf(ids)).execute();
