import {sql} from 'kysely';
import {anyOf, listedOf, notFound} from '../recordings/queries.js';

export const tagsOf = (executor, userId) =>
  executor
    .selectFrom('tags')
    .select(['id', 'name'])
    .where('userId', '=', userId);

export const findTag = (executor, {userId, id}) =>
  tagsOf(executor, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

// Only listed recordings have tags, so the links alone give the count.
export const findTagsWithCounts = (db, userId) =>
  tagsOf(db, userId)
    .select(
      sql`(select count(*) from recording_tags where (user_id, tag_id) = (tags.user_id, tags.id))`.as(
        'count',
      ),
    )
    .execute();

/** Holds tags until the transaction ends, and refuses unless the account has them all. */
export async function holdTags(trx, userId, ids) {
  const held = await tagsOf(trx, userId)
    .where('id', '=', anyOf(ids))
    .forKeyShare()
    .execute();
  if (held.length < new Set(ids.map(id => id.toLowerCase())).size) {
    throw notFound();
  }
}

/** Keeps recordings from being deleted or retagged meanwhile, and resolves with the ids of those the account has. */
export async function holdRecordings(trx, userId, ids) {
  const held = await listedOf(trx, userId)
    .select('id')
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return held.map(({id}) => id);
}

export const link = (trx, {recordingIds, tagIds}) =>
  sql`
    insert into recording_tags (recording_id, tag_id, user_id, started_at)
    select id, tag_id, user_id, started_at
    from recordings, unnest(${tagIds}::uuid[]) as tag_id
    where id = ${anyOf(recordingIds)}
    on conflict do nothing
  `.execute(trx);

export const unlinkFrom = (trx, recordingId) =>
  trx.deleteFrom('recordingTags').where('recordingId', '=', recordingId);
