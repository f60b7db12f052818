import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { speakText } from './index.js';

describe('text with no sure reading is refused', () => {
  for (const text of [
    ...[
      'Filed on 1/2/2025',
      '05-01-2025',
      '6-30-26',
      '1.234,56 EUR',
      '1 234 jobs',
      'version 1.2.3',
      '10² m',
      '½ price',
    ],
    ...['EPS of ($0.45)', 'EPS of $(0.45)', '▼5%', '株価 rises', 'see https://example.com'],
    ...['9'.repeat(40), 'word '.repeat(1000)],
  ]) {
    test(text.slice(0, 40), () => assert.equal(speakText(text), null));
  }
});

test('whatever the text, no digit or sign is left and nothing throws', () => {
  const scrap = fc.constantFrom(
    ...'0 1 25 2025 . , - / : % $ € £ ( ) M bn K Q3 AM May USD AAPL ^ = & + constructor'.split(' '),
    ' ',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(scrap, { maxLength: 14 }).map((scraps) => scraps.join('')),
  );
  fc.assert(
    fc.property(text, (written) => {
      assert.doesNotMatch(
        speakText(written) ?? '',
        /[\p{N}\p{S}%&/*#@]|undefined|NaN|\b[A-Z]{2,}\b/u,
      );
    }),
    { seed: 5, numRuns: 3000 },
  );
});
