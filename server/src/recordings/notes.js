import {MAX_NOTES_PER_RECORDING, Refusal} from '#contract';
import {anyOf, lockRecording} from './queries.js';
import {indexRecording} from './search/entries.js';
import {wordsColumn} from './search/keys.js';
import {asNote} from './shapes.js';

export const findNotes = (db, recordingIds) =>
  db
    .selectFrom('notes')
    .select(['recordingId', 'id', 'atSec', 'text', 'createdAt'])
    .where('recordingId', '=', anyOf(recordingIds))
    .orderBy('atSec')
    .orderBy('createdAt')
    .execute();

async function assertRoomFor(trx, {recordingId, id}) {
  const {others} = await trx
    .selectFrom('notes')
    .select(({fn}) => fn.countAll().as('others'))
    .where('recordingId', '=', recordingId)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (others >= MAX_NOTES_PER_RECORDING) {
    throw new Refusal(
      'too_large',
      `A recording holds at most ${MAX_NOTES_PER_RECORDING} notes and bookmarks.`,
    );
  }
}

export function noteRoutes({db, clock, apps}) {
  async function changeNotes({userId, params: {id, noteId}}, change) {
    const result = await db.transaction().execute(async trx => {
      const recording = await lockRecording(trx, {userId, id});
      const changed = await change(trx, {recordingId: id, id: noteId});
      await indexRecording(trx, recording);
      return changed;
    });
    apps.announceChange(userId, 'recordings', id);
    return result;
  }

  return {
    async saveNote(request) {
      const {text, atSec} = request.body;
      if (!text && atSec === null) {
        throw new Refusal('invalid', 'Write something in the note.', {
          field: 'text',
        });
      }
      const content = {text, atSec, words: wordsColumn(text)};
      const saved = await changeNotes(request, async (trx, note) => {
        await assertRoomFor(trx, note);
        return trx
          .insertInto('notes')
          .values({...note, ...content, createdAt: clock.now()})
          .onConflict(conflict =>
            conflict.columns(['recordingId', 'id']).doUpdateSet(content),
          )
          .returningAll()
          .executeTakeFirst();
      });
      return asNote(saved);
    },

    deleteNote: request =>
      changeNotes(request, (trx, note) =>
        trx
          .deleteFrom('notes')
          .where(({and}) => and(note))
          .execute(),
      ),
  };
}
