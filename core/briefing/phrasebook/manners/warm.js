/** Warm and direct, like a friend who has read the figures. */
export default {
  greeting: "Happy {weekday}, and welcome. I'm {me}.",
  hello: "And I'm {me}. Here's where things stand.",
  'move.ask leads': [
    "So, {other}, what's the one to know about?",
    'Start us with the biggest move, {other}.',
    "What's the move you'd tell a friend about first?",
  ],
  'move.react huge up company': [
    "Plenty of shares don't do that in a year.",
    "That's the kind of day you remember.",
  ],
  'move.react huge down !neutral': [
    "That's a hard one to hear, and there's no softening it.",
    "That's a very rough day, by any measure.",
  ],
  'move.react big up !neutral chatty': [
    "That's a really strong day.",
    'Many weeks go by with less than that.',
  ],
  'move.react big down !neutral chatty': [
    "That's a real knock, more than everyday noise.",
    "That's a bad day, and not just a soft one.",
  ],
  'verdict.react large up': ["That's a day to enjoy.", "Days like that don't come every week."],
  'verdict.react large down': [
    "A tough one, so let's see where it came from.",
    'Not what you hoped to hear, I know.',
  ],
  'story.ask reason': ["I'd want to know why. Do we?", 'Okay, so what happened?'],
  'story.ask event !further': [
    'Is there any news worth knowing?',
    "What's the news there, {other}?",
  ],
  'positionDay.ask amount': [
    "Bring that home for us. What's it in money?",
    'And how does that land for our listener?',
  ],
  'streak.react long down !neutral': "So it's been a wearing stretch, and not just one bad day.",
  'streak.react long up !neutral': "So it's been building for a while.",
  'position.react doubled': 'So that money has at least doubled.',
  'position.react against down': "So the day helps, but there's still ground to cover.",
  'fromPeak.react far': "That's a long way from its best days.",
  'ownPeriod.react large up': "So it's been more than one good day.",
  'ownPeriod.react large down': "So it's been a hard stretch, all told.",
  'topThree.react most': 'So most of your result comes from just those.',
  'roll.open': ["Let's not forget the others.", 'Now a quick word on everything else.'],
  'week.open': "Let's step back and look at the whole week.",
  'totals.open': [
    'So where does that leave our listener?',
    'Now the number you probably came for.',
    "Let's put it all together, {other}.",
  ],
  'closing.open': [
    "That's everything from {other} and me. Take care.",
    "You're all caught up. Go gently.",
    "That's it from us. Enjoy the rest of your day.",
  ],
};
