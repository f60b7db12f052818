/** What follows a subject's move. While a market is open, the day's record is not yet set. */
export default {
  'biggest closed since': [
    "That's its biggest one-day {rise} since {month}.",
    "It hasn't {risen} that much in a day since {month}.",
    'You have to go back to {month} for a bigger daily {rise}.',
    'The last time it {rose} that far in a day was in {month}.',
  ],
  'biggest closed since !neutral': 'That was its {best} day since {month}.',
  'biggest closed year': [
    "That's its biggest one-day {rise} in at least a year.",
    "It hadn't {risen} that much in a day for at least a year.",
    'No other day in the past year brought it a {rise} that big.',
  ],
  'biggest live since': [
    "As it stands, that's its biggest daily {rise} since {month}.",
    "It hasn't {risen} that much in a whole day since {month}.",
  ],
  'biggest live year': "As it stands, that's its biggest daily {rise} in at least a year.",

  unusual: [
    "That's about {times} times its usual daily move.",
    'On an average day it moves {usual}, so this is about {times} times that.',
    'For scale, it usually moves about {usual} in a day.',
    "That's unusual for {it}, where a typical day is a move of {usual}.",
  ],
  ordinary: [
    "For {it} that's an ordinary day, since its average move is {usual}.",
    'That sounds a lot, but it moves {usual} on an average day.',
    "That's routine for {it}, where a typical day is a move of {usual}.",
  ],

  'streak closed': [
    'That makes {count} {rises} in a row.',
    'It has now {risen} for {count} sessions running.',
    "That's its {nth} straight {rise}.",
    "That's {count} sessions in a row that it has closed {higher}.",
    'Its run of {rises} now stands at {count} sessions.',
  ],
  'streak live': [
    'If it holds, that makes {count} {rises} in a row.',
    'As it stands, this is its {nth} straight {rise}.',
  ],
  'streakEnded closed up': [
    'That ends a run of {count} falls.',
    'Before that, it had fallen for {count} sessions running.',
  ],
  'streakEnded closed down': [
    'That ends a run of {count} rises.',
    'Before that, it had risen for {count} sessions running.',
  ],
  'streakEnded up': [
    'That comes after {count} straight falls.',
    'It follows {count} falls in a row.',
  ],
  'streakEnded down': [
    'That comes after {count} straight rises.',
    'It follows {count} rises in a row.',
  ],

  'extreme closed since': [
    "It hasn't closed at a price this {high} since {month}.",
    "That's its {highest} close since {month}.",
    'It now stands at its {highest} close since {month}.',
  ],
  'extreme closed year': [
    "That's its {highest} close in at least a year.",
    'It now stands at its {highest} close of the past year.',
    'That takes it {above} every other close of the past year.',
  ],
  'extreme live since': [
    'That puts it {above} every close since {month}.',
    "It hasn't ended a day at a price this {high} since {month}.",
  ],
  'extreme live year': 'That puts it {above} every close of the past year.',

  alone: [
    'It was the only one of your {total} to {rise}.',
    'Of all {total} on your list, nothing else {rose}.',
    "That's the only {rise} among your {total}.",
  ],

  'perShare company': [
    "In cash, that's a {rise} of {amount} on each share.",
    'Put simply, each share {gained} {amount}.',
    'The {rise} works out at {amount} a share.',
  ],
  'perShare coin': [
    'In cash, each coin {gained} {amount}.',
    'The {rise} works out at {amount} a coin.',
  ],
  'valueMoved company': [
    'The whole company {gained} about {amount} in value.',
    "Across all its shares, that's a {gain} of about {amount}.",
  ],
  'valueMoved coin': "Across all the coins there are, that's a {gain} of about {amount}.",

  exDividend: [
    '{subject} also went ex-dividend {day}, for {amount} a share.',
    '{subject} began trading ex-dividend {day}, with a payout of {amount} a share.',
  ],
  split:
    '{subject} also had a share split {day}, {shares} for {forEvery}, and these prices allow for it.',
};
