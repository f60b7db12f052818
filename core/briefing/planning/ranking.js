import { mostBy, sortedBy } from '../../sorting.js';
import { FUNDAMENTAL_KINDS } from '../facts/fundamentals.js';
import { beatOf, specialistIn } from './beats.js';
import { interestFor } from './interest.js';

/** Added to the best fundamental, so that even a short show has one. */
const FUNDAMENTAL_BONUS = 90;
/** A score shrinks by these for each earlier topic with which it has that in common. */
const WEAR = { kind: 0.62, money: 0.92, beat: 0.93, subject: 0.92, subjectAndBeat: 0.45 };
/** A bulletin is made of these, so they do not wear. */
const STAPLES = ['story', 'move', 'change', 'week', 'catchUp'];
/** A market that is not on the list gets a chapter only for something this interesting. */
const MARKET_NEWS = 70;

/** Whoever the cohosts are, a show tells the staples and the day's money, as far as time allows. */
export const isStaple = ({ kind, traits }) =>
  [...STAPLES, 'positionDay'].includes(kind) && !traits.has('further');

/** The subjects that may have a chapter: the biggest mover, then by importance. */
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
  const standsAlone = ({ traits }) =>
    (traits.has('event') || traits.has('market')) && !traits.has('further');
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

function subjectWear(topic, chosen) {
  if (topic.subject !== chosen.subject) return 1;
  if (topic === chosen || (topic.group && topic.group === chosen.group)) return 0;
  if (!topic.subject || chosen.traits.has('passing')) return 1;
  if (topic.group && topic.kind === chosen.kind) return 0;
  const shareBeat = topic.restDays && beatOf(topic) && beatOf(topic) === beatOf(chosen);
  return shareBeat ? WEAR.subjectAndBeat : WEAR.subject;
}

function kindWear(chosen, count, { rules, cohosts }) {
  if (STAPLES.includes(chosen.kind)) return 1;
  if (count >= rules.perKind) return 0;
  if (specialistIn(chosen, cohosts)) return 1;
  return chosen.kind === 'positionDay' ? WEAR.money : WEAR.kind;
}

/** So that a cohost whose beat has much to tell does not crowd out the other. */
function beatWear(topic, chosen, { cohosts }) {
  const isOfOneBeat = beatOf(topic) === beatOf(chosen) && !STAPLES.includes(topic.kind);
  return isOfOneBeat && specialistIn(chosen, cohosts) ? WEAR.beat : 1;
}

/** Takes the best candidate again and again. Each choice lowers or rules out those like it. */
function inOrderOfScore(candidates, interestOf, setting) {
  const { leastScore } = setting.rules;
  let left = candidates.map((each) => ({ ...each, score: interestOf(each.topic) }));
  const fundamental = mostBy(
    left.filter(
      ({ topic }) => FUNDAMENTAL_KINDS.includes(topic.kind) && !topic.traits.has('between'),
    ),
    ({ score, most }) => most && score,
  );
  if (fundamental?.score) fundamental.score += FUNDAMENTAL_BONUS;
  const chosen = [];
  while ((left = left.filter(({ score, most }) => score >= leastScore && most !== 0)).length) {
    const best = mostBy(left, ({ score }) => score);
    chosen.push(best.topic);
    const isOfKind = ({ kind }) => kind === best.topic.kind;
    const wear = kindWear(best.topic, chosen.filter(isOfKind).length, setting);
    for (const other of left) {
      other.score *= subjectWear(other.topic, best.topic) * (isOfKind(other.topic) ? wear : 1);
      other.score *= beatWear(other.topic, best.topic, setting);
      if (best.quota && other.quota === best.quota) other.most -= 1;
    }
  }
  return chosen;
}

/** Which subjects may have a chapter, and the optional topics worth saying, most wanted first. */
export function rankingOf(material, setting) {
  const interestOf = interestFor(material, setting);
  const featured = featuredOf(material, interestOf, setting);
  const candidates = candidatesOf(material, featured, setting);
  return { featured, wanted: inOrderOfScore(candidates, interestOf, setting) };
}
