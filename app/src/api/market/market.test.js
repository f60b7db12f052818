import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { DAY_MS, daysBefore } from '#core/market/history.js';
import { client } from '../client';
import { queryClient, restoreMarketCache, SAVED_CHARACTERS } from '../queryClient';
import {
  briefingSource,
  cachedQuotes,
  loadFundamentals,
  loadHistory,
  loadNews,
  loadQuotes,
  loadRates,
  prefetchBriefing,
  refreshQuotes,
  searchQuery,
} from '.';
import { MAX_QUOTES } from './quoteCache';

const stock = (symbol) => ({ type: 'stock', symbol });
const quoteOf = (symbol, price, rest) => ({ ...stock(symbol), price, currency: 'USD', ...rest });
const [A, GONE, B] = ['A', 'GONE', 'B'].map(stock);
const force = { force: true };
const historyOf = (symbol, days) => ({
  ...stock(symbol),
  closes: Array.from({ length: days }, (_, at) => [daysBefore(Date.now(), days - 1 - at), 123.45]),
  splits: symbol === 'S0' ? [[daysBefore(Date.now(), 900), 2, 1]] : [],
  dividends: [],
});

let requests;
function serve(answer) {
  requests = [];
  client.defaults.adapter = async (config) => {
    requests.push(config.params);
    return { status: 200, data: answer(config), config };
  };
}
const goDown = () =>
  serve(() => {
    throw new Error('Network Error');
  });
const forEach =
  (recordOf) =>
  ({ params }) =>
    params.symbols.split(',').map(recordOf);
const echo = forEach((symbol) => quoteOf(symbol, 1));

afterEach(() => {
  queryClient.clear();
  jest.restoreAllMocks();
});

test('a short reply is matched by symbol, and askers share one request', async () => {
  serve(() => [quoteOf('B', 2), quoteOf('A', 1)]);
  const [quotes] = await Promise.all([loadQuotes([A, GONE, B]), loadQuotes([A, GONE, B])]);
  await loadQuotes([A, GONE]);
  expect(quotes).toEqual([quoteOf('A', 1), quoteOf('B', 2)]);
  expect(requests).toEqual([{ symbols: 'A,GONE,B', type: 'stock' }]);
});

test('a quote that cannot be refreshed keeps its price and is marked stale', async () => {
  serve(echo);
  await loadQuotes([A, B]);
  serve(() => []);
  await loadQuotes([A], force);
  goDown();
  await loadQuotes([B, GONE], force);
  const stale = { stale: true };
  expect(cachedQuotes([A, B, GONE])).toEqual([quoteOf('A', 1, stale), quoteOf('B', 1, stale)]);
});

test('a stale quote is asked for again, unless the caller says what is recent enough', async () => {
  serve(() => [quoteOf('A', 1, { stale: true })]);
  for (const options of [{}, {}, { maxAgeMs: 60_000 }]) await loadQuotes([A], options);
  expect(requests).toHaveLength(2);
});

test('nothing from the sample feed stands in for real data', async () => {
  serve(() => [quoteOf('A', 100)]);
  await loadQuotes([A]);
  const sampleReplies = {
    '/quotes': ['A', 'B'].map((symbol) => quoteOf(symbol, 7, { sample: true })),
    '/rates': [{ from: 'USD', to: 'EUR', rate: 3 }],
    '/news': [{ symbol: 'A', headline: 'Invented' }],
    '/history': [historyOf('A', 1)],
  };
  serve(({ url }) => sampleReplies[url]);
  await loadQuotes([A, B], force);
  await Promise.all([loadRates(['USD'], 'EUR'), loadNews(A), loadHistory([A])]);

  serve(() => [quoteOf('C', 5)]);
  await loadQuotes([stock('C')]);
  goDown();
  expect(await loadQuotes([A, B], force)).toEqual([quoteOf('A', 100, { stale: true })]);
  expect(await loadRates(['USD'], 'EUR')).toEqual([]);
  expect(await loadNews(A)).toEqual([]);
  expect(await loadHistory([A])).toEqual([]);
});

test('an old rate serves while offline, but not once the server has none', async () => {
  const rate = { from: 'GBP', to: 'EUR', rate: 1.2 };
  serve(() => [rate]);
  await loadRates(['GBP'], 'EUR');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * DAY_MS);
  goDown();
  expect(await loadRates(['GBP'], 'EUR')).toEqual([rate]);
  serve(() => []);
  expect(await loadRates(['GBP'], 'EUR')).toEqual([]);
});

test("a briefing's details take one request of each kind, and late ones are left out", async () => {
  serve(forEach((symbol) => historyOf(symbol, 2)));
  await prefetchBriefing([A, B]);
  expect(requests.filter(({ type }) => type === 'stock').map(({ symbols }) => symbols)).toEqual([
    'A,B',
    'A,B',
    'A,B',
  ]);

  client.defaults.adapter = (config) =>
    new Promise(
      (resolve) => config.params.waitMs && resolve({ status: 200, data: [stock('READY')], config }),
    );
  const source = briefingSource(Promise.resolve());
  expect(await source.history([A, GONE])).toEqual([historyOf('A', 2)]);
  expect(await Promise.all([GONE, stock('READY')].map(source.news))).toEqual([
    [],
    [stock('READY')],
  ]);
});

test('periods within one span share a request, and each gets its own closes', async () => {
  serve(() => [historyOf('A', 100)]);
  const lengthSince = async (days) =>
    (await loadHistory([A], { from: daysBefore(Date.now(), days) }))[0].closes.length;
  expect([await lengthSince(7), await lengthSince(30), requests.length]).toEqual([8, 31, 1]);
});

test('fundamentals that cannot be refreshed for days are unknown', async () => {
  serve(() => [{ symbol: 'A', peRatio: 20 }]);
  expect((await loadFundamentals(A)).peRatio).toBe(20);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * DAY_MS);
  goDown();
  expect(await loadFundamentals(A)).toBeNull();
});

test.each(['<html>Sign in</html>', { portal: true }])('%j is no answer', async (page) => {
  serve(() => page);
  const connection = /Check your connection/;
  expect((await refreshQuotes([A])).error.message).toMatch(connection);
  await expect(queryClient.fetchQuery(searchQuery('stock', 'a'))).rejects.toThrow(connection);
  expect(await loadRates(['USD'], 'EUR')).toEqual([]);
});

test('requests keep to the server’s limit, and what is saved is bounded', async () => {
  const stopSaving = await restoreMarketCache();
  const many = Array.from({ length: MAX_QUOTES + 150 }, (_, index) => stock(`S${index}`));
  serve(echo);
  await loadQuotes(many);
  expect(Math.max(...requests.map(({ symbols }) => symbols.split(',').length))).toBe(100);
  serve(forEach((symbol) => ({ symbol, headline: 'long '.repeat(400) })));
  await Promise.all(many.slice(0, 230).map(loadNews));
  const { closes } = historyOf('', 1000);
  serve(forEach((symbol) => ({ ...historyOf(symbol, 0), closes })));
  for (const items of [many.slice(0, 1), many.slice(1, 100)]) {
    await loadHistory(items, { from: closes[0][0] });
  }

  await waitFor(
    async () => {
      const [quotes, ...rest] = JSON.parse(await AsyncStorage.getItem('market')).clientState
        .queries;
      expect(Object.keys(quotes.state.data.real)).toHaveLength(MAX_QUOTES);
      const room = SAVED_CHARACTERS.detail + SAVED_CHARACTERS.history;
      expect(JSON.stringify(rest).length / room).toBeCloseTo(0.97, 1);
      expect(rest.flatMap(({ state }) => state.data.splits ?? [])).toHaveLength(1);
    },
    { timeout: 10_000 },
  );
  stopSaving();
});
