import { leastBy, mostBy } from '../../sorting.js';
import { sayPercent } from '../../speech/index.js';
import { dayGainOf, gainFacts, heldIn, money, withoutCents } from './amounts.js';
import { isLarge } from './moves.js';
import { areOpposite, wayOf, waySlots } from './phrases.js';
import { belongsTo, hasMoved } from './subjects.js';
import { topicOn } from './topic.js';

/** Without amounts, only the order of the three that moved most money is known. */
const SHARE_BY_RANK = [0.15, 1, 0.75, 0.6];
/** A holding that moved less than this share of the most is not worth a sentence. */
const LEAST_SHARE = 0.12;

const dayChangeOf = ({ position }) => Number(position?.dayChange ?? 0);

/**
 * Which holdings mattered to the listener's day. `roleOf` gives 'driver' for the one that pushed
 * hardest its way and 'drag' against it; `shareOf` is the money moved, with 1 for the most.
 */
export function moneyMovers(subjects, gains) {
  const held = heldIn(subjects);
  const most = Math.max(0, ...held.map((each) => Math.abs(dayChangeOf(each))));
  const sign = { up: 1, down: -1 }[dayGainOf(gains)?.way];
  const push = (subject) => sign * dayChangeOf(subject);
  const moving = sign && held.filter(push).length > 1 ? held : [];
  const named = (role) => held.find((subject) => belongsTo(subject)(gains.total?.[role]));
  const roles = {
    driver:
      named('driver') ??
      mostBy(
        moving.filter((each) => push(each) > 0),
        push,
      ),
    drag:
      named('drag') ??
      leastBy(
        moving.filter((each) => push(each) < 0),
        push,
      ),
  };
  return {
    roleOf: (subject) => Object.keys(roles).find((role) => roles[role] === subject),
    shareOf(subject) {
      if (!held.includes(subject)) return 0;
      if (most) return Math.abs(dayChangeOf(subject)) / most;
      return SHARE_BY_RANK[subject.position.dayRank] ?? SHARE_BY_RANK[0];
    },
  };
}

/** With one position, its own figures would only repeat the totals. */
const hasOwnFigures = ({ position }, { subjects, gains }) =>
  position && !(gains.total && subjects.filter((each) => each.position).length === 1);

/** What the day's move did to the listener's money. */
export function positionDayTopic(subject, context) {
  if (!hasOwnFigures(subject, context) || !hasMoved(subject)) return null;
  const { gains, movers } = context;
  const { dayChange } = subject.position;
  const amount = money(withoutCents(dayChange), gains);
  const role = movers.roleOf(subject);
  const share = movers.shareOf(subject);
  const standsOut = role || (amount && subject === context.ranked[0]);
  if (!standsOut && !(amount && share >= LEAST_SHARE)) return null;
  const way = amount ? wayOf(dayChange) : subject.way;
  return topicOn(subject, 'positionDay', {
    traits: [way, role ?? 'other', amount && 'amount', subject.size],
    slots: { ...waySlots(way), amount },
    interest: 130 * share + (standsOut ? 45 : 0),
    personal: true,
  });
}

function gainTopic(subject, { subjects, gains }) {
  const { gain, gainPct } = subject.position;
  const { way, slots } = gainFacts(gain, gainPct, gains) ?? {};
  if (!slots?.size) return null;
  const others = subjects.flatMap((each) =>
    each === subject ? [] : (each.position?.gainPct ?? []),
  );
  const sign = way === 'up' ? 1 : -1;
  const isExtreme =
    gainPct && others.length > 1 && others.every((pct) => sign * pct < sign * gainPct);
  const against = isLarge(subject) && areOpposite(way, subject.way);
  return topicOn(subject, 'position', {
    traits: [
      way,
      isExtreme ? 'extreme' : against ? 'against' : 'plain',
      gainPct >= 100 && subject.way !== 'down' && 'doubled',
    ],
    slots: { ...slots, dayMove: waySlots(subject.way)?.rise },
    interest: isExtreme || against ? 50 : 42,
    restDays: 7,
    personal: true,
  });
}

/** How the listener's holding stands, whatever the day. */
export function positionTopics(subject, context) {
  if (!hasOwnFigures(subject, context)) return [];
  const { gains } = context;
  const { value, realised, income } = subject.position;
  const weight = gains.total?.leftOut?.length ? NaN : (100 * value) / gains.total?.value;
  const isWeighed = weight >= 1 && weight < 99;
  const ofAmount = (kind, figure, interest, slots) => {
    const amount = money(figure, gains);
    const all = { ...waySlots(wayOf(figure)), amount, ...slots };
    return amount && topicOn(subject, kind, { slots: all, interest, restDays: 14, personal: true });
  };
  return [
    gainTopic(subject, context),
    isWeighed && ofAmount('stake', value, 10 + Math.min(30, weight), { pct: sayPercent(weight) }),
    ofAmount('positionRealised', realised, 30),
    income > 0 && ofAmount('positionIncome', income, 26),
  ];
}
