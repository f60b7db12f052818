import { instrumentKey } from '../instruments.js';
import { IMPLAUSIBLE_RATIO } from '../market/quotes.js';
import { asText, decimal } from '../money/decimal.js';
import { majorUnitCost, minorUnitHint } from '../valuation/trades.js';

/** How feeds may spell a broker's symbol, the likeliest first: BRK.B is BRK-B, INFY is INFY.NS. */
function spellingsOf({ symbol, suffix }) {
  if (suffix && !/[.=^]/.test(symbol)) return [symbol + suffix, symbol];
  return [...new Set([symbol, symbol.replace(/^([A-Z]+)[./ ]([A-C])$/, '$1-$2')])];
}

/** The symbols to ask the market for, so that `matchHoldings` has what it needs. */
export const symbolsToQuote = (holdings) => [...new Set(holdings.flatMap(spellingsOf))];

function quotesFor(holding, quotes) {
  const fitting = quotes.filter(({ type }) => !holding.type || type === holding.type);
  const found = spellingsOf(holding)
    .map((spelling) => fitting.filter(({ symbol }) => symbol.toUpperCase() === spelling))
    .find((matches) => matches.length > 0);
  return [...new Map(found?.map((quote) => [quote.type, quote])).values()];
}

function obstacleTo(holding, [quote, rival], taken) {
  const { symbol, type, costCurrency } = holding;
  if (!quote) return `No price was found for ${symbol}${type ? ` (${type})` : ''}`;
  if (rival) return `${symbol} could be ${quote.type} or ${rival.type}: say which in a Type column`;
  if (costCurrency && costCurrency !== quote.currency) {
    return `The cost is in ${costCurrency}, but ${quote.symbol} is priced in ${quote.currency}`;
  }
  const twin = taken.get(instrumentKey(quote));
  return twin && `${quote.symbol} is already on line ${twin.line}`;
}

/** A cost far above the price may be in pence, or be a coin's cost on a fund with its ticker. */
function doubtAbout({ avgCost, type }, quote, locale) {
  const hint = minorUnitHint(avgCost, quote, { locale });
  if (hint) return `The cost was read as ${avgCost} ${quote.currency}. ${hint}`;
  if (type || avgCost < quote.price * IMPLAUSIBLE_RATIO) return null;
  const taken = `${quote.displayName ?? quote.symbol} (${quote.type})`;
  return `Taken as ${taken}, whose price is far below this cost. Is that the right one?`;
}

/** A file whose own current price is in pence has its costs in pence too. */
function costOf(holding, quote, locale) {
  const { avgCost, costCurrency, filePrice } = holding;
  if (avgCost == null) return { avgCost, notice: null };
  if (!costCurrency && majorUnitCost(filePrice, quote)) {
    return { avgCost: asText(decimal(avgCost).times('0.01')), notice: null };
  }
  return { avgCost, notice: doubtAbout(holding, quote, locale) };
}

/**
 * Ties a file's holdings to the market's instruments. Each gains its type, name and currency, and
 * a `notice` to show if its cost looks wrong. The rest are `skipped`, with the reason.
 */
export function matchHoldings(holdings, quotes, { locale } = {}) {
  const taken = new Map();
  const skipped = [];
  for (const holding of holdings) {
    const { line, text = holding.symbol, symbol, quantity } = holding;
    const candidates = quotesFor(holding, quotes);
    const reason = obstacleTo(holding, candidates, taken);
    if (reason) {
      skipped.push({ line, text, symbol, type: holding.type, reason });
      continue;
    }
    const [quote] = candidates;
    taken.set(instrumentKey(quote), {
      line,
      symbol: quote.symbol,
      type: quote.type,
      displayName: quote.displayName ?? holding.displayName ?? quote.symbol,
      quoteCurrency: quote.currency,
      quantity,
      ...costOf(holding, quote, locale),
    });
  }
  return { holdings: [...taken.values()], skipped };
}
