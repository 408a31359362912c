import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {setImmediate as nextTick} from 'node:timers/promises';
import {sql} from 'kysely';
import {recountCallers} from '../../server/src/recordings/callers.js';
import {keysOf, shelfOf} from '../../server/src/recordings/search/keys.js';
import {packWaveform} from '../../server/src/recordings/shapes.js';
import {segmentRows} from '../../server/src/recordings/transcripts/queries.js';
import {previewOf} from '../../server/src/recordings/transcripts/rules.js';
import {endedCall, findOwner, sampleDetails} from './recordings.js';
import {createTalk} from './talk.js';

const RECORDINGS_AT_ONCE = 500;
const CALLS_PER_DAY = 50;
const DAY_MS = 24 * 60 * 60 * 1000;
const TAG_NAMES = [
  'Clients',
  'Suppliers',
  'Follow up',
  'Interviews',
  'Legal',
  'Insurance',
  'Hiring',
  'Board',
];
const AREA_CODES = [
  416, 312, 617, 212, 213, 202, 206, 214, 215, 303, 305, 313, 314, 403, 404,
  412, 503, 504, 512, 514, 602, 604, 612, 613, 614, 615, 619, 646, 647, 702,
  713, 718, 720, 773, 780, 801, 808, 816, 902, 905,
];

/** The seeded callers, most frequent first. 555-0100 to 555-0199 are set aside for fiction. */
export const SEEDED_NUMBERS = Array.from(
  {length: AREA_CODES.length * 100},
  (_, index) =>
    `+1${AREA_CODES[index % AREA_CODES.length]}5550${100 + Math.floor(index / AREA_CODES.length)}`,
);

// One JSON parameter loads several times faster than a parameter per value.
function insertion(table, rows) {
  const names = Object.keys(rows[0]);
  const columns = names.map(name =>
    name.replace(/[A-Z]/g, '_$&').toLowerCase(),
  );
  const json = JSON.stringify(
    rows.map(row =>
      Object.fromEntries(
        names.map((name, index) => [columns[index], row[name]]),
      ),
    ),
  );
  const list = sql.join(columns.map(column => sql.id(column)));
  return sql`
    insert into ${sql.table(table)} (${list})
    select ${list} from json_populate_recordset(null::${sql.table(table)}, ${json}::text::json)
  `;
}

function insertAll(db, calls) {
  const parts = Object.keys(calls[0])
    .map(table => [table, calls.flatMap(call => call[table])])
    .filter(([, rows]) => rows.length > 0)
    .map(
      ([table, rows]) =>
        sql`${sql.id(`${table}Added`)} as (${insertion(table, rows)})`,
    );
  return sql`with ${sql.join(parts)} select`.execute(db);
}

async function encodeSample({encoder, clock, settings}) {
  const {audio} = await sampleDetails('lease-renewal');
  const path = join(settings.dataDir, `${randomUUID()}.mp3`);
  const block = {...audio, prompts: new Int16Array(audio.them.length)};
  const {waveform, ...mp3} = await encoder.encode([block], {
    path,
    recordedAt: clock.now(),
  });
  return {path, columns: {...mp3, waveform: packWaveform(waveform)}};
}

function rowsOfOneCall(server, {owner, talk, tags, startedAt, audio}) {
  const turns = talk.turns();
  const voicemail = talk.random() < 0.05;
  const call = endedCall(server, owner, {
    startedAt,
    durationSec: turns.at(-1).endSec,
    remoteE164: talk.random() < 0.01 ? null : talk.pickByRank(SEEDED_NUMBERS),
    direction: voicemail || talk.random() < 0.5 ? 'inbound' : 'outbound',
    voicemail,
  });
  const {userId, direction, remoteE164, durationSec} = call;
  const recording = {
    id: randomUUID(),
    callId: call.id,
    userId,
    state: 'ready',
    startedAt,
    direction,
    remoteE164,
    voicemail,
    durationSec,
    previewText: previewOf(turns).text,
    transcriptState: 'complete',
    ...audio,
  };
  const segments = segmentRows(recording.id, turns);
  const keys = keysOf(
    recording,
    segments.map(({words}) => words),
  );
  const belonging = {recordingId: recording.id, startedAt};
  return {
    calls: call,
    recordings: recording,
    segments,
    searchEntries: {
      ...belonging,
      shelf: shelfOf(recording),
      keys: `'${keys.join("' '")}'`,
    },
    recordingTags:
      talk.random() < 0.4
        ? {...belonging, userId, tagId: talk.pickByRank(tags).id}
        : [],
  };
}

/**
 * Writes `count` ready recordings straight into the database, 50 a day up to
 * now, with transcripts and tags. All have the same half minute of audio. The
 * newest `ownFiles` have their own copy, and the rest share one.
 */
export async function seedArchive(server, userId, {count, ownFiles = 20}) {
  const {db, storage, clock} = server;
  const owner = await findOwner(server, userId);
  const talk = createTalk();
  const sample = await encodeSample(server);
  const tags = [];
  for (const name of TAG_NAMES) {
    tags.push(await server.tags.handlers.createTag({userId, body: {name}}));
  }
  const audioKeys = Array.from(
    {length: Math.min(count, ownFiles + 1)},
    () => `${randomUUID()}.mp3`,
  );
  for (const key of audioKeys) {
    await storage.put(key, sample.path);
  }

  const now = clock.now();
  let inserting;
  for (let left = count; left > 0; left -= RECORDINGS_AT_ONCE) {
    const calls = Array.from(
      {length: Math.min(left, RECORDINGS_AT_ONCE)},
      (_, index) => {
        const age = left - index;
        return rowsOfOneCall(server, {
          owner,
          talk,
          tags,
          startedAt: new Date(now - (age * DAY_MS) / CALLS_PER_DAY),
          audio: {
            ...sample.columns,
            audioKey: audioKeys[Math.min(age - 1, ownFiles)],
          },
        });
      },
    );
    // The next rows are made up while the database takes these.
    await inserting;
    inserting = insertAll(db, calls);
    await nextTick();
  }
  await inserting;
  await rm(sample.path);
  await sql`vacuum analyze recordings, recording_tags`.execute(db);
  await recountCallers(db, userId, [null, ...SEEDED_NUMBERS]);
  return {tags};
}
