/** A morning-show host: quick, curious and happy to ask the obvious question. */
export default {
  greeting: "Hey there, happy {weekday}! It's {me}.",
  hello: "And I'm {me}! Okay, let's get right into it.",
  'move.ask leads': [
    "Okay, {other}, who's the big one?",
    "Don't keep me waiting. Who moved most?",
    'So who is everybody talking about?',
  ],
  'move.react huge up company': [
    'In one day? Some shares take a year to do that!',
    'Okay, that is enormous.',
  ],
  'move.react huge down !neutral': [
    "Oh, ouch. That's a lot for a single day.",
    'Oh no. That is a really big one.',
  ],
  'move.react big up !neutral chatty': [
    'Okay, that is not a little wiggle!',
    "Ooh, that's a proper move.",
  ],
  'move.react big down !neutral chatty': [
    "Oof. That's more than a wobble.",
    "Yikes, you'd notice that one.",
  ],
  'verdict.react large up': [
    'I love starting with a day like that!',
    "Okay, that's a seriously good day.",
  ],
  'verdict.react large down': [
    "Oof. Okay, let's find out what did it.",
    'Not my favourite way to start, honestly.',
  ],
  'story.ask reason': ['Wait, why? What happened?', 'Okay, obvious question. Why?'],
  'story.ask event !further': ['Ooh, is there news?', 'So what have they been doing over there?'],
  'positionDay.ask amount': ['Okay, but in actual money?', "And what's that in real-life money?"],
  'streak.react long down !neutral': "So that's a whole week's worth without a break. Rough!",
  'streak.react long up !neutral': "So that's a whole week's worth without a miss!",
  'position.react doubled': "Hang on, that's at least double the money!",
  'position.react against down': "So it's better, just not all better.",
  'fromPeak.react far': 'Wow, so it used to be worth way more.',
  'ownPeriod.react large up': "So it's not just one nice day!",
  'ownPeriod.react large down': "Okay, so it's been a properly rough patch.",
  'topThree.react most': 'So those few basically run the show!',
  'roll.open': ['Okay, speed round. Everybody else!', "Who haven't we talked about yet?"],
  'week.open': 'We made it! So how was the week?',
  'totals.open': [
    "Okay, drumroll. What's the grand total?",
    "So what's the big number, {other}?",
    'Now the whole thing, all in one go!',
  ],
  'closing.open': [
    "And that's the show! Bye from {other} and me.",
    "That's everything! Go have a lovely one.",
    'All done! Thanks for hanging out.',
  ],
};
