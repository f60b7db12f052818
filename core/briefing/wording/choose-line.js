import { wordCount } from '../../speech/index.js';
import { plain } from '../facts/phrases.js';
import { linesFor, sentencesOf } from '../phrasebook/index.js';
import { sortedBy } from '../../sorting.js';
import { fill } from './sentences.js';

/** No sentence pattern comes three times in a briefing. */
const PATTERN_USES = 2;
/** Longer sentences are hard to follow at the wheel, and slow to voice. */
const SENTENCE_WORDS = 22;
/**
 * What counts against a line, beside a random draw from 0 to 1. Every other line rests on
 * alternate days, so that tomorrow's show is worded from the other half of the phrasebook.
 */
const DULLNESS = {
  used: 2,
  missesThePoint: 2,
  resting: 0.8,
  common: 0.55,
  plain: 0.5,
  briskPlain: 0.2,
  specific: -0.06,
};
const PLAINLY = { id: 'plainly', template: '{fact}.', slots: ['fact'], conditions: [] };

const NAMING = /\{(?:name|short)\}/;
const SUBJECT_FIRST = /^\{(?:name|short|it)\}/;
const OPENS_WITH_ASIDE =
  /^(?:\{inList\}|(?:since|swap|against|all|from|overall|measured|for|in|on|by|over|at|as|set|add|without|of|among|filed|up|down|when) ?)[^:]*?,/;

/** A sentence with its names, figures and directions blanked out. */
const patternOf = (sentence) => sentence.toLowerCase().replace(/\{\w+\}/g, '#');

/** Counts what a show has said: lines by their ids, and sentence patterns. */
export function remember(uses, keys) {
  for (const key of keys) uses.set(key, (uses.get(key) ?? 0) + 1);
}

/** The lines of a kind that are true of the topic and still fresh, the most fitting first. */
function candidates(kind, { topic, slots, speaker, uses, random, brisk, day }, extra = []) {
  const usable = linesFor(kind, speaker, topic.traits).filter(
    (line) =>
      line.slots.every((slot) => slot === 'fact' || slots[slot]) &&
      !(line.once && uses.has(line.id)),
  );
  // Where a topic has a point, such as being the biggest move, the lines that make it come first.
  const misses = (line) =>
    topic.point && !line.conditions.some(({ traits }) => traits.includes(topic.point))
      ? DULLNESS.missesThePoint
      : 0;
  const dullness = (line) => {
    if (line === PLAINLY) return brisk ? DULLNESS.briskPlain : DULLNESS.plain;
    const { used, common, resting, specific } = DULLNESS;
    return (
      used * (uses.get(line.id) ?? 0) +
      (line.by ? 0 : common) +
      resting * ((line.place + day) % 2) +
      specific * line.conditions.length
    );
  };
  return sortedBy([...usable, ...extra], (line) => misses(line) + dullness(line) + random());
}

/** A fact inside a line, or null where the two would trip over each other. */
function joined(line, fact, cue) {
  const [before] = line.split('{fact}');
  const midSentence = /[^.?!] $/.test(before);
  if (midSentence && (fact.includes(':') || OPENS_WITH_ASIDE.test(fact))) return null;
  if (!NAMING.test(cue + before)) return line.replace('{fact}', fact);
  // The subject was named a breath ago, so the fact says "it".
  const unnamed = fact.replace(SUBJECT_FIRST, '{again}').replace('{it}', '{again}');
  return NAMING.test(unnamed) && !fact.includes('{headline}')
    ? null
    : line.replace('{fact}', unnamed);
}

function* wordings(role, context) {
  const { topic, cue = '' } = context;
  const tells = role === 'say' || role === 'answer';
  const facts = tells ? candidates(`${topic.facts ?? topic.kind}.fact`, context) : [];
  const lines = {
    say: () => candidates(topic.kind, context, facts.length ? [PLAINLY] : []),
    answer: () => [PLAINLY],
    puzzle: () => candidates(`${topic.term}.puzzle`, context),
    explain: () => candidates(`${topic.term}.explain`, context),
  };
  for (const line of lines[role]?.() ?? candidates(`${topic.kind}.${role}`, context)) {
    if (!line.slots.includes('fact')) {
      yield { line, template: line.template, ids: [line.id] };
      continue;
    }
    for (const fact of facts) {
      const template = joined(line.template, fact.template, cue);
      if (template) yield { line, template, ids: [line.id, fact.id] };
    }
  }
}

/**
 * Words one part of a topic for a speaker: `role` is 'say', 'ask', 'answer', 'react', 'puzzle' or
 * 'explain', and `cue` is the question being answered. Gives null when the phrasebook has nothing
 * left that is true and fresh.
 */
export function word(role, context) {
  const { topic, speaker, listener, uses, mayRepeat } = context;
  const [verb] = topic.slots.pct ? candidates('verb', { ...context, slots: {} }) : [];
  const slots = {
    ...topic.slots,
    it: topic.slots.short,
    again: plain('it'),
    other: plain(listener.name),
    moved: verb && plain(verb.template),
  };
  let shortest = null;
  for (const { line, template, ids } of wordings(role, { ...context, slots })) {
    const sentences = sentencesOf(template);
    const patterns = sentences.map(patternOf);
    if (!mayRepeat && patterns.some((pattern) => uses.get(pattern) >= PATTERN_USES)) continue;
    const ownWords = (sentence) =>
      wordCount(fill(sentence, { ...slots, headline: plain('') }).spoken);
    const words = Math.max(...sentences.map(ownWords));
    const keys = [...ids, ...patterns, ...(template.includes('{moved}') ? [verb.id] : [])];
    const part = { role, speaker, reference: line.template, sentences, slots, keys, words };
    if (words <= SENTENCE_WORDS) return part;
    if (!shortest || words < shortest.words) shortest = part;
  }
  // A detail that cannot be said briefly is left out; a price or a caveat cannot be.
  return topic.interest ? null : shortest;
}
