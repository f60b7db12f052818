import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { typeSchema } from '#core/instruments.js';

const sharedItemSchema = z.object({
  type: typeSchema,
  symbol: z.string(),
  displayName: z.string().nullish(),
});

/** Transcripts are files beside the audio, since AsyncStorage on Android holds only 6 MB. */
const briefingSchema = z.object({
  id: z.string(),
  portfolioId: z.string().nullable().describe("Null for a shared portfolio's briefing"),
  shared: z
    .object({ code: z.string(), name: z.string(), items: z.array(sharedItemSchema) })
    .nullable(),
  title: z.string(),
  cohostIds: z.array(z.string()),
  length: z.string(),
  status: z.enum(['generating', 'ready', 'failed']),
  error: z.string().nullable(),
  createdAt: z.string(),
  quotesAsOf: z.string().nullable(),
  serverId: z.string().nullable().describe('Set while the server holds a copy'),
  kept: z.boolean().describe('The MP3 is on this device'),
  durationMs: z.number().nullable(),
  positionMs: z.number(),
});

export const format = {
  version: 1,
  schema: z.object({ list: z.array(briefingSchema), lastCuedId: z.string().nullable() }),
};

/** `list` is oldest first. */
const briefingsSlice = createSlice({
  name: 'briefings',
  initialState: { list: [], lastCuedId: null },
  reducers: {
    briefingAdded(state, { payload }) {
      state.list.push(payload);
    },
    briefingChanged(state, { payload }) {
      const briefing = state.list.find(({ id }) => id === payload.id);
      if (briefing) Object.assign(briefing, payload);
    },
    briefingsDropped(state, { payload: ids }) {
      state.list = state.list.filter(({ id }) => !ids.includes(id));
    },
    briefingCued(state, { payload: id }) {
      state.lastCuedId = id;
    },
  },
});

export const { briefingAdded, briefingChanged, briefingsDropped, briefingCued } =
  briefingsSlice.actions;

export const selectBriefings = (state) => state.briefings.list;

export const selectBriefing = (state, id) =>
  selectBriefings(state).find((briefing) => briefing.id === id);

export const selectCurrentBriefing = (state) => selectBriefing(state, state.player.currentId);

const latestWhere = (matches) => (state, portfolioId) =>
  selectBriefings(state).findLast((each) => each.portfolioId === portfolioId && matches(each));

export const selectNewestBriefing = latestWhere(() => true);
export const selectKeptBriefing = latestWhere(({ kept }) => kept);
export const selectPlayableBriefing = latestWhere(({ status }) => status === 'ready');

/** An ISO time, or null when the portfolio has nothing to play. */
export const selectLastBriefingAt = (state, portfolioId) =>
  selectPlayableBriefing(state, portfolioId)?.createdAt ?? null;

export default briefingsSlice.reducer;
