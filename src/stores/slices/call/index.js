import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'call',
  initialState: {current: null, connected: false},
  reducers: {
    callChanged(state, {payload}) {
      state.current = payload;
    },
    connectionChanged(state, {payload}) {
      state.connected = payload;
    },
  },
});

export const {callChanged, connectionChanged} = slice.actions;

/** The running call, or the last one if it has ended. */
export const selectCall = state => state.call.current;
export const selectConnected = state => state.call.connected;
export const selectOnCall = state =>
  (selectCall(state)?.phase ?? 'ended') !== 'ended';

export default slice.reducer;
