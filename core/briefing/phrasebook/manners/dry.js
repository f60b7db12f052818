/** Dry and understated: an eyebrow raised where others would shout. */
export default {
  greeting: "Hello, I'm {me}. It's {weekday}, apparently.",
  hello: "And I'm {me}. We had better get on with it.",
  'move.ask leads': [
    "Go on, {other}. Who's been making a scene?",
    'And who has been the least discreet?',
    "We'd better start with the attention seeker.",
  ],
  'move.react huge up company': [
    'Most shares would spread that over a year, out of modesty.',
    'I very nearly raised both eyebrows.',
  ],
  'move.react huge down !neutral': [
    'There is no polite word for a day like that.',
    "Even I can't understate that one.",
  ],
  'move.react big up !neutral chatty': [
    "That's bordering on showing off.",
    'Rather more than was strictly necessary.',
  ],
  'move.react big down !neutral chatty': [
    "That's some way beyond a wobble.",
    'Not a day for the scrapbook.',
  ],
  'verdict.react large up': [
    'One could get used to that, which is the danger.',
    'You may look quietly pleased.',
  ],
  'verdict.react large down': [
    'That calls for an explanation, and possibly tea.',
    "We had better see who's responsible.",
  ],
  'story.ask reason': ["I assume there's an excuse?", 'Has anyone offered to explain?'],
  'story.ask event !further': ['Have they been in the papers?', 'And what have they done now?'],
  'positionDay.ask amount': [
    'To be vulgar about it, how much?',
    'Dare I ask what that is in money?',
  ],
  'streak.react long down !neutral': "That's less an accident than a habit.",
  'streak.react long up !neutral': "It's becoming a habit, and there are worse ones.",
  'position.react doubled': 'At least double, then. Do try not to mention it at dinner.',
  'position.react against down': 'So, a nice gesture, but not yet an apology.',
  'fromPeak.react far': 'It has known considerably grander days, then.',
  'ownPeriod.react large up': "That's getting hard to dismiss as a fluke.",
  'ownPeriod.react large down': "So we can't blame it on a single afternoon.",
  'topThree.react most': 'The others are largely there for company.',
  'roll.open': ['The others have been waiting very politely.', 'And now the rest, briskly.'],
  'week.open': 'Shall we see what the week amounted to?',
  'totals.open': [
    'I suppose we ought to count it.',
    'And the state of the family silver, {other}?',
    'Which leaves matters where, exactly?',
  ],
  'closing.open': [
    "That's quite enough of that. Cheerio.",
    "That's your lot. Mind how you go.",
    '{other} and I shall see ourselves out.',
  ],
};
