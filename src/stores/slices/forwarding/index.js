import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'forwarding',
  initialState: {
    // An entry of CARRIERS, with the user's own codes once they are edited.
    carrier: null,
    // The codes that the two contacts were last given.
    savedCodes: null,
    // What the user last did to the line, until the server has heard of it.
    dialledState: null,
  },
  reducers: {
    carrierChosen(forwarding, {payload}) {
      forwarding.carrier = payload;
    },
    contactsSaved(forwarding, {payload}) {
      forwarding.savedCodes = payload;
    },
    stateDialled(forwarding, {payload}) {
      forwarding.dialledState = payload;
    },
    stateReported(forwarding, {payload}) {
      if (forwarding.dialledState === payload) {
        forwarding.dialledState = null;
      }
    },
  },
});

export const {carrierChosen, contactsSaved, stateDialled, stateReported} =
  slice.actions;
export const selectForwarding = slice.selectSlice;
export default slice.reducer;
