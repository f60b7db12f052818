import { sayPercent } from '../../speech/index.js';
import { leastBy, mostBy } from '../../sorting.js';
import { gainFacts, heldIn, money, personal } from './gains.js';
import { countOf, wayOf, waySlots } from './phrases.js';
import { extremeOf } from './subjects.js';

const returnOf = ({ position }) => (position?.gainPct == null ? null : Number(position.gainPct));

/** How the listener's own holding in a subject has done, on the day and since they bought it. */
export function positionTopics(subject, subjects, gains) {
  const { position, pct, way, when } = subject;
  // With one position, these would only repeat the totals.
  if (!position || (gains.total && heldIn(subjects).length === 1)) return [];
  const total = gainFacts(position.gain, position.gainPct, gains);
  const amount = pct && money(position.dayChange, gains);
  const value = money(position.value, gains);
  const extreme = extremeOf(subject, subjects, returnOf);
  const against = pct && total?.slots.size && total.way !== way;
  return [
    amount &&
      personal('positionDay', {
        traits: [wayOf(position.dayChange)],
        slots: { amount, when, ...waySlots(wayOf(position.dayChange)) },
        interest: 44,
      }),
    total &&
      personal('position', {
        traits: [
          ...total.traits,
          extreme,
          against && 'against',
          position.gainPct >= 100 && 'doubled',
        ],
        slots: total.slots,
        point: extreme ?? (against && 'against'),
        namesOthers: Boolean(extreme),
        interest: 66,
      }),
    value && personal('stake', { slots: { value }, interest: 34, wear: 0.88 }),
  ].filter(Boolean);
}

/** The listener's positions against each other. */
export function standingsTopics(subjects, gains) {
  const held = heldIn(subjects).filter(({ position }) => position.gainPct != null);
  if (held.length < 3) return [];
  const extreme = (kind, subject, interest) => {
    const way = wayOf(subject.position.gainPct);
    const slots = { name: subject.short, pct: sayPercent(returnOf(subject)), ...waySlots(way) };
    return (
      way !== 'flat' &&
      personal(kind, { traits: [way], slots, about: [subject], gathers: 'position', interest })
    );
  };
  const ahead = held.filter(({ position }) => wayOf(position.gainPct) === 'up').length;
  const largest = mostBy(heldIn(subjects), ({ position }) => Number(position.value ?? 0));
  const weight = (100 * largest.position.value) / gains.total?.value;
  return [
    extreme('best', mostBy(held, returnOf), 47),
    extreme('worst', leastBy(held, returnOf), 45),
    ahead > 1 &&
      ahead < held.length &&
      personal('inProfit', {
        slots: { count: countOf(ahead), total: countOf(held.length) },
        interest: 36,
      }),
    !gains.total?.leftOut?.length &&
      weight > 0 &&
      weight < 99 &&
      personal('weight', {
        slots: { name: largest.short, pct: sayPercent(weight) },
        about: [largest],
        interest: 43,
      }),
  ].filter(Boolean);
}
