/** The index of the last turn that began by `seconds`, or -1 before the first. */
export function turnAt(turns, seconds) {
  let low = 0;
  let high = turns.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (turns[middle].startSec <= seconds) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

/** Turns in time order, with the pauses between them and their bookmarks marked. */
export function buildTimeline({segments = [], pauses = [], notes = []}) {
  const marked = new Set(
    notes
      .filter(({atSec}) => atSec !== null)
      .map(({atSec}) => turnAt(segments, atSec)),
  );
  return [
    ...segments.map((segment, index) =>
      marked.has(index) ? {...segment, bookmarked: true} : segment,
    ),
    ...pauses.map(pause => ({...pause, id: `${pause.startSec}`, paused: true})),
  ].sort((a, b) => a.startSec - b.startSec);
}

/** `count` bar heights from 0 to 1, each the loudest of the levels it covers. */
export function fitLevels(levels, count) {
  return Array.from({length: count}, (_, bar) => {
    const from = Math.floor((bar * levels.length) / count);
    const to = Math.floor(((bar + 1) * levels.length) / count);
    return Math.max(0, ...levels.slice(from, Math.max(to, from + 1))) / 100;
  });
}
