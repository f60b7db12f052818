import { sortedBy } from '../../sorting.js';
import { sayPercent } from '../../speech/index.js';
import { dayGainOf, gainFacts, heldIn, money, totalGainOf, withoutCents } from './amounts.js';
import { PERIODS } from './periods.js';
import { areOpposite, countOf, listOf, wayOf, waySlots } from './phrases.js';
import { topic } from './topic.js';

/** Less than this, and the currency's part of the day would not show in the spoken figures. */
const SHOWS = { amount: 0.5, pct: 0.05 };
const USUAL_DAY_PCT = 0.8;

const personal = (kind, details) => topic(kind, { ...details, personal: true });

export function ownPeriodTopic(period, gains) {
  const { gain, pct, assumed } = gains?.total?.periods?.[period] ?? {};
  const { way, slots } = (gains && gainFacts(gain, pct, gains)) ?? {};
  if (!slots?.size) return null;
  const { over, sessions, restDays } = PERIODS[period];
  const surprise = Math.min(2.5, Math.abs(pct ?? 0) / (USUAL_DAY_PCT * Math.sqrt(sessions)));
  return personal('ownPeriod', {
    traits: [period, way, assumed && 'assumed', surprise > 1.2 && 'large'],
    slots: { ...slots, over },
    variant: period,
    group: sessions < PERIODS.ytd.sessions ? 'recent' : 'longRun',
    interest: (period === 'year' ? 40 : 48) + 14 * surprise,
    // A week that is running away is news again each day.
    restDays: period === 'week' && surprise > 2 ? 1 : restDays,
    bad: way === 'down' && surprise > 1.2,
  });
}

function amountTopic(kind, figure, gains, details) {
  const amount = money(figure, gains);
  const way = wayOf(figure);
  return (
    amount && personal(kind, { traits: [way], slots: { ...waySlots(way), amount }, ...details })
  );
}

/** Without this, yesterday's total and today's change would not add up to today's total. */
function dayCurrencyTopic(gains) {
  const { dayCurrencyChange: amount, dayCurrencyPct: pct } = gains.total;
  const inMoney = gains.currency && amount != null;
  if (!(inMoney ? Math.abs(amount) >= SHOWS.amount : Math.abs(pct) >= SHOWS.pct)) return null;
  const { way, slots } = gainFacts(withoutCents(amount), pct, gains);
  return personal('dayCurrency', { traits: [way], slots });
}

function totalGainTopic(gains) {
  const total = totalGainOf(gains);
  if (!total) return null;
  return personal('totalGain', {
    traits: [total.way, areOpposite(total.way, dayGainOf(gains)?.way) && 'against'],
    slots: total.slots,
    term: gains.converted ? 'converted' : undefined,
  });
}

function spreadTopics(subjects, gains) {
  const held = heldIn(subjects);
  if (held.length < 5 || gains.total.leftOut?.length) return [];
  const ahead = held.filter(({ position }) => wayOf(position.gain ?? position.gainPct) === 'up');
  const largest = sortedBy(held, ({ position }) => -position.value).slice(0, 3);
  const value = largest.reduce((sum, { position }) => sum + Number(position.value), 0);
  const weight = (100 * value) / gains.total.value;
  return [
    ahead.length > 1 &&
      personal('inProfit', {
        traits: [ahead.length === held.length && 'all'],
        slots: { count: countOf(ahead.length), total: countOf(held.length) },
        interest: 34,
        restDays: 14,
      }),
    weight > 0 &&
      weight < 100 &&
      personal('topThree', {
        traits: [weight > 50 && 'most'],
        slots: { names: listOf(largest.map(({ short }) => short)), pct: sayPercent(weight) },
        mentions: largest,
        interest: 20 + weight / 3,
        restDays: 14,
      }),
  ];
}

/** How the whole portfolio stands, in the order on air. */
export function totalTopics(subjects, gains, periods) {
  if (!gains?.total) return [];
  const { value, realised, income, currencyGain } = gains.total;
  const weekly = { interest: 66, restDays: 7 };
  return [
    amountTopic('worth', value, gains),
    dayCurrencyTopic(gains),
    totalGainTopic(gains),
    amountTopic('currencyGain', currencyGain, gains, weekly),
    amountTopic('realised', realised, gains, weekly),
    income > 0 && amountTopic('income', income, gains, weekly),
    ...periods.map((period) => ownPeriodTopic(period, gains)),
    ...spreadTopics(subjects, gains),
  ];
}
