import assert from 'node:assert/strict';
import {test} from 'node:test';
import {indexContacts} from '../../src/utils/addressBook.js';

const contact = (givenName, ...numbers) => ({
  recordID: givenName,
  givenName,
  phoneNumbers: numbers.map(number => ({number})),
});

test('a contact is found however their number was saved', async () => {
  for (const saved of [
    '(416) 555-0123',
    '416.555.0123 x12',
    '1-416-555-0123',
    '\u202a+1 416 555 0123\u202c',
    '416-555-0123;12',
    '416-555-0123,,12#',
    '４１６５５５０１２３',
  ]) {
    const book = await indexContacts([contact('Harbor', saved)]);
    assert.equal(book.nameFor('+14165550123'), 'Harbor', saved);
  }
});

test('the forwarding contacts are nobody to call', async () => {
  const book = await indexContacts([
    contact(
      'Recorder ON',
      '*726285550100',
      '*21*6285550100#',
      '**21*16285550100#',
    ),
    contact('Recorder OFF', '*73', '##21#'),
  ]);
  assert.deepEqual([book.count, book.search('recorder')], [0, []]);
});

test('search ignores case, accents and word order, and puts word starts first', async () => {
  const {search, numbersFor} = await indexContacts([
    contact('Diana Roy', '4165550101'),
    contact('Zoé Anaïs', '4165550102', '(416) 555-0102', '6045550103'),
    contact('L’Atelier', '2125550104'),
  ]);
  const found = query => search(query).map(({e164}) => e164.slice(-3));
  assert.deepEqual(found('ANA'), ['102', '103', '101']);
  assert.deepEqual(found(' anais  zoe'), ['102', '103']);
  assert.deepEqual(found('555-0104'), ['104']);
  assert.deepEqual(found('.*'), []);
  assert.deepEqual(numbersFor("l'atelier"), ['+12125550104']);
  assert.deepEqual(numbersFor(' '), []);
});

test('a word sought in calls names only those whose name starts with it', async () => {
  const {numbersFor} = await indexContacts([
    contact('Trent Laurent', '4165550101'),
    contact('Ace-Rentals 東京店', '4165550102'),
  ]);
  assert.deepEqual(numbersFor('rent'), ['+14165550102']);
  assert.deepEqual(numbersFor('京店'), ['+14165550102']);
  assert.deepEqual(numbersFor('“rent”'), []);
});

test('other work gets its turn while a large book is read', async () => {
  const crowd = Array.from({length: 1000}, (_, at) =>
    contact(`Person ${at}`, `416555${1000 + at}`),
  );
  let hadTurn = false;
  setTimeout(() => (hadTurn = true));
  const book = await indexContacts(crowd);
  assert.deepEqual(
    [hadTurn, book.nameFor('+14165551999')],
    [true, 'Person 999'],
  );
});
