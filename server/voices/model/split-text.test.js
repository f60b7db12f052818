import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { splitPhonemes } from './split-text.js';

const words = (count) => Array(count).fill('wˈɜːd').join(' ');

test('a sentence of ordinary length is one part', () => {
  assert.deepEqual(splitPhonemes(words(30), 200), [{ text: words(30), pauseSeconds: 0 }]);
});

test('a full stop is preferred to a comma, and a comma to a space', () => {
  const firstOf = (phonemes) => splitPhonemes(phonemes, 200)[0].text;
  assert.equal(firstOf(`${words(10)}. ${words(10)}, ${words(20)}.`), `${words(10)}.`);
  assert.equal(firstOf(`${words(10)}, ${words(30)}.`), `${words(10)},`);
  assert.equal(firstOf(words(40)), words(20));
});

test('no sound is lost and no part is too long, whatever the text', () => {
  const unit = fc.constantFrom('a', 'bˈɪt', 'x'.repeat(90), ' ', ', ', '. ');
  const solid = (text) => text.replaceAll(' ', '');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 400, size: 'max' }), (phonemes) => {
      const parts = splitPhonemes(phonemes, 200).map((part) => part.text);
      assert.equal(solid(parts.join('')), solid(phonemes));
      assert.ok(parts.every(({ length }) => length <= 200));
    }),
    { seed: 1 },
  );
});
