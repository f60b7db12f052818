import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { client } from './client';
import { cachedQuotes, loadNews, loadQuotes, loadRates } from './market';
import { queryClient, restoreMarketCache } from './queryClient';
import { MAX_QUOTES } from './quoteBook';

const DAY_MS = 86_400_000;
const stock = (symbol) => ({ type: 'stock', symbol });
const quoteOf = (symbol, price, rest) => ({ ...stock(symbol), price, currency: 'USD', ...rest });
const [A, GONE, B] = ['A', 'GONE', 'B'].map(stock);
const force = { force: true };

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
const echo = ({ params }) => params.symbols.split(',').map((symbol) => quoteOf(symbol, 1));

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

test('nothing from the sample feed stands in for real data', async () => {
  serve(() => [quoteOf('A', 100)]);
  await loadQuotes([A]);
  const sampleReplies = {
    '/quotes': ['A', 'B'].map((symbol) => quoteOf(symbol, 7, { sample: true })),
    '/rates': [{ from: 'USD', to: 'EUR', rate: 3 }],
    '/news': [{ headline: 'Invented' }],
  };
  serve(({ url }) => sampleReplies[url]);
  await loadQuotes([A, B], force);
  await Promise.all([loadRates(['USD'], 'EUR'), loadNews(A)]);

  serve(() => [quoteOf('C', 5)]);
  await loadQuotes([stock('C')]);
  goDown();
  expect(await loadQuotes([A, B], force)).toEqual([quoteOf('A', 100, { stale: true })]);
  expect(await loadRates(['USD'], 'EUR')).toEqual([]);
  expect(await loadNews(A)).toEqual([]);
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

test('requests keep to the server’s limit, and what is saved is bounded', async () => {
  const stopSaving = await restoreMarketCache();
  const many = Array.from({ length: MAX_QUOTES + 150 }, (_, index) => stock(`S${index}`));
  serve(echo);
  await loadQuotes(many);
  expect(Math.max(...requests.map(({ symbols }) => symbols.split(',').length))).toBe(100);
  serve(() => []);
  await Promise.all(many.slice(0, 230).map(loadNews));

  await waitFor(
    async () => {
      const [book, ...details] = JSON.parse(await AsyncStorage.getItem('market')).clientState
        .queries;
      expect(Object.keys(book.state.data.real)).toHaveLength(MAX_QUOTES);
      expect(details).toHaveLength(200);
    },
    { timeout: 10_000 },
  );
  stopSaving();
});
