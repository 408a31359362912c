import {findNotes} from './notes.js';
import {pageOf, readCursor} from './paging.js';
import {
  findDetails,
  findListedIds,
  findRow,
  findRows,
  lockRecording,
  notFound,
  updateRecording,
} from './queries.js';
import {indexRecording} from './search/entries.js';
import {wordsColumn} from './search/keys.js';
import {asDetails, asRecording} from './shapes.js';

export function recordingRoutes({db, apps, deletion}) {
  return {
    async listRecordings({userId, query: {cursor, limit}}) {
      const found = await findRows(db, {
        userId,
        cursor: readCursor(cursor),
        limit: limit + 1,
      });
      const {rows, nextCursor} = pageOf(found, limit);
      return {recordings: rows.map(asRecording), nextCursor};
    },

    async readRecording({userId, params: {id}}) {
      const row = await findDetails(db, {userId, id});
      return asDetails(row, await findNotes(db, [id]));
    },

    async findMissingRecordings({userId, body: {recordingIds: ids}}) {
      const rows = await findListedIds(db, {userId, ids});
      const listed = new Set(rows.map(({id}) => id));
      return {recordingIds: ids.filter(id => !listed.has(id.toLowerCase()))};
    },

    async renameRecording({userId, params: {id}, body: {title}}) {
      const row = await db.transaction().execute(async trx => {
        const recording = await lockRecording(trx, {userId, id});
        await updateRecording(trx, id, {
          title,
          titleWords: wordsColumn(title),
        }).execute();
        await indexRecording(trx, recording);
        return findRow(trx, recording);
      });
      apps.announceChange(userId, 'recordings', id);
      return asRecording(row);
    },

    async deleteRecording({userId, params: {id}}) {
      if ((await deletion.remove(userId, [id])) === 0) {
        throw notFound();
      }
    },

    deleteRecordings: ({userId, body}) =>
      deletion.remove(userId, body.recordingIds),
  };
}
