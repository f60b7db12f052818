import { mostBy, sortedBy } from '../../sorting.js';
import { FUNDAMENTAL_KINDS } from '../facts/fundamentals.js';
import { restKey } from '../facts/told.js';
import { beatOf, specialistIn } from './beats.js';

/** What is added to a topic's interest. */
const BONUS = { onBeat: 34, leaderStory: 45, firstFundamental: 60 };
/** What is left of a topic's interest when it belongs to neither cohost's beat. */
const OFF_BEAT = 0.7;
/** A score shrinks by these for each earlier topic of its kind, and about its subject. */
const WEAR = { kind: 0.87, subject: 0.9 };
/** A bulletin is made of these, so they do not wear. */
const STAPLES = ['story', 'move', 'change', 'week', 'catchUp'];
const LEADERS = 3;

/** The subjects that may have a chapter, in the order on air: the biggest mover, then by importance. */
function featuredOf({ coverage, movers }, interestOf, { rules }) {
  const [lead, ...others] = coverage;
  const importanceOf = ({ subject, today }) => {
    const [best = 0, second = 0] = sortedBy(today.map(interestOf), (interest) => -interest);
    const size = Math.abs(subject.change / lead.subject.change) || 0;
    return best + 0.3 * second + 50 * movers.shareOf(subject) + 25 * Math.min(1, size);
  };
  return lead
    ? [lead, ...sortedBy(others, (each) => -importanceOf(each))].slice(0, rules.featured)
    : [];
}

/** Each optional topic as `{topic, quota?, most}`: at most `most` of one `quota` are granted. */
function candidatesOf(material, featured, { rules, cohosts }) {
  const { coverage, covered, catchUp, week, totals } = material;
  const ofFeatured = ({ subject, today, background }) => [
    ...today.map((topic) => ({ topic })),
    ...background.map((topic) => ({
      topic,
      quota: subject,
      most: covered.includes(subject) ? rules.perSubject : 1,
    })),
  ];
  const standsAlone = ({ traits }) => traits.has('event') && !traits.has('further');
  const ofOther = ({ today, background }) =>
    [...today.filter(standsAlone), ...background]
      .map((topic) => ({ topic, quota: specialistIn(topic, cohosts), most: rules.perCohost }))
      .filter(({ quota }) => quota);
  const told = coverage.map(({ subject }) => subject);
  const isCovered = ({ subject, mentions = subject ? [subject] : [] }) =>
    mentions.every((each) => told.includes(each));
  return [
    ...coverage.flatMap((each) => (featured.includes(each) ? ofFeatured(each) : ofOther(each))),
    ...[...coverage.map(({ mention }) => mention), ...catchUp, ...week].map((topic) => ({ topic })),
    ...totals.map((topic) => ({ topic, quota: totals, most: rules.totals })),
  ].filter(({ topic }) => topic.interest && isCovered(topic));
}

/** Takes the best candidate again and again. Each choice lowers or rules out those like it. */
function inOrderOfScore(candidates, interestOf, leastScore) {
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
    const best = left.reduce((a, b) => (b.score > a.score ? b : a));
    const { kind, subject, group, traits } = best.topic;
    chosen.push(best.topic);
    for (const other of left) {
      const sameSubject = subject && other.topic.subject === subject;
      if (other === best || (sameSubject && group && other.topic.group === group)) other.score = 0;
      if (sameSubject && !traits.has('passing')) other.score *= WEAR.subject;
      if (other.topic.kind === kind && !STAPLES.includes(kind)) other.score *= WEAR.kind;
      if (best.quota && other.quota === best.quota) other.most -= 1;
    }
  }
  return chosen;
}

/** Which subjects may have a chapter, and the optional topics worth saying, most wanted first. */
export function rankingOf(material, setting) {
  const { request, cohosts, heard, rules } = setting;
  const leaders = material.coverage.slice(0, LEADERS).map(({ subject }) => subject);
  const interestOf = (topic) => {
    if (heard.daysSince(restKey(topic, request)) < topic.restDays) return 0;
    const isFirstStory = topic.kind === 'story' && !topic.traits.has('further');
    if (isFirstStory)
      return topic.interest + (leaders.includes(topic.subject) ? BONUS.leaderStory : 0);
    if (specialistIn(topic, cohosts)) return topic.interest + BONUS.onBeat;
    return topic.interest * (beatOf(topic) ? OFF_BEAT : 1);
  };
  const featured = featuredOf(material, interestOf, setting);
  const candidates = candidatesOf(material, featured, setting);
  return { featured, wanted: inOrderOfScore(candidates, interestOf, rules.leastScore) };
}
