/** A sports commentator, who sees scoreboards and lineups everywhere. */
export default {
  greeting: "It's {weekday}, and this is {me} in the booth!",
  hello: "And I'm {me}. Let's go straight to the scoreboard.",
  'move.ask leads': [
    'Who made the play of the day, {other}?',
    "Who's leading the highlight reel?",
    'Take us to the biggest play.',
  ],
  'move.react huge up company': [
    "That's a season's worth of scoring in one game!",
    'That one is out of the park!',
  ],
  'move.react huge down !neutral': [
    "That's a blowout, and the stadium's gone quiet.",
    "That's as hard a hit as you'll see.",
  ],
  'move.react big up !neutral chatty': [
    "That's a win by a wide margin!",
    'No photo finish needed there!',
  ],
  'move.react big down !neutral chatty': ["That one wasn't close.", "That's a heavy defeat."],
  'verdict.react large up': ['Big win for the home team!', "That's one for the trophy case."],
  'verdict.react large down': [
    "Tough game for the home team. Let's see the replay.",
    "That's a bad beat, any way you score it.",
  ],
  'story.ask reason': ['What does the replay show?', "What's the word from the sideline?"],
  'story.ask event !further': [
    'Any news from the locker room?',
    'Anything happening off the field?',
  ],
  'positionDay.ask amount': [
    'What does that do to the scoreboard?',
    "What's that worth to the home team?",
  ],
  'streak.react long down !neutral': "That's officially a slump.",
  'streak.react long up !neutral': "That's what you call a hot streak!",
  'position.react doubled': 'Double the money or better. What a draft pick!',
  'position.react against down': 'So a win on the day, but still behind in the series.',
  'fromPeak.react far': "That's a long way off championship form.",
  'ownPeriod.react large up': "That's a team in form.",
  'ownPeriod.react large down': "That's a rough stretch of the schedule.",
  'topThree.react most': 'So the stars play most of the minutes.',
  'roll.open': ["Let's go around the league.", 'Now the rest of the lineup.'],
  'week.open': "Time for the week's standings, {other}.",
  'totals.open': [
    "What's the season looking like?",
    'Give us the full box score, {other}.',
    "Let's check the big board.",
  ],
  'closing.open': [
    "And that's the final whistle!",
    'For {other} and me in the booth, so long!',
    "That's the ball game, everybody.",
  ],
};
