import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { speakText, splitSentences } from './index.js';

describe('sentences', () => {
  test('a decimal point or an abbreviation ends none', () => {
    const spoken = speakText('It fell 3.5% to $500. Acme Inc. is in the U.S. today! Why?');
    assert.deepEqual(splitSentences(spoken), [
      'It fell three point five percent to five hundred dollars.',
      'Acme is in the U S today!',
      'Why?',
    ]);
  });

  test('a turn of 120 words is cut at its commas into pieces that the voice takes whole', () => {
    const turn = `${Array(15).fill('one more holding closed a little higher today').join(', ')}.`;
    const pieces = splitSentences(turn);
    assert.equal(pieces.join(' '), turn);
    for (const piece of pieces) assert.ok(piece.length <= 240 && /[,.]$/.test(piece));
  });

  test('signs alone are no sentence', () => assert.deepEqual(splitSentences(' ... '), []));
});
