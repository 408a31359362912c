import {NOTICES_PER_PAGE} from '#contract';

/** What the user is told on the next app open. */
export function createNotices({db, clock, apps}) {
  /** A call has at most one notice, so adding it again does nothing. */
  async function add(
    executor,
    {userId, kind, reason, remoteE164, callId, at = clock.now()},
  ) {
    await executor
      .insertInto('notices')
      .values({userId, kind, reason, remoteE164, callId, at})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  async function listNotices({userId}) {
    const notices = await db
      .selectFrom('notices')
      .leftJoin('recordings', join =>
        join
          .onRef('recordings.callId', '=', 'notices.callId')
          .on('recordings.state', '!=', 'deleted'),
      )
      .selectAll('notices')
      .select('recordings.id as recordingId')
      .where('notices.userId', '=', userId)
      .orderBy('notices.at', 'desc')
      .limit(NOTICES_PER_PAGE)
      .execute();
    return {
      notices: notices.map(notice => ({
        ...notice,
        at: notice.at.toISOString(),
      })),
    };
  }

  async function dismissNotices({userId, body}) {
    await db
      .deleteFrom('notices')
      .where('userId', '=', userId)
      .where('id', 'in', body.ids)
      .execute();
    apps.announceChange(userId, 'notices');
  }

  return {add, handlers: {listNotices, dismissNotices}};
}
