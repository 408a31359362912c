import {anyOf, updateRecording} from '../queries.js';
import {transcribe} from './transcribe.js';
import {readVoices, writeVoices} from './voices.js';

// Openings have their own queue, so that no long call holds up a preview.
const OPENINGS = 'transcribe-opening';
const REMAINDERS = 'transcribe-remainder';

// A job that has its preview works this long, then queues what is left. Short
// jobs let a killed worker's call be taken over soon.
const TURN_MS = {[OPENINGS]: 5000, [REMAINDERS]: 60000};
const JOB_OPTIONS = {policy: 'short', expireInSeconds: 300, retryLimit: 20};

const WAIT_LIMIT_MS = 30 * 24 * 60 * 60 * 1000;

/** Calls that their own node could not transcribe, for any process whose model is ready. */
export function createTranscriptionQueue(context) {
  const {db, jobs, files, storage, speech, apps, clock, log} = context;
  const stop = new AbortController();
  const running = new Set();
  let following = Promise.resolve();
  let stoppers = [];

  const enqueue = (queue, id) => jobs.send(queue, {id}, {singletonKey: id});
  const waiting = executor =>
    executor
      .selectFrom('recordings')
      .select(['id', 'userId', 'voicesKey'])
      .where('voicesKey', 'is not', null);

  async function takeTurn(queue, id) {
    const recording = await waiting(db).where('id', '=', id).executeTakeFirst();
    if (!recording) {
      return;
    }
    const untilMs = clock.steadyMs() + TURN_MS[queue];
    const steps = transcribe(context, {
      recording,
      audio: readVoices(storage, recording.voicesKey),
      hasEnded: () => true,
      signal: stop.signal,
    });
    for await (const {hasPreview} of steps) {
      if (hasPreview && clock.steadyMs() > untilMs) {
        await enqueue(REMAINDERS, id);
        return;
      }
    }
  }

  const workOn = queue =>
    jobs.work(queue, ({id}) => {
      const turn = takeTurn(queue, id).catch(error => {
        // The user deleted the recording meanwhile.
        if (error.code !== 'not_found') {
          throw error;
        }
      });
      running.add(turn);
      return turn.finally(() => running.delete(turn));
    });

  async function giveUpOnOldest(trx) {
    const rows = await waiting(trx)
      .where('processingSince', '<', new Date(clock.now() - WAIT_LIMIT_MS))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    await files.discard(
      trx,
      rows.map(({voicesKey}) => voicesKey),
    );
    await trx
      .updateTable('recordings')
      .set({transcriptState: 'unavailable', voicesKey: null})
      .where('id', '=', anyOf(rows.map(({id}) => id)))
      .execute();
  }

  // The rows are the truth: jobs run out of retries and are not in backups.
  async function enqueueAllWaiting() {
    const rows = await waiting(db).orderBy('processingSince', 'desc').execute();
    for (const {id} of rows) {
      if (!stop.signal.aborted) {
        await enqueue(OPENINGS, id);
      }
    }
  }

  /** A process that has lost its model leaves the jobs to those that have one. */
  async function workWhileReady() {
    if (speech.status().state !== 'ready' || stop.signal.aborted) {
      await Promise.all(stoppers.splice(0).map(stopWorking => stopWorking()));
    } else if (stoppers.length === 0) {
      // First, since a job that is already running would be queued a second time.
      await enqueueAllWaiting().catch(err =>
        log.warn({err}, 'Could not queue waiting transcripts'),
      );
      stoppers = await Promise.all([OPENINGS, REMAINDERS].map(workOn));
    }
  }

  function followSpeech() {
    following = following.then(workWhileReady);
  }

  return {
    /** Moves a call's two sides to the store, by way of the file `path`. Safe to repeat. */
    async add({id, userId}, {audio, path}) {
      await writeVoices(audio, path);
      await files.keep({
        path,
        extension: 'pcm.gz',
        adopt: (trx, voicesKey) =>
          updateRecording(trx, id, {transcriptState: 'waiting', voicesKey})
            .where('transcriptState', '=', 'working')
            .executeTakeFirst(),
      });
      await enqueue(OPENINGS, id);
      apps.announceChange(userId, 'transcript', id);
    },

    giveUpOnOldest: () => db.transaction().execute(giveUpOnOldest),

    async start() {
      await jobs.define(OPENINGS, JOB_OPTIONS);
      await jobs.define(REMAINDERS, JOB_OPTIONS);
      await jobs.repeat('review-transcripts', '43 * * * *', enqueueAllWaiting);
      speech.onStatus(followSpeech);
      followSpeech();
    },

    async close() {
      stop.abort();
      followSpeech();
      await Promise.allSettled([following, ...running]);
    },
  };
}
