/** What follows a subject's move. While a market is open, the day's record is not yet set. */
export default {
  'biggest closed since': [
    "That's the biggest one-day {rise} for {it} since {month}.",
    "In fact, {it} hasn't {risen} that much in a day since {month}.",
    'You have to go back to {month} for a bigger daily {rise} in {it}.',
    'The last time {it} {rose} that far in a day was in {month}.',
  ],
  'biggest closed since !neutral': 'For {it}, that was the {best} day since {month}.',
  'biggest closed year': [
    "That's the biggest one-day {rise} for {it} in at least a year.",
    "In fact, {it} hadn't {risen} that much in a day for at least a year.",
    'No other day in the past year brought {it} a {rise} that big.',
  ],
  'biggest live since': [
    "As it stands, that's the biggest daily {rise} for {it} since {month}.",
    "In fact, {it} hasn't {risen} that much in a whole day since {month}.",
  ],
  'biggest live year': "As it stands, that's the biggest daily {rise} for {it} in at least a year.",

  unusual: [
    "That's about {times} times the usual daily move for {it}.",
    'An average day moves {it} {usual}, so this is about {times} times that.',
    'For scale, {it} usually moves about {usual} in a day.',
    "That's unusual for {it}, where a typical day is a move of {usual}.",
  ],
  ordinary: [
    "For {it} that's an ordinary day, since the average move is {usual}.",
    'It sounds a lot, but {it} moves {usual} on an average day.',
    "That's routine for {it}, where a typical day is a move of {usual}.",
  ],

  'streak closed': [
    'That makes {count} {rises} in a row for {it}.',
    'That means {it} has now {risen} for {count} sessions running.',
    "It's the {nth} straight {rise} for {it}.",
    "That's {count} sessions in a row that {it} has closed {higher}.",
    'For {it}, the run of {rises} now stands at {count} sessions.',
  ],
  'streak live': [
    'If it holds, that makes {count} {rises} in a row for {it}.',
    'As it stands, this is the {nth} straight {rise} for {it}.',
  ],
  'streakEnded closed up': [
    'That ends a run of {count} falls for {it}.',
    'Before that, {it} had fallen for {count} sessions running.',
    'It comes after {count} straight falls for {it}.',
  ],
  'streakEnded closed down': [
    'That ends a run of {count} rises for {it}.',
    'Before that, {it} had risen for {count} sessions running.',
    'It comes after {count} straight rises for {it}.',
  ],
  'streakEnded live up': 'It comes after {count} straight falls for {it}.',
  'streakEnded live down': 'It comes after {count} straight rises for {it}.',

  'extreme closed since': [
    "And {it} hasn't closed this {high} since {month}.",
    "It's the {highest} close for {it} since {month}.",
    'The last time {it} closed {higher} was in {month}.',
  ],
  'extreme closed year': [
    'That leaves {it} at its {highest} close in at least a year.',
    "It's the {highest} close of the past year for {it}.",
    'That takes {it} {above} every other close of the past year.',
  ],
  'extreme live since': [
    "And {it} hasn't ended a day this {high} since {month}.",
    'The last time {it} ended a day {higher} was in {month}.',
  ],
  'extreme live year': 'That puts {it} {above} every close of the past year.',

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
    '{it} also went ex-dividend {day}, for {amount} a share.',
    '{it} began trading ex-dividend {day}, with a payout of {amount} a share.',
  ],
  split:
    '{short} also had a share split {day}, {shares} for {forEvery}, and these prices allow for it.',
};
