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

  'beat.open news': [
    'Any other news, {other}?',
    'What else made the headlines?',
    'Were any of the others in the news?',
    'Any stories left over?',
  ],
  'beat.open longView': [
    "What's the long view, {other}?",
    'What looks different from further back?',
    'And beyond the day, {other}?',
    'How is the year treating the others?',
  ],
  'beat.open explainer': [
    'Can you put the year in plain money, {other}?',
    'What does it look like in everyday sums?',
    'How would you explain it over coffee?',
  ],
  'beat.open records': [
    "Who's on a run, {other}?",
    'What does recent form look like?',
    'Who has been moving lately?',
  ],
  'beat.open valuation': [
    'What about valuations, {other}?',
    'How is the market pricing the others?',
    'What do the fundamentals show?',
  ],
  'beat.open risk': [
    "Where's the risk, {other}?",
    'What makes this a bumpy ride?',
    'Which ones can shake the portfolio?',
  ],
  'beat.open comebacks': [
    'Any falls or comebacks, {other}?',
    'Who has travelled furthest?',
    'Who is a long way from where they were?',
  ],
  'beat.open market': [
    'How do the others compare with the market, {other}?',
    'Who is out of step with the index?',
    'And measured against the market?',
  ],

  'closing.open': ["That's your {weekday} briefing.", 'Thanks for listening this {weekday}.'],
};
