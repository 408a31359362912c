import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {Recorder} from '../../../server/adapters/media/Recorder.js';
import {
  decodeFrames,
  FRAME_BYTES,
} from '../../../server/adapters/spool/format.js';
import {SAMPLE_RATE} from '../../../server/src/ports/spool.js';
import {
  excerpt,
  joinAudio,
  loudness,
  secondsHeard,
  silence,
  tone,
  whenHeard,
} from '../../support/audio.js';
import {deliver, DISRUPTIONS, from, packetsOf} from './network.js';

const SPEECH = joinAudio([tone(410, 1), tone(730, 1), tone(1130, 1)]);

function record(packets, untilSec, onTick) {
  const chunks = [];
  let written = 0;
  let longestWait = 0;
  const writer = {
    write(at, frames) {
      assert.equal(at, written);
      written += frames.length / FRAME_BYTES;
      chunks.push(frames);
    },
    markPaused() {},
    close() {},
  };
  const recorder = new Recorder(writer, 0);
  deliver(packets, {
    untilSec,
    onFrame: (frame, now) => recorder.add('them', frame, now),
    tick(now) {
      longestWait = Math.max(longestWait, now - written);
      recorder.tick(now);
      onTick?.(recorder, now);
    },
  });
  recorder.close(untilSec * SAMPLE_RATE);
  return {...decodeFrames(Buffer.concat(chunks)), longestWait};
}

const CLEAN = record(packetsOf(SPEECH), 4).them;
const soundingSamples = audio => audio.filter(Boolean).length;

test('speech lands at its time, a silent side is padded, and none waits a second for the disk', () => {
  const {them, me, longestWait} = record(packetsOf(SPEECH), 6);
  assert.deepEqual(whenHeard(them, 730), [{startSec: 1, endSec: 2}]);
  assert.deepEqual(me, silence(6));
  assert.ok(longestWait < 0.8 * SAMPLE_RATE);
});

test('the packet length makes no difference', () => {
  for (const size of [80, 240, 320, 480, 960]) {
    assert.deepEqual(record(packetsOf(SPEECH, size), 4).them, CLEAN);
  }
});

test('loss, reordering and duplicates move no sample', () => {
  const delays = fc.array(fc.nat(1500), {maxLength: 2});
  const fates = fc.array(delays, {minLength: 149, maxLength: 149});
  fc.assert(
    fc.property(fates, laterFates => {
      const fate = [[0], ...laterFates];
      const packets = packetsOf(SPEECH).flatMap((packet, index) =>
        fate[index].map(delay => ({...packet, at: packet.at + delay})),
      );
      const expected = CLEAN.map((value, at) =>
        fate[Math.floor(at / 160)]?.length > 0 ? value : 0,
      );
      assert.deepEqual(record(packets, 4).them, expected);
    }),
    {seed: 1, numRuns: 100},
  );
});

for (const [name, change] of Object.entries(DISRUPTIONS)) {
  test(`${name} neither shifts nor drops speech`, () => {
    assert.deepEqual(
      record(packetsOf(SPEECH).map(from(75, change)), 4).them,
      CLEAN,
    );
  });
}

test('a sender that stops in its silences keeps their length', () => {
  const {them} = record(packetsOf(SPEECH).toSpliced(50, 50), 4);
  assert.deepEqual(whenHeard(them, 1130), [{startSec: 2, endSec: 3}]);
});

test('a sender that stops its clock during a hold comes back at the right time', () => {
  const packets = packetsOf(SPEECH).map(
    from(100, ({at}) => ({at: at + 5 * SAMPLE_RATE})),
  );
  assert.deepEqual(whenHeard(record(packets, 9).them, 1130), [
    {startSec: 7, endSec: 8},
  ]);
});

test('words held up for seconds are kept, and the side is back in step after its next silence', () => {
  const audio = joinAudio([SPEECH, silence(7), tone(1500, 1)]);
  const packets = packetsOf(audio).map(
    from(25, ({at}) => ({at: Math.max(at, 3 * SAMPLE_RATE)})),
  );
  const {them} = record(packets, 12);
  assert.equal(
    soundingSamples(them),
    soundingSamples(record(packetsOf(audio), 12).them),
  );
  assert.deepEqual(whenHeard(them, 1500), [{startSec: 10, endSec: 11}]);
});

for (const rate of [0.997, 1.003]) {
  for (const [kind, rest] of [
    ['pauses', silence(1)],
    ['never pauses', tone(410, 1)],
  ]) {
    test(`a sender that ${kind}, with a clock at ${rate} of ours, stays in step`, () => {
      const audio = joinAudio([
        ...Array(100)
          .fill([tone(410, 1), rest])
          .flat(),
        tone(1500, 1),
      ]);
      const packets = packetsOf(audio).map(
        from(0, ({at}) => ({at: Math.round(at / rate)})),
      );
      const ending = excerpt(record(packets, 203).them, 198);
      const [{startSec}] = whenHeard(ending, 1500);
      assert.ok(Math.abs(198 + startSec - 200 / rate) <= 0.2);
      assert.ok(secondsHeard(ending, 1500) >= 0.95);
    });
  }
}

test('no numbering, however wild, breaks a recording or stretches it far past the call', () => {
  const payload = new Uint8Array(1200);
  const packet = fc.record({
    ssrc: fc.nat(1),
    sequence: fc.oneof(fc.nat(20), fc.nat(0xffff)),
    timestamp: fc.oneof(fc.nat(20000), fc.nat()),
    payload: fc
      .integer({min: 1, max: 1200})
      .map(size => payload.subarray(0, size)),
    at: fc.nat(2 * SAMPLE_RATE),
  });
  fc.assert(
    fc.property(fc.array(packet, {maxLength: 400, size: 'max'}), packets => {
      assert.ok(record(packets, 2).them.length < 13 * SAMPLE_RATE);
    }),
    {seed: 2, numRuns: 100},
  );
});

test('prompts that overlap are both kept, and a pause cuts them off', () => {
  const steps = {
    800: (recorder, now) => recorder.addPrompt(tone(400, 3), now),
    4800: (recorder, now) => recorder.addPrompt(tone(700, 0.5), now),
    16000: (recorder, now) => recorder.setPaused(true, now),
  };
  const {prompts} = record([], 4, (recorder, now) =>
    steps[now]?.(recorder, now),
  );
  assert.deepEqual(whenHeard(prompts, 400), [{startSec: 0.1, endSec: 2}]);
  assert.deepEqual(whenHeard(prompts, 700), [{startSec: 0.6, endSec: 1.1}]);
});

test('words from a pause are not stored even when they arrive after it', () => {
  const packets = packetsOf(SPEECH).map(
    from(60, ({at}) => ({at: Math.max(at, 17000)})),
  );
  const {them} = record(packets, 4, (recorder, now) =>
    recorder.setPaused(now >= SAMPLE_RATE && now < 2 * SAMPLE_RATE, now),
  );
  assert.equal(secondsHeard(them, 730), 0);
  assert.equal(loudness(excerpt(them, 1, 2)), 0);
  assert.deepEqual(whenHeard(them, 1130), [{startSec: 2, endSec: 3}]);
});
