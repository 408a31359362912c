import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

// Hermes has no Intl.Segmenter, so a library finds the characters people see.
export const countCharacters = countGraphemes;
export const eachCharacter = splitGraphemes;

export function firstCharacters(text, count) {
  const kept = [];
  for (const character of splitGraphemes(text)) {
    if (kept.length === count) {
      break;
    }
    kept.push(character);
  }
  return kept.join('');
}

const INVISIBLE =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g;

/** Without full-width forms, or the invisible marks that pasting brings along. */
export const plainText = text =>
  text.replace(INVISIBLE, '').normalize('NFKC').trim();

// Letters that Unicode does not take apart, and how people type them.
const PLAIN_SPELLINGS = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** The form in which text is compared when searching: no case, no accents. */
export const foldText = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(/[æœßøłđıς]/g, letter => PLAIN_SPELLINGS[letter]);
