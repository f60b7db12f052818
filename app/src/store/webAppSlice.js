import { createSlice } from '@reduxjs/toolkit';

/**
 * The browser app's own state. A native build leaves it as it is.
 * - `offlineStart`: 'unavailable' (the browser allows no service worker), 'pending' or 'ready'.
 * - `install`: 'manual' (from the browser's menu), 'prompt' (the app may ask) or 'installed'.
 */
const slice = createSlice({
  name: 'webApp',
  initialState: { offlineStart: null, install: null, updateReady: false },
  reducers: { webAppChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export default slice.reducer;
export const { webAppChanged } = slice.actions;
export const selectWebApp = (state) => state.webApp;
