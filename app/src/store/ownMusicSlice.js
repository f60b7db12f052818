import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { clipsSchema } from '#core/music/clips.js';

const schema = z.object({
  saved: z
    .object({ name: z.string(), waveform: z.array(z.number()), clips: clipsSchema })
    .nullable(),
});

/** The clips cut from the listener's own music, with the intro's waveform. They never sync. */
const slice = createSlice({
  name: 'ownMusic',
  initialState: { saved: null },
  reducers: { setOwnMusic: (_, { payload }) => ({ saved: payload }) },
});

export default slice.reducer;
export const { setOwnMusic } = slice.actions;
export const format = { version: 1, schema };
export const selectOwnMusic = (state) => state.ownMusic.saved;
