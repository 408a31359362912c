import {sql} from 'kysely';
import {keptOf, lockRecording, notFound} from '../queries.js';
import {indexRecording} from '../search/entries.js';
import {wordsColumn} from '../search/keys.js';
import {findSegments, refreshPreview, SEGMENT_COLUMNS} from './queries.js';

export function transcriptRoutes({db, apps}) {
  return {
    async readTranscript({userId, params: {id}}) {
      const row = await keptOf(db, userId)
        .select(['state', 'transcriptState'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);
      const isStuck =
        row.state === 'failed' && row.transcriptState === 'working';
      const state = isStuck ? 'unavailable' : row.transcriptState;
      const segments = await findSegments(db, id);
      return {complete: state === 'complete', state, segments};
    },

    async correctSegment({userId, params: {id, segmentId}, body: {text}}) {
      const corrected = await db.transaction().execute(async trx => {
        const recording = await lockRecording(trx, {userId, id});
        const segment = await trx
          .updateTable('segments')
          .set({
            text,
            words: wordsColumn(text),
            // Going back to the machine's words is no correction.
            originalText: sql`nullif(coalesce(original_text, text), ${text})`,
          })
          .where('recordingId', '=', id)
          .where('id', '=', segmentId)
          .returning(SEGMENT_COLUMNS)
          .executeTakeFirstOrThrow(notFound);
        await refreshPreview(trx, id);
        await indexRecording(trx, recording);
        return segment;
      });
      apps.announceChange(userId, 'transcript', id);
      apps.announceChange(userId, 'recordings', id);
      return corrected;
    },
  };
}
