import AsyncStorage from '@react-native-async-storage/async-storage';
import versionOne from '../../testing/samples/storage-version-1.json';
import { createPortfolio } from '../services/library/edits';
import { selectHoldings, selectPortfolios } from './librarySlice.js';
import { persist } from './persistence.js';
import { readText, writeText } from './chunkedStorage.js';
import { selectSaveProblem } from './savesSlice.js';
import { createAppStore, FORMATS } from './store.js';

const KEY = 'store/library';

async function launch() {
  const store = createAppStore();
  const persistence = persist(store, FORMATS);
  await persistence.restore();
  return {
    ...persistence,
    state: store.getState,
    problem: () => selectSaveProblem(store.getState()),
    names: () => selectPortfolios(store.getState()).map(({ name }) => name),
    create(name) {
      store.dispatch(createPortfolio({ name }));
      return persistence.flush();
    },
  };
}

const storedValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);

beforeEach(() => AsyncStorage.clear());

// The sample is what the first release wrote. Never rewrite it: add a file for each version.
test('storage written by version 1 still opens', async () => {
  for (const [key, value] of Object.entries(versionOne)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  const app = await launch();
  expect(app.problem()).toBeUndefined();
  expect(app.names()).toEqual(['Tech 📈']);
  expect(selectHoldings(app.state(), selectPortfolios(app.state())[0].id)).toMatchObject([
    { symbol: 'AAPL', quantity: '10', avgCost: '100.5' },
    { symbol: 'BTCUSDT', quantity: null },
  ]);
  const { claims, ...sync } = versionOne['store/sync'].data;
  expect(app.state().sync).toMatchObject({ ...sync, serverItems: claims });
  for (const name of ['device', 'briefings', 'entitlement']) {
    expect(app.state()[name]).toMatchObject(versionOne[`store/${name}`].data);
  }
});

test.each([
  ['newer', '{"version":3,"data":{"lists":[]}}'],
  ['damaged', '{"version":1,"data":{"portfolios":{"p":{"id":"p"}},"holdings":{}}}'],
  ['damaged', '{"version":1,"da'],
  ['damaged', 'deflate:AAAA'],
])('%s data is reported and never overwritten', async (problem, text) => {
  await AsyncStorage.setItem(KEY, text);
  const app = await launch();
  await app.create('Tech');
  await app.restore();
  expect(app.problem()).toBe(problem);
  expect(await AsyncStorage.getItem(KEY)).toBe(text);
});

test('damaged data can be set aside, whole, so that saving goes on', async () => {
  await AsyncStorage.setItem(KEY, 'half a file');
  const app = await launch();
  await app.create('Tech');
  await app.setAsideDamaged();
  expect(app.problem()).toBeUndefined();
  expect(await storedValues()).toContain('half a file');
  expect((await launch()).names()).toEqual(['Tech']);
});

test('after a read fails for a moment, both the saved data and the new edits are kept', async () => {
  await (await launch()).create('Saved');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  const app = await launch();
  await app.create('New');
  expect(app.problem()).toBe('unread');
  await app.restore();
  expect(app.problem()).toBeUndefined();
  expect((await launch()).names().sort()).toEqual(['New', 'Saved']);
});

test('a failed save is reported, and trying again saves it', async () => {
  const app = await launch();
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  await app.create('Tech');
  expect(app.problem()).toBe('unsaved');
  AsyncStorage.setItem.mockImplementation(setItem);
  await app.restore();
  expect(app.problem()).toBeUndefined();
  expect((await launch()).names()).toEqual(['Tech']);
});

test("text past Android's row limit is split, and a write cut short leaves the old text", async () => {
  const long = `x${'📈'.repeat(700_000)}`;
  await writeText('key', long);
  for (const row of await storedValues()) {
    expect(encodeURIComponent(row).length / 3).toBeLessThan(2_000_000);
  }
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('killed'));
  await expect(writeText('key', 'y'.repeat(900_000))).rejects.toThrow();
  expect((await readText('key')) === long).toBe(true);
  await writeText('key', 'y'.repeat(900_000));
  await writeText('key', 'short');
  expect(await storedValues()).toEqual(['short']);
});

test("text that would fill Android's storage is compressed", async () => {
  const long = JSON.stringify(
    Array.from({ length: 200_000 }, (_, index) => ({ kind: 'buy 📈', index })),
  );
  await writeText('key', long);
  expect((await storedValues()).join('').length).toBeLessThan(long.length / 4);
  expect((await readText('key')) === long).toBe(true);
});
