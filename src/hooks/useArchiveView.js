import {useMemo, useState} from 'react';
import {useCallerGroups} from './useCallerGroups';
import {useRecordingsByDay} from './useRecordings';
import {useTags} from './useTags';

const FIRST_SHELVES = 2;
const MORE_SHELVES = 4;

// Each shelf makes a request, and a list given them all draws far more than fit.
function useTagShelves() {
  const {tags, query} = useTags({refetchOnMount: true});
  const [most, setMost] = useState(FIRST_SHELVES);
  const items = useMemo(
    () => tags.filter(({count}) => count > 0).slice(0, most),
    [tags, most],
  );
  return {
    items,
    query,
    onEndReached: () => setMost(items.length + MORE_SHELVES),
    onEndReachedThreshold: 0.5,
  };
}

/** The list items of one of Home's views, and the query behind them. */
export function useArchiveView(view, search) {
  const recent = useRecordingsByDay(search, {keepPrevious: true});
  const isEmpty = recent.known && recent.items.length === 0;
  const shown = search || isEmpty ? 'recent' : view;
  const callers = useCallerGroups({enabled: shown === 'caller'});
  const shelves = useTagShelves();

  const lists = {
    recent,
    caller: {items: callers.groups, query: callers.query},
    tag: shelves,
  };
  return {shown, ...lists[shown]};
}
