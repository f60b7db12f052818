import { createSlice } from '@reduxjs/toolkit';
import { INITIAL_SYNC_STATE, SYNC_STATE_FORMAT } from '#core/sync/state.js';

const slice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATE,
  reducers: { syncChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export default slice.reducer;
export const { syncChanged } = slice.actions;
export const format = SYNC_STATE_FORMAT;
export const selectSync = (state) => state.sync;
