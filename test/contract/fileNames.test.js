import assert from 'node:assert/strict';
import {test} from 'node:test';
import {exportFileName} from '#contract';

const ENDING = '_2027-01-07_1630.mp3';
const fileOf = (name, remoteE164 = '+14165550123') =>
  exportFileName({name, remoteE164, stamp: '2027-01-07_1630'});

test('a name loses only what a file system refuses', () => {
  assert.equal(fileOf('Private/Unknown'), `Private Unknown${ENDING}`);
  assert.equal(fileOf('A$&B: "C"?'), `A$&B C${ENDING}`);
  assert.equal(fileOf('../.hidden\u202e'), `hidden${ENDING}`);
});

test('a long name keeps its accents and whole characters within 255 bytes', () => {
  const file = fileOf(`Cafe\u0301 東京${'👩‍👩‍👧'.repeat(100)}`);
  assert.equal(file, `Café 東京${'👩‍👩‍👧'.repeat(12)}${ENDING}`);
  assert.ok(Buffer.byteLength(file) <= 255);
});

test('with no usable name the number stands in', () => {
  assert.equal(fileOf('???'), `+14165550123${ENDING}`);
  assert.equal(fileOf(undefined, null), `Unknown caller${ENDING}`);
});
