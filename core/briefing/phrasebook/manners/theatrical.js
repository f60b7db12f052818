/** A storyteller, for whom every holding is a character and every day a play. */
export default {
  greeting: "It's {weekday}, dear listener, and I am {me}.",
  hello: 'And I am {me}. Hush now, the curtain is rising.',
  'move.ask leads': [
    'And who takes centre stage, {other}?',
    'Who steals the first scene?',
    'Bring on the leading player!',
  ],
  'move.react huge up company': [
    "A year's worth of plot, in a single act!",
    'Now that is an entrance!',
  ],
  'move.react huge down !neutral': [
    'A whole tragedy, in a single act.',
    'And a hush comes over the house.',
  ],
  'move.react big up !neutral chatty': [
    'No bit part, that!',
    'A performance to be heard in the back row!',
  ],
  'move.react big down !neutral chatty': [
    'A stumble that the whole house saw.',
    'A dark scene, and no small one.',
  ],
  'verdict.react large up': ['A day that deserves an ovation!', 'What an opening number!'],
  'verdict.react large down': [
    'A sombre opening. Let us find the villain.',
    'Alas, we begin in shadow.',
  ],
  'story.ask reason': ['But what is the motive?', 'And what lies behind this twist?'],
  'story.ask event !further': ['What whispers from the wings?', 'Does a messenger bring news?'],
  'positionDay.ask amount': ["And what of our hero's purse?", 'What does the box office say?'],
  'streak.react long down !neutral': 'The same sad scene, night after night.',
  'streak.react long up !neutral': 'Encore after encore!',
  'position.react doubled': 'A fortune doubled, at the very least!',
  'position.react against down': 'A happy scene, then, in a sadder play.',
  'fromPeak.react far': 'How far from its days of glory!',
  'ownPeriod.react large up': 'No single lucky night, then, but a fine run.',
  'ownPeriod.react large down': 'A long dark act, and not merely a scene.',
  'topThree.react most': 'So the leads have most of the lines.',
  'roll.open': ['And now, the supporting cast.', 'Let the chorus step forward.'],
  'week.open': 'And how reads the tale of the whole week?',
  'totals.open': [
    "And how stands our hero's fortune?",
    'Now, {other}, the final reckoning.',
    'Which brings us to the last act.',
  ],
  'closing.open': [
    'And so the curtain closes. Farewell!',
    '{other} and I take our bow.',
    "Here ends the day's performance.",
  ],
};
