import {rm} from 'node:fs/promises';
import {updateRecording} from '../queries.js';
import {packWaveform} from '../shapes.js';
import {transcribe} from '../transcripts/transcribe.js';
import {createMilestone, persist} from './waiting.js';

const SPEECH_RETRY_MS = 3000;

/**
 * Turns one call's spool into an MP3 and a transcript, following it while the
 * call runs. It does only what `recording` still lacks, outlasts any outage,
 * and resolves `done` with whether the spool is no longer needed.
 */
export function startJob(context, recording) {
  const {db, spool, encoder, speech, drafts, files, queue, apps, clock} =
    context;
  const {id, callId, userId} = recording;
  const log = context.log.child({callId});
  const stopper = new AbortController();
  const {signal} = stopper;
  const ending = createMilestone({clock, signal});
  const preview = createMilestone({clock, signal});

  const hasEnded = () => ending.reached;
  const follow = () => spool.follow(callId, {signal});
  const insist = (step, attempt) =>
    persist({clock, signal, log}, step, attempt);

  async function encode() {
    const path = await drafts.pathFor(callId, 'audio.mp3');
    const options = {path, recordedAt: recording.startedAt, signal};
    try {
      return {path, ...(await encoder.encode(follow(), options))};
    } catch (error) {
      await rm(path, {force: true});
      // On a full disk, the running call's spool gets what room there is.
      await ending.wait();
      throw error;
    }
  }

  async function storeAudio() {
    const {path, waveform, ...mp3} = await insist('encode a call', encode);
    await ending.wait();
    const adopt = (trx, audioKey) =>
      updateRecording(trx, id, {
        ...mp3,
        audioKey,
        waveform: packWaveform(waveform),
      })
        .where('audioKey', 'is', null)
        .executeTakeFirst();
    await insist('store an MP3', () =>
      files.keep({path, extension: 'mp3', adopt}),
    );
  }

  async function makeReady() {
    if (!recording.audioKey) {
      await storeAudio();
    }
    // A row that failed has had its wait already.
    if (!preview.reached && !(await markReady('failed'))) {
      apps.announceChange(userId, 'recordings', id);
      await preview.wait();
    }
    await markReady('failed', 'processing');
  }

  async function markReady(...fromStates) {
    const changed = await insist('mark a recording ready', () =>
      updateRecording(db, id, {state: 'ready'})
        .where('state', 'in', fromStates)
        .executeTakeFirst(),
    );
    if (changed) {
      apps.announceChange(userId, 'recordings', id);
    }
    return changed;
  }

  async function tryToTranscribe() {
    if (speech.status().state === 'unavailable') {
      return false;
    }
    const steps = transcribe(context, {
      recording,
      audio: follow(),
      hasEnded,
      signal,
    });
    try {
      for await (const {hasPreview} of steps) {
        if (hasPreview) {
          preview.reach();
        }
      }
      return true;
    } catch (err) {
      signal.throwIfAborted();
      log.warn({err}, 'Could not transcribe a call, and will try again');
      return false;
    }
  }

  /** Keeps trying while the call runs, and once more after it. */
  async function transcribeHere() {
    for (;;) {
      const isLastTry = ending.reached;
      const complete = await tryToTranscribe();
      if (complete || isLastTry) {
        return complete;
      }
      await ending.wait({atMostMs: SPEECH_RETRY_MS});
    }
  }

  async function makeTranscript() {
    const settled =
      recording.transcriptState !== 'working' || (await transcribeHere());
    preview.reach();
    if (!settled) {
      await insist('queue a transcript', async () =>
        queue.add(recording, {
          path: await drafts.pathFor(callId, 'voices'),
          audio: follow(),
        }),
      );
    }
  }

  // Nobody waits for a model to download: its text attaches later.
  function checkSpeech() {
    if (ending.reached && speech.status().state !== 'ready') {
      preview.reach();
    }
  }

  const done = Promise.allSettled([makeReady(), makeTranscript()]).then(parts =>
    parts.every(({status}) => status === 'fulfilled'),
  );

  return {
    done,
    hasEnded,
    checkSpeech,
    callEnded() {
      ending.reach();
      checkSpeech();
    },
    stop() {
      stopper.abort();
      return done;
    },
  };
}
