import {wordsOf} from '#contract';
import {CONVERSATIONS, MONOLOGUES} from '../samples/index.js';

const SENTENCES = [
  ...CONVERSATIONS.flatMap(({segments}) => segments),
  ...MONOLOGUES,
].flatMap(({text}) => text.split(/(?<=[.?!]) /));

const SYLLABLES =
  'ba ce di fo gu ha je ki lo mu na pe ri so tu va we xi yo zu bra cle dri sto ter man sel con pro ing'.split(
    ' ',
  );
const INVENTED = SYLLABLES.flatMap(c =>
  SYLLABLES.flatMap(b => SYLLABLES.map(a => a + b + c)),
);

function byFrequency(words) {
  const counts = new Map();
  words.forEach(word => counts.set(word, (counts.get(word) ?? 0) + 1));
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
}

/** Most common first: the samples' words, then 27,000 invented ones. */
export const VOCABULARY = [
  ...byFrequency(SENTENCES.flatMap(wordsOf)),
  ...INVENTED,
];

const WORDS_PER_SEC = 2.5;

/** Made-up conversations, the same on every run. */
export function createTalk() {
  let state = 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const between = (least, most) =>
    least + Math.floor(random() * (most - least + 1));
  /** As in real speech and real call logs, the nth most common comes up 1/n as often. */
  const pickByRank = list =>
    list[Math.floor((list.length + 1) ** random()) - 1];

  const sentence = () => SENTENCES[between(0, SENTENCES.length - 1)];
  const jumble = () =>
    `${Array.from({length: between(6, 18)}, () => pickByRank(VOCABULARY)).join(' ')}.`;

  /** About a minute of turns; one call in a hundred runs for a quarter of an hour. */
  function turns() {
    let endSec = 3;
    return Array.from(
      {length: random() < 0.01 ? 200 : between(4, 16)},
      (_, index) => {
        const text = index < 3 || random() < 0.3 ? sentence() : jumble();
        const startSec = endSec;
        endSec += Math.ceil(text.split(' ').length / WORDS_PER_SEC);
        return {speaker: index % 2 ? 'me' : 'them', startSec, endSec, text};
      },
    );
  }

  return {random, pickByRank, turns};
}
