import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allowsRadioMode, NO_ENTITLEMENT, sandboxExpiry } from './entitlement.js';

const HOUR = 3_600_000;
const NOW = Date.parse('2025-03-01T12:00:00Z');
const at = (offset) => new Date(NOW + offset).toISOString();
const active = { radioMode: true, expiresAt: at(240 * HOUR), checkedAt: at(0) };

const CASES = [
  ['a fresh check', active, true],
  ['one with no end', { ...active, expiresAt: null }, true],
  ['a check just under 72 hours old', { ...active, checkedAt: at(-72 * HOUR + 1) }, true],
  ['a check exactly 72 hours old', { ...active, checkedAt: at(-72 * HOUR) }, false],
  ['a recent check whose expiry has come', { ...active, expiresAt: at(0) }, false],
  ['a check dated after a clock turned back', { ...active, checkedAt: at(HOUR) }, false],
  ['a refusal', { ...active, radioMode: false }, false],
  ['no check at all', NO_ENTITLEMENT, false],
];

for (const [name, entitlement, expected] of CASES) {
  test(`${name} ${expected ? 'opens' : 'does not open'} Radio Mode`, () => {
    assert.equal(allowsRadioMode(entitlement, NOW), expected);
  });
}

test('a sandbox purchase lasts 30 days', () => {
  assert.equal(sandboxExpiry(NOW), '2025-03-31T12:00:00.000Z');
});
