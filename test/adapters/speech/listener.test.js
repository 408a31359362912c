import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {CONVERSATIONS, MONOLOGUES} from '../../../dev/samples/index.js';
import {loadPrompts} from '../../../server/adapters/media/prompts.js';
import {createCallListener} from '../../../server/adapters/speech/listener/call.js';
import {
  FRAME_SEC,
  MAX_FRAMES,
} from '../../../server/adapters/speech/model/format.js';
import {SAMPLE_RATE} from '../../../server/src/ports/spool.js';
import {excerpt, joinAudio, readWav, silence} from '../../support/audio.js';
import {repeatedFor, WORDLESS_SOUNDS} from '../../support/sounds.js';

const [conversation] = CONVERSATIONS;
const [them, me] = await readWav(conversation.file);
const [monologue] = await readWav(MONOLOGUES[0].file);

function clipsOf(tracks, blockLength = SAMPLE_RATE) {
  const quiet = new Int16Array(tracks.them.length);
  const listener = createCallListener();
  const clips = [];
  for (let at = 0; at < quiet.length; at += blockLength) {
    const blockOf = (track = quiet) => track.subarray(at, at + blockLength);
    clips.push(
      ...listener.hear({
        them: blockOf(tracks.them),
        me: blockOf(tracks.me),
        prompts: blockOf(tracks.prompts),
      }),
    );
  }
  return [...clips, ...listener.end()];
}

test('every turn of a conversation starts a part of its own side’s clips', () => {
  const clips = clipsOf({them, me});
  for (const {speaker, startSec, text} of conversation.segments) {
    const starts = clips
      .filter(clip => clip.speaker === speaker)
      .flatMap(({parts}) => parts.map(part => part.startSec));
    assert.ok(
      starts.some(start => Math.abs(start - startSec) < 0.5),
      text,
    );
  }
});

test('clips are the same however the audio arrives', () => {
  const expected = clipsOf({them, me});
  fc.assert(
    fc.property(fc.integer({min: 50, max: 50000}), blockLength =>
      assert.deepEqual(clipsOf({them, me}, blockLength), expected),
    ),
    {seed: 1, numRuns: 10},
  );
});

test('no rhythm of speech makes a clip too long for the model', () => {
  const syllables = excerpt(monologue, 0.3, 0.7);
  const spans = fc.array(fc.integer({min: 1, max: 120}), {minLength: 3});
  fc.assert(
    fc.property(spans, tenths => {
      const clips = clipsOf({
        them: joinAudio(
          tenths.flatMap(span => [
            repeatedFor(0.3 + span / 10, syllables),
            silence(0.5),
          ]),
        ),
      });
      assert.ok(clips.length > 0);
      for (const {samples} of clips) {
        assert.ok(samples.length / SAMPLE_RATE <= MAX_FRAMES * FRAME_SEC);
      }
    }),
    {seed: 1, numRuns: 40},
  );
});

test('noise and call tones never reach the model', () => {
  for (const name of ['bursts of noise', 'ringback', 'a busy signal']) {
    const sound = repeatedFor(20, WORDLESS_SOUNDS[name]);
    assert.equal(clipsOf({them: sound}).length, 0, name);
  }
});

test('a loudspeaker’s echo of the announcement never reaches the model', async () => {
  const {announcement} = await loadPrompts();
  const echo = joinAudio([
    silence(0.3),
    announcement.map(value => value / 3),
    silence(0.7),
  ]);
  const prompts = joinAudio([announcement, silence(1)]);
  assert.equal(clipsOf({them: echo}).length, 1);
  assert.equal(clipsOf({them: echo, prompts}).length, 0);
});
