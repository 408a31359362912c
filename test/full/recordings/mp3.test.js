import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {createHash, randomUUID} from 'node:crypto';
import {readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {openMp3Encoder} from '../../../server/adapters/mp3/index.js';
import {
  excerpt,
  joinAudio,
  loudness,
  silence,
  tone,
  whenHeard,
} from '../../support/audio.js';
import {testLog} from '../../support/log.js';
import {scratchFolder} from '../../support/scratch.js';

const folder = scratchFolder();
const recordedAt = new Date('2027-01-08T02:30:00Z');
const encoder = await openMp3Encoder({log: testLog});
after(encoder.close);

function* blocksOf(tracks, size = 4000) {
  const quiet = new Int16Array(tracks.them.length);
  const {them, me = quiet, prompts = quiet} = tracks;
  for (let at = 0; at < them.length; at += size) {
    const part = track => track.slice(at, at + size);
    yield {them: part(them), me: part(me), prompts: part(prompts)};
  }
}

async function encode(blocks, options) {
  const path = join(folder, `${randomUUID()}.mp3`);
  return {
    path,
    ...(await encoder.encode(blocks, {path, recordedAt, ...options})),
  };
}

function decode({path}, channel, seeking = []) {
  const output = [
    '-af',
    `pan=mono|c0=c${channel}`,
    '-ar',
    '8000',
    '-f',
    's16le',
    '-',
  ];
  const bytes = execFileSync('ffmpeg', [
    '-v',
    'error',
    ...seeking,
    '-i',
    path,
    ...output,
  ]);
  return new Int16Array(Uint8Array.from(bytes).buffer);
}

const toneAt = (second, hertz, amplitude) =>
  joinAudio([silence(second), tone(hertz, 1, amplitude), silence(3 - second)]);
const CALL = {
  them: toneAt(0, 440),
  me: toneAt(1, 880),
  prompts: toneAt(2, 1400),
};

test('they are to the left, the user to the right, prompts in the middle, and each ear hears all', async () => {
  const mp3 = await encode(blocksOf(CALL));
  const ears = [decode(mp3, 0), decode(mp3, 1)];
  const leftOverRight = second => {
    const [left, right] = ears.map(ear =>
      loudness(excerpt(ear, second + 0.2, second + 0.8)),
    );
    return (left / right).toFixed(1);
  };
  assert.deepEqual([0, 1, 2].map(leftOverRight), ['2.5', '0.4', '1.0']);
  assert.deepEqual(
    [20, 60, 100].map(step => [
      mp3.waveform.them[step] > 90,
      mp3.waveform.me[step] > 90,
    ]),
    [
      [true, false],
      [false, true],
      [false, false],
    ],
  );
});

test('the MP3 is 16 kHz, dated, exactly as long as the call, and seeks to the right moment', async () => {
  const them = joinAudio([silence(50), tone(440, 1), silence(8.96)]);
  const mp3 = await encode(blocksOf({them}));
  const {streams, format} = JSON.parse(
    execFileSync('ffprobe', [
      '-v',
      'error',
      '-of',
      'json',
      '-show_format',
      '-show_streams',
      mp3.path,
    ]),
  );
  assert.deepEqual(
    [streams[0].sample_rate, format.tags.date],
    ['16000', '2027-01-08T02:30:00'],
  );
  assert.equal(decode(mp3, 0).length, them.length);
  assert.deepEqual(whenHeard(decode(mp3, 0, ['-ss', '48']), 440), [
    {startSec: 2, endSec: 3},
  ]);
});

test('a quiet side is raised to meet a loud one, and nothing clips', async () => {
  const mp3 = await encode(
    blocksOf({them: toneAt(0, 440, 2500), me: toneAt(1, 880, 32000)}),
  );
  const [left, right] = [decode(mp3, 0), decode(mp3, 1)];
  assert.ok(
    loudness(excerpt(left, 0, 1)) > 0.8 * loudness(excerpt(right, 1, 2)),
  );
  assert.ok(Math.max(...right) < 30000);
});

test('calls encoded side by side each get their own, private file', async () => {
  const alone = await encode(blocksOf(CALL));
  const together = await Promise.all(
    [CALL, {them: tone(600, 4)}, CALL].map(call => encode(blocksOf(call))),
  );
  assert.deepEqual(
    together.map(({sha256}) => sha256 === alone.sha256),
    [true, false, true],
  );
  assert.equal(
    createHash('sha256').update(readFileSync(alone.path)).digest('hex'),
    alone.sha256,
  );
  const {size, mode} = statSync(alone.path);
  assert.deepEqual([size, mode & 0o777], [alone.sizeBytes, 0o600]);
});

test('a failed, aborted or killed encoding rejects, and the next one works', async () => {
  await assert.rejects(
    encode(blocksOf(CALL), {path: join(folder, 'missing/a.mp3')}),
    {code: 'ENOENT'},
  );
  await assert.rejects(encode(blocksOf(CALL), {signal: AbortSignal.abort()}), {
    name: 'AbortError',
  });
  async function* killedMidway() {
    yield* blocksOf(CALL);
    await encoder.close();
    yield* blocksOf(CALL);
  }
  await assert.rejects(encode(killedMidway()), /stopped/);
  assert.equal(decode(await encode(blocksOf(CALL)), 0).length, 32000);
});

test('a short call is not kept waiting by long ones that are catching up', async () => {
  const quiet = silence(2);
  const block = {them: tone(440, 2), me: quiet, prompts: quiet};
  let longBlocks = 0;
  let isShortDone = false;
  function* longCall() {
    while (!isShortDone) {
      longBlocks += 1;
      yield block;
    }
  }

  const longCalls = Array.from({length: 4}, () => encode(longCall()));
  await encode([block]);
  isShortDone = true;
  await Promise.all(longCalls);
  assert.ok(longBlocks < 1000, `It waited for ${longBlocks} blocks.`);
});
