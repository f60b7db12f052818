import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { deflateRawSync } from 'node:zlib';
import { tradeFile } from '../ledger/testing/trade-files.js';
import { MOST_ENTRIES } from '../library/append.js';
import { MOST_INFLATED_BYTES, decompress } from '../library/compression.js';
import { importHoldings } from '../library/imports.js';
import { createPortfolio, deletePortfolio } from '../library/portfolios.js';
import { EMPTY_LIBRARY } from '../library/schema.js';
import { undoEdit, undoTokenOf } from '../library/undo.js';
import { LIMITS } from '../limits.js';
import { NONCE_BYTES, openLibrary, sealLibrary } from './envelope.js';
import { deriveKeys } from './keys.js';

const keys = deriveKeys(randomBytes(32).toString('base64'));
const context = { now: Date.parse('2025-03-31T12:00:00Z'), newId: randomUUID };

for (const [how, takeBack] of Object.entries({
  undoing: (before, after) => undoEdit(after, undoTokenOf(before, after), context),
  deleting: (_before, after, id) => deletePortfolio(after, id, context),
})) {
  test(`the most entries still sync after three rounds of importing others and ${how} them`, (t) => {
    const load = (library, id, count) =>
      importHoldings(library, id, tradeFile(count, { ...context, seed: id }), context);
    let library = EMPTY_LIBRARY;
    for (const id of ['first', 'second', 'third', 'kept']) {
      const before = createPortfolio(library, { id, name: id }, context);
      library = load(before, id, MOST_ENTRIES);
      if (id !== 'kept') library = takeBack(before, library, id);
    }
    const blob = sealLibrary(library, keys, randomBytes(NONCE_BYTES));
    t.diagnostic(`${blob.length} bytes`);
    assert.ok(blob.length < LIMITS.syncBlobBytes);
    assert.deepEqual(openLibrary(blob, keys), library);
    assert.throws(() => load(library, 'kept', 50), /at most 6000 entries/);
  });
}

test('data that inflates past the limit, or is cut short, is refused', () => {
  assert.throws(
    () => decompress(deflateRawSync(new Uint8Array(MOST_INFLATED_BYTES + 1))),
    /too large/,
  );
  assert.throws(() =>
    decompress(deflateRawSync(randomBytes(999).toString('hex')).subarray(0, 500)),
  );
});
