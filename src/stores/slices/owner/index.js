import {createReducer} from '@reduxjs/toolkit';
import {sessionStarted} from '../session';

/** The id of the account whose data this device holds. */
export default createReducer(null, builder =>
  builder.addCase(sessionStarted, (_, {payload}) => payload.userId),
);
