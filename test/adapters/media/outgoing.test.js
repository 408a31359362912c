import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CODECS} from '../../../server/adapters/media/g711.js';
import {OutgoingStream} from '../../../server/adapters/media/OutgoingStream.js';
import {parseRtp} from '../../../server/adapters/media/rtp.js';
import {joinAudio, secondsHeard, tone} from '../../support/audio.js';
import {deliver, DISRUPTIONS, from, packetsOf} from './network.js';

const SPEECH = tone(410, 3);

function relay(packets, {untilSec = 3, prepare} = {}) {
  const sent = [];
  const stream = new OutgoingStream(bytes => sent.push(parseRtp(bytes)) > 0, 0);
  prepare?.(stream);
  deliver(packets, {
    untilSec,
    onFrame: (frame, now) => stream.forward(frame, now),
    tick: now => stream.tick(now),
  });
  return {
    sent,
    heard: joinAudio(sent.map(({payload}) => CODECS.PCMU.decode(payload))),
    numbers: sent.map(({sequence, timestamp}) => [
      sequence - sent[0].sequence,
      timestamp - sent[0].timestamp,
    ]),
  };
}

const assertUnbroken = (numbers, size = 160) =>
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => [index, index * size]),
  );

for (const [name, change] of Object.entries(DISRUPTIONS)) {
  test(`the listener sees nothing of ${name}`, () => {
    const {numbers, heard} = relay(packetsOf(SPEECH).map(from(75, change)));
    assertUnbroken(numbers);
    assert.equal(secondsHeard(heard, 410), 3);
  });
}

test('a late packet keeps its place, a lost one leaves its gap, and a duplicate goes nowhere', () => {
  const packets = packetsOf(SPEECH);
  packets[10].at += 400;
  packets.splice(20, 1, {...packets[19], at: packets[25].at});
  const {numbers} = relay(packets);
  const sequences = numbers.map(([sequence]) => sequence);
  assert.ok(
    numbers.every(([sequence, timestamp]) => timestamp === sequence * 160),
  );
  assert.deepEqual(sequences.slice(10, 15), [10, 12, 13, 11, 14]);
  assert.deepEqual(sequences.slice(20, 22), [20, 22]);
  assert.equal(new Set(sequences).size, sequences.length);
});

test('silence stands in for a speaker who stops, on the same clock', () => {
  const {numbers} = relay(packetsOf(SPEECH).toSpliced(50, 50), {untilSec: 5});
  assert.ok(numbers.every(([sequence], index) => sequence === index));
  assert.ok(numbers.length > 225);
  assert.ok(Math.abs(numbers.at(-1)[1] - 5 * 8000) <= 320);
});

test('any packet length is turned into the one asked for, with every sample', () => {
  for (const [given, packetSamples] of [
    [160, 80],
    [160, 240],
    [160, 480],
    [480, 160],
  ]) {
    const {numbers, heard} = relay(packetsOf(SPEECH, given), {
      prepare: stream => Object.assign(stream.format, {packetSamples}),
    });
    assertUnbroken(numbers, packetSamples);
    assert.deepEqual(
      heard.slice(-SPEECH.length),
      CODECS.PCMU.decode(CODECS.PCMU.encode(SPEECH)),
    );
  }
});

test('a prompt plays whole over a speaker who starts and stops, and hides no word', async () => {
  let played;
  const {heard} = relay(packetsOf(SPEECH).slice(25, 75), {
    prepare: stream => (played = stream.prompts.play(tone(1400, 2))),
  });
  assert.equal(await played, true);
  assert.equal(secondsHeard(heard, 1400), 2);
  assert.ok(secondsHeard(heard, 410) >= 1);
});
