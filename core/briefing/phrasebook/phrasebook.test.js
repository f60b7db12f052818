import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MANNERS } from '../../cohosts.js';
import { ALL_LINES, linesFor } from './index.js';

const templatesWhere = (fault) =>
  ALL_LINES.map(({ template }) => template).filter((each) =>
    fault.test(each.replace(/52.week/, '')),
  );

test('every manner has its own lines for the same parts of the show', () => {
  const kindsOf = ({ id }) =>
    new Set(ALL_LINES.filter(({ manner }) => manner === id).map(({ kind }) => kind));
  assert.ok(kindsOf(MANNERS[0]).size > 12);
  for (const manner of MANNERS) assert.deepEqual(kindsOf(manner), kindsOf(MANNERS[0]));
});

test('no line of talk is in the phrasebook twice', () => {
  const templates = ALL_LINES.filter(({ kind }) => kind.includes('.')).map(
    ({ template }) => template,
  );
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

test('a line is given only when its traits hold, its slots are filled and its manner is the speaker’s', () => {
  const countFor = (traits, slots, manner) =>
    linesFor('move.ask', { traits: new Set(traits), slots }, manner).length;
  const common = countFor(['leads'], {});
  assert.ok(common > 0);
  assert.equal(countFor([], {}), 0);
  assert.equal(countFor(['leads', 'driver'], {}), common);
  assert.equal(countFor(['leads'], { weekday: 'Monday' }), common + 1);
  assert.equal(countFor(['leads'], {}, 'dry'), common + 2);
});
