import { foldEntries } from '../../ledger/fold.js';
import { DAY_MS, dateOf } from '../../market/history.js';
import { asText, roundTo } from '../../money/decimal.js';
import { planImport } from '../import.js';
import { readTable } from '../layout/table.js';

export const NOW = Date.parse('2026-03-31T12:00:00Z');

const LISTINGS = [
  ['ACME', 'Acme Corp', 'USD', 200, { isin: 'US0000000018' }],
  ['BOLT', 'Bolt Inc.', 'USD', 50, { splits: [['2024-06-10', 10, 1]] }],
  ['COST', 'Costco', 'USD', 900],
  ['BRK-B', 'Berkshire Hathaway', 'USD', 480],
  ['TSCO', 'Tractor Supply', 'USD', 55],
  ['TSCO.L', 'Tesco PLC', 'GBP', 3.5, { isin: 'GB0000000025' }],
  ['INFY', 'Infosys', 'USD', 19],
  ['INFY.NS', 'Infosys', 'INR', 1600],
  ['HAL', 'Halliburton', 'USD', 25],
  ['LINK', 'Interlink Electronics', 'USD', 6],
  ['LINK-USD', 'Chainlink', 'USD', 15, { type: 'crypto' }],
  ['BTC-USD', 'Bitcoin', 'USD', 90000, { type: 'crypto' }],
].map(([symbol, displayName, currency, price, more]) => ({
  ...{ type: 'stock', symbol, displayName, currency, price, ...more },
}));

/** A market of `listings`, in which each of `dollarsPer`'s currencies has one rate on every day. */
export function marketOf(listings = LISTINGS, dollarsPer = { USD: 1, EUR: 1.25 }) {
  const everyDay = (from, rate) =>
    Array.from({ length: (NOW - Date.parse(from)) / DAY_MS + 1 }, (_, day) => [
      dateOf(Date.parse(from) + day * DAY_MS),
      rate,
    ]);
  const isFoundBy = (text) => (listing) =>
    listing.isin === text ||
    [listing.symbol, listing.displayName].some((it) => it.toUpperCase().startsWith(text));
  return {
    quotes: async (symbols) => listings.filter(({ symbol }) => symbols.includes(symbol)),
    search: async (type, text) =>
      listings.filter((it) => it.type === type).filter(isFoundBy(text.toUpperCase())),
    history: async (items) => listings.filter((it) => items.some((at) => at.symbol === it.symbol)),
    rateHistory: async (currencies, to, period) =>
      currencies
        .filter((from) => dollarsPer[from] && dollarsPer[to])
        .map((from) => ({
          from,
          to,
          closes: everyDay(period.from, dollarsPer[from] / dollarsPer[to]),
        })),
  };
}

/** "ACME 6 at 100, realised 200". */
export function summaryOf({ symbol, entries, ...typed }, costMethod) {
  const { quantity, avgCost, realised, income } = entries
    ? foldEntries(entries, costMethod)
    : typed;
  const short = (figure) => figure && asText(roundTo(figure, 4));
  const earned = Object.entries({ realised, income })
    .filter(([, amount]) => amount && !amount.isZero())
    .map(([name, amount]) => `, ${name} ${short(amount)}`);
  return `${symbol} ${asText(quantity)} at ${short(avgCost)}${earned.join('')}`;
}

/**
 * Imports `text` as a listener would who picks, in turn, the choices labelled `picks` (or those that
 * a function gives). Adds to the plan `held` and `unused` in words, and all that was `asked`.
 */
export async function importText(text, { picks = [], ...options } = {}) {
  const table = readTable(text);
  const [answers, asked] = [{ ...options.answers }, []];
  for (;;) {
    const plan = await planImport(table, {
      market: marketOf(),
      now: NOW,
      ...options,
      answers,
    }).catch((error) => {
      if (!error.question) throw error;
      return { items: [], leftOut: [], skipped: [], questions: [error.question] };
    });
    const [question] = plan.questions;
    const label = question && (Array.isArray(picks) ? picks[asked.length] : picks(question));
    if (question) asked.push(question.title);
    if (!label) {
      const faults = [...plan.leftOut.flatMap((it) => it.faults), ...plan.skipped];
      const held = plan.items.map((item) => summaryOf(item, options.costMethod));
      return { ...plan, asked, held, unused: faults.map((it) => `${it.lines}: ${it.reason}`) };
    }
    answers[question.id] = question.choices.find((choice) => choice.label === label).value;
  }
}
