import { seededRandom } from '../../random.js';
import { leastBy, mostBy } from '../../sorting.js';
import { specialistIn } from '../planning/beats.js';

/** What it costs to give a fact to the other cohost, and to let one cohost carry on. */
const COST = { beat: 5, main: 3, context: 1.5, carryingOn: 1.3 };
const MAIN_KINDS = ['move', 'change', 'price', 'market', 'yield', 'story'];

/**
 * Who had best say a topic, as `{cohost, cost}`. Every symbol puts all the cohosts in one order, and
 * the earlier of a pair tells it. So few voices say a given sentence, and its audio is reused most.
 */
export function preferenceFor(topic, cohosts) {
  const specialist = specialistIn(topic, cohosts);
  if (specialist) return { cohost: specialist, cost: COST.beat };
  if (!topic.subject || topic.personal) return null;
  const order = ({ id }) => seededRandom(topic.subject.symbol, id)();
  return MAIN_KINDS.includes(topic.kind)
    ? { cohost: leastBy(cohosts, order), cost: COST.main }
    : { cohost: mostBy(cohosts, order), cost: COST.context };
}

/**
 * Gives each of `cues`, `{preference, changesSpeaker}`, to cohost 0 or 1 at the least total cost.
 * The first goes to cohost 0.
 */
export function speakersOf([, ...cues], cohosts) {
  let best = [{ cost: 0, speakers: [0] }];
  for (const { preference, changesSpeaker } of cues) {
    best = cohosts.map((cohost, speaker) => {
      const own = preference && preference.cohost !== cohost ? preference.cost : 0;
      const carryingOn = changesSpeaker ? Infinity : COST.carryingOn;
      const costAfter = (way) =>
        way.cost + own + (way.speakers.at(-1) === speaker ? carryingOn : 0);
      const before = best.reduce((a, b) => (costAfter(b) < costAfter(a) ? b : a));
      return { cost: costAfter(before), speakers: [...before.speakers, speaker] };
    });
  }
  return best.reduce((a, b) => (b.cost < a.cost ? b : a)).speakers;
}
