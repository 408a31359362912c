import {
  keepPreviousData,
  useInfiniteQuery,
  usePrefetchInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {queryKeys} from '../api/queryKeys';
import {cachedRecordings, onQueryData} from '../api/recordings/cache';
import {
  detailQuery,
  recentQuery,
  recordingsIn,
  searchQuery,
  transcriptQuery,
} from '../api/recordings/queries';
import {selectTagEdits} from '../stores/slices/tagEdits';
import {withDayHeadings} from '../utils/archive/dates';
import {searchLocally} from '../utils/archive/localSearch';
import {editRecording} from '../utils/archive/tagEdits';
import {useOnline} from './useOnline';

function useCachedRecordings(enabled) {
  const queryClient = useQueryClient();
  const [cache, setCache] = useState({queryClient});
  useEffect(
    () =>
      enabled
        ? onQueryData(queryClient, queryKeys.recordings, () =>
            setCache({queryClient}),
          )
        : undefined,
    [enabled, queryClient],
  );
  return useMemo(
    () => (enabled ? cachedRecordings(cache.queryClient) : null),
    [enabled, cache],
  );
}

/**
 * All recordings, or those that a memoised `search` finds: from the server, or
 * offline from what this device holds. Queued tag edits are already applied.
 */
export function useRecordings(search, {keepPrevious = false} = {}) {
  const queryClient = useQueryClient();
  const online = useOnline();
  const edits = useSelector(selectTagEdits);
  const options = search ? searchQuery(search) : recentQuery;
  // The server works while the screen is drawn, instead of after it.
  usePrefetchInfiniteQuery(options);
  const query = useInfiniteQuery({
    ...options,
    placeholderData: search && keepPrevious ? keepPreviousData : undefined,
  });
  const cached = useCachedRecordings(!online);

  const recordings = useMemo(() => {
    const rows = (cached ?? recordingsIn(query.data)).map(row =>
      edits.reduce(editRecording, row),
    );
    if (cached) {
      return searchLocally(rows, search ?? {}, id => ({
        ...queryClient.getQueryData(detailQuery(id).queryKey),
        ...queryClient.getQueryData(transcriptQuery(id).queryKey),
      }));
    }
    const tagId = search?.filters.tagId;
    return tagId ? rows.filter(row => row.tagIds.includes(tagId)) : rows;
  }, [cached, query.data, edits, search, queryClient]);

  return {
    recordings,
    query,
    known: query.data !== undefined || cached?.length > 0,
  };
}

/** The same as list items. `all` is there once nothing is left to load. */
export function useRecordingsByDay(search, options) {
  const {recordings, query, known} = useRecordings(search, options);
  const items = useMemo(() => withDayHeadings(recordings), [recordings]);
  return {items, query, known, all: query.hasNextPage ? null : recordings};
}
