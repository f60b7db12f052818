import { LIMITS } from '../../limits.js';
import { comparisonTopics } from '../facts/comparisons.js';
import { earningsTopic, rangeTopic, sizeTopic, swingTopic } from '../facts/fundamentals.js';
import { totalTopics } from '../facts/gains.js';
import { buysTopic, moveTopic, standoutTopic, versusTopic } from '../facts/moves.js';
import { newsTopics } from '../facts/news.js';
import { benchmarkTopic, listWayOf, recapTopic } from '../facts/portfolio.js';
import { positionTopics, standingsTopics } from '../facts/positions.js';
import { DETAIL } from '../facts/roll-call.js';
import { sortedBy } from '../../sorting.js';

/** A topic's interest fades with its subject's rank, and with each earlier topic of its kind. */
const RANK_FADE = 0.94;
const KIND_WEAR = 0.93;
/** How far a day's seed may shift an interest, so that two days pick different details. */
const WHIM = 0.3;
const FUNDAMENTALS = ['range', 'size', 'earnings'];

const chapterInterest = (rank) => 88 * 0.9 ** rank;

const within = (subject) => (each) => ({
  ...each,
  subject,
  slots: { short: subject.short, ...each.slots },
});

/** All that could be said about one subject. */
function storyOf(subject, subjects, gains, random) {
  const current = !['old', 'unpriced'].includes(subject.way);
  const details = current
    ? [
        standoutTopic(subject, subjects),
        swingTopic(subject),
        buysTopic(subject),
        versusTopic(subject, subjects),
        ...positionTopics(subject, subjects, gains),
        ...sortedBy([rangeTopic, sizeTopic, earningsTopic], random).map((of) =>
          of(subject, subjects),
        ),
      ]
    : [];
  return {
    subject,
    move: current ? moveTopic(subject, subjects) : null,
    details: details.filter(Boolean).map(within(subject)),
    news: newsTopics(subject).map(within(subject)),
  };
}

/** The biggest movers, though a holding that drove the listener's day is never the one cut. */
function coveredOf(subjects, essential) {
  const kept = sortedBy(subjects, (subject) => (essential.has(subject) ? 0 : 1));
  const covered = new Set(kept.slice(0, LIMITS.briefingSymbols));
  return subjects.filter((subject) => covered.has(subject));
}

/** Everything that the data supports, whatever the length. */
export function materialOf(subjects, { gains }, random) {
  const totals = totalTopics(subjects, gains, listWayOf(subjects));
  const essential = new Set([
    subjects[0],
    ...totals.filter(({ interest }) => !interest).flatMap(({ about }) => about),
  ]);
  const covered = coveredOf(subjects, essential);
  return {
    subjects,
    essential,
    stories: covered.map((subject) => storyOf(subject, subjects, gains, random)),
    day: [...totals, benchmarkTopic(subjects)].filter(Boolean),
    comparisons: [...comparisonTopics(subjects), ...standingsTopics(subjects, gains)],
    recap: [recapTopic(subjects)].filter(Boolean),
  };
}

/**
 * What the show would add with more time, most wanted first. An item is `{topic}` to say, or
 * `{subject, detail}` for the roll call. The first `naming` of them only name one more subject.
 */
export function optionalItemsFor({ stories, essential, day, comparisons, recap }, random) {
  const told = new Map();
  const interestOf = ({ kind, interest, wear = KIND_WEAR }) => {
    told.set(kind, (told.get(kind) ?? 0) + 1);
    return interest * wear ** (told.get(kind) - 1);
  };
  const whim = () => 1 + WHIM * (random() - 0.5);
  const forStory = ({ subject, move, details, news }, rank) => {
    const fade = RANK_FADE ** rank;
    const newsWhim = whim();
    return [
      ...(move && rank > 0 ? [{ topic: move, score: chapterInterest(rank) }] : []),
      ...details.map((topic) => ({
        topic,
        score: Math.min(interestOf(topic) * fade * whim(), chapterInterest(rank) - 0.001),
      })),
      ...news.map((topic) => ({ topic, score: interestOf(topic) * fade * newsWhim })),
      { subject, detail: DETAIL.heading, score: 82 - rank },
      { subject, detail: DETAIL.change, score: 60 - rank },
      { subject, detail: DETAIL.price, score: 40 - rank },
    ];
  };
  const names = stories
    .filter(({ subject }) => !essential.has(subject))
    .map(({ subject }) => ({ subject, detail: DETAIL.name }));
  const extras = [
    ...stories.flatMap(forStory),
    ...[...day, ...comparisons, ...recap]
      .filter(({ interest }) => interest)
      .map((topic) => ({ topic, score: interestOf(topic) * whim() })),
  ];
  const ranked = sortedBy(extras, ({ score }) => -score);
  // Even the shortest show covers news and fundamentals before it adds a second mover.
  const staples = [
    ranked.find(({ topic }) => topic?.kind === 'news'),
    ranked.find(({ topic }) => FUNDAMENTALS.includes(topic?.kind)),
  ].filter(Boolean);
  return { naming: names.length, items: [...new Set([...names, ...staples, ...ranked])] };
}
