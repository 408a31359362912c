import {sql} from 'kysely';
import {findNotes} from '../notes.js';
import {anyOf, newestFirst, withDetails} from '../queries.js';
import {filtered} from '../search/queries.js';

const ROWS_AT_ONCE = 100;

/** The chosen recordings that have audio. */
export const chosen = (db, {userId, tagId, recordingIds}) =>
  filtered(db, {userId, filters: tagId ? {tagId} : {}})
    .where('sizeBytes', '>', 0)
    .$if(Boolean(recordingIds), query =>
      query.where('recordings.id', '=', anyOf(recordingIds)),
    );

export const measureChoice = (db, choice) =>
  chosen(db, choice)
    .select(({fn}) => [
      fn.countAll().as('count'),
      fn.sum('sizeBytes').as('audioBytes'),
    ])
    .executeTakeFirst();

const tagNames = sql`array(
  select name from recording_tags
  join tags on (tags.user_id, tags.id) = (recording_tags.user_id, tag_id)
  where recording_id = recordings.id order by name_key
)`;

export async function* eachChosen(db, choice) {
  let cursor;
  let rows;
  do {
    rows = await newestFirst(withDetails(chosen(db, choice)), cursor)
      .select(['audioKey', 'transcriptState', tagNames.as('tagNames')])
      .limit(ROWS_AT_ONCE)
      .execute();
    const notes = await findNotes(
      db,
      rows.map(({id}) => id),
    );
    for (const row of rows) {
      yield {...row, notes: notes.filter(note => note.recordingId === row.id)};
      cursor = {at: row.startedAt, id: row.id};
    }
  } while (rows.length === ROWS_AT_ONCE);
}
