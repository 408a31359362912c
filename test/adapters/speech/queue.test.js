import assert from 'node:assert/strict';
import test from 'node:test';
import {createQueue} from '../../../server/adapters/speech/recogniser/queue.js';

const {signal} = new AbortController();

test('the most urgent clip goes first, and among equals the oldest', () => {
  const queue = createQueue();
  const urgencies = {old: 0, young: 0, ended: 0};
  for (const name of Object.keys(urgencies)) {
    queue.add(name, {urgency: () => urgencies[name], signal});
  }
  urgencies.ended = 1;
  const order = Object.keys(urgencies).map(() => {
    const name = queue.take();
    queue.finish([]);
    return name;
  });
  assert.deepEqual(order, ['ended', 'old', 'young']);
});

test('a clip outlives its process, unless it ends three of them', async () => {
  const queue = createQueue();
  const words = queue.add('clip', {urgency: () => 0, signal});
  for (let attempt = 0; attempt < 3; attempt++) {
    assert.equal(queue.take(), 'clip');
    queue.interrupt();
  }
  await assert.rejects(words, /keeps stopping/);
  assert.equal(queue.take(), null);
});
