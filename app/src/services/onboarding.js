import { getLocales } from 'expo-localization';
import { currencyOfRegion } from '#core/money/currencies.js';
import { setDevice } from '../store/deviceSlice';
import { setPreferences } from './library/edits';
import { identity } from './sync/identity';

export const completeOnboarding = () => async (dispatch, getState) => {
  const currency =
    getState().library.preferences.currency?.value ?? currencyOfRegion(getLocales()[0].regionCode);
  dispatch(setPreferences({ currency }));
  // Only sync needs the identity, and it asks again, so a locked keychain does not bar the way in.
  const made = await identity.ensure().catch(() => null);
  dispatch(
    setDevice({ onboarded: true, identity: made && { id: made.id, createdAt: made.createdAt } }),
  );
};
