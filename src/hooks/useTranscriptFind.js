import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {markPassage, wordsOf} from '#contract';
import {useBackButton} from './useBackButton';

const CLOSED = {active: false, text: '', place: 0};
const inARow = words => ` ${words.join(' ')}`;

/** Piece by piece, because `markPassage` would cut a long turn short. */
function markWords(words, passage) {
  const terms = words.map((word, at) => ({
    words: [word],
    prefix: at === words.length - 1,
  }));
  const marks = [...passage.matchAll(/\S+/g)].flatMap(({0: piece, index}) =>
    markPassage(terms, piece).marks.map(mark => mark.map(at => index + at)),
  );
  return {passage, marks};
}

/** Steps through the turns that hold the typed words in a row. The last may be unfinished. */
export function useTranscriptFind(turns) {
  const [{active, text, place}, setState] = useState(CLOSED);
  const close = useCallback(() => setState(CLOSED), []);
  useBackButton(active, close);

  const spoken = useMemo(
    () => (active ? turns?.map(turn => inARow(wordsOf(turn.text))) : null),
    [active, turns],
  );
  const words = wordsOf(useDeferredValue(text));
  const sought = inARow(words);
  const found =
    spoken && words.length > 0
      ? turns.filter((_, index) => spoken[index].includes(sought))
      : [];
  const count = found.length;
  const current = Math.min(place, count - 1);

  return {
    active,
    text,
    count,
    current,
    turnId: found[current]?.id,
    mark: turn =>
      found.some(({id}) => id === turn.id) && markWords(words, turn.text),
    setText: typed => setState({active: true, text: typed, place: 0}),
    step: by =>
      setState({active, text, place: count && (current + by + count) % count}),
    close,
  };
}
