import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cohostById, COHOSTS, ownCohostSchema, resolveCohosts } from './cohosts.js';
import { parseOrRefuse } from './validate.js';

const OWN = {
  id: 'own-1',
  name: 'Zelda',
  portrait: { hair: 'bob', skin: '#F3C9A5' },
  voice: { id: 'af_heart', speed: 1.1, blend: { id: 'bm_george', weight: 0.5 } },
  manner: 'dry',
  beat: 'risk',
};

test('there are eight different cohosts: women and men, American and British', () => {
  for (const field of ['id', 'name', 'tagline', 'persona', 'preview', 'manner', 'beat']) {
    assert.equal(new Set(COHOSTS.map((cohost) => cohost[field])).size, 8);
  }
  assert.equal(new Set(COHOSTS.map(({ voice }) => voice.id)).size, 8);
  assert.equal(new Set(COHOSTS.map(({ accent, gender }) => accent + gender)).size, 4);
});

test("an own cohost has its manner's persona, its first voice's accent, and a pace between the two", () => {
  const { persona, accent, pace, own } = cohostById('own-1', [ownCohostSchema.parse(OWN)]);
  assert.deepEqual(
    [persona, accent, pace.toFixed(2), own],
    [cohostById('emma').persona, 'American', '1.05', true],
  );
});

test('a deleted own cohost gives way to a default that is not the other cohost', () => {
  const idsOf = (...ids) => resolveCohosts(ids, [OWN]).map(({ id }) => id);
  assert.deepEqual(idsOf('gone', 'nora'), ['marcus', 'nora']);
  assert.deepEqual(idsOf('gone', 'also-gone'), ['nora', 'marcus']);
  assert.deepEqual(idsOf('own-1', 'gone'), ['own-1', 'nora']);
});

for (const [change, message] of [
  [{ id: 'nora' }, /built-in/],
  [{ name: '  ' }, /enter a name/],
  [{ name: 'x'.repeat(25) }, /at most 24 characters/],
  [{ voice: { id: '../af_heart', speed: 1 } }, /unknown voice/],
  [{ voice: { id: 'af_heart', speed: 3 } }, /voice\.speed/],
  [{ portrait: { ...Array(13).fill('a') } }, /at most 12 parts/],
]) {
  test(`an own cohost is refused: ${message.source}`, () => {
    assert.throws(() => parseOrRefuse(ownCohostSchema, { ...OWN, ...change }), message);
  });
}
