import {idField, PROCESSING_TIMEOUT_SEC} from '#contract';
import {recountCallers} from '../callers.js';
import {notFound, updateRecording} from '../queries.js';
import {indexRecording} from '../search/entries.js';
import {createDrafts} from './drafts.js';
import {startJob} from './job.js';
import {
  claimRecording,
  dropUnlisted,
  endProcessingBefore,
  findCall,
  findUnfinishedCalls,
  findWantedCalls,
} from './queries.js';
import {outcomeOf} from './rules.js';

/** The recordings that this node is making, from a call's first second until its spool can go. */
export function createProcessing(context) {
  const {db, spool, speech, apps, clock, settings, log} = context;
  const drafts = createDrafts(settings);
  const jobs = new Map();
  const turns = new Map();
  // Calls whose bridge may still be writing, whatever their row says.
  const running = new Set();
  let closed = false;

  speech.onStatus(() => jobs.forEach(job => job.checkSpeech()));

  /** Steps for one call run one at a time, whoever asks for them. */
  function inTurn(callId, step) {
    const result = (turns.get(callId) ?? Promise.resolve()).then(() =>
      step(callId),
    );
    const turn = Promise.allSettled([result]).then(
      () => turns.get(callId) === turn && turns.delete(callId),
    );
    turns.set(callId, turn);
    return result;
  }

  async function clearAway(callId) {
    await jobs.get(callId)?.stop();
    jobs.delete(callId);
    running.delete(callId);
    await drafts.remove(callId);
    await spool.remove(callId);
  }

  function jobFor(recording) {
    const {callId} = recording;
    if (!jobs.has(callId) && !closed) {
      const job = startJob({...context, drafts}, recording);
      jobs.set(callId, job);
      job.done
        .then(isStored => isStored && inTurn(callId, clearAway))
        .catch(err => log.warn({err, callId}, 'Could not remove a spool'));
    }
    return jobs.get(callId);
  }

  async function begin(callId) {
    const call = await findCall(db, callId);
    if (!call) {
      throw notFound();
    }
    const recording = await claimRecording(db, call);
    if (recording.state === 'live') {
      jobFor(recording);
    }
    if (!call.endedAt) {
      running.add(callId);
    }
    return recording.id;
  }

  async function putOnList(trx, call, {outcome, hasAudio}) {
    const recording = await claimRecording(trx, call);
    // Another node may have listed it first, without the spool.
    const isNews =
      recording.state === 'live' ||
      (recording.state !== 'deleted' && hasAudio && !recording.audioKey);
    if (!isNews) {
      return recording;
    }
    const listed = await updateRecording(trx, recording.id, {
      ...outcome,
      pauses: JSON.stringify(outcome.pauses),
      processingSince: clock.now(),
    }).executeTakeFirst();
    await indexRecording(trx, listed);
    await recountCallers(trx, call.userId, [call.remoteE164]);
    return listed;
  }

  async function finish(callId) {
    running.delete(callId);
    const spooled = await spool.seal(callId);
    const call = await findCall(db, callId);
    const outcome =
      call &&
      outcomeOf({
        callSec: call.durationSec,
        spooled,
        elsewhere: call.nodeId !== settings.nodeId,
      });
    if (!outcome) {
      await clearAway(callId);
      await dropUnlisted(db, callId);
      return false;
    }

    const hasAudio = spooled?.durationSec > 0;
    const recording = await db
      .transaction()
      .execute(trx => putOnList(trx, call, {outcome, hasAudio}));
    const isKept = recording.state !== 'deleted';
    apps.announceChange(call.userId, 'recordings', recording.id);
    if (isKept && hasAudio) {
      jobFor(recording)?.callEnded();
    } else {
      await clearAway(callId);
    }
    return isKept;
  }

  /** Finishes calls that a crash or an outage left behind, and drops the files of deleted ones. */
  async function resume() {
    const held = [...(await spool.list()), ...(await drafts.list())].filter(
      name => idField.safeParse(name).success,
    );
    const unfinished = (await findUnfinishedCalls(db)).map(({id}) => id);
    const callIds = [...new Set([...held, ...unfinished, ...jobs.keys()])];
    const wanted = new Map(
      (await findWantedCalls(db, callIds)).map(call => [call.id, call]),
    );
    for (const callId of callIds) {
      const call = wanted.get(callId);
      const isLeft =
        call?.ended && !running.has(callId) && !jobs.get(callId)?.hasEnded();
      if (!call || isLeft) {
        await inTurn(callId, call ? finish : clearAway).catch(err =>
          log.warn({err, callId}, 'Could not resume a recording'),
        );
      }
    }
  }

  async function timeOut() {
    const limit = new Date(clock.now() - PROCESSING_TIMEOUT_SEC * 1000);
    for (const {id, userId} of await endProcessingBefore(db, limit)) {
      apps.announceChange(userId, 'recordings', id);
    }
  }

  return {
    /** Starts following a connected call's spool, and resolves with its recording's id. */
    begin: callId => inTurn(callId, begin),
    /** Lists a settled call's recording, and resolves with whether it has one. */
    finish: callId => inTurn(callId, finish),
    resume,
    timeOut,

    /** What is unfinished stays in the spool for the next start. */
    async close() {
      closed = true;
      await Promise.all([...jobs.values()].map(job => job.stop()));
      await Promise.all(turns.values());
    },
  };
}
