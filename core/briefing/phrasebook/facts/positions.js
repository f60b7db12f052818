/** The listener's own holdings. {size} is an amount, a percentage, or both, as they chose. */
export default {
  'positionDay other amount': [
    'For you, the {rise} is a {gain} of {amount}.',
    'Your holding {gained} {amount} on the day.',
    'The day leaves your stake {amount} {higher}.',
    'Your share of the {rise} is {amount}.',
    'In your money, the {rise} comes to {amount}.',
    'Your position is {way} {amount} on the day.',
  ],
  'positionDay other amount up': [
    'The rise made you {amount}.',
    'The move added {amount} to your total.',
    "You're {amount} better off for the rise.",
    'The day earned you {amount} there.',
  ],
  'positionDay other amount down': [
    'The fall cost you {amount}.',
    'The move took {amount} off your total.',
    "You're {amount} worse off for the fall.",
    'You lost {amount} there on the day.',
  ],
  'positionDay driver amount': [
    'Your {gain} there was {amount}, the biggest of any holding.',
    'For you the {rise} came to {amount}, more than any other holding {gained}.',
    'It was your largest {gain} of the day, at {amount}.',
  ],
  'positionDay driver amount up': [
    'The rise made you {amount}, more than anything else you hold.',
    'No holding made you more: {amount} on the day.',
  ],
  'positionDay driver amount down': [
    'The fall cost you {amount}, more than anything else you hold.',
    'No holding cost you more: {amount} on the day.',
  ],
  'positionDay driver amount small':
    'A small move, but it was your biggest {gain} in money, at {amount}.',
  'positionDay drag amount up': [
    'The rise made you {amount}, which did most to soften the day.',
    'It was your biggest help, with a gain of {amount}.',
    'The move added {amount}, your best result on a losing day.',
  ],
  'positionDay drag amount down': [
    'The fall cost you {amount}, the biggest drag on your day.',
    'It held you back most, with a loss of {amount}.',
    'The move took {amount} off an otherwise better day.',
  ],
  'positionDay driver !amount': [
    'In money, {it} was the biggest part of your {gain}.',
    'No holding had more to do with your {gain} than {it}.',
    'More of your {gain} came from {it} than from any other holding.',
  ],
  'positionDay drag !amount up': [
    '{it} did most to soften your day.',
    'In money, {it} was your biggest help.',
  ],
  'positionDay drag !amount down': [
    '{it} was the biggest drag on your day.',
    'In money, {it} held you back most.',
  ],

  'position plain': [
    "Since you bought {short}, you're {way} {size}.",
    'Your holding in {short} is {way} {size} on what you paid.',
    'Against what you paid, {short} shows a {gain} of {size}.',
    'Your {gain} on {short} since you bought it is {size}.',
  ],
  'position against': [
    "You're still {way} {size} on what you paid for {short}.",
    'Since you bought {short}, you still have a {gain} of {size}.',
    'The {dayMove} leaves you {way} {size} on what you paid for {short}.',
  ],
  'position extreme': [
    'By percentage, {short} is your {best} holding, {way} {size} on what you paid.',
    "You're {way} {size} on what you paid for {short}, your {best} result by percentage.",
  ],
  stake: [
    'You have {amount} in {short}, which is {pct} of the portfolio.',
    '{short} is {pct} of your money here, at {amount}.',
    'Your stake in {short} is worth {amount}, or {pct} of the whole.',
  ],
  positionRealised: 'On what you have sold of {short}, you realised a {gain} of {amount}.',
  positionIncome: [
    '{short} has paid you {amount} in income so far.',
    'Your income from {short} comes to {amount}.',
  ],
};
