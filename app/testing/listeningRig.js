import { fakeServer } from './fakeServer';

jest.mock('expo-audio', () => require('./fakeExpoAudio'));
jest.mock('expo-asset', () => require('./fakeExpoAsset'));
jest.mock('../src/services/briefing/files', () => require('./fakeBriefingFiles'));

// Each launch loads the app afresh. These hold no state, and are most of the time that it takes.
for (const name of ['zod', 'axios', '@reduxjs/toolkit', '@react-navigation/native']) {
  const library = require(name);
  jest.doMock(name, () => library);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

/** Lets promises and native events run. No timer fires, as on a locked Android phone. */
const settle = () => new Promise(setImmediate);

export const describeOnPhones = (tests) => describe.each(['ios', 'android'])('on %s', tests);

/**
 * Launches the app's listening services, as a release build. Given an `earlier` rig, it is that
 * phone restarting; otherwise it starts with `stored` pairs of key and text, and with `files`.
 */
export async function launchRig({
  earlier,
  os = earlier?.os ?? 'ios',
  stored = [],
  files = [],
} = {}) {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  earlier?.server.hangUp();
  const saved = earlier
    ? await earlier.storage.multiGet(await earlier.storage.getAllKeys())
    : stored;
  jest.resetModules();
  require('react-native').Platform.OS = os;
  const storage = require('@react-native-async-storage/async-storage');
  const { disk } = require('./fakeBriefingFiles');
  await storage.multiSet(saved);
  disk.files = new Map(earlier?.disk.files ?? files);
  const server = earlier?.server ?? fakeServer();
  require('../src/api/client').client.defaults.adapter = server.adapter;
  const { store, restoreStore, select } = require('../src/store/store');
  const { phone } = require('./fakeExpoAudio');
  const library = require('../src/services/library/edits');
  const briefings = require('../src/services/playback/commands');
  phone.set({ offline: server.offline });
  await restoreStore();
  require('../src/services/listening').startListening();
  await settle();
  const [native] = phone.players;

  async function act(action) {
    await action();
    await settle();
  }

  async function eachSecond(seconds, moveClock) {
    for (let second = 0; second < seconds; second += 1) {
      await moveClock();
      await act(() => [server.tick(), phone.pass(1)]);
    }
  }

  const jump = (ms) => jest.setSystemTime(Date.now() + ms);

  return {
    ...{ os, storage, disk, server, store, select, phone, native, library, briefings, act, jump },
    controls: require('../src/services/playback/controls'),
    position: require('../src/services/playback/playhead').playhead.get,
    status: () => select(require('../src/store/nowPlaying').selectPlayerStatus),
    current: () => select(require('../src/store/briefingsSlice').selectCurrentBriefing),
    content: () => select(require('../src/store/contentsSlice').selectCurrentContent),
    setDevice: (patch) => store.dispatch(require('../src/store/deviceSlice').setDevice(patch)),
    prefer: (patch) => act(() => store.dispatch(library.setPreferences(patch))),

    /** Lets time pass with the phone locked, so that no timer fires. */
    hear: (seconds) => eachSecond(seconds, () => jump(1000)),
    /** Lets time pass with the app on screen. */
    wait: (seconds) => eachSecond(seconds, () => jest.advanceTimersByTimeAsync(1000)),

    /** What comes out of the speaker: 'stream', 'file', a bundled sound's name, or null. */
    sounding() {
      if (!native.playing) return null;
      const { uri } = native.source;
      return uri.startsWith('file:///briefings/') ? 'file' : uri.match(/([^/]+)\.\w+$/)[1];
    },

    setOffline: (offline) =>
      act(() => {
        [server, phone].forEach((each) => each.set({ offline }));
        require('@tanstack/react-query').onlineManager.setOnline(!offline);
      }),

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
