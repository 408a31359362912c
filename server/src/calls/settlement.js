import {finalValues, noticeFor} from './outcome.js';
import {findCall, updateRunningCall} from './queries.js';

/** Bills an ended call, leaves its notice and hands over its recording. Safe to repeat. */
export async function settleCall(
  callId,
  outcome,
  {db, apps, billing, notices, recordings},
) {
  const row = await findCall(db, callId);
  if (!row) {
    return;
  }
  const {userId, remoteE164, direction, startedAt} = row;
  const values = finalValues(outcome);
  const notice = noticeFor({direction, ...values});
  await db.transaction().execute(async trx => {
    const billedMinutes = await billing.settleTalk(trx, {
      userId,
      callId,
      talkSec: values.talkSec,
    });
    const wasRunning = await updateRunningCall(trx, callId, {
      ...values,
      billedMinutes,
    });
    if (wasRunning && notice) {
      await notices.add(trx, {
        ...notice,
        userId,
        remoteE164,
        callId,
        at: startedAt,
      });
    }
  });
  if (values.connectedAt) {
    await recordings.finish(callId);
    apps.announceChange(userId, 'plan');
  }
  if (notice) {
    apps.announceChange(userId, 'notices');
  }
}
