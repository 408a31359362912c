import {FRAME_SEC} from '../model/format.js';
import {wordsOf} from './words.js';

const PLAIN = {blankPenalty: 0, leastProbability: 0.35};
const INSISTENT = {blankPenalty: 3, leastProbability: 0.6};
const SUSPECT_GAP_SEC = 1.5;
const LEAST_WORDS_GAINED = 3;

function sentencesOf(words) {
  const sentences = [[]];
  for (const word of words) {
    sentences.at(-1).push(word);
    if (/[.?!]$/.test(word.text)) {
      sentences.push([]);
    }
  }
  return sentences;
}

const meanProbability = words =>
  words.reduce(
    (mean, word) => mean * word.probability ** (1 / words.length),
    1,
  );

const hasGap = (words, lengthSec) =>
  [...words, {startSec: lengthSec}].some(
    ({startSec}, at) =>
      startSec - (words[at - 1]?.endSec ?? 0) >= SUSPECT_GAP_SEC,
  );

/**
 * The words in a clip, less any sentence that the model only guessed at, as it
 * does in music. A clip holds no silence, so a gap may be a sentence that the
 * model passed over, and the clip is then read again with a bias towards words.
 */
export async function readFrames(frames, decode) {
  const read = async ({blankPenalty, leastProbability}) =>
    sentencesOf(wordsOf(await decode(frames, blankPenalty)))
      .filter(sentence => meanProbability(sentence) >= leastProbability)
      .flat();

  const words = await read(PLAIN);
  if (!hasGap(words, frames.dims[0] * FRAME_SEC)) {
    return words;
  }
  const fuller = await read(INSISTENT);
  return fuller.length - words.length >= LEAST_WORDS_GAINED ? fuller : words;
}
