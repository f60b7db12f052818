/** How a chapter starts, in any cohost's mouth. Each tells the listener what is coming, and why. */
export default {
  'move.ask leads': [
    'What moved most?',
    'Which one moved furthest?',
    'Where was the biggest move?',
    "What's the biggest mover?",
    'Which name moved the most?',
    "What's the largest move on the list?",
    'Which move leads the list this {weekday}?',
  ],
  'move.ask driver !leads': [
    'Which holding mattered most in money?',
    'Where did the most money move?',
    'And which one counted most for the total?',
    'What had the most to do with the result?',
    'Which one carried the most weight?',
  ],
  'move.ask drag !leads': [
    'What pulled against the result?',
    'Did anything go against the day?',
    'What went against the rest of the money?',
    'Which one leaned against the total?',
  ],
  'catchUp.open': [
    'What has our listener missed?',
    'And the days in between?',
    'What happened while our listener was away?',
    'Can you fill in the missing days?',
  ],
  'roll.open': ['And the rest of the list?', 'What about the others?', 'How did the others do?'],
  'week.open': [
    'So how was the week, {other}?',
    'What does the whole week come to?',
    'How did the week turn out?',
  ],
  'totals.open': [
    'So where does all that leave things?',
    'What does it all come to?',
    'And the portfolio as a whole?',
    'Where does the total stand?',
  ],

  'news.open': [
    'Any other news, {other}?',
    'What else made the headlines?',
    'Were any of the others in the news?',
    'What else has been reported?',
    'And the other headlines this {weekday}?',
  ],
  'beat.open longView': [
    'Now, the long view.',
    "Let's look past the day.",
    'From further back, a few things stand out.',
    'A word on the longer run.',
  ],
  'beat.open explainer': [
    "Here's the year, in plain money.",
    "Let's put some of this in everyday sums.",
    'Now for some simple arithmetic.',
  ],
  'beat.open records': [
    'Now, recent form.',
    "Here's who has been on the move lately.",
    "Let's check the form guide.",
  ],
  'beat.open valuation': [
    'Now, valuations.',
    "Here's how the market prices a few others.",
    'A look at the fundamentals.',
  ],
  'beat.open risk': [
    'Now, a word on risk.',
    "Here's what can shake this list.",
    'A reminder of how rough it can get.',
  ],
  'beat.open comebacks': [
    'Now, the slides and the comebacks.',
    'Some of these have travelled a long way.',
    "Here's who is far from where they were.",
  ],
  'beat.open market': [
    'Now, some others against the market.',
    "Here's who is out of step with the index.",
    "Let's measure a few against the market.",
  ],

  'closing.open': "That's your {weekday} briefing.",
};
