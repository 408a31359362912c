import {toE164} from './phoneNumbers.js';
import {foldText} from './text.js';

// In scripts written without spaces each character is a word, and a longer
// word is found as a phrase. U+02BC is an apostrophe filed as a letter.
const WORD =
  /(?:(?![\u02bc\u0e00-\u0eff\u2e80-\u9fff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3ffff}])[\p{L}\p{N}]\p{M}*|,(?=\d{3}\b)(?<=\d,))+|(?!\u02bc)[\p{L}\p{N}]\p{M}*|[\p{Sc}\p{Sm}\p{So}%&#@％]/gu;
const NOT_OF_A_WORD = /[^\p{L}\p{N}\p{M}\p{S}%&#@]/gu;
const QUOTED_OR_BARE = /["“”„«»]([^"“”„«»]*)(["“”„«»])?|[^\s"“”„«»]+/g;
const WRITTEN_LIKE_A_NUMBER = /^[\d\s()+./\p{Pd}\p{Cf}]+$/u;

const LONGEST_WORD = 40;
const FEWEST_DIGITS = 3;
const PASSAGE_WORDS = 30;
const LEAD_IN_WORDS = 5;

function comparedForm(word) {
  const folded = /^\w+$/.test(word)
    ? word.toLowerCase()
    : foldText(word).replace(NOT_OF_A_WORD, '');
  return folded.length > LONGEST_WORD
    ? [...folded].slice(0, LONGEST_WORD).join('')
    : folded;
}

const locateWords = text =>
  [...text.matchAll(WORD)]
    .map(match => ({
      word: comparedForm(match[0]),
      start: match.index,
      end: match.index + match[0].length,
    }))
    .filter(({word}) => word);

/** The words of a text as a search compares them. Symbols such as % count as words. */
export const wordsOf = text =>
  (text.match(WORD) ?? []).map(comparedForm).filter(Boolean);

function digitsOf(query) {
  const text = query.normalize('NFKC');
  const digits = WRITTEN_LIKE_A_NUMBER.test(text)
    ? (toE164(text) ?? text).replace(/^\+1|\D/g, '')
    : '';
  return digits.length >= FEWEST_DIGITS ? digits : null;
}

/**
 * A recording matches when its texts hold every term, or its number holds
 * `digits`. A term is words in a row, and unless it stands between quotes its
 * last word may be the start of a longer one.
 *
 * @returns {{terms: {words: string[], prefix: boolean}[], digits: ?string}}
 */
export function parseQuery(query) {
  const typed = [...query.matchAll(QUOTED_OR_BARE)]
    .map(([whole, quoted, closingQuote]) => ({
      words: wordsOf(quoted ?? whole),
      prefix: !closingQuote,
    }))
    .filter(({words}) => words.length > 0);
  const distinct = new Map(typed.map(term => [JSON.stringify(term), term]));
  return {terms: [...distinct.values()], digits: digitsOf(query)};
}

/** Where a term stands among located words, as `[first, last]` indexes. */
function runsOf({words, prefix}, located) {
  const last = words.length - 1;
  const fits = (found, index) =>
    prefix && index === last
      ? found?.startsWith(words[index])
      : found === words[index];
  return located
    .map((_, first) => [first, first + last])
    .filter(([first]) =>
      words.every((_, index) => fits(located[first + index]?.word, index)),
    );
}

/** The stretch of `text` around the first match, with the matches in it marked. */
export function markPassage(terms, text) {
  const located = locateWords(text);
  const runs = terms
    .flatMap(term => runsOf(term, located))
    .sort(([a], [b]) => a - b);
  const [firstMatched, lastMatched] = runs[0] ?? [0, 0];
  const from = Math.max(0, firstMatched - LEAD_IN_WORDS);
  const to = Math.max(lastMatched, from + PASSAGE_WORDS - 1);

  const [start, opening] = from > 0 ? [located[from].start, '…'] : [0, ''];
  const [end, closing] =
    to < located.length - 1 ? [located[to].end, '…'] : [text.length, ''];
  const shift = opening.length - start;

  const marks = [];
  for (const [first, last] of runs.filter(([index]) => index <= to)) {
    const mark = [
      located[first].start + shift,
      located[Math.min(last, to)].end + shift,
    ];
    const previous = marks[marks.length - 1];
    if (previous && mark[0] <= previous[1]) {
      previous[1] = Math.max(previous[1], mark[1]);
    } else {
      marks.push(mark);
    }
  }
  return {passage: opening + text.slice(start, end) + closing, marks};
}

/**
 * Searches one recording's texts, each `{source, text, atSec, speaker}`. The
 * hit is in the first of those with the most terms; null if a term is in none.
 */
export function findHit(terms, passages) {
  const missing = new Set(terms);
  let best = {count: 0};
  for (const passage of passages) {
    const located = locateWords(passage.text);
    const found = terms.filter(term => runsOf(term, located).length > 0);
    found.forEach(term => missing.delete(term));
    if (found.length > best.count) {
      best = {...passage, count: found.length};
    }
  }
  if (best.count === 0 || missing.size > 0) {
    return null;
  }
  const {source, text, atSec = null, speaker = null} = best;
  return {source, atSec, speaker, ...markPassage(terms, text)};
}
