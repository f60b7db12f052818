import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addHoldings } from '#core/library/holdings.js';
import { createPortfolio } from '#core/library/portfolios.js';
import { EMPTY_LIBRARY } from '#core/library/schema.js';
import { listHoldings } from '#core/library/views.js';
import { shareRequestFor } from '#core/share/snapshot.js';
import { NONCE_BYTES, openLibrary, sealLibrary } from '#core/sync/envelope.js';
import { mergeLibraries } from '#core/sync/merge.js';
import { buildTestApp } from '../testing/app.js';

const SIGNED = ['^GSPC', 'EURUSD=X', 'BRK-B', '7203.T', 'M&M.NS'];
const symbolsOf = (list) => list.map(({ symbol }) => symbol);

test('symbols with signs are unchanged through search, sync, sharing and quotes', async (t) => {
  const app = await buildTestApp();
  t.after(() => app.close());
  const get = async (url, query) => (await app.inject({ url, query })).json();
  const found = await Promise.all(SIGNED.map(async (q) => (await get('/search', { q }))[0]));

  const context = { now: Date.now(), newId: randomUUID };
  const portfolio = { id: randomUUID(), name: 'Signs' };
  const empty = createPortfolio(EMPTY_LIBRARY, portfolio, context);
  const library = addHoldings(empty, portfolio.id, found, context);
  const keys = { key: randomBytes(32), syncId: randomUUID() };
  const received = openLibrary(sealLibrary(library, keys, randomBytes(NONCE_BYTES)), keys);
  const synced = listHoldings(mergeLibraries(EMPTY_LIBRARY, received), portfolio.id);

  const body = shareRequestFor(portfolio, synced);
  const { code } = (await app.inject({ method: 'POST', url: '/share', body })).json();
  const { items } = await get(`/share/${code}`);
  assert.deepEqual(symbolsOf(await get('/quotes', { symbols: symbolsOf(items).join() })), SIGNED);
});
