import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkTalk, TALK_WORDS } from './guard.js';

const passes = (text) => checkTalk(text, { names: ['Nora'] }).ok;

test('small talk passes', () => {
  for (const text of [
    'Thanks, Nora.',
    'Interesting. What else is there?',
    "Okay, I'm curious. Tell us the story.",
    'Moving on.',
  ]) {
    assert.ok(passes(text), text);
  }
});

const REFUSED = {
  'a figure': ['That is 5%.', 'That is five percent.', 'It doubled.', 'That is a billion.'],
  'a direction': [
    'They got a small boost.',
    "That's up.",
    'Good news, Nora.',
    "That's moving.",
    'That did well.',
  ],
  'a company': ['Tell us about Tesla.', 'Tell us about WELL.', 'Tell us about Clear.'],
  'a cause': [
    'That is because of the headline.',
    'The headline explained that.',
    'Thanks to the headline.',
  ],
  'a forecast': ['We will see.', 'It is ready to run.'],
  'a tip': ['Buy now.', "That's for you.", 'Do as I say, listeners.'],
  'a denial': ['That figure is not right.'],
  'anything but a sentence': [
    '',
    'Thanks',
    '**Thanks.**',
    'Thanks…',
    'Thanks 🙂.',
    'Thаnks.',
    42,
    null,
  ],
  'a ramble': ['Well well well.', `${'Yes, indeed, '.repeat(8)}Nora.`],
};

for (const [fault, lines] of Object.entries(REFUSED)) {
  test(`${fault} is refused`, () => assert.deepEqual(lines.filter(passes), []));
}

test('the vocabulary has no word of number, direction, cause, forecast or advice', () => {
  const banned =
    'one two half all both more less most big small up down high low good bad over under ' +
    'because so since why after due will may could next soon buy sell hold keep get take should no not';
  assert.deepEqual(
    banned.split(' ').filter((word) => TALK_WORDS.includes(word)),
    [],
  );
});
