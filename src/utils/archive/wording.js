import {formatDuration} from '#contract';
import {formatForRecord} from './dates';

export const countOf = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export function formatBytes(bytes) {
  if (bytes < 999_500) {
    return `${Math.round(bytes / 1e3)} KB`;
  }
  return bytes < 999_950_000
    ? `${(bytes / 1e6).toFixed(1)} MB`
    : `${(bytes / 1e9).toFixed(2)} GB`;
}

export function kindOf({voicemail, direction}) {
  if (voicemail) {
    return {label: 'Voicemail', icon: 'voicemail'};
  }
  return direction === 'inbound'
    ? {label: 'Incoming call', icon: 'phone-incoming'}
    : {label: 'Outgoing call', icon: 'phone-outgoing'};
}

/** A turn as it is pasted into an article or a file note. */
export const formatQuote = ({text, startSec}, speakerName, startedAt) =>
  `“${text}” — ${speakerName}, ${formatDuration(startSec)} into the call of ${formatForRecord(startedAt)}`;

/** Splits a search hit's passage into runs that are or are not `marked`. */
export function markedRuns({passage, marks}) {
  const edges = [0, ...marks.flat(), passage.length];
  return edges
    .slice(1)
    .map((end, index) => ({
      start: edges[index],
      text: passage.slice(edges[index], end),
      marked: index % 2 === 1,
    }))
    .filter(({text}) => text);
}
