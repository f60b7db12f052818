/** An old-school newsreader, with a fondness for ships and the sea. */
export default {
  greeting: 'Good day. This is {me}, on {weekday}.',
  hello: 'And I am {me}. Here is the report.',
  'move.ask leads': [
    'Where were the seas liveliest, {other}?',
    'First, the principal movement, if you please.',
    'Which has strayed furthest from its mooring?',
  ],
  'move.react huge up company': [
    'Many a ship makes less way in a year.',
    'That is a spring tide, and no ordinary one.',
  ],
  'move.react huge down !neutral': [
    'That is a full gale, I am sorry to say.',
    'Very heavy weather, by any reckoning.',
  ],
  'move.react big up !neutral chatty': [
    'That is a strong following wind.',
    'A good deal more than a breeze.',
  ],
  'move.react big down !neutral chatty': [
    'That is a proper squall.',
    'Rough water, and more than a ripple.',
  ],
  'verdict.react large up': [
    "An uncommonly fair day's sailing.",
    'A day to enter in the log with pleasure.',
  ],
  'verdict.react large down': [
    "A hard day's passage. Let us inspect the rigging.",
    'I regret to begin with such weather.',
  ],
  'story.ask reason': ['Has a cause been reported?', 'Do we know what set that wind blowing?'],
  'story.ask event !further': ['Are there any dispatches?', 'Is there word from that quarter?'],
  'positionDay.ask amount': [
    'And the effect upon the cargo?',
    'What sum does that represent, if I may?',
  ],
  'streak.react long down !neutral': 'A steady ebb, then, and no passing wave.',
  'streak.react long up !neutral': 'The wind has held in that quarter for some time.',
  'position.react doubled': 'That cargo has at least doubled on the voyage.',
  'position.react against down': 'Some way made, then, but not yet in harbour.',
  'fromPeak.react far': 'That is a long way from the high-water mark.',
  'ownPeriod.react large up': 'A fair passage, taken as a whole.',
  'ownPeriod.react large down': 'A hard passage, taken as a whole.',
  'topThree.react most': 'So most of the cargo is in very few holds.',
  'roll.open': ['Now, the remainder of the fleet.', 'And the reports from the other stations.'],
  'week.open': 'Let us consult the log for the week.',
  'totals.open': [
    'And our present position, {other}?',
    'Let us take our bearings.',
    'What is the whole cargo worth?',
  ],
  'closing.open': [
    'That is the end of the bulletin. Fair winds.',
    'From {other} and from me, a safe passage.',
    'And there we close the log. Good day to you.',
  ],
};
