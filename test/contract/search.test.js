import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {findHit, markPassage, parseQuery, wordsOf} from '#contract';

test('a query is prefixes, phrases and perhaps a number', () => {
  assert.deepEqual(parseQuery('Café « très bien »'), {
    terms: [
      {words: ['cafe'], prefix: true},
      {words: ['tres', 'bien'], prefix: false},
    ],
    digits: null,
  });
  assert.equal(parseQuery('１ (416) 555-0123').digits, '4165550123');
  assert.equal(parseQuery('41').digits, null);
  assert.equal(parseQuery('100%').digits, null);
});

test('apostrophes, widths and thousands separators make no difference to words', () => {
  assert.deepEqual(
    wordsOf('Lʼété, １００％ of 1,250,000'),
    wordsOf("l'ete 100% of 1250000"),
  );
});

test('a long turn is shown from just before its first match', () => {
  const text = `${'before '.repeat(50)}deposit${' after'.repeat(50)}`;
  const {passage, marks} = markPassage(parseQuery('depo').terms, text);
  assert.match(passage, /^…(before ){5}deposit( after){24}…$/);
  assert.equal(passage.slice(...marks[0]), 'deposit');
});

test('the hit is the first text with the most terms, and every term must be somewhere', () => {
  const passages = ['The roof.', 'The roof and the rent.', 'Rent, roof.'].map(
    (text, atSec) => ({text, atSec}),
  );
  assert.equal(findHit(parseQuery('roof rent').terms, passages).atSec, 1);
  assert.equal(findHit(parseQuery('roof door').terms, passages), null);
});

test('any text finds itself, with marks that are in order and inside the passage', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', maxLength: 120, size: 'max'}),
      text => {
        const {terms} = parseQuery(text);
        fc.pre(terms.length > 0);
        // The server's index joins and quotes words with these.
        assert.doesNotMatch(wordsOf(text).join(''), /[\s,'\\]/);
        const {passage, marks} = findHit(terms, [{text}]);
        const edges = [0, ...marks.flat(), passage.length];
        assert.deepEqual(
          edges,
          edges.toSorted((a, b) => a - b),
        );
      },
    ),
    {seed: 5, numRuns: 300},
  );
});
