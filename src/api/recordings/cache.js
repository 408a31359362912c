import {matchQuery} from '@tanstack/react-query';
import {queryKeys} from '../queryKeys';
import {recordingsIn} from './queries';

const recordingQueries = queryClient =>
  queryClient.getQueryCache().findAll({queryKey: queryKeys.recordings});

/** Every recording that this device knows, each in its latest version, newest first. */
export function cachedRecordings(queryClient) {
  const versions = recordingQueries(queryClient)
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({state}) => recordingsIn(state.data));
  return [...new Map(versions.map(row => [row.id, row])).values()].sort(
    (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
  );
}

/** Passes every cached copy of every recording through `change`; null takes it off the lists. */
export function changeCachedRecordings(queryClient, change) {
  const changePage = page => ({
    ...page,
    recordings: page.recordings.map(change).filter(Boolean),
  });
  for (const {queryKey, state} of recordingQueries(queryClient)) {
    const {data, dataUpdatedAt, isInvalidated} = state;
    if (recordingsIn(data).some(row => change(row) !== row)) {
      queryClient.setQueryData(
        queryKey,
        data.pages
          ? {...data, pages: data.pages.map(changePage)}
          : (change(data) ?? data),
        // A local change makes an answer no fresher.
        {updatedAt: isInvalidated ? 0 : dataUpdatedAt},
      );
    }
  }
}

/** Calls `listener(query, {fetched})` when a query under `queryKey` gets data. */
export const onQueryData = (queryClient, queryKey, listener) =>
  queryClient.getQueryCache().subscribe(({query, action}) => {
    if (action?.type === 'success' && matchQuery({queryKey}, query)) {
      listener(query, {fetched: !action.manual});
    }
  });
