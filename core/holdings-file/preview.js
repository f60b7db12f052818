import { instrumentKey } from '../instruments.js';
import { importHoldings } from '../library/imports.js';
import { listHoldings } from '../library/views.js';

const byKey = (holdings) => new Map(holdings.map((holding) => [instrumentKey(holding), holding]));

/**
 * What importing would do to each item: `{item, before, after, added}`, being its holding before
 * and after, and its new entries. `before` is undefined for one that is not held yet.
 */
export function previewImport(library, portfolioId, items, context) {
  const imported = importHoldings(library, portfolioId, items, context);
  const [earlier, later] = [library, imported].map((it) => byKey(listHoldings(it, portfolioId)));
  return items.map((item) => {
    const [before, after] = [earlier, later].map((holdings) => holdings.get(instrumentKey(item)));
    const known = new Set(before?.entries.map(({ id }) => id));
    return { item, before, after, added: after.entries.filter(({ id }) => !known.has(id)) };
  });
}
