import assert from 'node:assert/strict';
import test from 'node:test';
import { toPhonemes } from './phonemes.js';

test('each accent has its own sounds, and punctuation is kept for phrasing', async () => {
  assert.equal(await toPhonemes('Half, or ninety?', 'af_heart'), 'hˈæf, ɔːɹ nˈaɪndi?');
  assert.equal(await toPhonemes('Half, or ninety?', 'bm_george'), 'hˈɑːf, ɔː nˈaɪnti?');
});

test('a curly apostrophe sounds like a straight one', async () => {
  assert.equal(await toPhonemes('It’s  up.', 'af_heart'), await toPhonemes("It's up.", 'af_heart'));
});

test('letters are said as letters, in the plural too', async () => {
  assert.match(await toPhonemes('nine A M', 'af_heart'), /ˈeɪ ˈɛm$/);
  assert.match(await toPhonemes('E T Fs', 'af_heart'), /ˈɛfs$/);
});
