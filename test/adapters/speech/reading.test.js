import assert from 'node:assert/strict';
import test from 'node:test';
import {FRAME_SEC} from '../../../server/adapters/speech/model/format.js';
import {readFrames} from '../../../server/adapters/speech/recogniser/reading.js';

const FOUR_SECONDS = {dims: [4 / FRAME_SEC]};

const tokensOf = (text, fromSec, probability) =>
  text.split(' ').map((word, at) => ({
    piece: `▁${word}`,
    probability,
    startSec: fromSec + at / 2,
    endSec: fromSec + (at + 1) / 2,
  }));
const opening = tokensOf('The lease is signed.', 0, 0.9);

async function read(plain, insistent = plain) {
  const words = await readFrames(FOUR_SECONDS, (frames, blankPenalty) =>
    blankPenalty ? insistent : plain,
  );
  return words.map(({text}) => text).join(' ');
}

test('a sentence that the model only guessed at is left out', async () => {
  assert.equal(
    await read([...opening, ...tokensOf('I am not sure.', 2, 0.2)]),
    'The lease is signed.',
  );
});

test('a sentence that the model passed over is read, if it is sure of it', async () => {
  const withSecond = probability =>
    read(opening, [...opening, ...tokensOf('Rent is due.', 2, probability)]);
  assert.equal(await withSecond(0.9), 'The lease is signed. Rent is due.');
  assert.equal(await withSecond(0.5), 'The lease is signed.');
});
