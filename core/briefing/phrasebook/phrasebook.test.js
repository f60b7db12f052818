import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COHOSTS } from '../../cohosts.js';
import { ALL_LINES, linesFor, ownLines } from './index.js';

const templatesWhere = (fault) =>
  ALL_LINES.map(({ template }) => template).filter((each) =>
    fault.test(each.replace(/52.week/, '')),
  );

test('there are eight different cohosts: women and men, American and British', () => {
  for (const field of ['id', 'name', 'tagline', 'persona', 'preview']) {
    assert.equal(new Set(COHOSTS.map((cohost) => cohost[field])).size, 8);
  }
  assert.equal(new Set(COHOSTS.map(({ voice }) => voice.id)).size, 8);
  assert.equal(new Set(COHOSTS.map(({ accent, gender }) => accent + gender)).size, 4);
});

test('each cohost has lines of their own for every part of the show', () => {
  const kinds = 'greet join mood dayGain move move.ask move.react news rollCall signOff disclaimer';
  for (const { id } of COHOSTS) {
    for (const kind of kinds.split(' ')) assert.ok(ownLines(kind, id).length, `${id} ${kind}`);
    assert.ok(ALL_LINES.filter(({ by }) => by === id).length >= 70, id);
  }
});

test('no line is in the phrasebook twice', () => {
  const templates = ALL_LINES.filter(({ once }) => once).map(({ template }) => template);
  assert.deepEqual(
    templates.filter((each, at) => templates.indexOf(each) !== at),
    [],
  );
});

test('no line holds a figure, a sign, a cause, a forecast or a tip', () => {
  assert.deepEqual(templatesWhere(/[^A-Za-z {},.:?!'-]/), []);
  assert.deepEqual(
    templatesWhere(
      /\b(because|due to|thanks to|will|should|buy|sell|bargain|cheap|expensive|likely)\b/i,
    ),
    [],
  );
});

test('a line is offered only when its conditions hold', () => {
  const offered = (...traits) =>
    linesFor('move.react', COHOSTS[0], new Set(traits)).map(({ template }) => template);
  assert.ok(offered('down', 'big').includes('Oh, that one stings.'));
  assert.ok(!offered('up', 'big').includes('Oh, that one stings.'));
  assert.ok(!offered('down').includes('Oh, that one stings.'));
  assert.ok(!offered('down', 'big').includes('A step back, then.'));
});
