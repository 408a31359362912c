import {changeCachedRecordings} from '../api/recordings/cache';
import {detailQuery, transcriptQuery} from '../api/recordings/queries';
import {removeDownloads} from '../files/downloads';
import {playerClosed, selectPlayer} from '../stores/slices/player';

/** Takes all that this device holds of deleted recordings off it. */
export const forgetRecordings =
  ids =>
  (dispatch, getState, {queryClient}) => {
    const gone = new Set(ids);
    if (gone.has(selectPlayer(getState()).track?.id)) {
      dispatch(playerClosed());
    }
    for (const id of ids) {
      queryClient.removeQueries({queryKey: detailQuery(id).queryKey});
      queryClient.removeQueries({queryKey: transcriptQuery(id).queryKey});
    }
    changeCachedRecordings(queryClient, row => (gone.has(row.id) ? null : row));
    return dispatch(removeDownloads(ids));
  };
