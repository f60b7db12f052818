/** What is true whatever the day. {subject} is its name, or "it" where that is clear. */
const OVER_A_PERIOD = [
  '{subject} is {way} {pct} {over}.',
  '{over}, {subject} has {gained} {pct}.',
  '{subject} has {risen} {pct} {over}.',
  '{over}, {subject} is {pct} {higher}.',
  '{subject} shows a {gain} of {pct} {over}.',
];
const AGAINST_THE_DAY = [
  'Despite the latest {dayMove}, {subject} is {way} {pct} {over}.',
  '{subject} is still {way} {pct} {over}, even after this {dayMove}.',
  'Even counting its latest {dayMove}, {subject} has {gained} {pct} {over}.',
];

export default {
  'recent !against': OVER_A_PERIOD,
  'recent against': AGAINST_THE_DAY,
  'longRun !against': OVER_A_PERIOD,
  'longRun against': AGAINST_THE_DAY,

  versus: [
    '{over}, {subject} is {way} {pct}, while {index} is {indexWay} {indexPct}.',
    '{subject} has {gained} {pct} {over}, with {index} {indexWay} {indexPct}.',
  ],
  'versus ahead':
    '{subject} is beating {index} {over}: {way} {pct}, with the index {indexWay} {indexPct}.',
  'versus behind':
    '{subject} trails {index} {over}: {way} {pct}, with the index {indexWay} {indexPct}.',

  hundred: [
    '{sum} of {short} at the start of the year is worth {become} now.',
    'On price alone, every {sum} in {short} at the start of the year has become {become}.',
  ],
  buys: [
    'At the latest rate, {sum} buys about {bought}.',
    'For a traveller, {sum} is now worth about {bought}.',
  ],

  'fromPeak dated': [
    '{subject} is {pct} below the peak it reached in {month}.',
    'Since its peak in {month}, {subject} has lost {pct}.',
    '{subject} peaked in {month}, and is now {pct} below that.',
  ],
  fromPeak: '{subject} stands {pct} below its peak of the past year.',
  'fromTrough dated': [
    '{subject} has climbed {pct} from its low point in {month}.',
    'Since its low point in {month}, {subject} is up {pct}.',
    '{subject} hit a low point in {month}, and has gained {pct} since.',
  ],
  fromTrough: '{subject} stands {pct} above its low point of the past year.',

  dividends: [
    "A year of dividends from {short} came to {amount} a share, or {pct} of today's price.",
    '{subject} yields {pct}, going by the dividends of the past year.',
    "Over the past year, dividends from {short} were worth {pct} of today's price.",
  ],
  swings: [
    'On an average day lately, {subject} moves {usual}, one way or the other.',
    '{subject} has been swinging about {usual} on a typical day.',
    'A usual day for {short} is a move of {usual}, in either direction.',
  ],
  worstDay: [
    'On its roughest day of the last twelve months, in {month}, {subject} lost {pct}.',
    '{subject} once fell {pct} in a day, in {month}, its roughest in twelve months.',
  ],

  'range at': '{subject} is at its 52-week {high}.',
  'range near': [
    '{subject} is within {gap} of its 52-week {high}.',
    '{subject} is only {gap} from its 52-week {high}.',
  ],
  'range between': [
    'Over 52 weeks, {subject} has traded between {bottom} and {top}.',
    'The 52-week range for {short} runs from {bottom} to {top}.',
  ],
  size: [
    '{subject} has a market cap of {cap}.',
    'The market cap of {short} now stands at {cap}.',
    'By market cap, {subject} is worth {cap}.',
  ],
  earnings: [
    '{subject} trades at {ratio} times earnings.',
    'The market values {short} at {ratio} times earnings.',
    'A share of {short} costs {ratio} times its earnings.',
  ],

  'term pe':
    "That's the price-to-earnings ratio: the price of a share, divided by a year's profit per share.",
  'term cap': "Market cap is what all of a company's shares are worth together.",
  'term coinCap': "A coin's market cap is its price, times all the coins in circulation.",
  'term pair': 'An exchange rate is the price of the first currency, counted in the second.',
  'term yield': "A bond's yield is the yearly interest that it pays, as a share of its price.",
  'term volatility': 'A volatility index measures how jumpy traders expect prices to be.',
  'term tether':
    'A price in Tether is close to a price in US dollars, which that token is designed to track.',
  'term exDividend':
    'Ex-dividend means that the payout goes to whoever held the shares before that day.',
};
