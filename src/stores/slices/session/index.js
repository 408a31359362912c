import {createSlice} from '@reduxjs/toolkit';

const signedOut = {
  restored: true,
  token: null,
  userId: null,
  // Whether the code was entered during this launch.
  justSignedIn: false,
  expired: false,
};

const slice = createSlice({
  name: 'session',
  initialState: {...signedOut, restored: false},
  reducers: {
    sessionStarted: (_, {payload}) => ({...signedOut, ...payload}),
    sessionEnded: (_, {payload}) => ({...signedOut, ...payload}),
    noSessionFound: () => signedOut,
  },
  selectors: {
    selectSession: session => session,
    selectToken: session => session.token,
    selectUserId: session => session.userId,
    selectSignedIn: session => session.token !== null,
  },
});

export const {sessionStarted, sessionEnded, noSessionFound} = slice.actions;
export const {selectSession, selectToken, selectUserId, selectSignedIn} =
  slice.selectors;
export default slice.reducer;
