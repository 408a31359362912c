import {createSlice} from '@reduxjs/toolkit';

/** How many of the newest recordings auto-download keeps on the device. */
export const AUTO_DOWNLOAD_COUNT = 100;

const slice = createSlice({
  name: 'downloads',
  initialState: {
    // {[recordingId]: {bytes, automatic}}
    saved: {},
    // Downloads that the user removed, which auto-download leaves alone.
    declined: [],
  },
  reducers: {
    downloadSaved(state, {payload: {id, bytes, automatic}}) {
      const chosen = state.saved[id]?.automatic === false;
      state.saved[id] = {bytes, automatic: automatic && !chosen};
    },
    downloadsRemoved(state, {payload: ids}) {
      ids.forEach(id => delete state.saved[id]);
    },
    downloadDeclined(state, {payload: id}) {
      state.declined = [id, ...state.declined].slice(0, AUTO_DOWNLOAD_COUNT);
    },
  },
});

export const {downloadSaved, downloadsRemoved, downloadDeclined} =
  slice.actions;

export const selectDownloads = state => state.downloads.saved;
export const selectDeclinedDownloads = state => state.downloads.declined;
export const selectDownloaded = (state, id) => id in state.downloads.saved;

export default slice.reducer;
