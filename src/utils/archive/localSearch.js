import {findHit, foldText, parseQuery} from '#contract';

function passesFilters(
  row,
  {callers, tagId, direction, voicemail, from, before},
) {
  const startedAt = Date.parse(row.startedAt);
  return (
    (!callers || callers.includes(row.remoteE164)) &&
    (!tagId || row.tagIds.includes(tagId)) &&
    (!direction || row.direction === direction) &&
    (!voicemail || row.voicemail) &&
    (!from || startedAt >= Date.parse(from)) &&
    (!before || startedAt < Date.parse(before))
  );
}

function passagesOf({title, previewText}, {segments = [], notes = []}) {
  const turns = segments.length > 0 ? segments : [{text: previewText ?? ''}];
  return [
    ...turns.map(({text, startSec, speaker}) => ({
      source: 'transcript',
      text,
      atSec: startSec,
      speaker,
    })),
    ...notes.map(({text, atSec}) => ({source: 'note', text, atSec})),
    {source: 'title', text: title},
  ];
}

// Splitting into words is slow, and most passages can be ruled out without it.
function mayHold(terms, {text}) {
  const folded = foldText(text).replaceAll(',', '');
  return terms.some(({words}) => words.every(word => folded.includes(word)));
}

/**
 * The server's search, over the rows that this device holds. `openedOf(id)`
 * gives the `segments` and `notes` of a recording that has been opened.
 */
export function searchLocally(
  rows,
  {query = '', numbers = [], filters = {}},
  openedOf,
) {
  const filtered = rows.filter(row => passesFilters(row, filters));
  const {terms, digits} = parseQuery(query);
  const named = new Set(numbers);
  const hitIn = row =>
    findHit(
      terms,
      passagesOf(row, openedOf(row.id)).filter(passage =>
        mayHold(terms, passage),
      ),
    );
  return filtered
    .map(row => ({...row, hit: terms.length > 0 ? hitIn(row) : null}))
    .filter(
      ({hit, remoteE164}) =>
        !query ||
        hit ||
        named.has(remoteE164) ||
        (digits && remoteE164?.includes(digits)),
    );
}
