import { seededRandom } from '../../random.js';
import { sortedBy } from '../../sorting.js';
import { wordCount } from '../../speech/index.js';
import { plain } from '../facts/phrases.js';
import { beatOf } from '../planning/beats.js';
import { wordFresh } from './choose-line.js';
import { nameOf } from './fixed-lines.js';

/** Words without a figure or a name, for each word in a sentence that has one. */
const TALK_SHARE = { numbers: 0, balanced: 0.155, chatty: 0.36 };
/** These have no figure, so they count as talk. So does the greeting. */
const WITHOUT_FIGURES = ['verdict', 'leadIn', 'disclaimer'];
const GREETING_WORDS = 7;
/** Even a very short show has the talk that this many words would earn. */
const SHORTEST_SHOW_WORDS = 70;
/** How much a line of talk helps, beside a random draw from 0 to 1. Any other kind has 1. */
const WORTH = {
  'news.open': 3,
  'catchUp.open': 2,
  'week.open': 3,
  'closing.open': 1.6,
  'totals.open': 1.6,
  'roll.open': 1.2,
  'move.ask': 1.6,
  'move.react': 1.4,
  'story.ask': 1.2,
  'noStory.ask': 2,
  'term.ask': 2.5,
};
const WORTH_OF_TRAIT = { leads: 3, reason: 2.6, huge: 1 };
/** A listener's questions matter most about the top of the show. */
const EARLY_FACTS = 18;
/** These chapters start with a subject's move, whose own question opens them. */
const ON_ONE_SUBJECT = ['mover', 'market'];

/** Each place where talk could go: `side` 'before' or 'after' the fact at `place` in the show. */
function openingsIn(chapters) {
  const placed = chapters.flatMap(({ kind, topics }) =>
    topics.map((topic, at) => ({
      topic,
      opens: at === 0 && !ON_ONE_SUBJECT.includes(kind) && kind,
      // Each of these is about another company, so a question about "it" would mislead.
      inList: at > 0 && kind === 'news',
    })),
  );
  return placed.flatMap(({ topic, opens, inList }, place) =>
    inList
      ? []
      : [
          {
            topic,
            place,
            side: 'before',
            kind: opens ? `${opens}.open` : `${topic.kind}.ask`,
            opens,
          },
          // A fact about the size of a move is a better reaction than any remark.
          ...(placed[place + 1]?.topic.group === 'size'
            ? []
            : [{ topic, place: place + 1, side: 'after', kind: `${topic.kind}.react` }]),
        ],
  );
}

function worthOf({ kind, topic, side, place }, seed) {
  const traits = side === 'before' ? ['leads', 'reason'] : ['huge'];
  const bonus = WORTH_OF_TRAIT[traits.find((trait) => topic.traits.has(trait))] ?? 0;
  return (
    (WORTH[kind] ?? 1) +
    bonus +
    (place < EARLY_FACTS ? 1 : 0) +
    seededRandom(seed, kind, topic.subject?.symbol)()
  );
}

/** Two lines of talk never meet, and two questions running would be an interview. */
const crowds = (a, b) =>
  a.place === b.place ||
  (Math.abs(a.place - b.place) === 1 &&
    a.side === b.side &&
    !a.opens &&
    !b.opens &&
    !a.topic.traits.has('reason'));

/**
 * Chooses the questions, reactions and hand-offs that help most, within the talk level's share of
 * the show. Each is `{topic, side, wordings}`, with a wording for either cohost.
 */
export function talkFor(chapters, wordsOf, setting) {
  const { cohosts, talk, weekday, used, seed } = setting;
  const chosen = [];
  const earned = chapters
    .flatMap(({ topics }) => topics)
    .map((topic) => wordsOf(topic) * (WITHOUT_FIGURES.includes(topic.kind) ? -1 : TALK_SHARE[talk]))
    .reduce((sum, words) => sum + words, -GREETING_WORDS);
  let spare = Math.max(earned, TALK_SHARE[talk] * SHORTEST_SHOW_WORDS);
  for (const opening of sortedBy(openingsIn(chapters), (each) => -worthOf(each, seed))) {
    if (spare < 3) break;
    if (chosen.some((other) => crowds(opening, other))) continue;
    const topic = {
      ...opening.topic,
      traits: new Set([...opening.topic.traits, beatOf(opening.topic), talk]),
    };
    const wordings = cohosts.map(({ manner }, at) => {
      const slots = { other: nameOf(cohosts[1 - at]), weekday: plain(weekday) };
      return wordFresh(opening.kind, topic, { manner, slots, isTalk: true }, setting);
    });
    const words =
      wordings.every(Boolean) && Math.max(...wordings.map(({ text }) => wordCount(text)));
    if (!words || words > spare) continue;
    spare -= words;
    used.push(...wordings.map(({ line }) => line));
    chosen.push({ ...opening, wordings });
  }
  return chosen;
}
