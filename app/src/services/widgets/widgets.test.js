import { waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { client } from '../../api/client.js';
import { refreshQuotes } from '../../api/market';
import { setDevice } from '../../store/deviceSlice.js';
import { createPortfolio } from '../library/edits';
import { store } from '../../store/store.js';
import { startWidgets } from './widgets.js';

// Both phones at once. Only the native modules are stand-ins: the Android library builds its own tree.
jest.mock('./homeScreen', () => {
  const ios = jest.requireActual('./homeScreen.ios.js');
  const android = jest.requireActual('./homeScreen.android.js');
  const showSnapshot = (snapshot) =>
    Promise.all([ios, android].map((os) => os.showSnapshot(snapshot)));
  return { ...android, showSnapshot };
});
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: async () => [{ widgetId: 1 }], drawWidgetById: jest.fn() },
}));
jest.mock('@bacons/apple-targets', () => {
  global.expo.modules.ExtensionStorage = { setString: jest.fn(), reloadWidget: jest.fn() };
  return jest.requireActual('@bacons/apple-targets');
});
jest.mock('expo-background-fetch', () => ({
  BackgroundFetchResult: { NoData: 1, NewData: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
const { scheduleWidgetRefresh } = require('./register.js');

const SYMBOLS = ['AAPL', 'MSFT', 'NVDA', 'AMD', 'JPM', 'XOM', 'SEVENTH'];
const items = SYMBOLS.map((symbol) => ({ type: 'stock', symbol, quantity: '777', avgCost: '555' }));
const portfolioId = store.dispatch(createPortfolio({ name: 'Tech', items }));

const market = { first: 0, calls: 0 };
client.defaults.adapter = async (config) => {
  market.calls += 1;
  const data = config.params.symbols.split(',').map((symbol, place) => ({
    ...{ symbol, type: 'stock', currency: 'USD', asOf: new Date().toISOString() },
    ...{ prevClose: 100, price: market.first + place },
  }));
  return { status: 200, data, config };
};

const textsIn = ({ props, children = [] }) => [props.text ?? [], ...children.map(textsIn)].flat();
const drawn = (name) =>
  AndroidWidget.drawWidgetById.mock.calls.findLast((call) => call[1] === name)[0].light;
const rowsOf = (name) => textsIn(drawn(name)).slice(1, -1).join(' ');

test('check 11: after a refresh, the medium widget shows 6 tickers with the new change', async () => {
  const stop = startWidgets(store);
  market.first = 101;
  await refreshQuotes(items, { force: true });
  await waitFor(() => expect(rowsOf('MediumTickers')).toMatch(/^AAPL \+1.00% \$101.00/));

  market.first = 98;
  await refreshQuotes(items, { force: true });
  const firstThree = 'AAPL −2.00% $98.00 MSFT −1.00% $99.00 NVDA 0.00% $100.00';
  const all = `${firstThree} AMD +1.00% $101.00 JPM +2.00% $102.00 XOM +3.00% $103.00`;
  await waitFor(() => expect(rowsOf('MediumTickers')).toBe(all));
  expect(rowsOf('SmallTickers')).toBe(firstThree);
  const uri = `portfoliopodcast://portfolio/${portfolioId}`;
  expect(drawn('MediumTickers').props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri },
  });

  const { setString, reloadWidget } = global.expo.modules.ExtensionStorage;
  const [key, text, group] = setString.mock.lastCall;
  expect([key, group]).toEqual(['snapshot', 'group.app.portfoliopodcast']);
  const { rows } = JSON.parse(text).medium;
  expect(rows.map((row) => `${row.symbol} ${row.change} ${row.price}`).join(' ')).toBe(all);
  expect(reloadWidget).toHaveBeenCalledTimes(setString.mock.calls.length);

  const other = store.dispatch(createPortfolio({ name: 'Banks', items: [items[4]] }));
  store.dispatch(setDevice({ widgetPortfolioId: other }));
  await waitFor(() => expect(rowsOf('MediumTickers')).toBe('JPM +2.00% $102.00'));
  store.dispatch(setDevice({ widgetPortfolioId: 'deleted since' }));
  await waitFor(() => expect(rowsOf('MediumTickers')).toBe(all));
  stop();
});

test('the background task fetches at most every 30 minutes, and a new widget draws the result', async () => {
  await scheduleWidgetRefresh();
  const [name, task] = defineTask.mock.lastCall;
  expect(registerTaskAsync.mock.lastCall).toMatchObject([name, { minimumInterval: 1800 }]);
  const start = Date.now();
  const callsAt = async (minutes) => {
    jest.spyOn(Date, 'now').mockReturnValue(start + minutes * 60_000);
    Object.assign(market, { first: 110 + minutes, calls: 0 });
    await task();
    return market.calls;
  };
  expect([await callsAt(0), await callsAt(29), await callsAt(30)]).toEqual([1, 0, 1]);
  await waitFor(() => expect(rowsOf('SmallTickers')).toMatch(/^AAPL \+40.00%/));

  AndroidWidget.drawWidgetById.mockClear();
  await headless.mock.lastCall[1]()({ widgetAction: 'WIDGET_ADDED', widgetName: 'SmallTickers' });
  expect(rowsOf('SmallTickers')).toMatch(/^AAPL \+40.00% .* NVDA \+42.00% \$142.00$/);
});
