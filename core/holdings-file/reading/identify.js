import { symbolSchema } from '../../instruments.js';
import { NAME_LENGTH } from '../../market/schemas.js';
import { typeNamedIn } from '../cells/kinds.js';
import { isinIn } from '../cells/text.js';
import { has } from '../layout/columns.js';
import { quoted } from '../questions/faults.js';

const CASH = /\*\*$|^(cash|pending activity|futures cash)( |$)|^(USD|EUR|GBP|CHF|CAD|AUD|JPY)$/i;
const TOTAL = /^((account|grand|positions|transactions|sub) ?)?totals?\b|^(summe|gesamt|totaal)$/i;
const NOT_DONE = /cancel|reject|fail|pending|expired|declined|^(open order|working|queued)$/i;
// "ACME 6/21/2024 450.00 C", "ACME 6/21/2024 Call $450", "ACME240621C450", "Sell to Open".
const OPTION =
  /\d\/\d{4} ([\d.]+ [CP]$|call|put)|[A-Z] *\d{6}[CP][\d.]+$|^(BTO|STO|STC)$|\w to open$/i;

export const NO_HOLDING = 'Cash is not a holding';

export const symbolIn = (cell) =>
  cell.split(' ').length <= 2 ? symbolSchema.safeParse(cell).data?.toUpperCase() : undefined;

/** Why a row that names an instrument adds nothing to it, if so. */
function reasonToPass({ text }, type) {
  const isOption = [text('symbol'), text('name'), text('kind')].some((it) => OPTION.test(it));
  if (type === 'derivative' || isOption) return 'Options, futures and CFDs are not supported';
  if (/lot$/i.test(text('level'))) return 'A lot that its summary row includes';
  if (NOT_DONE.test(text('status'))) return `Its status is ${quoted(text('status'))}`;
  return text('soldOn') && !text('kind') ? 'A lot that has been sold' : null;
}

function whyNoInstrument({ cells, text, kinds }, { shape }) {
  if (TOTAL.test(cells.find(Boolean))) return 'A total, not a holding';
  if (cells.filter(Boolean).length === 1) return 'A note, not a holding';
  if (text('symbol')) return `${quoted(text('symbol'))} is not a symbol`;
  const isTrade = kinds.includes('buy') || kinds.includes('sell') || !text('kind');
  return shape === 'trades' && !isTrade ? NO_HOLDING : 'The row has no symbol';
}

/** "SOL (Solana)" and "Apple Inc (AAPL)" as `[symbol, name]`. */
function symbolAndName(cell) {
  const parts = /^(.+) \((.+)\)$/.exec(cell)?.slice(1) ?? [];
  const tickers = parts.filter((part) => /^[A-Z\d][A-Z\d.:-]{0,11}$/.test(part));
  return tickers.length === 1 ? [tickers[0], parts.find((part) => part !== tickers[0])] : [cell];
}

/** A column may hold symbols, names or ISINs, whatever its heading says. */
function namesIn({ cells, text, asSymbol }, { at }) {
  const hasCodes = has(at, 'symbol', 'isin');
  // NA is a bank, though elsewhere it stands for a blank.
  const cell = cells[at.symbol[0]?.index] === 'NA' ? 'NA' : text(hasCodes ? 'symbol' : 'name');
  const [written, beside] = symbolAndName(cell);
  const isin = isinIn(text('isin')) ?? isinIn(written);
  const isName = !hasCodes && /[a-z ]/.test(written);
  const symbol = !written || isName || isinIn(written) ? undefined : asSymbol(written);
  const name = (beside || text('name') || (symbol ? '' : written || text('isin')))
    .replace(isin ? new RegExp(`[ /(]*(ISIN:? )?${isin}\\)?`) : '', '')
    .replace(/\s+/g, ' ')
    .slice(0, NAME_LENGTH);
  const isNamed = written && /\d/.test(text('quantity') + text('amount'));
  return symbol || isin || isNamed ? { symbol: symbol ?? null, isin, name: name || null } : null;
}

/**
 * The instrument that a row is about, as `{instrument: {symbol, isin, name, exchange, type}}` with
 * null for what it does not say, or else the `{reason}` why it is about none.
 */
export function identify(row, layout) {
  const { cells, text } = row;
  const type = typeNamedIn(text('type')) ?? (text('coin') ? 'crypto' : null);
  const written = text('symbol') || (text('isin') ? '' : text('name'));
  // CASH is also a listed company, but only a row that says it is a stock means that one.
  const isListed = ['stock', 'forex'].includes(type) && /^[A-Z]+$/.test(written);
  if (CASH.test(written) && !isListed) return { reason: NO_HOLDING };
  if (TOTAL.test(written) && !isListed) return { reason: 'A total, not a holding' };
  const names = namesIn(row, layout);
  const isCaption =
    cells.length > 4 && /^.[a-z]{3}.|\d{7}/.test(written) && !cells.slice(1).join('');
  if (!names || (isCaption && !/[.=-]/.test(written))) {
    return { reason: whyNoInstrument(row, layout) };
  }
  const reason = reasonToPass(row, type);
  return reason
    ? { reason }
    : { instrument: { ...names, exchange: text('exchange') || null, type } };
}
