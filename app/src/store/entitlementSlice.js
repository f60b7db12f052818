import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { NO_ENTITLEMENT } from '#core/entitlement.js';

export const format = {
  version: 1,
  schema: z.object({
    radioMode: z.boolean(),
    expiresAt: z.string().nullable(),
    checkedAt: z.string().nullable(),
  }),
};

/** The last entitlement that could be verified. */
const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: { entitlementVerified: (_state, { payload }) => payload },
});

export const { entitlementVerified } = entitlementSlice.actions;
export const selectEntitlement = (state) => state.entitlement;
export default entitlementSlice.reducer;
