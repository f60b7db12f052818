import { instrumentKey } from '../instruments.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { mergeLots } from './lots.js';
import { numberReaderFor } from './numbers.js';
import { identify, lotIn } from './row.js';
import { readTable } from './table.js';

function checkText(text) {
  if (text.length > LIMITS.holdingsFileBytes) {
    const reason = `The file is over the limit of ${LIMITS.holdingsFileBytes / 2 ** 20} MB.`;
    throw new Refusal('file_too_large', reason, { status: 413 });
  }
  if (!text.trim()) throw new Refusal('empty_file', 'The file is empty.');
  if (text.includes('\0')) {
    throw new Refusal('not_csv', 'The file is not plain text. Save it as "CSV UTF-8".');
  }
}

function checkCostColumn({ at, cells, line }) {
  if (at.unclearCost === undefined || (at.avgCost ?? at.totalCost) !== undefined) return;
  throw new Refusal(
    'unclear_cost',
    `"${cells[at.unclearCost]}" on line ${line} could be for one share or for all. ` +
      'Rename it "Average cost" or "Total cost".',
  );
}

/** What `work` gives, or `{reason}` if it refuses. */
function attempt(work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return { reason: error.message };
    throw error;
  }
}

/** A row with no type is of the type that another row gives its symbol. */
function byInstrument(rows) {
  const types = new Map(rows.filter(({ type }) => type).map(({ symbol, type }) => [symbol, type]));
  const groups = new Map();
  for (const row of rows) {
    const typed = { ...row, type: row.type ?? types.get(row.symbol) ?? null };
    const key = instrumentKey(typed);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(typed);
  }
  return groups.values();
}

/** One unusable row spoils its whole symbol: the other rows alone would give a wrong position. */
function positionOf(rows, header, read) {
  const lots = rows.map((row) => attempt(() => lotIn(row, header, read)));
  const bad = lots.findIndex(({ reason }) => reason);
  const position = bad < 0 && attempt(() => mergeLots(lots));
  if (position && !position.reason) return { position };
  const shared = position.reason ?? `Line ${rows[bad].line}, for the same symbol, cannot be used`;
  return { unused: rows.map((row, index) => ({ ...row, reason: lots[index].reason ?? shared })) };
}

/**
 * Reads a CSV of holdings, as brokers and spreadsheets save it. Every row under the header ends up
 * in a holding or in `skipped`, with the reason. A file that cannot be read at all is refused.
 */
export function readHoldingsFile(text, { locale } = {}) {
  checkText(text);
  const table = readTable(text);
  const { header } = table;
  checkCostColumn(header);
  const read = numberReaderFor(table, locale);

  const identified = table.rows.map((row) => ({ ...row, ...attempt(() => identify(row, header)) }));
  const skipped = [...table.skipped, ...identified.filter(({ reason }) => reason)];

  const holdings = [];
  for (const rows of byInstrument(identified.filter(({ reason }) => !reason))) {
    const { position, unused = [] } = positionOf(rows, header, read);
    const [{ cells: _cells, runsOn: _runsOn, ...instrument }] = rows;
    if (position) holdings.push({ ...instrument, ...position, suffix: header.suffix });
    for (const row of unused) skipped.push(row);
    if (holdings.length > LIMITS.holdings) {
      const reason = `The file has more than ${LIMITS.holdings} holdings, the most for a portfolio.`;
      throw new Refusal('too_many_holdings', reason);
    }
  }
  return {
    holdings,
    skipped: skipped
      .map(({ line, text, reason }) => ({ line, text, reason }))
      .sort((a, b) => a.line - b.line),
  };
}
