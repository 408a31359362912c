import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {connectHeadlessApp} from '../../dev/headless/index.js';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';
import {readWav, tone} from './audio.js';
import {CALLER} from './calling.js';
import {eventually} from './eventually.js';
import {scratchFolder} from './scratch.js';

export const THEIR_PITCH = 440;
export const MY_PITCH = 700;

const POLL = {everyMs: 100, withinMs: 90000};

/** An inbound call with real SIP and WebRTC, in which each side sounds its own tone. */
export async function startRealCall(
  {url, carrier},
  account,
  {theySay = tone(THEIR_PITCH, 120), iSay = tone(MY_PITCH, 120)} = {},
) {
  const app = await connectHeadlessApp({serverUrl: url, token: account.token});
  const far = carrier.call({
    from: CALLER,
    to: account.recorderLine.numberE164,
    say: theySay,
  });
  await app.until('incoming');
  await app.answer();
  const {id: callId} = await app.until('active');
  const said = app.say(iSay);

  return {
    app,
    far,
    callId,
    said,
    /** Resolves once the app has heard this much more of the call. */
    async talkFor(seconds) {
      const samples = app.heard().length + seconds * SAMPLE_RATE;
      await eventually(() => app.heard().length >= samples, POLL);
    },
    async hangUp() {
      far.hangUp();
      await app.until('ended');
      app.disconnect();
    },
    abandon() {
      far.hangUp();
      app.disconnect();
    },
  };
}

/** Resolves with the details of the call's recording once it is ready. */
export async function readyRecording({api}, callId) {
  const {id} = await eventually(async () => {
    const {recordings} = await api.ok('GET /recordings');
    return recordings.find(
      one =>
        one.callId === (callId ?? recordings[0].callId) &&
        one.state === 'ready',
    );
  }, POLL);
  return api.ok(`GET /recordings/${id}`);
}

/** The MP3, which must match its recorded checksum. */
export async function downloadMp3({api}, {id, sha256}) {
  const {url} = await api.ok(`GET /recordings/${id}/audio`);
  const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());
  assert.equal(createHash('sha256').update(bytes).digest('hex'), sha256);
  return bytes;
}

export async function recordRealCall(served, account, seconds = 4) {
  const call = await startRealCall(served, account);
  await call.talkFor(seconds);
  await call.hangUp();
  return readyRecording(account, call.callId);
}

export async function talkEntriesOf({api}, callId) {
  return (await api.ok('GET /plan')).usage.filter(
    entry => entry.callId === callId,
  );
}

/** An MP3's two channels as 8 kHz PCM, decoded by ffmpeg. */
export async function sidesOf(mp3) {
  const path = join(scratchFolder(), 'call');
  await writeFile(`${path}.mp3`, mp3);
  await promisify(execFile)('ffmpeg', [
    '-v',
    'error',
    '-xerror',
    '-i',
    `${path}.mp3`,
    '-ar',
    SAMPLE_RATE,
    `${path}.wav`,
  ]);
  const [left, right] = await readWav(`${path}.wav`);
  return {left, right, durationSec: left.length / SAMPLE_RATE};
}
