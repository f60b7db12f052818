import { createSlice } from '@reduxjs/toolkit';
import { briefingCued, briefingsDropped } from './briefingsSlice';

const NO_CONTENT = Object.freeze({
  segments: [],
  quotes: [],

  streamUrl: null,
  scriptDone: true,
  queued: false,
  reconnecting: false,
  unsaved: false,
});

const sameSegment = (a, b) => a?.text === b.text && a.startMs === b.startMs && a.endMs === b.endMs;

/**
 * `sound` is 'paused', 'waiting' (for audio that the listener wants), 'playing' or 'ended'.
 * `streamingId` is the briefing whose stream the player is reading. The playhead changes several
 * times a second, so it lives outside the store, in services/playback/playhead.js.
 */
const playerSlice = createSlice({
  name: 'player',
  initialState: { currentId: null, sound: 'paused', streamingId: null, contents: {} },
  reducers: {
    playerChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    contentChanged(state, { payload: { id, segments, ...rest } }) {
      state.contents[id] ??= { ...NO_CONTENT, segments: [] };
      const content = Object.assign(state.contents[id], rest);
      if (!segments) return;
      // Unchanged segments keep their identity, so that their lines are not drawn again.
      segments.forEach((segment, index) => {
        if (!sameSegment(content.segments[index], segment)) content.segments[index] = segment;
      });
      content.segments.splice(segments.length);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(briefingCued, (state, { payload: id }) => {
        state.currentId = id;
      })
      .addCase(briefingsDropped, (state, { payload: ids }) => {
        if (ids.includes(state.currentId)) state.currentId = null;
        for (const id of ids) delete state.contents[id];
      }),
});

export const { playerChanged, contentChanged } = playerSlice.actions;

export const selectSound = (state) => state.player.sound;
export const selectWantsSound = (state) => ['waiting', 'playing'].includes(selectSound(state));
export const selectContent = (state, id) => state.player.contents[id] ?? NO_CONTENT;
export const selectCurrentContent = (state) => selectContent(state, state.player.currentId);
export const selectSegments = (state) => selectCurrentContent(state).segments;

export default playerSlice.reducer;
