import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {seedCall, seedRecording} from '../../../dev/seed/recordings.js';
import {eventually} from '../../support/eventually.js';

/** Alternating turns, a second each. */
export const turnsOf = (...texts) =>
  texts.map((text, index) => ({
    speaker: index % 2 ? 'me' : 'them',
    startSec: index,
    endSec: index + 0.9,
    text,
  }));

/** More than a preview holds. */
export const LONG_OPENING = 'We went through the lease. '.repeat(25).trim();

export const idsOf = rows => rows.map(({id}) => id);

/** The audio, spool and draft files in a server's data folder. */
export async function filesOf({dataDir}) {
  const folders = await Promise.all(
    ['audio', 'spool', 'drafts'].map(name =>
      readdir(join(dataDir, name), {recursive: true, withFileTypes: true}),
    ),
  );
  return folders
    .flat()
    .filter(entry => entry.isFile())
    .map(({name}) => name);
}

/** An account with short ways to make and read its recordings. */
export async function ownerOn(server, signedIn) {
  const account = signedIn ?? (await server.signIn());
  const {api, user} = account;
  const read = ({id}) => api.ok(`GET /recordings/${id}`);
  const transcript = ({id}) => api.ok(`GET /recordings/${id}/transcript`);
  const link = async ({id}) =>
    (await api.ok(`GET /recordings/${id}/audio`)).url;
  const reaching = fetchIt => (recording, state) =>
    eventually(async () => {
      const answer = await fetchIt(recording);
      return answer.state === state && answer;
    });

  return {
    ...account,
    read,
    transcript,
    link,
    record: details =>
      seedRecording(server, user.id, {durationSec: 3, ...details}),
    hangUp: details => seedCall(server, user.id, details),
    list: async () => (await api.ok('GET /recordings')).recordings,
    search: async (query, more) =>
      (await api.ok('POST /recordings/search', {query, ...more})).recordings,
    audio: async recording =>
      Buffer.from(await (await fetch(await link(recording))).arrayBuffer()),
    whenState: reaching(read),
    whenTranscript: reaching(transcript),
  };
}
