import { matchHoldings, symbolsToQuote } from '#core/holdings-file/match.js';
import { readHoldingsFile } from '#core/holdings-file/read.js';
import { instrumentKey } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import { Refusal } from '#core/refusal.js';
import { lookUpSymbols } from '../../api/market';
import { locale } from '../../utils/locale';

/** Reads a picked file, and asks the market what each of its symbols is. */
export async function readImport(file) {
  if (file.size > LIMITS.holdingsFileBytes) {
    const limit = `${LIMITS.holdingsFileBytes / 2 ** 20} MB`;
    throw new Refusal('file_too_large', `The file is over the limit of ${limit}.`);
  }
  const read = readHoldingsFile(await file.text(), { locale });
  const quotes = await lookUpSymbols(symbolsToQuote(read.holdings));
  const { holdings, skipped } = matchHoldings(read.holdings, quotes, { locale });
  return { name: file.name, holdings, skipped: [...read.skipped, ...skipped] };
}

/**
 * Sorts a file's rows against what is `held`: new items that fit, positions that would replace
 * one, and the rest with the reason. A row with no position never clears one.
 */
export function planImport({ holdings, skipped }, held) {
  const current = new Map(held.map((holding) => [instrumentKey(holding), holding]));
  const plan = { added: [], changed: [], skipped: [...skipped] };
  const skip = ({ line, symbol }, reason) => plan.skipped.push({ line, text: symbol, reason });
  for (const row of holdings) {
    const before = current.get(instrumentKey(row));
    if (!before && held.length + plan.added.length < LIMITS.holdings) plan.added.push(row);
    else if (!before) skip(row, `A portfolio holds at most ${LIMITS.holdings} items`);
    else if (differs(row, before)) plan.changed.push({ ...row, before, replace: true });
    else skip(row, 'Already in this portfolio');
  }
  plan.skipped.sort((a, b) => a.line - b.line);
  return plan;
}

const differs = ({ quantity, avgCost }, before) =>
  quantity != null && (quantity !== before.quantity || avgCost !== before.avgCost);
