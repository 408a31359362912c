import {onlineManager} from '@tanstack/react-query';
import {queryKeys} from '../api/queryKeys';
import {changeCachedRecordings} from '../api/recordings/cache';
import {
  createTag,
  deleteTag,
  renameTag,
  tagRecordings,
  tagsQuery,
  untagRecording,
} from '../api/tags';
import {toasts} from '../hooks/useToast';
import {selectSignedIn, selectUserId} from '../stores/slices/session';
import {selectTagEdits, tagEditSettled} from '../stores/slices/tagEdits';
import {oneAtATime} from '../utils/archive/oneAtATime';
import {editRecording, editTags} from '../utils/archive/tagEdits';

const RETRY_MS = 5000;
// Sending these again would not help. Anything else waits for another try.
const FINAL_REFUSALS = ['not_found', 'tag_exists', 'invalid', 'too_large'];

const SEND = {
  create: ({tagId, name}) => createTag(tagId, name),
  rename: ({tagId, name}) => renameTag(tagId, name),
  delete: ({tagId}) => deleteTag(tagId),
  add: ({tagId, recordingIds}) => tagRecordings(tagId, recordingIds),
  remove: ({tagId, recordingIds: [id]}) => untagRecording(tagId, id),
};

/** Sends the queued tag edits, in order, whenever the server can be reached. */
export function syncTagEdits({store, queryClient}) {
  let retryTimer = null;
  let stopped = false;

  const nextEdit = () =>
    !stopped &&
    !retryTimer &&
    onlineManager.isOnline() &&
    selectSignedIn(store.getState()) &&
    selectTagEdits(store.getState())[0];

  // The cache takes over from the queue, so nothing flickers until the refetch.
  function moveIntoCache(edit) {
    queryClient.setQueryData(
      tagsQuery.queryKey,
      tags => tags && editTags(tags, edit),
    );
    changeCachedRecordings(queryClient, row => editRecording(row, edit));
  }

  async function send(edit) {
    const userId = selectUserId(store.getState());
    try {
      const answer = await SEND[edit.type](edit);
      const {id: tagId, name} =
        edit.type === 'create' ? answer : {...edit, id: edit.tagId};
      if (userId === selectUserId(store.getState())) {
        moveIntoCache({...edit, tagId, name});
      }
      store.dispatch(tagEditSettled({editId: edit.editId, serverId: tagId}));
    } catch (error) {
      if (!FINAL_REFUSALS.includes(error.code)) {
        retryTimer = stopped ? null : setTimeout(resume, RETRY_MS);
        return;
      }
      store.dispatch(tagEditSettled({editId: edit.editId}));
      if (error.code !== 'not_found') {
        toasts.showError(new Error(`A tag edit was undone. ${error.message}`));
      }
    }
  }

  const drain = oneAtATime(async () => {
    if (!nextEdit()) {
      return;
    }
    while (nextEdit()) {
      await send(nextEdit());
    }
    if (selectTagEdits(store.getState()).length === 0) {
      queryClient.invalidateQueries({queryKey: queryKeys.tags});
      queryClient.invalidateQueries({queryKey: queryKeys.recordings});
    }
  });

  function resume() {
    clearTimeout(retryTimer);
    retryTimer = null;
    drain();
  }

  const stops = [store.subscribe(drain), onlineManager.subscribe(resume)];
  drain();
  return () => {
    stopped = true;
    clearTimeout(retryTimer);
    stops.forEach(stop => stop());
  };
}
