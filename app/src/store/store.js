import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { format as briefingsFormat } from './briefingsFormat.js';
import briefings from './briefingsSlice.js';
import contents from './contentsSlice.js';
import device, { format as deviceFormat } from './deviceSlice.js';
import entitlement, { format as entitlementFormat } from './entitlementSlice.js';
import library, { format as libraryFormat } from './librarySlice.js';
import memory, { format as memoryFormat } from './memorySlice.js';
import ownMusic, { format as ownMusicFormat } from './ownMusicSlice.js';
import { persist, withPersistence } from './persistence.js';
import player from './playerSlice.js';
import radio from './radioSlice.js';
import saves from './savesSlice.js';
import sync, { format as syncFormat } from './syncSlice.js';
import webApp from './webAppSlice.js';

export const FORMATS = {
  library: libraryFormat,
  device: deviceFormat,
  ownMusic: ownMusicFormat,
  sync: syncFormat,
  briefings: briefingsFormat,
  memory: memoryFormat,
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
    contents,
    memory,
    entitlement,
    player,
    radio,
    webApp,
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

export const select = (selector, ...details) => selector(store.getState(), ...details);
