import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { disk } from '../../testing/fakeBriefingFiles.js';
import { client } from '../api/client.js';
import { completeOnboarding } from './onboarding';
import { createPortfolio } from './library/edits';
import { createAppStore, persistence, restoreStore, store } from '../store/store.js';
import { eraseExports } from './platform/shareFile';
import { deleteAllData } from './deleteAll.js';
import { identity } from './sync/identity.js';
import { sharePortfolio } from './sync/shares.js';
import { syncer } from './sync/syncer.js';
import { showSnapshot } from './widgets/homeScreen';

jest.mock('expo-audio', () => require('../../testing/fakeExpoAudio.js'));
jest.mock('./briefing/files', () => require('../../testing/fakeBriefingFiles.js'));
jest.mock('./platform/shareFile', () => ({ eraseExports: jest.fn() }));
jest.mock('./widgets/homeScreen', () => ({ showSnapshot: jest.fn() }));

const time = '2025-03-03T12:00:00.000Z';
const REPLIES = {
  put: { status: 200, data: { etag: '"1"', updatedAt: time } },
  get: { status: 304 },
  post: { status: 201, data: { code: 'ABCD2345', url: '', token: 'withdraw', expiresAt: time } },
  delete: { status: 204 },
};

test('offline, a phone keeps only the tokens of its pending deletes, and sends them later', async () => {
  const server = { online: true, deleted: [] };
  client.defaults.adapter = async (config) => {
    if (!server.online) throw new Error('Network Error');
    if (config.method === 'delete') server.deleted.push(config.url);
    return { ...REPLIES[config.method], config };
  };
  await restoreStore();
  await store.dispatch(completeOnboarding(['emma', 'theo']));
  const items = [{ type: 'stock', symbol: 'AAPL', quantity: '777' }];
  await store.dispatch(
    sharePortfolio(store.dispatch(createPortfolio({ name: 'Nest egg', items }))),
  );
  await syncer.turnOn();
  const { syncId, syncSecret } = await identity.read();
  disk.files.set('left-behind.mp3', 'audio');
  await AsyncStorage.setItem('sandbox-purchase', 'emma');

  server.online = false;
  await deleteAllData();
  await persistence.flush();
  const { pendingDeletes } = store.getState().sync;
  const fresh = createAppStore().getState();
  expect(store.getState()).toEqual({ ...fresh, sync: { ...fresh.sync, pendingDeletes } });
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain(syncId);
  for (const gone of ['Nest egg', 'AAPL', 'emma', syncSecret]) expect(stored).not.toContain(gone);
  expect(await SecureStore.getItemAsync('identity')).toBeNull();
  expect(disk.files.size).toBe(0);
  expect(eraseExports).toHaveBeenCalled();
  expect(showSnapshot.mock.lastCall[0]).toMatchObject({
    title: 'Portfolio Podcast',
    medium: { rows: [] },
  });

  server.online = true;
  await syncer.cycle();
  expect(server.deleted).toEqual([`/sync/${syncId}`, '/share/ABCD2345']);
  expect(store.getState()).toEqual(fresh);
});
