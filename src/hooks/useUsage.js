import {useInfiniteQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {usageQuery} from '../api/billing';
import {useOnline} from './useOnline';

const FIRST_LINES = 10;
const MORE_LINES = 40;

/** The newest usage entries. `showMore` is null when there are no older ones. */
export function useUsage() {
  const {data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch} =
    useInfiniteQuery(usageQuery);
  const online = useOnline();
  const [shown, setShown] = useState(FIRST_LINES);

  function showMore() {
    const wanted = Math.min(shown, data.length) + MORE_LINES;
    setShown(wanted);
    if (hasNextPage && wanted > data.length) {
      fetchNextPage();
    }
  }

  return {
    entries: data?.slice(0, shown),
    showMore: hasNextPage || data?.length > shown ? showMore : null,
    loadingMore: isFetchingNextPage,
    failed: Boolean(error) || !online,
    error,
    retry: refetch,
  };
}
