import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  judgeKeys,
  keysAfterEdit,
  keysForPasted,
  showKeys,
} from '../../src/utils/dialling.js';

test('a pasted number is dialled the same in any usual spelling', () => {
  const spellings = {
    '+14165550123': [
      '(416) 555-0123',
      '416.555.0123 x12',
      '1-416-555-0123 ext. 7',
      'tel:+1-416-555-0123',
      'tel:%2B14165550123',
      'Phone: 416–555–0123\n',
      'Suite 200, tel. 416 555 0123',
      '\u202a+1 (416) 555\u20110123\u202c',
      '＋１４１６５５５０１２３',
      '+14165550123,,88123456#',
    ],
    '+525555550100': [
      '+52 55 5555 0100',
      '011 52 55 5555 0100',
      '(+52) 55-5555-0100',
    ],
    '+18003569377': ['1-800-FLOWERS'],
  };
  for (const [e164, texts] of Object.entries(spellings)) {
    for (const text of texts) {
      assert.equal(judgeKeys(keysForPasted(text)).e164, e164, text);
    }
  }
});

test('a carrier’s code is never taken for the number inside it', () => {
  for (const code of [
    '*67 416 555 0123',
    '#31#4165550123',
    '*21*6285550100#',
  ]) {
    assert.match(judgeKeys(keysForPasted(code)).reason, /own dialer/, code);
  }
});

test('a number is formatted as it is typed', () => {
  assert.deepEqual(
    ['416', '4165', '4165550123', '+525555550100', '*72'].map(showKeys),
    ['416', '(416) 5', '(416) 555-0123', '+52 55 5555 0100', '*72'],
  );
});

test('editing the field types, deletes through punctuation and pastes', () => {
  assert.equal(keysAfterEdit('4165', '(416) 55'), '41655');
  assert.equal(keysAfterEdit('4165', '(416) 5x'), '4165');
  assert.equal(keysAfterEdit('4165550123', '(416) 5550123'), '416550123');
  assert.equal(keysAfterEdit('4165550123', '6045550117 x12'), '6045550117');
  assert.equal(keysAfterEdit('4165550123', '416-555-0123.'), '4165550123');
  assert.equal(keysAfterEdit('4165550123', ''), '');
});

test('emergency, unfinished and unsupported numbers each get their verdict', () => {
  const verdicts = ['911', '112', '988', '5550123', '9075550123'].map(
    keys => judgeKeys(keys).verdict,
  );
  assert.deepEqual(verdicts, [
    'emergency',
    'emergency',
    'emergency',
    'incomplete',
    'refused',
  ]);
});
