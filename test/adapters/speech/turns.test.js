import assert from 'node:assert/strict';
import test from 'node:test';
import {createTurns} from '../../../server/adapters/speech/turns.js';

const word = (text, startSec) => ({text, startSec, endSec: startSec + 0.4});

test('words take the call’s clock, and those heard before are not repeated', () => {
  const turns = createTurns();
  const parts = [
    {startSec: 60, fromSec: 2, toSec: 4},
    {startSec: 70, fromSec: 4, toSec: 5},
  ];
  turns.add({speaker: 'me', parts, settledSec: 0}, [
    word('Earlier.', 1),
    word('Good', 2.2),
    word('morning.', 2.7),
    word('Yes.', 4.2),
    word('Ahead', 5.1),
  ]);
  assert.deepEqual(turns.end(), [
    {speaker: 'me', startSec: 60.2, endSec: 61.1, text: 'Good morning.'},
    {speaker: 'me', startSec: 70.2, endSec: 70.6, text: 'Yes.'},
  ]);
});

test('a turn waits until the other side can have nothing before it', () => {
  const turns = createTurns();
  const say = (speaker, text, startSec, settledSec) =>
    turns
      .add({speaker, settledSec, parts: [{startSec, fromSec: 0, toSec: 1}]}, [
        word(text, 0),
      ])
      .map(turn => turn.text);
  assert.deepEqual(say('me', 'Second.', 5, 1), []);
  assert.deepEqual(say('them', 'First.', 1, 10), ['First.', 'Second.']);
});
