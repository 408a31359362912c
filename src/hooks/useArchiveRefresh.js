import NetInfo from '@react-native-community/netinfo';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {recentQuery} from '../api/recordings/queries';
import {useOnline} from './useOnline';

const firstPageOnly = data =>
  data && {pages: [data.pages[0]], pageParams: [data.pageParams[0]]};

/** Pull to refresh: everything on screen, and the connection itself. */
export function useArchiveRefresh() {
  const queryClient = useQueryClient();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  async function refresh() {
    if (!online) {
      NetInfo.refresh();
      return;
    }
    setPulled(true);
    // Every loaded page would be fetched again, one after another.
    queryClient.setQueryData(recentQuery.queryKey, firstPageOnly);
    await queryClient.invalidateQueries();
    setPulled(false);
  }

  return {refreshing: pulled && online, refresh};
}
