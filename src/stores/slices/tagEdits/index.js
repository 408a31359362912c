import {createSlice, nanoid} from '@reduxjs/toolkit';
import {enqueue} from '../../../utils/archive/tagEdits';

const slice = createSlice({
  name: 'tagEdits',
  initialState: {
    queue: [],
    // The server's id for each tag made here that turned out to exist already.
    serverIds: {},
  },
  reducers: {
    tagEditQueued: {
      prepare: edit => ({payload: {...edit, editId: nanoid()}}),
      reducer(state, {payload: edit}) {
        state.queue = enqueue(state.queue, edit);
      },
    },
    tagEditSettled(state, {payload: {editId, serverId}}) {
      const edit = state.queue.find(queued => queued.editId === editId);
      state.queue = state.queue.filter(queued => queued !== edit);
      if (edit && serverId && serverId !== edit.tagId) {
        state.serverIds[edit.tagId] = serverId;
        state.queue
          .filter(({tagId}) => tagId === edit.tagId)
          .forEach(later => Object.assign(later, {tagId: serverId}));
      }
    },
  },
});

export const {tagEditQueued, tagEditSettled} = slice.actions;

export const selectTagEdits = state => state.tagEdits.queue;
export const selectTagId = (state, id) => state.tagEdits.serverIds[id] ?? id;

export default slice.reducer;
