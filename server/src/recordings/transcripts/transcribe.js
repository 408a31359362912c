import {lockRecording, updateRecording} from '../queries.js';
import {indexRecording} from '../search/entries.js';
import {findSegments, refreshPreview, segmentRows} from './queries.js';
import {
  newTurns,
  previewOf,
  resumePoint,
  unheardAudio,
  urgencyOf,
} from './rules.js';

/**
 * Recognises what is still missing from a recording's transcript and stores it
 * turn by turn, so an interruption costs only the turn under way. Yields
 * `{hasPreview}` at the start and after each step, and the caller may stop there.
 */
export async function* transcribe(
  {db, speech, files, apps},
  {recording, audio, hasEnded, signal},
) {
  const {id, userId} = recording;
  const stored = await findSegments(db, id);
  const point = resumePoint(stored);
  let position = stored.length;
  let hasPreview = previewOf(stored).full;

  async function change(act) {
    const rowChanged = await db.transaction().execute(async trx => {
      const locked = await lockRecording(trx, recording);
      return (await act(trx, locked)) && locked.state !== 'live';
    });
    apps.announceChange(userId, 'transcript', id);
    if (rowChanged) {
      apps.announceChange(userId, 'recordings', id);
    }
  }

  // Should two workers ever have the same call, the second fails on `position`.
  const append = turns =>
    change(async (trx, locked) => {
      await trx
        .insertInto('segments')
        .values(segmentRows(id, turns, position))
        .execute();
      position += turns.length;
      if (hasPreview) {
        return false;
      }
      hasPreview = await refreshPreview(trx, id);
      await indexRecording(trx, locked);
      return true;
    });

  yield {hasPreview};
  const steps = speech.transcribe(unheardAudio(audio, point), {
    signal,
    urgency: () => urgencyOf({ended: hasEnded(), hasPreview}),
  });
  for await (const {segments} of steps) {
    const turns = newTurns(segments, point);
    if (turns.length > 0) {
      await append(turns);
      yield {hasPreview};
    }
  }
  signal.throwIfAborted();

  await change(async (trx, locked) => {
    await updateRecording(trx, id, {
      transcriptState: 'complete',
      voicesKey: null,
    }).execute();
    await files.discard(trx, [locked.voicesKey]);
    await indexRecording(trx, locked);
    return true;
  });
}
