/** What a listener would ask next, in any cohost's mouth. The fact that follows is the answer. */
export default {
  'story.ask reason': [
    'Do we know why?',
    'Is anyone saying why?',
    "What's behind it?",
    'Any explanation for that?',
    'What reason is being given?',
    'What do the reports say about it?',
    'What got into {short}?',
    'Why did {short} move?',
    'So what happened at {short}?',
  ],
  'story.ask event !further !after': [
    'Any news on {short}?',
    'Has {short} been in the news?',
    "What's being reported about {short}?",
    "What's going on at {short}?",
  ],
  'story.ask event further !after': ['Anything else on {short}?', 'Is there more on {short}?'],
  'story.ask event after': [
    'Anything on {short} since trading ended?',
    "What's the latest on {short}?",
  ],
  'story.ask market !further': [
    "What was the market's own story?",
    'What was the market watching?',
    "What's the wider news?",
    'And the story of the session?',
    'What had the attention of the whole market?',
    'What were traders talking about?',
  ],
  'noStory.ask': ['Do we know what happened at {short}?', 'Is there a story behind that?'],

  'biggest.ask': [
    'How rare is that?',
    'When did {it} last move like that?',
    'How often does {it} do that?',
    'When was the last day like it?',
  ],
  'unusual.ask': [
    'Is that a lot, for {it}?',
    'How does that compare with a normal day?',
    'Is that out of character for {it}?',
  ],
  'ordinary.ask': ['Is that as big as it sounds?', 'Is that much, for {it}?'],
  'streak.ask': [
    'Is that part of a run for {it}?',
    'How long has that been going on?',
    'Is it just the one day for {it}?',
  ],
  'extreme.ask': ['When was {it} last at that level?', 'Has {it} been there lately?'],

  'positionDay.ask amount': [
    'What did {it} do to the portfolio?',
    'And the move in {it}, in money?',
    'What does that move come to for our listener?',
    'How much of the day was {it}?',
  ],
  'positionDay.ask amount up': ['What was the rise in {it} worth?', 'How much did {it} bring in?'],
  'positionDay.ask amount down': [
    'What did the fall in {it} cost?',
    'How much did {it} take away?',
  ],
  'position.ask': [
    'How has {short} worked out overall?',
    'Where does {short} stand against its cost?',
    'Has {short} paid off so far?',
  ],
  'stake.ask': ['How much is riding on {short}?', 'How big a holding is {short}?'],

  'recent.ask week': [
    'How has the week gone for {short}?',
    'What about the last few days for {short}?',
  ],
  'recent.ask month': [
    'How has the month been for {short}?',
    'What kind of month is {short} having?',
  ],
  'longRun.ask': ['What kind of year is {short} having?', 'And the longer picture for {short}?'],
  'versus.ask': [
    'How does {short} compare with the market?',
    'Is {short} keeping pace with the index?',
  ],
  'fromPeak.ask': ['How far is {short} from its best?', 'How much ground has {short} given away?'],
  'fromTrough.ask': 'How far has {short} come?',
  'dividends.ask': ['What does {short} pay its holders?', 'Is there any income from {short}?'],
  'swings.ask': 'How bumpy a ride is {short}?',
  'earnings.ask': [
    'How does the price of {short} compare with its profit?',
    'What do profits say about the price of {short}?',
  ],
  'size.ask': 'How big is {short} these days?',

  'term.ask pe': 'Times earnings, meaning what?',
  'term.ask cap|coinCap': 'And what is market cap?',
  'term.ask exDividend': 'What does ex-dividend mean?',

  'totalGain.ask': [
    'And overall?',
    'And against what it all cost?',
    'And since the beginning?',
    'How does that compare with what went in?',
  ],
  'ownPeriod.ask week': ['How is the week going?', 'And the last few days together?'],
  'ownPeriod.ask month': ['How has the month been?', 'And going back a month?'],
  'ownPeriod.ask ytd': ['How is the year going?', 'And since January?'],
  'ownPeriod.ask year': 'And going back a full year?',
  'week.ask best': [
    'Who had the best of the week?',
    'Who won the week?',
    'Which one stood out this week?',
  ],
  'week.ask worst': [
    'And at the other end?',
    'Who had the hardest week?',
    'Who came last this week?',
  ],
};
