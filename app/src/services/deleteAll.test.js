import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { disk } from '../../testing/fakeBriefingFiles.js';
import { client } from '../api/client.js';
import { loadHistory, loadNews, loadQuotes, loadRates } from '../api/market';
import { queryClient, restoreMarketCache } from '../api/queryClient.js';
import { briefingAccepted } from '../store/briefingsSlice.js';
import { setDevice } from '../store/deviceSlice.js';
import { setOwnMusic } from '../store/ownMusicSlice.js';
import { persist } from '../store/persistence.js';
import { createAppStore, FORMATS, restoreStore, store } from '../store/store.js';
import { deleteAllData } from './deleteAll.js';
import { createPortfolio, setPreferences } from './library/edits';
import { eraseClipFiles } from './platform/clipFiles';
import { eraseExports } from './platform/shareFile';
import { playPreview } from './previews/preview.js';
import { identity } from './sync/identity.js';
import { syncer } from './sync/syncer.js';
import { showSnapshot } from './widgets/homeScreen';

jest.mock('expo-audio', () => require('../../testing/fakeExpoAudio.js'));
jest.mock('./briefing/files', () => require('../../testing/fakeBriefingFiles.js'));
jest.mock('./platform/clipFiles', () => ({ eraseClipFiles: jest.fn() }));
jest.mock('./platform/shareFile', () => ({ eraseExports: jest.fn() }));
jest.mock('./widgets/homeScreen', () => ({ showSnapshot: jest.fn() }));

const APPLE = { type: 'stock', symbol: 'AAPL' };
const expiresAt = '2999-01-01T00:00:00.000Z';
const REPLIES = {
  put: { status: 200, data: { etag: '"1"', updatedAt: expiresAt } },
  get: { status: 304 },
  post: { status: 201, data: { code: 'ABCD2345', url: '', token: 'withdraw', expiresAt } },
  delete: { status: 204 },
};

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeAll(() => {
  jest.useFakeTimers();
  return Promise.all([restoreStore(), restoreMarketCache()]);
});

test('offline, a phone keeps only its list of deletes, through a restart, and sends them later', async () => {
  const server = { online: true, deleted: [] };
  client.defaults.adapter = async (config) => {
    if (!server.online) throw new Error('Network Error');
    if (config.method === 'delete') server.deleted.push(config.url);
    return { ...REPLIES[config.method], config };
  };
  store.dispatch(setDevice({ onboarded: true }));
  store.dispatch(setPreferences({ cohostIds: ['emma', 'theo'] }));
  store.dispatch(setOwnMusic({ name: 'Our song' }));
  const items = [{ ...APPLE, quantity: '777' }];
  await syncer.share(store.dispatch(createPortfolio({ name: 'Nest egg', items })));
  await syncer.turnOn();
  const { syncId, syncSecret } = await identity.read();
  store.dispatch(briefingAccepted({ id: 'cancelled', serverId: 'voiced' }));
  disk.files.set('left-behind.mp3', 'audio');
  await AsyncStorage.setItem('sandbox-purchase', 'emma');
  await AsyncStorage.setItem('store/memory', 'AAPL');
  const onEnd = jest.fn();
  playPreview({ uri: 'preview.mp3' }, { onEnd });

  server.online = false;
  await deleteAllData();
  await syncer.cycle();
  const { sync } = store.getState();
  const fresh = createAppStore().getState();
  expect(store.getState()).toEqual({ ...fresh, sync });
  expect(sync.deleteFailure).toMatch(/cannot be reached/);
  for (const gone of ['Nest egg', 'AAPL', 'emma', 'Our song', syncSecret]) {
    expect(await stored()).not.toContain(gone);
  }
  expect(await SecureStore.getItemAsync('identity')).toBeNull();
  expect(disk.files.size).toBe(0);
  for (const step of [onEnd, eraseExports, eraseClipFiles]) expect(step).toHaveBeenCalled();
  expect(JSON.stringify(showSnapshot.mock.lastCall[0])).not.toMatch(/Nest egg|AAPL/);
  const restarted = createAppStore();
  await persist(restarted, FORMATS).restore();
  expect(restarted.getState().sync).toEqual(sync);

  server.online = true;
  await syncer.cycle();
  expect(server.deleted).toEqual(['/briefing/voiced', '/share/ABCD2345', `/sync/${syncId}`]);
  expect(store.getState()).toEqual(fresh);
});

test('refreshes in flight, and those that would follow them, write nothing afterwards', async () => {
  client.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      const data = [{ ...APPLE, from: 'CHF', closes: [] }];
      setTimeout(resolve, 3000, { status: 200, data, config });
      config.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  loadQuotes([APPLE]);
  loadNews(APPLE);
  await jest.advanceTimersByTimeAsync(6000);
  expect(await stored()).toContain('AAPL');

  loadQuotes([APPLE], { force: true }).then(() => loadHistory([APPLE]));
  loadRates(['CHF'], 'USD');
  await jest.advanceTimersByTimeAsync(2500);
  await deleteAllData();
  AsyncStorage.setItem.mockClear();
  expect(await stored()).not.toMatch(/AAPL|CHF/);
  await jest.advanceTimersByTimeAsync(10_000);
  const cached = queryClient.getQueriesData({}).map(([, data]) => data);
  expect(JSON.stringify([AsyncStorage.setItem.mock.calls, cached])).not.toMatch(/AAPL|CHF/);
});
