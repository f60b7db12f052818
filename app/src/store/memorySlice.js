import { createSlice, original } from '@reduxjs/toolkit';
import { z } from 'zod';
import { readMemory, remember } from '#core/briefing/memory.js';

export const format = { version: 1, schema: z.unknown().transform(readMemory) };

/** What the listener has heard, so that the show does not say it again. */
const memorySlice = createSlice({
  name: 'memory',
  initialState: readMemory(),
  reducers: {
    segmentsHeard: (memory, { payload: { segments, now } }) =>
      remember(original(memory), segments, now),
  },
});

export const { segmentsHeard } = memorySlice.actions;
export const selectMemory = (state) => state.memory;
export default memorySlice.reducer;
