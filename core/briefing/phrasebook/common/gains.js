/** The listener's own money. {size} is an amount, a percentage, or both, as they chose. */
export default {
  'dayGain.fact moved': [
    "you're {way} {size} {when}",
    'your holdings {rose} {size} {when}',
    'your portfolio is {way} {size} {when}',
  ],
  'dayGain.fact flat': 'your portfolio is flat {when}',
  'dayGain against': ['And yet {fact}.', 'Even so, {fact}.'],
  'dayGain.ask': ['And the bottom line?', 'What does that add up to?'],

  'driver.fact all up': 'without {name}, that would have been a loss',
  'driver.fact all down': 'without {name}, that would have been a gain',
  'driver.fact all up amount': '{name} alone added {amount}, so the rest together lost money',
  'driver.fact all down amount': '{name} alone cost you {amount}, so the rest together made money',
  'driver.fact most !amount': [
    'most of that {gain} came from {name}',
    '{name} accounts for most of that {gain}',
  ],
  'driver.fact most amount': [
    'most of that {gain} came from {name}, at {amount}',
    '{name} accounts for most of it, with a {gain} of {amount}',
  ],
  'driver.fact top !amount': [
    'the biggest piece of that {gain} is {name}',
    '{name} did more of that than any other holding',
  ],
  'driver.fact top amount': [
    'the biggest piece of that {gain} is {name}, at {amount}',
    '{name} did the most, with a {gain} of {amount}',
  ],
  'driver.ask': ['Which holding mattered most?', 'Who was behind that?'],

  'drag.fact down amount': '{name} pulled hardest the other way, costing you {amount}',
  'drag.fact up amount': '{name} did most to soften it, adding {amount}',
  'drag.fact down !amount': '{name} pulled hardest the other way',
  'drag.fact up !amount': '{name} did the most to soften it',
  'drag.ask': 'Anything pulling the other way?',

  'totalGain.fact moved': [
    "since you bought, you're {way} {size} overall",
    "against what you paid, you're {way} {size}",
    'your total {gain} since buying is {size}',
  ],
  'totalGain.fact flat': "overall, you're level with what you paid",
  'totalGain against': 'The longer view is different: {fact}.',
  'totalGain.ask': ['And over the long haul?', 'And since the beginning?'],

  'worth.fact': ['all together, your holdings are worth {value}', 'the whole lot comes to {value}'],
  'worth.ask': "So what's it all worth?",

  'leftOut.fact no-rate': [
    'your totals leave out {names}, where we have no exchange rate',
    'we have no exchange rate for {names}, so your totals leave that out',
  ],
  'leftOut.fact no-price': 'your totals leave out {names}, where we have no price',
  'leftOut.fact no-cost': 'your totals leave out {names}, until you enter what you paid',
  'leftOut.fact no-quantity': 'your totals leave out {names}, until you enter a quantity',
  'leftOut.fact unexplained': [
    "your totals leave out {names}, which we couldn't value",
    "we couldn't value {names}, so your totals leave that out",
  ],
  'noTotal.fact no-rate': "we can't give you a total without an exchange rate for {names}",
  'noTotal.fact no-price': "we can't give you a total without a price for {names}",
  'noTotal.fact no-cost': "we can't give you a total until you enter what you paid for {names}",
  'noTotal.fact no-quantity': "we can't give you a total until you enter a quantity for {names}",
  'noTotal.fact unexplained': "we have no total for you, since we couldn't value {names}",
  'dayLeftOut.fact': "the day's figure leaves out {names}, where we have no recent change",
  'noDay.fact': "we can't total your day, since we have no recent change for {names}",
  'converted.fact': [
    'converted gains use the latest rate, so they leave out currency moves',
    'we convert at the latest rate, which leaves currency moves out of your gains',
  ],

  'stake.fact': [
    'your holding is worth {value}',
    'you have {value} in {short}',
    'your piece of {short} comes to {value}',
    'the position is now valued at {value}',
    '{it} accounts for {value} of your money',
    'your stake stands at {value}',
  ],
  'stake.ask': ["And what's the holding worth?", 'How much is riding on it?'],

  'positionDay.fact': [
    'for your holding, the day brought a {gain} of {amount}',
    'your stake in {short} {rose} by {amount} {when}',
    "the day's {gain} on your holding is {amount}",
    'the day leaves your position {amount} {higher}',
    'your position went {way} by {amount} {when}',
    'you have a {gain} of {amount} on it {when}',
  ],
  'positionDay.fact up': ['{it} put {amount} on your total', '{it} made you {amount} {when}'],
  'positionDay.fact down': ['{it} took {amount} off your total', '{it} cost you {amount} {when}'],
  'positionDay.ask': [
    'What did the day mean for our listener?',
    'And what did the day do to the position?',
  ],

  'position.fact moved': [
    "since you bought {short}, you're {way} {size}",
    'your position is {way} {size} on what you paid',
    'against your cost, {it} shows a {gain} of {size}',
    'your {gain} on {short} since you bought it is {size}',
    "since the day you bought it, you're {way} {size}",
    'from where you got in, {it} is {way} {size}',
    'your holding is in the {green} against its cost, by {size}',
    'since you bought in, {short} has you {way} {size}',
    'measured from your purchase, the {gain} is {size}',
    'your {gain} since buying comes to {size}',
  ],
  'position.fact flat': [
    "you're level with what you paid for {short}",
    '{it} is right at your cost',
  ],
  'position against': [
    'The long run is another story. {fact}.',
    'But that is only one day. {fact}.',
  ],
  'position.ask': [
    'And where does that leave our listener?',
    'How has it done since it was bought?',
  ],
  'position.react top': "That's the best result of any position you have.",
  'position.react bottom': "That's the weakest result of any position you have.",
  'position.react doubled': "So it's at least doubled.",

  'best.fact': [
    'since you bought, your best performer is {name}, {way} {pct}',
    'measured from what you paid, {name} has done best, {way} {pct}',
  ],
  'best.ask': 'Which position has done best overall?',
  'worst.fact': [
    'your weakest position since buying is {name}, {way} {pct}',
    'against what you paid, {name} comes last, {way} {pct}',
  ],
  'worst.ask': 'Which position has the worst record?',
  'inProfit.fact': [
    '{count} of your {total} positions are above what you paid',
    "you're in profit on {count} positions out of {total}",
  ],
  'weight.fact': [
    'your largest holding is {name}, at {pct} of the total',
    '{name} makes up {pct} of your money here, more than anything else',
  ],
  'weight.ask': "Where's the most money?",
};
