import { createReadStream } from 'node:fs';
import { text as readText } from 'node:stream/consumers';
import { matchHoldings, symbolsToQuote } from '#core/holdings-file/match.js';
import { readHoldingsFile } from '#core/holdings-file/read.js';
import { currencySchema, instrumentKey } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import { historyNeeded } from '#core/valuation/periods.js';
import { valuePortfolio } from '#core/valuation/portfolio.js';
import { Refusal } from '#core/refusal.js';
import { parseOrRefuse } from '#core/validate.js';

const warn = (line, message) => console.error(`line ${line}: ${message}`);

// Enough for the reader to see that a file is past its limit, however large the file is.
const ENOUGH_BYTES = 4 * LIMITS.holdingsFileBytes;

/** Rows that the market does not know stay in, unpriced, so that the total owns up to them. */
function withUnmatched(rows, matched) {
  const keys = new Set(matched.map(instrumentKey));
  return rows.flatMap((row) => {
    const holding = matched.find(({ line }) => line === row.line);
    if (holding || keys.has(instrumentKey(row))) return holding ?? [];
    return { ...row, type: row.type ?? undefined, quoteCurrency: row.costCurrency };
  });
}

/** Reads and prices a holdings file. What it cannot use is named on standard error. */
export async function valueHoldingsFile(file, market, { currency, now }) {
  parseOrRefuse(currencySchema, currency);
  const { locale } = Intl.NumberFormat().resolvedOptions();
  const text = await readText(createReadStream(file, { end: ENOUGH_BYTES }));
  const read = readHoldingsFile(text, { locale });
  const found = await market.quotes(symbolsToQuote(read.holdings));
  const matched = matchHoldings(read.holdings, found, { locale });

  for (const { line, reason } of [...read.skipped, ...matched.skipped]) warn(line, reason);
  for (const { line, notice } of matched.holdings) if (notice) warn(line, notice);
  if (matched.holdings.length === 0) {
    throw new Refusal('no_holdings', `${file} has no holding that the feed can price.`);
  }

  const holdings = withUnmatched(read.holdings, matched.holdings);
  const held = new Set(holdings.map(instrumentKey));
  const quotes = found.filter((quote) => held.has(instrumentKey(quote)));
  const currencies = quotes.map((quote) => quote.currency);
  const from = historyNeeded(holdings, now());
  const symbols = quotes.map(({ symbol }) => symbol);
  const [rates, history, rateHistory] = await Promise.all(
    [
      market.rates(currencies, currency),
      market.history(symbols, { type: quotes.map(({ type }) => type), from }),
      market.rateHistory(currencies, currency, { from }),
    ].map((loading) => loading.catch(() => [])),
  );
  const prices = { quotes, rates, history, rateHistory };
  const valuation = valuePortfolio({ holdings, ...prices, currency, now: now() });
  return { holdings, quotes, valuation };
}
