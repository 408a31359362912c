import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'preferences',
  initialState: {autoDownload: false},
  reducers: {
    preferenceSet: (preferences, {payload}) => ({...preferences, ...payload}),
  },
});

export const {preferenceSet} = slice.actions;
export const selectPreferences = slice.selectSlice;
export default slice.reducer;
