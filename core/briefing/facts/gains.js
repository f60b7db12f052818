import { sayMoney, sayPercent } from '../../speech/index.js';
import { leastBy, mostBy } from '../../sorting.js';
import { commonDay } from './days.js';
import { countOf, join, listOf, plain, topic, wayOf, waySlots } from './phrases.js';
import { isRanked } from './subjects.js';

const MOST_NAMES = 3;

export const personal = (kind, details) => topic(kind, { ...details, personal: true });

export const money = (amount, { currency }) =>
  amount != null && currency && wayOf(amount) !== 'flat'
    ? sayMoney(amount.replace('-', ''), currency)
    : null;

/** A gain as the listener allowed it to be said: "$120, or 1.2%", or either alone. */
export function gainFacts(amount, percent, gains) {
  const way = wayOf((gains.currency ? amount : null) ?? percent);
  if (!way) return null;
  const figures = [money(amount, gains), wayOf(percent) === way && sayPercent(percent)];
  const known = figures.filter(Boolean);
  // The percentage is an aside to the amount, so a comma closes it.
  const size = way === 'flat' ? null : join([join(known, ', or '), plain(known[1] ? ',' : '')], '');
  return { way, traits: [way, size && 'moved'], slots: { size, ...waySlots(way) } };
}

export const dayWayOf = (gains) =>
  gains?.total ? gainFacts(gains.total.dayChange, gains.total.dayPct, gains)?.way : undefined;

export const heldIn = (subjects) => subjects.filter(({ position }) => position);

/** Who pushed the day's total hardest in its own direction, and who pulled hardest against it. */
function forceTopics(subjects, gains, way) {
  const { dayChange, dayPct } = gains.total;
  const [field, total] = dayChange == null ? ['dayPoints', dayPct] : ['dayChange', dayChange];
  const shareOf = ({ position }) => (position[field] ?? 0) / total;
  const held = heldIn(subjects).filter(shareOf);
  if (held.length < 2 || way === 'flat') return [];
  const [driver, drag] = [mostBy(held, shareOf), leastBy(held, shareOf)];
  const force = (kind, subject, { share, interest }) => {
    const amount = money(subject.position.dayChange, gains);
    const ownWay = subject.position[field] > 0 ? 'up' : 'down';
    return personal(kind, {
      traits: [ownWay, amount && 'amount', share],
      slots: { name: subject.name, amount, ...waySlots(ownWay) },
      about: [subject],
      interest,
    });
  };
  const share = shareOf(driver) > 1.02 ? 'all' : shareOf(driver) > 0.5 ? 'most' : 'top';
  return [
    shareOf(driver) > 0 && force('driver', driver, { share }),
    shareOf(drag) < 0 && force('drag', drag, { interest: 57 }),
  ];
}

/** The listener's day and total. Topics without an `interest` are always said. */
export function totalTopics(subjects, gains, listWay) {
  if (!gains?.total) return [];
  const { dayChange, dayPct, gain, gainPct, value } = gains.total;
  const day = gainFacts(dayChange, dayPct, gains);
  const total = gainFacts(gain, gainPct, gains);
  const held = heldIn(subjects);
  const moving = (held.length ? held : subjects).filter(isRanked);
  const opposite = (a, b) => [a, b].sort().join() === 'down,up';
  return [
    day &&
      personal('dayGain', {
        traits: [...day.traits, opposite(day.way, listWay) && 'against'],
        slots: { ...day.slots, when: commonDay(moving, 'in the latest trading') },
        point: opposite(day.way, listWay) && 'against',
      }),
    ...(day ? forceTopics(subjects, gains, day.way) : []),
    total &&
      personal('totalGain', {
        traits: [...total.traits, opposite(total.way, day?.way) && 'against'],
        slots: total.slots,
      }),
    money(value, gains) &&
      personal('worth', { slots: { value: money(value, gains) }, interest: 56 }),
  ].filter(Boolean);
}

/** Holdings that a figure leaves out. They are named only if the briefing covers them. */
function omissionTopic(kind, symbols = [], named, reason) {
  if (!symbols.length) return null;
  const missing = symbols.map((symbol) => named.find((subject) => subject.symbol === symbol));
  const names =
    missing.length <= MOST_NAMES && missing.every(Boolean)
      ? listOf(missing.map(({ name }) => name))
      : join([countOf(symbols.length), plain('of your holdings')], ' ');
  return personal(kind, { traits: [reason ?? 'unexplained'], slots: { names } });
}

/** What the listener's figures leave out. */
export function caveatTopics(named, gains) {
  if (!gains) return [];
  const { leftOut, leftOutReason, dayLeftOut, gain, gainPct } = gains.total ?? {};
  const totalled = dayWayOf(gains) || gainFacts(gain, gainPct, gains);
  return [
    omissionTopic(totalled ? 'leftOut' : 'noTotal', leftOut, named, leftOutReason),
    totalled && omissionTopic(dayWayOf(gains) ? 'dayLeftOut' : 'noDay', dayLeftOut, named),
    gains.converted && topic('converted'),
  ];
}
