import { dayGainOf, heldIn } from './amounts.js';
import { commonDay } from './days.js';
import { moveTopic } from './moves.js';
import { countOf, plain, typedName, waySlots } from './phrases.js';
import { going, hasMoved, isRanked } from './subjects.js';
import { topic } from './topic.js';

/** In percentage points: closer than this to the market is level with it. */
const LEVEL_WITHIN = 0.2;
const LARGE_DAY_PCT = 1.5;
const LATEST = plain('in the latest trading');

function titleOf({ title }) {
  const name = typedName(title);
  return name && { ...name, text: `“${name.text}”` };
}

/** How many of the list rose and fell. With `when`, it is the show's result. */
export function tallyTopic(subjects, slots = {}) {
  const [ups, downs] = [going(subjects, 'up').length, going(subjects, 'down').length];
  if (subjects.length < 2 || ups + downs === 0) return null;
  const [way, otherWay] = ups >= downs ? ['up', 'down'] : ['down', 'up'];
  const [most, fewest] = [Math.max(ups, downs), Math.min(ups, downs)];
  const total = countOf(subjects.length);
  return topic(slots.when ? 'listResult' : 'tally', {
    traits: [
      most === subjects.length ? 'sweep' : fewest ? 'split' : 'oneWay',
      slots.title && 'titled',
    ],
    slots: {
      ...slots,
      ...waySlots(way),
      most: countOf(most),
      fewest: countOf(fewest),
      fell: waySlots(otherWay).rose,
      total,
      all: plain(subjects.length === 2 ? 'both' : `all ${total.spoken}`),
    },
    way: most >= 0.6 * subjects.length ? way : 'flat',
  });
}

function ownResultTopic(subjects, request) {
  const { way, slots } = dayGainOf(request.gains);
  const held = heldIn(subjects);
  const day = commonDay((held.length ? held : subjects).filter(isRanked));
  const title = titleOf(request);
  const large = Math.abs(request.gains.total.dayPct) >= LARGE_DAY_PCT;
  return topic('result', {
    traits: [way, title && 'titled', day?.text === 'today' && 'today', large && 'large'],
    slots: { ...slots, title, when: day ?? LATEST },
    personal: true,
    bad: way === 'down' && large,
    way,
  });
}

/** The answer that the listener came for: their own day, or else their list's. It has a `way`. */
export function resultTopic(subjects, request) {
  if (dayGainOf(request.gains)) return ownResultTopic(subjects, request);
  const ranked = subjects.filter(isRanked);
  const tally = tallyTopic(subjects, {
    when: commonDay(ranked) ?? LATEST,
    title: titleOf(request),
  });
  if (tally || ranked.length === 0) return tally;
  const [only] = ranked;
  return { ...moveTopic('change', only, { when: only.day }), way: only.way };
}

/** Whether the listener beat the market: hard to work out from two figures while driving. */
export function verdictTopic(result, market, gains) {
  const dayPct = result?.kind === 'result' && hasMoved(result) && gains.total.dayPct;
  if (!dayPct || !market || !hasMoved(market) || market.day.text !== result.slots.when.text)
    return null;
  const lead = dayPct - market.change;
  return topic('verdict', {
    traits: [
      Math.abs(lead) < LEVEL_WITHIN ? 'level' : lead > 0 ? 'ahead' : 'behind',
      result.way,
      result.way === market.way && 'together',
      result.traits.has('large') && 'large',
    ],
    personal: true,
  });
}
