import { createReadStream } from 'node:fs';
import { text as readText } from 'node:stream/consumers';
import { KEEP_UNPRICED, planImport } from '#core/holdings-file/import.js';
import { readTable } from '#core/holdings-file/layout/table.js';
import { currencySchema, instrumentKey, symbolSchema } from '#core/instruments.js';
import { localDate } from '#core/ledger/dates.js';
import { applyPendingSplits } from '#core/ledger/splits.js';
import { LIMITS } from '#core/limits.js';
import { Refusal } from '#core/refusal.js';
import { parseOrRefuse } from '#core/validate.js';
import { historyNeeded } from '#core/valuation/periods.js';
import { valuePortfolio } from '#core/valuation/portfolio.js';
import { printable } from './printable.js';
import { warningsOf } from './report.js';

const warn = (message) => console.error(printable(message));

const historyOf = (market, items, { from }) =>
  market.history(
    items.map(({ symbol }) => symbol),
    { type: items.map(({ type }) => type), from },
  );

/** What the market does not know stays in, unpriced, so that the total owns up to it. */
async function readPlan(file, market, { now, costMethod }) {
  // A byte-order mark and one byte past the limit are enough to refuse a file of any size.
  const text = await readText(createReadStream(file, { end: LIMITS.holdingsFileBytes + 3 }));
  return planImport(readTable(text), {
    market: { ...market, history: (items, period) => historyOf(market, items, period) },
    answers: { [KEEP_UNPRICED]: true },
    locale: Intl.NumberFormat().resolvedOptions().locale,
    now,
    costMethod,
  });
}

async function loadPrices(items, market, { currency, now }) {
  const quotes = items.map(({ quote }) => quote).filter(Boolean);
  const currencies = items.map(({ quoteCurrency }) => quoteCurrency).filter(Boolean);
  const period = { from: historyNeeded(items, now) };
  const [rates, history, rateHistory] = await Promise.all(
    [
      market.rates(currencies, currency),
      historyOf(market, quotes, period),
      market.rateHistory(currencies, currency, period),
    ].map((loading) => loading.catch(() => [])),
  );
  return { quotes, rates, history, rateHistory };
}

/** There is nobody to ask, and a dated trade is in the shares of its day. */
function withSplits(item, histories, now) {
  if (!item.entries) return item;
  const history = histories.find((it) => instrumentKey(it) === instrumentKey(item));
  const { entries, applied } = applyPendingSplits(item.entries, history, localDate(now));
  for (const { date, newShares, oldShares } of applied) {
    const split = `${newShares}-for-${oldShares} split of ${date}`;
    warn(`${item.symbol}: applied the ${split} to the trades before it.`);
  }
  return { ...item, entries };
}

/** The cohosts name what the file has and the total lacks, as they do a holding with no price. */
function owningUpTo(leftOut, { total, ...valuation }) {
  const unread = leftOut
    .filter(({ label }) => symbolSchema.safeParse(label).success)
    .map(({ label, type }) => ({ symbol: label, type, code: 'unread' }));
  const all = [...total.leftOut, ...unread].slice(0, LIMITS.holdings);
  return { ...valuation, total: { ...total, leftOut: all } };
}

/** Reads and prices a holdings file. What it cannot use is named on standard error. */
export async function valueHoldingsFile(file, market, { currency, costMethod, now: clock }) {
  parseOrRefuse(currencySchema, currency);
  const now = clock();
  const plan = await readPlan(file, market, { now, costMethod });
  warningsOf(plan).forEach(warn);
  if (!plan.items.some(({ quote }) => quote)) {
    throw new Refusal('no_holdings', `${file} has no holding that can be read and priced.`);
  }
  const prices = await loadPrices(plan.items, market, { currency, now });
  const holdings = plan.items.map((it) => ({ ...withSplits(it, prices.history, now), costMethod }));
  const valuation = valuePortfolio({ holdings, ...prices, currency, now });
  return { holdings, quotes: prices.quotes, valuation: owningUpTo(plan.leftOut, valuation) };
}
