import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  persistQueryClient,
  removeOldestQuery,
} from '@tanstack/query-persist-client-core';
import {QueryClient} from '@tanstack/react-query';

const SAVED_PAGES = 3;
// Raise when saved data no longer fits the screens that read it.
const SAVED_SHAPE = '1';

const mayPass = error => error.code === 'offline' || error.status >= 500;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // What is collected is no longer saved for use offline.
        gcTime: Infinity,
        retry: (failures, error) => failures < 2 && mayPass(error),
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

const firstPages = data =>
  data?.pages
    ? {
        pages: data.pages.slice(0, SAVED_PAGES),
        pageParams: data.pageParams.slice(0, SAVED_PAGES),
      }
    : data;

/** Saves the queries marked `meta: {persist: true}`, and restores them at launch. */
export function keepQueries(queryClient) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'saidso.queries',
    throttleTime: 250,
    retry: removeOldestQuery,
  });
  const [stop, restoring] = persistQueryClient({
    queryClient,
    persister,
    buster: SAVED_SHAPE,
    maxAge: Infinity,
    dehydrateOptions: {
      // A failed refresh must not cost the rows that were there before it.
      shouldDehydrateQuery: ({meta, state}) =>
        Boolean(meta?.persist) && state.data !== undefined,
      serializeData: firstPages,
    },
  });
  return {
    stop,
    // The persister discards a cache that it cannot read, and the app starts without.
    restored: Promise.allSettled([restoring]),
    wipe() {
      queryClient.clear();
      return persister.removeClient();
    },
  };
}
