import { seededRandom } from '../../random.js';
import { leastBy, mostBy } from '../../sorting.js';
import { specialistIn } from '../planning/beats.js';

/** What it costs to give a fact to the other cohost, and to carry on, for each line so far. */
const COST = { beat: 6, main: 3, context: 1, carryingOn: 1.4 };
const MAIN_KINDS = ['move', 'change', 'price', 'market', 'yield', 'story'];

/**
 * Who had best say a topic, as `{cohost, cost}`. Each symbol puts the cohosts in an order, and
 * the earlier of a pair tells it. So few voices say a given sentence, and its audio is reused most.
 */
export function preferenceFor(topic, cohosts) {
  const specialist = specialistIn(topic, cohosts);
  if (specialist)
    return { cohost: specialist, cost: topic.kind === 'story' ? COST.main : COST.beat };
  if (!topic.subject || topic.personal) return null;
  const order = ({ id }) => seededRandom(topic.subject.symbol, id)();
  return MAIN_KINDS.includes(topic.kind)
    ? { cohost: leastBy(cohosts, order), cost: COST.main }
    : { cohost: mostBy(cohosts, order), cost: COST.context };
}

const runOf = (speakers) => speakers.length - 1 - speakers.lastIndexOf(1 - speakers.at(-1));

/**
 * Gives each of `cues`, `{preference, changesSpeaker}`, to cohost 0 or 1 at a low total cost.
 * The first goes to cohost 0.
 */
export function speakersOf([, ...cues], cohosts) {
  let best = [{ cost: 0, speakers: [0] }];
  for (const { preference, changesSpeaker } of cues) {
    best = cohosts.map((cohost, speaker) => {
      const own = preference && preference.cohost !== cohost ? preference.cost : 0;
      const carryingOn = changesSpeaker ? Infinity : COST.carryingOn;
      const costAfter = (way) =>
        way.cost + own + (way.speakers.at(-1) === speaker ? carryingOn * runOf(way.speakers) : 0);
      const before = leastBy(best, costAfter);
      return { cost: costAfter(before), speakers: [...before.speakers, speaker] };
    });
  }
  return leastBy(best, ({ cost }) => cost).speakers;
}
