// Remakes the server's prompts and the sample speech. See README.md here.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {samplesOfMs, synthesize} from '../../server/adapters/media/samples.js';
import {readWav} from '../../server/adapters/media/wav.js';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';
import {joinAudio, writeWav} from '../wav.js';
import {
  CONVERSATION_SCRIPTS,
  MONOLOGUE_SCRIPTS,
  PROMPT_SCRIPTS,
  WOMAN,
} from './scripts.js';

const SAMPLES = import.meta.dirname;
const PROMPTS = join(SAMPLES, '../../server/adapters/media/prompts');
const TONE_AMPLITUDE = 5000;
const AUDIBLE = 150;
const ANNOUNCEMENT_MS = 3000;
const BETWEEN_TURNS_MS = 700;

const [voiceFolder] = process.argv.slice(2);
if (!voiceFolder) {
  console.error('Usage: node dev/samples/make.js FOLDER_OF_PIPER_VOICES');
  process.exit(2);
}
const scratch = mkdtempSync(join(tmpdir(), 'saidso-'));
const rest = ms => new Int16Array(samplesOfMs(ms));

async function say(text, voice) {
  const file = join(scratch, 'speech.wav');
  const options = {
    model: voice,
    'data-dir': voiceFolder,
    'output-file': file,
    'sentence-silence': 0.4,
    volume: 0.6,
  };
  execFileSync(
    'piper',
    Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    {input: text},
  );
  const [audio] = await readWav(file);
  const isAudible = value => Math.abs(value) > AUDIBLE;
  return audio.subarray(
    audio.findIndex(isAudible),
    audio.findLastIndex(isAudible),
  );
}

function beep([hertz, seconds]) {
  const audio = synthesize(
    [hertz],
    samplesOfMs(seconds * 1000),
    TONE_AMPLITUDE,
  );
  const fade = samplesOfMs(8);
  return audio.map(
    (value, at) => value * Math.min(1, at / fade, (audio.length - at) / fade),
  );
}

async function makeConversation({id, voices, turns}) {
  const tracks = {them: [], me: []};
  const segments = [];
  let samples = 0;
  const seconds = () => Number((samples / SAMPLE_RATE).toFixed(2));
  function add(audio, speaker) {
    for (const [name, pieces] of Object.entries(tracks)) {
      pieces.push(name === speaker ? audio : new Int16Array(audio.length));
    }
    samples += audio.length;
  }

  add(rest(ANNOUNCEMENT_MS));
  for (const [speaker, text] of turns) {
    const startSec = seconds();
    add(await say(text, voices[speaker]), speaker);
    segments.push({speaker, startSec, endSec: seconds(), text});
    add(rest(BETWEEN_TURNS_MS));
  }
  await writeWav(
    join(SAMPLES, `${id}.wav`),
    Object.values(tracks).map(joinAudio),
    {codec: 'ulaw'},
  );
  return {durationSec: seconds(), segments};
}

for (const [name, parts] of Object.entries(PROMPT_SCRIPTS)) {
  const pieces = [];
  for (const part of parts) {
    pieces.push(Array.isArray(part) ? beep(part) : await say(part, WOMAN));
  }
  await writeWav(join(PROMPTS, `${name}.wav`), [joinAudio(pieces)], {
    codec: 'ulaw',
  });
}
for (const {id, text, voice} of MONOLOGUE_SCRIPTS) {
  const audio = joinAudio([rest(200), await say(text, voice), rest(500)]);
  await writeWav(join(SAMPLES, `${id}.wav`), [audio]);
}
const timings = {};
for (const script of CONVERSATION_SCRIPTS) {
  timings[script.id] = await makeConversation(script);
}
writeFileSync(
  join(SAMPLES, 'timings.json'),
  `${JSON.stringify(timings, null, 2)}\n`,
);
rmSync(scratch, {recursive: true});
