import assert from 'node:assert/strict';
import {distance} from 'fastest-levenshtein';

const wordsOf = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Over `[reference, hypothesis]` pairs, with no regard for case, accents or punctuation. */
export function wordErrorRate(pairs) {
  let edits = 0;
  let words = 0;
  for (const pair of pairs.map(texts => texts.map(wordsOf))) {
    // The library compares strings, so each distinct word becomes one character.
    const vocabulary = [...new Set(pair.flat())];
    const spell = text =>
      text.map(word => String.fromCharCode(vocabulary.indexOf(word))).join('');
    edits += distance(...pair.map(spell));
    words += pair[0].length;
  }
  return {edits, words, rate: edits / words};
}

export const saidBy = (speaker, segments) =>
  segments
    .filter(turn => turn.speaker === speaker)
    .map(({text}) => text)
    .join(' ');

/** Most of the longer words of `said` are in what `speaker` is recorded as saying. */
export function assertTranscribed(segments, speaker, said) {
  const heard = saidBy(speaker, segments);
  const longer = wordsOf(said).filter(word => word.length >= 4);
  const found = longer.filter(word => wordsOf(heard).includes(word));
  assert.ok(found.length >= 0.6 * longer.length, `"${heard}" for "${said}"`);
}
