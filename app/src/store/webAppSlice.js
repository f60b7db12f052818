import { createSlice } from '@reduxjs/toolkit';
import { selectWantsSound } from './playerSlice';
import { selectRadioIsOn } from './radioSlice';
import { selectSaveProblem } from './savesSlice';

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

/** Whether a reload would neither cut the sound nor lose a change that could not be saved. */
export const selectCanReload = (state) =>
  !selectWantsSound(state) && !selectRadioIsOn(state) && selectSaveProblem(state) !== 'unsaved';
