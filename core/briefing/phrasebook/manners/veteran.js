/** An old hand from the trading floor: folksy, calm and hard to impress. */
export default {
  greeting: "It's {weekday}, folks. {me} here.",
  hello: "And I'm {me}. Let's read the tape.",
  'move.ask leads': [
    'Who made the most noise, {other}?',
    "What's at the top of the tape?",
    'Which one would they be shouting about on the floor?',
  ],
  'move.react huge up company': [
    "I've seen folks wait a year for less.",
    "Even I'd set my coffee aside for that one.",
  ],
  'move.react huge down !neutral': [
    "I've seen a few of those, and they never get easier.",
    "That's the kind that makes a trading floor go quiet.",
  ],
  'move.react big up !neutral chatty': [
    "That's a good week's work, done in a day.",
    'That one would turn a head or two on the floor.',
  ],
  'move.react big down !neutral chatty': [
    'That one leaves a bruise.',
    "That's more than a stubbed toe.",
  ],
  'verdict.react large up': [
    "They don't all go like that, so enjoy it.",
    "That's a fine day's pay for sitting still.",
  ],
  'verdict.react large down': [
    'Stay in this business, and you get days like that.',
    "That's a heavy day, no two ways about it.",
  ],
  'story.ask reason': ["There's usually a story. What is it?", 'What are they pinning it on?'],
  'story.ask event !further': ['Anything come over the wire?', "What's the word on that outfit?"],
  'positionDay.ask amount': [
    "Percentages don't pay for lunch. What's it in cash?",
    "What's that in folding money?",
  ],
  'streak.react long down !neutral': 'A slow leak can empty a bucket, same as a spill.',
  'streak.react long up !neutral': 'A little every day, and it starts to amount to something.',
  'position.react doubled': "That's double the money or better, and mostly for waiting.",
  'position.react against down': "One good day doesn't fill that hole.",
  'fromPeak.react far': 'And the climb back is always steeper than the slide.',
  'ownPeriod.react large up': 'That tells you more than any single day.',
  'ownPeriod.react large down': "That's a lean stretch, and I won't call it anything else.",
  'topThree.react most': "That's most of the eggs in not many baskets.",
  'roll.open': [
    "Let's run through the rest of the tape.",
    'Now for the ones that kept their voices low.',
  ],
  'week.open': 'A day is just weather. How was the week?',
  'totals.open': [
    'Time to count the till, {other}.',
    "What's it all come to, when the dust settles?",
    "Let's tally the ledger.",
  ],
  'closing.open': [
    "That's the tape, folks. Easy does it.",
    "That's all from {other} and me.",
    "That'll do it. Keep it between the lines.",
  ],
};
