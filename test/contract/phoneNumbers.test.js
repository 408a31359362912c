import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {e164Field, formatNumber, isEmergencyNumber, toE164} from '#contract';

function assertAllRead(expected, spellings) {
  for (const text of spellings) {
    assert.equal(toE164(text), expected, JSON.stringify(text));
  }
}

test('a number reads the same however it was saved or pasted', () =>
  assertAllRead('+14165550123', [
    '4165550123',
    '14165550123',
    '(416) 555-0123',
    '416.555.0123 x12',
    '1-416-555-0123',
    '+1 (416) 555-0123 ext. 4',
    '\u202a+1 416\u2011555\u20110123\u202c',
    '416\u202f555\u00a00123',
    '＋１ ４１６ ５５５ ０１２３',
    '416·555·0123',
    '001 416 555 0123',
    'tel:+1-416-555-0123',
    'tel:%2B14165550123',
    'Call 416 555 0123',
    '416 555 0123,,12#',
    '4165550123,1,2#',
    '416-555-0123p12',
  ]));

test('a Mexican number reads the same with its old prefixes or no plus', () =>
  assertAllRead('+525555550150', [
    '+52 55 5555 0150',
    '011 52 55 5555 0150',
    '0052 55 5555 0150',
    '525555550150',
    '+52 1 55 5555 0150',
    '+52 (01) 55 5555 0150',
  ]));

test('a toll-free number can be spelled in letters', () =>
  assertAllRead('+18007243761', [
    '1-800-SAIDSO1',
    '800.724.DSO1',
    '+1 800-SAID-SO1NOW',
  ]));

test('what is not one whole number is never guessed at', () =>
  assertAllRead(null, [
    '',
    null,
    'anonymous',
    '555-0123',
    '41655501234',
    '*724165550123',
    '800 MAIN STREET',
    '416 555 0123 / 416 555 0124',
  ]));

test('any text reads as nothing or as an E.164 number', () => {
  const keys = fc.constantFrom(
    ...'0011225589+ ()-.,;pwx#*A',
    '52',
    '416',
    '555',
    'tel:',
  );
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({unit: keys, maxLength: 20, size: 'max'}),
        fc.string({unit: 'binary'}),
      ),
      text => {
        const e164 = toE164(text);
        return e164 === null || e164Field.safeParse(e164).success;
      },
    ),
    {seed: 416, numRuns: 5000},
  );
});

test('numbers are shown in national form at home and international form abroad', () =>
  assert.deepEqual(['+14165550123', '+525555550100', null].map(formatNumber), [
    '(416) 555-0123',
    '+52 55 5555 0100',
    'Unknown caller',
  ]));

test('emergency numbers are recognised, and longer numbers are not', () => {
  assert.ok(
    ['911', '9-1-1', ' 112 ', '988', '９１１'].every(isEmergencyNumber),
  );
  assert.ok(!['9110', '988 555 0123', '411', ''].some(isEmergencyNumber));
});
