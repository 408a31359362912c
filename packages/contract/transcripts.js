import {formatDuration} from './durations.js';

/**
 * @typedef {object} Transcript
 * @property {{speaker: string, startSec: number, endSec: number, text: string, originalText: ?string}[]} segments
 * @property {boolean} complete
 * @property {string} them The other party's name or number.
 * @property {string} when The call's start, with its time zone.
 * @property {string} [title]
 * @property {{startSec: number, endSec: number}[]} [pauses]
 */

const oneLine = text => text.replace(/\s+/g, ' ').trim();

function headingOf({title, them, when, complete}) {
  return [
    title,
    `Call with ${them}`,
    when,
    'Transcribed by machine. Check quotes against the audio.',
    !complete && 'This transcript is not complete.',
  ]
    .filter(Boolean)
    .map(oneLine);
}

/** Turns and pauses, in order. */
function entriesOf({segments, them, pauses = []}) {
  const turns = segments.map(segment => ({
    ...segment,
    voice: segment.speaker === 'me' ? 'Me' : oneLine(them),
    text: oneLine(segment.text + (segment.originalText ? ' [corrected]' : '')),
  }));
  const gaps = pauses.map(pause => ({
    ...pause,
    text: `[Not recorded until ${formatDuration(pause.endSec)}]`,
  }));
  return [...turns, ...gaps].sort((a, b) => a.startSec - b.startSec);
}

/** @param {Transcript} transcript */
export function transcriptAsText(transcript) {
  const lines = entriesOf(transcript).map(
    ({startSec, voice, text}) =>
      `[${formatDuration(startSec)}] ${voice ? `${voice}: ` : ''}${text}`,
  );
  return [...headingOf(transcript), '', ...lines, ''].join('\n');
}

const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};
const escapeCue = text => text.replace(/[&<>]/g, mark => ENTITIES[mark]);
const cueTime = seconds =>
  new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23);

function cueOf({startSec, endSec, voice, text}) {
  // WebVTT drops a cue that does not end after its start.
  const times = `${cueTime(startSec)} --> ${cueTime(Math.max(endSec, startSec + 0.01))}`;
  return `${times}\n${voice ? `<v ${escapeCue(voice)}>` : ''}${escapeCue(text)}`;
}

/** @param {Transcript} transcript */
export function transcriptAsVtt(transcript) {
  const note = ['NOTE', ...headingOf(transcript)]
    .join('\n')
    .replace(/--+>/g, '→');
  const cues = entriesOf(transcript).map(cueOf);
  return `${['WEBVTT', note, ...cues].join('\n\n')}\n`;
}
