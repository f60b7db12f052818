import { createSlice } from '@reduxjs/toolkit';
import { briefingsDropped } from './briefingsSlice';

/**
 * What a briefing holds beside its audio, and how its job is going. `segments` are as
 * `GET /briefing/{id}` gives them. It is `queued` while the server is full, `reconnecting` while
 * the server cannot be reached, and `unsaved` when it is whole but would not fit on the device.
 * `notice` is a sentence about its music, for the player to show.
 */
const NO_CONTENT = Object.freeze({
  segments: [],
  quotes: [],
  streamUrl: null,
  scriptDone: true,
  queued: false,
  reconnecting: false,
  unsaved: false,
  notice: null,
});

const sameSegment = (a, b) => a?.text === b.text && a.startMs === b.startMs && a.endMs === b.endMs;

const contentsSlice = createSlice({
  name: 'contents',
  initialState: {},
  reducers: {
    contentChanged(contents, { payload: { id, segments, ...rest } }) {
      contents[id] ??= { ...NO_CONTENT, segments: [] };
      const content = Object.assign(contents[id], rest);
      if (!segments) return;
      // Unchanged segments keep their identity, so that their lines are not drawn again.
      segments.forEach((segment, index) => {
        if (!sameSegment(content.segments[index], segment)) content.segments[index] = segment;
      });
      content.segments.splice(segments.length);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(briefingsDropped, (contents, { payload: ids }) => {
      for (const id of ids) delete contents[id];
    }),
});

export const { contentChanged } = contentsSlice.actions;

export const selectContent = (state, id) => state.contents[id] ?? NO_CONTENT;
export const selectCurrentContent = (state) => selectContent(state, state.player.currentId);
export const selectSegments = (state) => selectCurrentContent(state).segments;
export const selectReconnecting = (state) => selectCurrentContent(state).reconnecting;

export default contentsSlice.reducer;
