import { seededRandom } from '../../random.js';
import { mostBy, sortedBy } from '../../sorting.js';
import { FUNDAMENTAL_KINDS } from '../facts/fundamentals.js';
import { dayNumber, restKey } from '../facts/told.js';
import { beatOf, specialistIn } from './beats.js';

/** What is added to a topic's interest. */
const BONUS = { onBeat: 52, leaderStory: 45, firstFundamental: 60 };
/** What is left of a topic's interest when it belongs to neither cohost's beat. */
const OFF_BEAT = 0.7;
/** The same, for a background fact whose day it is not. */
const OFF_DAY = 0.35;
const ROTATION_DAYS = 3;
/** A score shrinks by these for each earlier topic of its kind, and about its subject. */
const WEAR = { kind: 0.62, kindOnBeat: 0.92, subject: 0.9 };
/** A bulletin is made of these, so they do not wear. */
const STAPLES = ['story', 'move', 'change', 'week', 'catchUp'];
const LEADERS = 3;
/** A market that is not on the list gets a chapter only for something this interesting. */
const MARKET_NEWS = 70;

/**
 * Background facts take turns by the calendar, one day in three. So listeners with different
 * memories still tend to get the same fact about a subject on a day, and share its audio.
 */
function isOffDay({ subject, kind, variant, restDays, personal }, now) {
  if (!subject || personal || !(restDays >= ROTATION_DAYS)) return false;
  const firstDay = Math.floor(seededRandom(subject.symbol, kind, variant)() * ROTATION_DAYS);
  return dayNumber(now) % ROTATION_DAYS !== firstDay;
}

/** The subjects that may have a chapter, in the order on air: the biggest mover, then by importance. */
function featuredOf({ coverage, movers }, interestOf, { rules }) {
  const [lead, ...others] = coverage;
  const importanceOf = ({ subject, today }) => {
    const [best = 0, second = 0] = sortedBy(today.map(interestOf), (interest) => -interest);
    const surprise = Math.min(2.5, Math.abs(subject.change) / subject.usualPct);
    return best + 0.3 * second + 50 * movers.shareOf(subject) + 16 * surprise;
  };
  return lead
    ? [lead, ...sortedBy(others, (each) => -importanceOf(each))].slice(0, rules.featured)
    : [];
}

/** Each optional topic as `{topic, quota?, most}`: at most `most` of one `quota` are granted. */
function candidatesOf(material, featured, { rules, cohosts }) {
  const { coverage, covered, catchUp, week, totals } = material;
  const ofFeatured = ({ subject, today, background }) =>
    covered.includes(subject)
      ? [
          ...today.map((topic) => ({ topic })),
          ...background.map((topic) => ({ topic, quota: subject, most: rules.perSubject })),
        ]
      : today.filter(({ interest }) => interest >= MARKET_NEWS).map((topic) => ({ topic }));
  const standsAlone = ({ traits }) => traits.has('event') && !traits.has('further');
  const mostStories = rules.otherStories * (cohosts.some(({ beat }) => beat === 'news') ? 2 : 1);
  const ofOther = ({ today, background }) => [
    ...today.filter(standsAlone).map((topic) => ({ topic, quota: 'news', most: mostStories })),
    ...background
      .map((topic) => ({ topic, quota: specialistIn(topic, cohosts), most: rules.perCohost }))
      .filter(({ quota }) => quota),
  ];
  const told = coverage.map(({ subject }) => subject);
  const isCovered = ({ subject, mentions = subject ? [subject] : [] }) =>
    mentions.every((each) => told.includes(each));
  return [
    ...coverage.flatMap((each) => (featured.includes(each) ? ofFeatured(each) : ofOther(each))),
    ...[...coverage.map(({ mention }) => mention), ...catchUp, ...week].map((topic) => ({ topic })),
    ...totals.map((topic) => ({ topic, quota: totals, most: rules.totals })),
  ].filter(({ topic }) => topic.interest && isCovered(topic));
}

const makeOnePoint = (a, b) =>
  a.subject === b.subject && a.group && (a.group === b.group || (a.subject && a.kind === b.kind));

/** Takes the best candidate again and again. Each choice lowers or rules out those like it. */
function inOrderOfScore(candidates, interestOf, { rules: { leastScore }, cohosts }) {
  let left = candidates.map((each) => ({ ...each, score: interestOf(each.topic) }));
  const fundamental = mostBy(
    left.filter(
      ({ topic }) => FUNDAMENTAL_KINDS.includes(topic.kind) && !topic.traits.has('between'),
    ),
    ({ score, most }) => most && score,
  );
  if (fundamental?.score) fundamental.score += BONUS.firstFundamental;
  const chosen = [];
  while ((left = left.filter(({ score, most }) => score >= leastScore && most !== 0)).length) {
    const best = mostBy(left, ({ score }) => score);
    const { kind, subject, traits } = best.topic;
    const kindWear =
      specialistIn(best.topic, cohosts) || kind === 'positionDay' ? WEAR.kindOnBeat : WEAR.kind;
    chosen.push(best.topic);
    for (const other of left) {
      if (other === best || makeOnePoint(best.topic, other.topic)) other.score = 0;
      if (subject && other.topic.subject === subject && !traits.has('passing'))
        other.score *= WEAR.subject;
      if (other.topic.kind === kind && !STAPLES.includes(kind)) other.score *= kindWear;
      if (best.quota && other.quota === best.quota) other.most -= 1;
    }
  }
  return chosen;
}

/** Which subjects may have a chapter, and the optional topics worth saying, most wanted first. */
export function rankingOf(material, setting) {
  const { request, cohosts, heard } = setting;
  const leaders = material.coverage.slice(0, LEADERS).map(({ subject }) => subject);
  const interestOf = (topic) => {
    if (heard.daysSince(restKey(topic, request)) < topic.restDays) return 0;
    const isFirstStory = topic.kind === 'story' && !topic.traits.has('further');
    if (isFirstStory)
      return (
        topic.interest +
        (leaders.includes(topic.subject) || topic.traits.has('market') ? BONUS.leaderStory : 0)
      );
    const interest = topic.interest * (isOffDay(topic, setting.now) ? OFF_DAY : 1);
    if (specialistIn(topic, cohosts)) return interest + BONUS.onBeat;
    return interest * (beatOf(topic) ? OFF_BEAT : 1);
  };
  const featured = featuredOf(material, interestOf, setting);
  const candidates = candidatesOf(material, featured, setting);
  return { featured, wanted: inOrderOfScore(candidates, interestOf, setting) };
}
