import assert from 'node:assert/strict';
import {test} from 'node:test';
import {outcomeOf} from '../../../server/src/recordings/processing/rules.js';
import {
  newTurns,
  previewOf,
  resumePoint,
  unheardAudio,
} from '../../../server/src/recordings/transcripts/rules.js';

test('a preview is the opening, cut at a word, or nothing', () => {
  assert.deepEqual(previewOf([]), {text: null, full: false});
  assert.deepEqual(previewOf([{text: 'Hello.\n'}, {text: ''}, {text: 'Hi.'}]), {
    text: 'Hello. Hi.',
    full: false,
  });
  assert.deepEqual(previewOf([{text: 'landlord '.repeat(80)}]), {
    text: 'landlord '.repeat(55).trim(),
    full: true,
  });
  assert.equal(previewOf([{text: '𠮷'.repeat(600)}]).text, '𠮷'.repeat(500));
});

test('recognition resumes at the last turn, hearing neither side twice', async () => {
  const point = resumePoint([
    {speaker: 'them', startSec: 0, endSec: 1.5},
    {speaker: 'me', startSec: 1.25, endSec: 2.5},
  ]);
  const second = new Int16Array(8000).fill(1);
  const heard = {them: [], me: []};
  for await (const block of unheardAudio(
    Array(3).fill({them: second, me: second, prompts: second}),
    point,
  )) {
    heard.them.push(...block.them);
    heard.me.push(...block.me);
  }
  assert.deepEqual(
    [heard.them.length, heard.them.indexOf(1), heard.me.indexOf(1)],
    [14000, 2000, 10000],
  );
  assert.deepEqual(
    newTurns(
      [{speaker: 'them', startSec: 0.5, endSec: 1, text: 'Yes.'}],
      point,
    ),
    [{speaker: 'them', startSec: 1.75, endSec: 2.25, text: 'Yes.'}],
  );
});

test('the call’s clock gives the duration, unless it was settled without its node', () => {
  const secondsKept = (callSec, durationSec) =>
    outcomeOf({callSec, spooled: {durationSec}})?.durationSec;
  assert.equal(secondsKept(2, 3.02), undefined);
  assert.equal(secondsKept(3, 2.98), 3);
  assert.equal(secondsKept(59, 60.01), 59);
  assert.equal(secondsKept(0, 9.7), 9);
});
