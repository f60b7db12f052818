import { instrumentKey } from '../../instruments.js';
import { IMPLAUSIBLE_RATIO } from '../../market/quotes.js';
import { majorUnitCost } from '../../valuation/minor-units.js';
import { LEAVE_OUT } from '../questions/ask.js';
import { attemptAt } from '../questions/faults.js';
import { chooseQuote, doubtAbout, isSameName, namesAgree } from './choose.js';
import { createLookup } from './lookup.js';
import { cluesOf, likelySpellings, otherSpellings } from './spellings.js';

/** The answer is `{type, symbol}`, and may be given unasked to correct a match. */
export const instrumentQuestionId = ({ key }) => `instrument:${key}`;

const rootOf = (symbol) => symbol?.split(/[-.]/)[0];
const isFirstWordOf = (name, text) => `${name} `.toUpperCase().startsWith(`${text} `);
const describe = ({ symbol, displayName, type }) => `${displayName ?? symbol} (${type})`;

async function bySpelling(group, { lookup, answers }) {
  const clues = cluesOf(group);
  const answer = answers[instrumentQuestionId(group)];
  if (answer === LEAVE_OUT.value) return { group, isSettled: true, declined: true };
  if (answer) {
    const [quote] = await lookup.quotes([answer.symbol], answer.type);
    return { group, isSettled: true, quote, chosen: answer };
  }
  const spelled = await lookup.quotes(likelySpellings(clues), clues.type);
  const quote = chooseQuote(clues, spelled);
  return { group, clues, spelled, quote, isSettled: quote && namesAgree(clues, quote) !== false };
}

async function withSearchResults(match, { lookup }) {
  const { isin, name, ticker, type } = match.clues;
  const search = (text) => lookup.search(type ?? 'stock', text);
  const byIsin = (await search(isin)).filter((result) => (result.isin ?? isin) === isin);
  if (byIsin.length > 0) return { ...match, results: byIsin, hasIsin: true };
  const byName = await search(name);
  const results = byName.length > 0 ? byName : await search(ticker);
  return { ...match, results: results.filter((result) => !isin || !result.isin) };
}

/** A search result counts only by its ISIN, by its whole name, or by ticker and name together. */
async function bySearch(match, { lookup }) {
  const { clues, spelled, results, hasIsin } = match;
  const symbols = results.map(({ symbol }) => symbol);
  const mayBeCoin = spelled.length === 0 && !clues.type && /^\w+$/.test(clues.symbol ?? '');
  const [found, respelled] = await Promise.all([
    lookup.quotes(mayBeCoin ? [...symbols, `${clues.symbol}-USD`] : symbols, clues.type),
    spelled.length > 0 ? spelled : lookup.quotes(otherSpellings(clues), clues.type),
  ]);
  const hasTicker = (quote) => quote.symbol.split('.')[0] === clues.ticker;
  const fits = (quote) =>
    clues.symbol && clues.name
      ? hasTicker(quote) && namesAgree(clues, quote)
      : isSameName(clues.name ?? clues.symbol ?? '', quote.displayName ?? quote.symbol);
  const fitting = hasIsin ? found.map((quote) => ({ ...quote, hasIsin })) : found.filter(fits);
  const isWorthOffering = (quote) =>
    hasIsin ||
    rootOf(quote.symbol) === rootOf(clues.ticker) ||
    (clues.name ? namesAgree(clues, quote) : isFirstWordOf(quote.displayName, clues.symbol));
  const unique = (quotes) => [...new Map(quotes.map((it) => [instrumentKey(it), it])).values()];
  return {
    ...match,
    quote: chooseQuote(clues, unique([...respelled, ...fitting])),
    offered: unique([...respelled, ...found.filter(isWorthOffering)]),
  };
}

function askWhich({ group, clues, offered, spelled }, ask) {
  const rivals = offered.map((quote) => `${quote.symbol}, ${describe(quote)}`).join(' or ');
  const doubt = spelled.length === 1 && doubtAbout(clues, spelled[0]);
  const unknown = spelled.length === 0 && `No price was found for ${group.label}, which`;
  const [id, { line, label, name }] = [instrumentQuestionId(group), group];
  return ask({
    id,
    line,
    detail: doubt ? `${doubt}.` : null,
    title: `Which is ${group.symbol ?? group.name ?? group.isin}?`,
    reason: doubt || `${unknown || group.label} could be ${rivals}`,
    fix: 'Write the symbol in full, or add a Type or an Exchange column.',
    sought: { label, name, type: clues.type ?? 'stock', questionIds: [id] },
    choices: [
      ...offered.map(({ type, symbol, displayName, currency }) => ({
        value: { type, symbol },
        label: displayName ?? symbol,
        detail: `${symbol} · ${type} · ${currency}`,
      })),
      LEAVE_OUT,
    ],
  });
}

function noticeOf({ clues, quote }) {
  if (!clues || !quote) return null;
  if (!quote.hasIsin && namesAgree(clues, quote) === false) {
    return `Taken as ${describe(quote)}, though the file calls it ${clues.name}`;
  }
  const isFarBelow = clues.price >= quote.price * IMPLAUSIBLE_RATIO;
  if (clues.type || !isFarBelow || majorUnitCost(clues.price, quote)) return null;
  return `Taken as ${describe(quote)}, whose price is far below this cost`;
}

/**
 * Ties each group to an instrument: `{group, quote, chosen, notice, fault}`. With neither a quote
 * nor a fault, the market knows nothing like it. Each step is taken for all groups at once, so that
 * they share requests.
 */
export async function matchGroups(groups, { market, answers, ask }) {
  const context = { lookup: createLookup(market), answers };
  let matches = await Promise.all(groups.map((group) => bySpelling(group, context)));
  for (const step of [withSearchResults, bySearch]) {
    matches = await Promise.all(matches.map((it) => (it.isSettled ? it : step(it, context))));
  }
  return matches.map((match) => {
    const { group, quote, chosen, declined, offered } = match;
    if (declined) return { group, fault: { line: group.line, reason: 'You left it out' } };
    if (quote || !offered?.length) return { group, quote, chosen, notice: noticeOf(match) };
    return { group, ...attemptAt(group.line, () => askWhich(match, ask)) };
  });
}
