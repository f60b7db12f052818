import { createSlice } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { currencyOfRegion } from '#core/money/currencies.js';
import { identity } from '../services/identity.js';
import { setPreferences } from './librarySlice.js';

const schema = z.object({
  onboarded: z.boolean().default(false),
  identity: z.object({ id: z.string(), createdAt: z.string() }).nullable().default(null),
  hideAmounts: z.boolean().default(false),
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

export const completeOnboarding = (cohostIds) => async (dispatch, getState) => {
  const currency =
    getState().library.preferences.currency?.value ?? currencyOfRegion(getLocales()[0].regionCode);
  dispatch(setPreferences({ cohostIds, currency }));
  // Only sync needs the identity, and it asks again, so a locked keychain does not bar the way in.
  const made = await identity.ensure().catch(() => null);
  dispatch(
    setDevice({ onboarded: true, identity: made && { id: made.id, createdAt: made.createdAt } }),
  );
};
