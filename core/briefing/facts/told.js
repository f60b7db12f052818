import { DAY_MS } from '../../market/history.js';

export const dayNumber = (time) => Math.floor(time / DAY_MS);

/** The memory's key for something heard. What concerns the whole show has '' for its symbol. */
export const memoryKey = (symbol, kind, detail = '') => `${symbol}|${kind}|${detail}`;

export function partsOfKey(key) {
  const [symbol, kind, ...detail] = key.split('|');
  return { symbol, kind, detail: detail.join('|') };
}

/** The key under which a topic rests. One about the whole portfolio goes under its first symbol. */
export const restKey = ({ kind, variant = '', subject }, { quotes }) =>
  memoryKey((subject ?? quotes[0]).symbol, 'fact', kind + variant);
