import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import briefings, { format as briefingsFormat } from './briefingsSlice.js';
import device, { format as deviceFormat } from './deviceSlice.js';
import entitlement, { format as entitlementFormat } from './entitlementSlice.js';
import library, { format as libraryFormat } from './librarySlice.js';
import ownMusic, { format as ownMusicFormat } from './ownMusicSlice.js';
import { persist, withPersistence } from './persistence.js';
import player from './playerSlice.js';
import radio from './radioSlice.js';
import saves from './savesSlice.js';
import sync, { format as syncFormat } from './syncSlice.js';

export const FORMATS = {
  library: libraryFormat,
  device: deviceFormat,
  ownMusic: ownMusicFormat,
  sync: syncFormat,
  briefings: briefingsFormat,
  entitlement: entitlementFormat,
};

const reducer = withPersistence(
  combineReducers({
    library,
    device,
    ownMusic,
    sync,
    saves,
    briefings,
    entitlement,
    player,
    radio,
  }),
);

export const createAppStore = () =>
  configureStore({
    reducer,
    // Both checks walk the whole library on every playback tick.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(
        createListenerMiddleware().middleware,
      ),
  });

export const store = createAppStore();
export const persistence = persist(store, FORMATS);
export const restoreStore = persistence.restore;
