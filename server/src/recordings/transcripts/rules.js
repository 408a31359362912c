import {firstCharacters} from '#contract';
import {SAMPLE_RATE} from '../../ports/spool.js';

export const PREVIEW_CHARACTERS = 500;

/** The opening of a conversation, cut at a word. Once it is `full`, later turns do not change it. */
export function previewOf(segments) {
  const opening = segments
    .map(({text}) => text)
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
  const kept = firstCharacters(opening, PREVIEW_CHARACTERS);
  if (kept === opening) {
    return {text: opening || null, full: false};
  }
  const lastSpace = opening.lastIndexOf(' ', kept.length);
  // Some scripts have no spaces to cut at.
  return {
    text: lastSpace > kept.length / 2 ? kept.slice(0, lastSpace) : kept,
    full: true,
  };
}

/**
 * Where recognition picks up after `segments`. Turns come in order of their
 * start, so nothing new begins before the last, nor on a side before that
 * side's last turn has ended.
 */
export function resumePoint(segments) {
  const startSec = segments.at(-1)?.startSec ?? 0;
  const heardOf = side =>
    segments.findLast(({speaker}) => speaker === side)?.endSec ?? 0;
  return {startSec, heardSec: {them: heardOf('them'), me: heardOf('me')}};
}

/** The audio from a resume point on, with what was already heard silenced. */
export async function* unheardAudio(audio, {startSec, heardSec}) {
  let position = 0;
  const indexOf = seconds =>
    Math.max(0, Math.round(seconds * SAMPLE_RATE) - position);
  for await (const block of audio) {
    const from = indexOf(startSec);
    const unheard = side =>
      block[side]
        .slice(from)
        .fill(0, 0, Math.max(0, indexOf(heardSec[side]) - from));
    if (from < block.them.length) {
      yield {
        them: unheard('them'),
        me: unheard('me'),
        prompts: block.prompts.slice(from),
      };
    }
    position += block.them.length;
  }
}

/** Turns recognised in `unheardAudio`, on the call's own clock. */
export function newTurns(segments, {startSec, heardSec}) {
  const onCallClock = seconds => Math.round((startSec + seconds) * 1000) / 1000;
  return segments
    .map(segment => ({
      speaker: segment.speaker,
      startSec: onCallClock(segment.startSec),
      endSec: onCallClock(segment.endSec),
      text: segment.text.replaceAll('\0', ''),
    }))
    .filter(turn => turn.text && turn.endSec > heardSec[turn.speaker]);
}

/** Previews come before the rest, and calls that have ended before running ones. */
export const urgencyOf = ({ended, hasPreview}) =>
  (hasPreview ? 0 : 2) + (ended ? 1 : 0);
