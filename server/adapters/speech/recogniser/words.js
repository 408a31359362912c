const WORD_MARK = '▁';
const isSpoken = text => /[\p{L}\p{N}]/u.test(text);

/** Joins word pieces. Punctuation comes late from the model, so it does not lengthen a word. */
export function wordsOf(tokens) {
  const words = [];
  for (const {piece, probability, startSec, endSec} of tokens) {
    if (piece.startsWith(WORD_MARK) || words.length === 0) {
      words.push({text: '', probability, startSec, endSec});
    }
    const word = words.at(-1);
    word.text += piece.replace(WORD_MARK, '');
    word.endSec = isSpoken(piece) ? endSec : word.endSec;
  }
  return words.filter(({text}) => isSpoken(text));
}
