/** How the whole portfolio stands. */
export default {
  worth: [
    'Your holdings are now worth {amount}.',
    'The portfolio stands at {amount}.',
    'All together, your holdings are worth {amount}.',
    'The whole portfolio is worth {amount}.',
    'Your total now stands at {amount}.',
    'At these prices, the portfolio is worth {amount}.',
  ],
  'dayCurrency up': [
    'Apart from the price moves, exchange rates added {figure} on the day.',
    "Exchange rates added {figure}, which the day's result doesn't count.",
    'Separately, exchange rates made you {figure} on the day.',
  ],
  'dayCurrency down': [
    'Apart from the price moves, exchange rates cost you {figure} on the day.',
    "Exchange rates cost you {figure}, which the day's result doesn't count.",
    'Separately, you lost {figure} to exchange rates on the day.',
  ],
  'totalGain !flat !against': [
    "Since you bought, you're {way} {size} overall.",
    "Against what you paid, you're {way} {size}.",
    'Your total {gain} since you bought is {size}.',
  ],
  'totalGain against': [
    "Despite the day, you're still {way} {size} on what you paid.",
    'Since you bought, you still have a {gain} of {size}.',
    'Against what you paid, you remain {way} {size}.',
  ],
  'totalGain flat': "Overall, you're level with what you paid.",
  'term converted':
    'Foreign gains are converted at the latest rate, so that leaves out currency moves.',
  'currencyGain up': 'Apart from prices, exchange rates have added {amount} since you bought.',
  'currencyGain down': 'Apart from prices, exchange rates have cost you {amount} since you bought.',
  realised: [
    'On what you have sold, you realised a {gain} of {amount}.',
    'Your sales have realised a {gain} of {amount} in all.',
  ],
  income: [
    "You've also received {amount} in income.",
    'Your income from these holdings comes to {amount}.',
  ],

  'ownPeriod !assumed': [
    "{over}, you're {way} {size}.",
    'Your portfolio has {gained} {size} {over}.',
    'Your {gain} {over} is {size}.',
  ],
  'ownPeriod assumed': [
    '{over}, what you hold now is {way} {size}.',
    'What you hold now has {gained} {size} {over}.',
    'On what you hold now, the {gain} {over} is {size}.',
  ],
  'inProfit !all': '{count} of your {total} positions are worth more than you paid.',
  'inProfit all': 'All {total} of your positions are worth more than you paid.',
  topThree: 'Your three largest holdings, {names}, are {pct} of the portfolio.',
};
