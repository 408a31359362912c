import {queryKeys} from '../api/queryKeys';
import {findMissingRecordings, SELECTION_LIMIT} from '../api/recordings';
import {onQueryData} from '../api/recordings/cache';
import {
  callersQuery,
  recentQuery,
  recordingKeys,
  recordingsIn,
} from '../api/recordings/queries';
import {selectDownloads} from '../stores/slices/downloads';
import {selectPlayer} from '../stores/slices/player';
import {oneAtATime} from '../utils/archive/oneAtATime';
import {forgetRecordings} from './forgetRecordings';

/** After each fresh list, brings the rest of the offline copy up to date. */
export function followArchive({store, queryClient}) {
  let listedIds = new Set();

  function heldIds() {
    const state = store.getState();
    const opened = [recordingKeys.detail, queryKeys.transcript]
      .flatMap(queryKey => queryClient.getQueriesData({queryKey}))
      .filter(([, data]) => data)
      .map(([queryKey]) => queryKey.at(-1));
    const downloaded = Object.keys(selectDownloads(state));
    return new Set([...opened, ...downloaded, selectPlayer(state).track?.id]);
  }

  const forgetDeleted = oneAtATime(async () => {
    const doubtful = [...heldIds()].filter(id => id && !listedIds.has(id));
    while (doubtful.length > 0) {
      const {recordingIds} = await findMissingRecordings(
        doubtful.splice(0, SELECTION_LIMIT),
      );
      await store.dispatch(forgetRecordings(recordingIds));
    }
  });

  return onQueryData(queryClient, recentQuery.queryKey, (query, {fetched}) => {
    if (!fetched) {
      return;
    }
    const before = [...listedIds].join();
    listedIds = new Set(recordingsIn(query.state.data).map(({id}) => id));
    if ([...listedIds].join() !== before) {
      queryClient.prefetchQuery(callersQuery);
    }
    // A check that fails is made again after the next list.
    forgetDeleted().catch(() => {});
  });
}
