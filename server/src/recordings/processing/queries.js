import {sql} from 'kysely';
import {anyOf} from '../queries.js';

const hasEnded = sql`calls.status not in ('ringing', 'active')`;

export const findCall = (db, callId) =>
  db
    .selectFrom('calls')
    .selectAll()
    .where('id', '=', callId)
    .executeTakeFirst();

/** The call's recording, made if need be, and locked until the transaction ends. */
export const claimRecording = (executor, call) =>
  executor
    .insertInto('recordings')
    .values({
      callId: call.id,
      userId: call.userId,
      state: 'live',
      startedAt: call.startedAt,
      direction: call.direction,
      remoteE164: call.remoteE164,
      voicemail: call.voicemailReason !== null,
    })
    .onConflict(conflict =>
      conflict
        .column('callId')
        .doUpdateSet({voicemail: sql`excluded.voicemail`}),
    )
    .returningAll()
    .executeTakeFirst();

export const dropUnlisted = (db, callId) =>
  db
    .deleteFrom('recordings')
    .where('callId', '=', callId)
    .where('state', '=', 'live')
    .execute();

/** Those of the calls whose audio is still wanted. */
export const findWantedCalls = (db, callIds) =>
  db
    .selectFrom('calls')
    .leftJoin('recordings', 'recordings.callId', 'calls.id')
    .select(['calls.id', hasEnded.as('ended')])
    .where('calls.id', '=', anyOf(callIds))
    .where('recordings.state', 'is distinct from', 'deleted')
    .execute();

export const findUnfinishedCalls = db =>
  db
    .selectFrom('recordings')
    .innerJoin('calls', 'calls.id', 'recordings.callId')
    .select('calls.id')
    .where('recordings.state', '=', 'live')
    .where(hasEnded)
    .execute();

export const endProcessingBefore = (db, time) =>
  db
    .updateTable('recordings')
    .set({
      state: sql`case when audio_key is null then 'failed' else 'ready' end`,
    })
    .where('state', '=', 'processing')
    .where('processingSince', '<=', time)
    .returning(['id', 'userId'])
    .execute();
