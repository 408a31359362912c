import assert from 'node:assert/strict';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';
import {downloadMp3, readyRecording, talkEntriesOf} from './realCalls.js';

/** Kills the server under a call and starts it again. Resolves with how much of the call the app had heard. */
export async function crashUnder(served, call) {
  const heardSec = call.app.heard().length / SAMPLE_RATE;
  await served.process.stop('SIGKILL');
  call.abandon();
  await served.start();
  return heardSec;
}

/** The call's recording is ready and plays, and the call was billed once, for what it holds. */
export async function assertSurvived(account, callId) {
  const recording = await readyRecording(account, callId);
  const mp3 = await downloadMp3(account, recording);
  const entries = await talkEntriesOf(account, callId);
  assert.deepEqual(
    entries.map(({minutes}) => minutes),
    [Math.ceil(recording.durationSec / 60)],
  );
  assert.ok(entries[0].call.talkSec <= recording.durationSec);
  return {recording, mp3};
}
