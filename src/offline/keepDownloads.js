import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import {onQueryData} from '../api/recordings/cache';
import {
  detailQuery,
  recentQuery,
  recordingsIn,
  transcriptQuery,
} from '../api/recordings/queries';
import {
  removeDownloads,
  saveDownload,
  stopTransfer,
  tidyDownloads,
  wipeDownloads,
} from '../files/downloads';
import {tidyExports, wipeExports} from '../files/exports';
import {
  AUTO_DOWNLOAD_COUNT,
  selectDeclinedDownloads,
  selectDownloaded,
  selectDownloads,
} from '../stores/slices/downloads';
import {selectPreferences} from '../stores/slices/preferences';
import {selectSignedIn} from '../stores/slices/session';
import {watchState} from '../stores/watchState';
import {oneAtATime} from '../utils/archive/oneAtATime';

// A computer's browser does not say what it is connected by.
const UNMETERED = [
  'wifi',
  'ethernet',
  ...Platform.select({web: ['unknown'], default: []}),
];

/** Downloads the newest recordings and their transcripts on Wi-Fi, and clears the disk at sign-out. */
export function keepDownloads({store, queryClient}) {
  const {dispatch, getState} = store;
  const tidied = Promise.allSettled([dispatch(tidyDownloads()), tidyExports()]);
  let onWifi = false;
  let allowed = false;
  let fetchingId = null;

  const isWanted = ({id, state}) =>
    state === 'ready' &&
    !selectDownloaded(getState(), id) &&
    !selectDeclinedDownloads(getState()).includes(id);
  const newest = () =>
    recordingsIn(queryClient.getQueryData(recentQuery.queryKey)).slice(
      0,
      AUTO_DOWNLOAD_COUNT,
    );

  function outdated() {
    const ids = newest().map(({id}) => id);
    return Object.entries(selectDownloads(getState()))
      .filter(([id, {automatic}]) => automatic && !ids.includes(id))
      .map(([id]) => id);
  }

  const catchUp = oneAtATime(async () => {
    await tidied;
    const tried = new Set();
    const next = () =>
      allowed && newest().find(row => isWanted(row) && !tried.has(row.id));
    for (let row = next(); row; row = next()) {
      fetchingId = row.id;
      tried.add(row.id);
      try {
        await dispatch(saveDownload(row, {automatic: true}));
        await dispatch(removeDownloads(outdated()));
        queryClient.prefetchQuery(detailQuery(row.id));
        queryClient.prefetchQuery(transcriptQuery(row.id));
      } catch {
        // The next change of list or network tries this one again.
      }
    }
    fetchingId = null;
  });

  function allow(now) {
    if (now !== allowed) {
      allowed = now;
      now ? catchUp() : stopTransfer(fetchingId);
    }
  }

  const review = () =>
    allow(
      onWifi &&
        selectSignedIn(getState()) &&
        selectPreferences(getState()).autoDownload,
    );

  const stops = [
    store.subscribe(review),
    watchState(store, selectSignedIn, signedIn => {
      if (!signedIn) {
        // Whatever this misses is removed at the next launch.
        Promise.allSettled([wipeDownloads(), wipeExports()]);
      }
    }),
    NetInfo.addEventListener(({type, isConnected, details}) => {
      onWifi = Boolean(
        isConnected &&
        UNMETERED.includes(type) &&
        !details?.isConnectionExpensive,
      );
      review();
    }),
    onQueryData(queryClient, recentQuery.queryKey, catchUp),
    () => allow(false),
  ];
  return () => stops.forEach(stop => stop());
}
