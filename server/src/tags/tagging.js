import {findRow} from '../recordings/queries.js';
import {asRecording} from '../recordings/shapes.js';
import {holdRecordings, holdTags, link, unlinkFrom} from './queries.js';

export function taggingRoutes({db, apps}) {
  function announce(userId, recordingId) {
    apps.announceChange(userId, 'recordings', recordingId);
    apps.announceChange(userId, 'tags');
  }

  async function retag({userId, params: {id}}, tagIds, change) {
    const row = await db.transaction().execute(async trx => {
      await holdTags(trx, userId, tagIds);
      const recordingIds = await holdRecordings(trx, userId, [id]);
      if (recordingIds.length > 0) {
        await change(trx, {recordingIds, tagIds});
      }
      return findRow(trx, {userId, id});
    });
    announce(userId, id);
    return asRecording(row);
  }

  return {
    setRecordingTags: request =>
      retag(request, request.body.tagIds, async (trx, links) => {
        await unlinkFrom(trx, request.params.id).execute();
        await link(trx, links);
      }),

    addRecordingTag: request => retag(request, [request.params.tagId], link),

    removeRecordingTag(request) {
      const {id, tagId} = request.params;
      return retag(request, [tagId], trx =>
        unlinkFrom(trx, id).where('tagId', '=', tagId).execute(),
      );
    },

    /** Passes over recordings that are gone, so one of them cannot stall an offline queue. */
    async tagMany({userId, params: {id}, body}) {
      await db.transaction().execute(async trx => {
        await holdTags(trx, userId, [id]);
        const recordingIds = await holdRecordings(
          trx,
          userId,
          body.recordingIds,
        );
        await link(trx, {recordingIds, tagIds: [id]});
      });
      announce(userId);
    },
  };
}
