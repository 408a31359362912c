// A recording is indexed by its words, their initials, its pairs of neighbouring
// words and the endings of its number. Each key starts with a shelf, which stands
// for one account and month. A search reads shelves from the newest until its page
// is full, so neither a common word nor another account's archive slows it.
import {wordsOf} from '#contract';

// PostgreSQL's limit for one tsvector is a megabyte.
const MAX_KEY_BYTES = 1000000;

/** A text's words with a space on both sides of each, for finding them with `strpos`. */
export const wordsColumn = text => ` ${wordsOf(text).join(' ')} `;

export const needleOf = ({words, prefix}) =>
  ` ${words.join(' ')}${prefix ? '' : ' '}`;

const monthOf = date => date.getUTCFullYear() * 12 + date.getUTCMonth();
const startOf = month => new Date(Date.UTC(Math.floor(month / 12), month % 12));

// Accounts may share a shelf by chance: ownership is checked on the recording.
const shelfIn = (userId, month) => userId.slice(0, 4) + month.toString(36);

export const shelfOf = ({userId, startedAt}) =>
  shelfIn(userId, monthOf(startedAt));

/** Newest first, each with the times that it holds. */
export const shelvesBetween = (userId, {newest, oldest}) =>
  Array.from({length: monthOf(newest) - monthOf(oldest) + 1}, (_, back) => {
    const month = monthOf(newest) - back;
    return {
      shelf: shelfIn(userId, month),
      from: startOf(month),
      before: startOf(month + 1),
    };
  });

const wordKey = word => `w${word}`;
// As a prefix, one letter would stand for thousands of keys.
const initialKey = ([initial]) => `i${initial}`;
const numberKey = digits => `n${digits}`;

// The next word's initial rules out most false starts of a longer phrase.
const pairKeys = words =>
  words.slice(1).map((word, index) => {
    const [initial = ''] = words[index + 2] ?? '';
    return `p${words[index]} ${word} ${initial}`;
  });

/** `columns` are the `wordsColumn` of each of the recording's texts. */
export function keysOf(recording, columns) {
  const passages = columns.map(column => column.split(' ').filter(Boolean));
  const digits = recording.remoteE164?.slice(1) ?? '';
  const keys = new Set([
    ...[...digits].map((_, from) => numberKey(digits.slice(from))),
    ...passages.flat().map(initialKey),
    ...passages.flat().map(wordKey),
    ...passages.flatMap(pairKeys),
  ]);
  const shelf = shelfOf(recording);
  let bytes = 0;
  return [...keys]
    .map(key => shelf + key)
    .filter(key => (bytes += Buffer.byteLength(key)) <= MAX_KEY_BYTES);
}

/** The tsquery for one shelf. Words hold no quote or backslash, so none needs escaping. */
export function queryOn(shelf, {terms, digits}) {
  const quoted = key => `'${shelf}${key}'`;
  const inText = terms.map(({words, prefix}) => {
    if (prefix && [...words.join('')].length === 1) {
      return quoted(initialKey(words[0]));
    }
    if (words.length === 1) {
      return quoted(wordKey(words[0])) + (prefix ? ':*' : '');
    }
    const pairs = pairKeys(words);
    const last = pairs.pop();
    return `${[...pairs, prefix ? last.trimEnd() : last].map(quoted).join('&')}:*`;
  });
  return inText.join('&') + (digits ? `|${quoted(numberKey(digits))}:*` : '');
}
