import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import test from 'node:test';
import {MONOLOGUES} from '../../../dev/samples/index.js';
import {runSaidso} from '../../support/command.js';
import {scratchFolder} from '../../support/scratch.js';
import {assertTranscribed, saidBy} from '../../support/words.js';

const [{file, text}] = MONOLOGUES;
const folder = scratchFolder();
const transcribe = path =>
  runSaidso(['transcribe', path, '--json'], process.env);

test('transcribe reads a studio WAV, with its right channel as me', async () => {
  const path = join(folder, 'an interview.wav');
  const studio = '-v error -af pan=stereo|c1=c0 -ar 44100 -c:a pcm_s24le';
  execFileSync('ffmpeg', ['-i', file, ...studio.split(' '), path]);
  const {segments} = JSON.parse((await transcribe(path)).stdout);
  assertTranscribed(segments, 'me', text);
  assert.equal(saidBy('them', segments), '');
});

test('transcribe names a file that it cannot use', async () => {
  writeFileSync(join(folder, 'notes.wav'), 'Not audio');
  for (const [name, problem] of [
    ['missing.wav', /missing\.wav does not exist/],
    ['notes.wav', /notes\.wav is not a .*WAV/],
  ]) {
    const {status, stdout, stderr} = await transcribe(join(folder, name));
    assert.deepEqual({status, stdout}, {status: 1, stdout: ''});
    assert.match(stderr, problem);
  }
});
