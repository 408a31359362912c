import {sql} from 'kysely';
import {keysOf, shelfOf} from './keys.js';

/** Makes a recording's present texts searchable. The transaction must hold its lock. */
export async function indexRecording(trx, recording) {
  // No list shows a running call, and its end indexes it.
  if (recording.state === 'live') {
    return;
  }
  const {columns} = await trx
    .selectFrom('passages')
    .select(sql`string_agg(words, ',')`.as('columns'))
    .where('recordingId', '=', recording.id)
    .executeTakeFirst();
  const keys = keysOf(recording, columns.split(',')).join(',');
  await trx
    .insertInto('searchEntries')
    .values({
      recordingId: recording.id,
      startedAt: recording.startedAt,
      shelf: shelfOf(recording),
      keys: sql`array_to_tsvector(string_to_array(${keys}, ','))`,
    })
    .onConflict(conflict =>
      conflict.column('recordingId').doUpdateSet({keys: sql`excluded.keys`}),
    )
    .execute();
}
