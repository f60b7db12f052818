import { fakeServer } from './fakeServer';

jest.mock('expo-audio', () => require('./fakeExpoAudio'));
jest.mock('../src/services/briefing/files', () => require('./fakeBriefingFiles'));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///bundled' }) }) },
}));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

/** Lets promises and native events run. No timer fires, as on a locked Android phone. */
export const settle = () => new Promise(setImmediate);

/** Launches the app's listening services. Given an `earlier` rig, it is that phone restarting. */
export async function launchRig({ os = 'ios', earlier } = {}) {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  earlier?.server.hangUp();
  const saved = earlier && (await earlier.storage.multiGet(await earlier.storage.getAllKeys()));
  jest.resetModules();
  require('react-native').Platform.OS = os;
  const storage = require('@react-native-async-storage/async-storage');
  const { disk } = require('./fakeBriefingFiles');
  if (earlier) {
    await storage.multiSet(saved);
    disk.files = earlier.disk.files;
  }
  const server = earlier?.server ?? fakeServer();
  require('../src/api/client').client.defaults.adapter = server.adapter;
  const { store, restoreStore } = require('../src/store/store');
  const { phone } = require('./fakeExpoAudio');
  const library = require('../src/services/library/edits');
  const briefings = require('../src/services/playback/commands');
  await restoreStore();
  require('../src/services/listening').startListening(store);
  await settle();

  async function act(action) {
    await action();
    await settle();
  }

  return {
    ...{ storage, disk, server, store, phone, library, briefings, act },
    native: phone.players[0],
    playback: require('../src/services/playback/playback'),
    position: require('../src/services/playback/playhead').playhead.get,
    status: () => require('../src/store/nowPlaying').selectPlayerStatus(store.getState()),
    current: () => require('../src/store/briefingsSlice').selectCurrentBriefing(store.getState()),
    setDevice: (patch) => store.dispatch(require('../src/store/deviceSlice').setDevice(patch)),
    wait: (ms) => act(() => jest.advanceTimersByTimeAsync(ms)),
    hear: (seconds) => act(() => phone.pass(seconds)),

    addPortfolio(name, symbols = ['AAPL']) {
      const id = store.dispatch(library.createPortfolio({ name }));
      for (const symbol of symbols) {
        const position = { quoteCurrency: 'USD', quantity: '10', avgCost: '100' };
        store.dispatch(
          library.addHolding(id, { type: 'stock', symbol, displayName: symbol, ...position }),
        );
      }
      return id;
    },

    /** Taps Generate, and moves the server's briefing on by `step`. */
    async generate(portfolioId, step) {
      await act(() => briefings.generateBriefing({ portfolioId }));
      const made = server.briefings.at(-1);
      if (step) await act(made[step]);
      return made;
    },
  };
}
