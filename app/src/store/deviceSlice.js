import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { RANGES } from '#core/valuation/series.js';

const schema = z.object({
  onboarded: z.boolean().default(false),
  identity: z.object({ id: z.string(), createdAt: z.string() }).nullable().default(null),
  hideAmounts: z.boolean().default(false),
  chartRange: z.enum(RANGES).catch('year'),
  holdingOrder: z.string().default('added'),
  speed: z.number().default(1),
  widgetPortfolioId: z.string().nullable().default(null),
  widgetRefreshedAt: z.number().nullable().default(null),
});

/** What belongs to this device alone, and never syncs. */
const slice = createSlice({
  name: 'device',
  initialState: schema.parse({}),
  reducers: { setDevice: (device, { payload }) => ({ ...device, ...payload }) },
});

export default slice.reducer;
export const { setDevice } = slice.actions;
export const format = { version: 1, schema };
export const selectDevice = (state) => state.device;
