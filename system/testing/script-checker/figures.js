import { changeIn, changeSince, periodStart, sessionsOf, usualMove } from './arithmetic.js';

const PERIOD_CUES = {
  week: /(?:past|the|best|worst) week/,
  month: /past month/,
  ytd: /so far this year|start of the year/i,
  year: /over the past year(?!, dividends)/i,
};
const SINCE_BUYING = /you paid|you bought/;

/** `signed` is for a figure that needs its direction; `slack` for one said as "about". */
const percent = (value, signed) => ({ unit: '%', value: Number(value ?? NaN), signed });
const amount = (value, signed, slack) => ({ unit: '', value: Number(value ?? NaN), signed, slack });

const periodIn = (sentence) =>
  Object.keys(PERIOD_CUES).find((each) => PERIOD_CUES[each].test(sentence));

/** The figures of the first `[cue, figures]` whose cue the sentence has. */
const byCue = (sentence, choices) => choices.find(([cue]) => cue.test(sentence))?.[1]() ?? [];

function dateOfDayIn(sentence, sessions) {
  const written = (date, options) =>
    new Date(date).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
  const isNamed = ({ date }) =>
    [{ weekday: 'long' }, { month: 'long', day: 'numeric' }].some((options) =>
      new RegExp(`${written(date, options)}\\b`).test(sentence),
    );
  return sessions.slice(0, 60).find(isNamed)?.date;
}

/** What a sentence about one instrument may hold, going by what it says that the figure is. */
export function instrumentFigures(sentence, quote, data, chapter) {
  const { request, histories, now } = data;
  const mine = ({ symbol }) => symbol === quote.symbol;
  const { marketCap, peRatio, week52High, week52Low } = request.fundamentals.find(mine) ?? {};
  const position = request.gains?.positions.find(mine) ?? {};
  const { dividends = [], splits = [] } = histories.find(mine) ?? {};
  const { price, prevClose } = quote;
  const sessions = sessionsOf(quote, data);
  const [{ date: today }] = sessions;
  const yearAgo = periodStart('year', now);
  const inYear = (date) => date > yearAgo && date <= today;
  const year = sessions.filter(({ date }) => inYear(date)).map(({ close }) => close);
  const paid = dividends.filter(([date]) => inYear(date)).reduce((sum, [, each]) => sum + each, 0);
  const from = (level) => (price / level - 1) * 100;
  const onToday = (events) => events.find(([date]) => date === today)?.slice(1) ?? [];

  if (chapter.kind === 'catchUp')
    return [percent(changeSince(dateOfDayIn(sentence, sessions), sessions), true)];
  if (periodIn(sentence)) {
    const change = changeSince(periodStart(periodIn(sentence), now), sessions);
    return [percent(change, true), amount(100), amount(100 + change)];
  }
  return byCue(sentence, [
    [SINCE_BUYING, () => [amount(position.gain, true), percent(position.gainPct, true)]],
    [/realised/, () => [amount(position.realised, true)]],
    [/income/, () => [amount(position.income)]],
    [
      /of (?:the portfolio|your money|the whole)/,
      () => [amount(position.value), percent((100 * position.value) / request.gains.total.value)],
    ],
    [
      /roughest/,
      () => [
        percent(
          Math.min(...sessions.filter(({ date }) => inYear(date)).map(({ move }) => move)),
          true,
        ),
      ],
    ],
    [/peak/, () => [percent(from(Math.max(...year)), true)]],
    [/low point/, () => [percent(from(Math.min(...year)), true)]],
    [/ex-dividend/, () => onToday(dividends).map((each) => amount(each))],
    [/split/, () => onToday(splits).map((each) => amount(each))],
    [/dividends/, () => [amount(paid), percent((100 * paid) / price)]],
    [/average|usual|typical/, () => [percent(usualMove(sessions))]],
    [/52-week high/, () => [percent(from(week52High))]],
    [/52-week low/, () => [percent(from(week52Low))]],
    [/52.week/, () => [amount(week52High), amount(week52Low)]],
    [/market cap/, () => [amount(marketCap, false, 0.005)]],
    [/earnings/, () => [amount(peRatio)]],
    [/whole company|Across all/, () => [amount(marketCap * (1 - prevClose / price), true, 0.05)]],
    [/each (?:share|coin)|works out/, () => [amount(price - prevClose, true)]],
    [
      /buys|traveller/,
      () => [100, 1000, 100_000].flatMap((sum) => [amount(sum), amount(sum * price)]),
    ],
    [/\byour?\b|otherwise better/i, () => [amount(position.dayChange, true)]],
    [
      /./,
      () =>
        quote.symbol === '^TNX'
          ? [percent(price), percent(prevClose)]
          : [percent(changeIn(quote, now), true), amount(price)],
    ],
  ]);
}

/** The same, for a sentence about the whole portfolio. */
export function portfolioFigures(sentence, { request: { gains, quotes } }) {
  const { total = {}, positions = [] } = gains ?? {};
  const gain = (money, pct) => [amount(money, true), percent(pct, true)];
  const period = total.periods?.[periodIn(sentence)];
  if (period) return gain(period.gain, period.pct);
  const [first, second, third] = positions.map(({ value }) => Number(value)).sort((a, b) => b - a);
  return byCue(sentence, [
    [/more are in the app|more is in the app/, () => [amount(25), amount(quotes.length - 25)]],
    [/exchange rates have/, () => gain(total.currencyGain)],
    [/exchange rates/i, () => gain(total.dayCurrencyChange, total.dayCurrencyPct)],
    [SINCE_BUYING, () => gain(total.gain, total.gainPct)],
    [/realised/, () => gain(total.realised)],
    [/income/, () => [amount(total.income)]],
    [/three largest/, () => [percent((100 * (first + second + third)) / total.value)]],
    [/worth|stands at/, () => [amount(total.value)]],
    [/./, () => gain(total.dayChange, total.dayPct)],
  ]);
}
