import {
  isWidgetRefreshDue,
  widgetItems,
  widgetPortfolio,
  widgetSnapshot,
} from '#core/widget/snapshot.js';
import { scheme } from '../../../config/widgets.json';
import { cachedQuotes, loadQuotes, onQuotesRefreshed } from '../../api/market';
import { setDevice } from '../../store/deviceSlice.js';
import { selectHoldings, selectPortfolios } from '../../store/librarySlice.js';
import { onChange } from '../../store/listeners.js';
import { locale, timeZone } from '../../utils/locale.js';
import { showSnapshot } from './homeScreen';

export const selectWidgetPortfolio = (state) =>
  widgetPortfolio(selectPortfolios(state), state.device.widgetPortfolioId);

const itemsIn = (state) => widgetItems(selectHoldings(state, selectWidgetPortfolio(state)?.id));

export function snapshotOf(state) {
  const holdings = itemsIn(state);
  const portfolio = selectWidgetPortfolio(state);
  const quotes = cachedQuotes(holdings);
  return widgetSnapshot({ portfolio, holdings, quotes, scheme, locale, timeZone, now: Date.now() });
}

/** Redraws the widgets whenever a refresh of quotes or an edit changes what they show. */
export function startWidgets(store) {
  let shown;
  function redraw() {
    const snapshot = snapshotOf(store.getState());
    const text = JSON.stringify(snapshot);
    if (text === shown) return;
    shown = text;
    showSnapshot(snapshot).catch(() => (shown = undefined));
  }
  const stops = [
    onQuotesRefreshed(redraw),
    store.dispatch(onChange((state) => state.library, redraw)),
    store.dispatch(onChange((state) => state.device, redraw)),
  ];
  redraw();
  return () => stops.forEach((stop) => stop());
}

/** The system may wake the app more often than it was asked to. True if quotes were fetched. */
export async function refreshWidgetsIfDue(store) {
  const state = store.getState();
  const items = itemsIn(state);
  if (items.length === 0 || !isWidgetRefreshDue(state.device.widgetRefreshedAt, Date.now())) {
    return false;
  }
  store.dispatch(setDevice({ widgetRefreshedAt: Date.now() }));
  await loadQuotes(items, { force: true });
  await showSnapshot(snapshotOf(store.getState()));
  return true;
}
