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
