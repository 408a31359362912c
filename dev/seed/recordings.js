// Recordings made by the server's own processing. `server` is a server's
// context with the fakes plugged in.
import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {readWav} from '../../server/adapters/media/wav.js';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';
import {writeSpool} from '../fakes/spool.js';
import {CONVERSATIONS, MONOLOGUES} from '../samples/index.js';

const HOUR_MS = 60 * 60 * 1000;
const PROCESSING_LIMIT_MS = 60000;

export const findOwner = ({db}, userId) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

/** The row of a call that has ended and cost nothing. */
export function endedCall({clock, settings}, owner, details) {
  const {
    remoteE164 = '+14165550123',
    direction = 'inbound',
    durationSec = 5,
    voicemail,
  } = details;
  const startedAt = new Date(
    details.startedAt ?? clock.now() - durationSec * 1000,
  );
  const endedAt = new Date(startedAt.getTime() + durationSec * 1000);
  return {
    id: randomUUID(),
    userId: owner.id,
    direction,
    remoteE164,
    ownE164: owner.phoneE164,
    status: 'ended',
    startedAt,
    connectedAt: startedAt,
    endedAt,
    durationSec: Math.floor(durationSec),
    voicemailReason: voicemail ? 'no_answer' : null,
    nodeId: settings.nodeId,
    aliveAt: endedAt,
  };
}

/**
 * Ends a call and resolves with `{id, callId}` while its recording is still
 * processing. `details` are any of `{remoteE164, direction, startedAt,
 * durationSec, voicemail, pauses, segments}`, and `audio: {them, me}`.
 */
export async function seedCall(server, userId, details = {}) {
  const {db, speech, recordings, settings} = server;
  const {durationSec = 5, pauses, audio, segments = []} = details;
  const call = endedCall(server, await findOwner(server, userId), details);
  // It runs until its spool is whole, or a sweep could take half of it.
  await db
    .insertInto('calls')
    .values({...call, status: 'active', aliveAt: server.clock.now()})
    .execute();
  const folder = join(settings.dataDir, 'spool');
  await writeSpool({folder, callId: call.id, durationSec, pauses, ...audio});
  speech.script(segments);
  await db.updateTable('calls').set(call).where('id', '=', call.id).execute();
  await recordings.finish(call.id);
  return db
    .selectFrom('recordings')
    .select(['id', 'callId'])
    .where('callId', '=', call.id)
    .executeTakeFirst();
}

/** Like `seedCall`, but resolves once the MP3 and the transcript are stored. Seed one at a time. */
export async function seedRecording(server, userId, details) {
  const recording = await seedCall(server, userId, details);
  const signal = AbortSignal.timeout(PROCESSING_LIMIT_MS);
  while ((await server.spool.list()).includes(recording.callId)) {
    await sleep(5, null, {signal});
  }
  server.speech.script([]);
  return recording;
}

const SAMPLES = [
  {
    id: 'lease-renewal',
    remoteE164: '+14165550123',
    hoursAgo: 2,
    tag: 'Office lease',
  },
  {
    id: 'delivery-date',
    remoteE164: '+13125550147',
    hoursAgo: 5,
    tag: 'Suppliers',
  },
  {id: 'budget-interview', remoteE164: '+16175550162', hoursAgo: 26},
  {
    id: 'chair-order',
    remoteE164: '+13125550147',
    hoursAgo: 51,
    tag: 'Suppliers',
  },
  {id: 'hearing-moved', remoteE164: '+14165550123', hoursAgo: 120},
];

/** A conversation as a call, or a monologue as a voicemail. */
export async function sampleDetails(id) {
  const {file, direction, segments, text} = [
    ...CONVERSATIONS,
    ...MONOLOGUES,
  ].find(sample => sample.id === id);
  const [them, me] = await readWav(file);
  const durationSec = them.length / SAMPLE_RATE;
  return {
    audio: {them, me},
    durationSec,
    direction,
    voicemail: !me,
    segments: segments ?? [
      {speaker: 'them', startSec: 0, endSec: durationSec, text},
    ],
  };
}

/** Gives an account five recordings in synthetic voices, some of them tagged. */
export async function seedSamples(server, userId) {
  const {createTag, addRecordingTag} = server.tags.handlers;
  for (const {id: sampleId, remoteE164, hoursAgo, tag} of SAMPLES) {
    const {id} = await seedRecording(server, userId, {
      ...(await sampleDetails(sampleId)),
      remoteE164,
      startedAt: server.clock.now() - hoursAgo * HOUR_MS,
    });
    if (tag) {
      const {id: tagId} = await createTag({userId, body: {name: tag}});
      await addRecordingTag({userId, params: {id, tagId}});
    }
  }
}
