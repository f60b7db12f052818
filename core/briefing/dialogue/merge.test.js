import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { factsOf, mergeDialogue } from './merge.js';

const cohosts = [
  { id: 'nora', name: 'Nora' },
  { id: 'own-1', name: 'Uncle Bo', own: true },
];
const line = (speaker, role, text, rest) => ({ speaker, role, text, spoken: text, ...rest });
const DRAFT = [
  line('nora', 'fact', 'Acme fell 6.2%.', { told: [['move', 1]] }),
  line('own-1', 'talk', 'And what did the day do to the money that the listener has in it?'),
  line('nora', 'fact', 'That cost you $310.', { personal: true }),
  line('own-1', 'story', 'From Wire: Acme faces probe.', { source: 'Wire' }),
];
const [MOVE, COST, STORY] = factsOf(DRAFT).map(({ text }) => text);

/** The turns are A's and B's, alternately. */
function merged(turns, options) {
  const segments = turns.map((text, at) => ({ speaker: 'AB'[at % 2], text }));
  return mergeDialogue(DRAFT, segments, { cohosts, name: 'Acme', said: new Set(), ...options });
}
const heard = (...given) => merged(...given).map(({ text }) => text);

test("the model's talk replaces the phrasebook's, and is personal audio", () => {
  const lines = merged(['{f1} And in dollars, {B}?', '{f2} {f3} A probe, then.']);
  assert.deepEqual(
    lines.map(({ text }) => text),
    [MOVE, 'And in dollars, Uncle Bo?', COST, STORY, 'A probe, then.'],
  );
  assert.deepEqual(lines[0], DRAFT[0]);
  assert.equal(lines[2].speaker, 'own-1');
  assert.ok([lines[1], lines[4]].every(({ author, personal }) => author === 'model' && personal));
});

test('a turn with one bad sentence keeps its facts and loses all its talk', () => {
  const faults = [];
  const turns = ['Noted. {f1}', "It's not true that {f2} Thanks. {f3}"];
  const onFaults = (found) => faults.push(...found);
  assert.deepEqual(heard(turns, { onFaults }), ['Noted.', MOVE, COST, STORY]);
  assert.deepEqual(faults, ['a word outside the vocabulary']);
});

test('only a fact answers a question, and one with no answer is not asked', () => {
  const turns = ['{f1} Is that a lot?', 'Yes. {f2} {f3} Anything else?'];
  assert.deepEqual(heard(turns), [MOVE, 'Is that a lot?', COST, STORY]);
});

for (const [name, turns] of [
  ["a question about the week before the day's figure", ['{f1} And over the week?', '{f2} {f3}']],
  ['a story given as the reason for a move', ['{f1} {f2} What happened?', '{f3}']],
  ['the same question with a word between', ['{f1} And over the week? Go on.', '{f2}']],
  ["a question about the position before the stock's figure", ['And your position? {f1}']],
  ['words added to a fact', ['{f1} last year', '{f2} {f3}']],
  ['a cohost who addresses herself', ['{f1} Thanks, {A}.', '{f2} {f3}']],
  ['a fact that does not exist', ['{f1} Listen to this. {f9}', '{f2} {f3}']],
]) {
  test(`${name} leaves the phrasebook's draft`, () => assert.equal(merged(turns), DRAFT));
}

test('a reply is dropped with the line that it answers, so that it cannot deny a fact', () => {
  const turns = ['{f1} Thank you.', 'Not at all. {f2} {f3} Noted.'];
  assert.ok(heard(turns).includes('Not at all.'));
  assert.deepEqual(heard(turns, { said: new Set(['thank you']) }), [MOVE, COST, STORY, 'Noted.']);
});

test('nothing is said twice in a show', () => {
  const said = new Set();
  const turns = ['{f1} Tell me more.', '{f2} {f3}'];
  assert.ok(heard(turns, { said }).includes('Tell me more.'));
  assert.equal(merged(turns, { said }), DRAFT);
});

test('talk past the chapter’s budget is dropped', () => {
  const turns = [
    "Let's take a quick look at the numbers. {f1} Let me make a note of that.",
    '{f2} {f3} That caught my eye.',
  ];
  assert.ok(heard(turns, { mostWords: 19 }).includes('That caught my eye.'));
  assert.ok(!heard(turns, { mostWords: 18 }).includes('That caught my eye.'));
});

test('whatever a model writes, each fact is said once, in order, between the same speakers', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      '{f1}',
      '{f2}',
      '{f3}',
      '{f0}',
      '{A}',
      'Noted.',
      'Go on.',
      'What else?',
      ',',
      '$&',
    ),
    fc.string({ maxLength: 4 }),
  );
  const turn = fc.array(piece, { maxLength: 3 }).map((pieces) => pieces.join(' '));
  fc.assert(
    fc.property(fc.array(turn, { maxLength: 6 }), (turns) => {
      const lines = merged(turns);
      assert.deepEqual(
        factsOf(lines).map(({ text }) => text),
        [MOVE, COST, STORY],
      );
      assert.deepEqual([lines[0].speaker, lines.at(-1).speaker], ['nora', 'own-1']);
    }),
    { seed: 5, numRuns: 1000 },
  );
});
