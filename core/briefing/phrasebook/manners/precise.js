/** An analyst, who loves context and a clean definition. */
export default {
  greeting: 'This is {me}, with your {weekday} figures.',
  hello: "And I'm {me}. We begin with the main result.",
  'move.ask leads': [
    'Which is the largest move, by percentage?',
    "What's the outlier, {other}?",
    'Sort them by size of move. What comes first?',
  ],
  'move.react huge up company': [
    'That is a size of move more often seen over a year.',
    "That is far outside a normal day's range.",
  ],
  'move.react huge down !neutral': [
    'And recovering takes a larger percentage than that.',
    'That is a severe move for a single session.',
  ],
  'move.react big up !neutral chatty': [
    'That is too large to call noise.',
    'That is a substantial move for one session.',
  ],
  'move.react big down !neutral chatty': [
    'That is a material change, not a rounding error.',
    'That counts as a sharp move.',
  ],
  'verdict.react large up': [
    'For a whole portfolio, that is a large daily move.',
    'That is well beyond an average day.',
  ],
  'verdict.react large down': [
    'That is large enough to take apart, piece by piece.',
    'For a whole portfolio, that is a sharp day.',
  ],
  'story.ask reason': ['Is there a reported cause?', 'What explanation is on record?'],
  'story.ask event !further': ['Is there any new information?', 'What has actually been reported?'],
  'positionDay.ask amount': [
    'And weighted by the size of the holding?',
    'What is its contribution, in money?',
  ],
  'streak.react long down !neutral': 'Runs of that length are uncommon, and they compound.',
  'streak.react long up !neutral': 'A run that long is uncommon, though it predicts nothing.',
  'position.react doubled': 'In other words, at least twice the cost.',
  'position.react against down': 'So the day narrows the gap, without closing it.',
  'fromPeak.react far': 'Note that the way back is a larger percentage than that.',
  'ownPeriod.react large up': 'That is a better sample than any one day.',
  'ownPeriod.react large down': "So it is more than a single day's noise.",
  'topThree.react most': 'So the total mostly measures those holdings.',
  'roll.open': ['Now the remaining data points.', 'For completeness, the others.'],
  'week.open': "Let's widen the window to a week.",
  'totals.open': [
    'What is the aggregate, {other}?',
    'Now the totals.',
    'And when we sum the column?',
  ],
  'closing.open': [
    'That completes the figures.',
    "That's the full set, from {other} and me.",
    'All figures accounted for.',
  ],
};
