import {useMemo} from 'react';
import {useCallerGroups} from './useCallerGroups';
import {useRecordingsByDay} from './useRecordings';
import {useTags} from './useTags';

/** The list items of one of Home's views, and the query behind them. */
export function useArchiveView(view, search) {
  const recent = useRecordingsByDay(search, {keepPrevious: true});
  const isEmpty = recent.known && recent.items.length === 0;
  const shown = search || isEmpty ? 'recent' : view;
  const callers = useCallerGroups({enabled: shown === 'caller'});
  const {tags, query} = useTags({refetchOnMount: true});
  const usedTags = useMemo(() => tags.filter(({count}) => count > 0), [tags]);

  const lists = {
    recent,
    caller: {items: callers.groups, query: callers.query},
    tag: {items: usedTags, query},
  };
  return {shown, ...lists[shown]};
}
