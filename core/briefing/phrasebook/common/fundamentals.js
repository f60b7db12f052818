/** The 52-week range, market cap and price-to-earnings ratio. */
export default {
  'range.fact high !there': [
    '{it} is just {below} short of its 52-week high',
    '{it} sits only {below} under its 52-week high of {high}',
    '{it} is close to its 52-week high, which is {high}',
    'the 52-week high is {high}, so {it} is not far off',
    '{it} is near the very top of its 52-week range',
  ],
  'range.fact high there': [
    '{it} is right at the top of its 52-week range',
    '{it} has reached 52-week high territory',
  ],
  'range.fact low !there': [
    '{it} is just {above} above its 52-week low',
    '{it} sits only {above} over its 52-week low of {low}',
    '{it} is close to its 52-week low, which is {low}',
    'the 52-week low is {low}, so {it} is not far off',
    '{it} is near the very bottom of its 52-week range',
  ],
  'range.fact low there': [
    '{it} is right at the bottom of its 52-week range',
    '{it} has reached 52-week low territory',
  ],
  'range.fact between': [
    '{it} is {below} below its 52-week high of {high}',
    '{it} stands {above} above its 52-week low of {low}',
    'the 52-week range for {short} runs from {low} to {high}',
    '{it} is {above} above its 52-week low, and {below} below the high',
    'over 52 weeks, {it} has been as low as {low}, and as high as {high}',
  ],
  'range.fact between upper': [
    '{it} is in the upper half of its 52-week range, {below} off the top',
    '{it} is closer to its 52-week high than to its low. That high is {high}',
  ],
  'range.fact between lower': [
    '{it} is in the lower half of its 52-week range, {above} off the bottom',
    '{it} is closer to its 52-week low than to its high. That low is {low}',
  ],
  'range.fact between middle': '{it} is about midway between its 52-week low and its high',
  'range.fact between far': '{it} is a long way from its 52-week high, {below} below it',
  'range.ask': [
    'Where does that sit in the past year?',
    'And if we zoom out?',
    'Is that high or low, for {short}?',
  ],

  'size.fact': [
    '{it} has a market cap of {cap}',
    'the market cap of {short} is {cap}',
    '{it} weighs in at a market cap of {cap}',
    'by market cap, {it} is worth {cap}',
    'the market cap here comes to {cap}',
    'for scale, {it} carries a market cap of {cap}',
  ],
  'size.fact stock': [
    'the market values the whole of {short} at {cap}',
    'add up all its shares, and {it} is worth {cap}',
    'as a whole, {it} is valued at {cap}',
    'all the shares of {short} together come to {cap}',
  ],
  'size.fact crypto': [
    'all the coins together are worth {cap}',
    'add up every coin in circulation, and you get {cap}',
  ],
  'size.ask': ['How big is {short}?', 'What sort of size are we talking about?'],
  'size.react top': "That's the largest market cap we have for your list.",
  'size.react bottom': "That's the smallest market cap we have for your list.",

  'swing.fact up': [
    "the day's move added about {swing} to its market value",
    '{it} gained about {swing} in market value',
  ],
  'swing.fact down': [
    "the day's move took about {swing} off its market value",
    '{it} lost about {swing} in market value',
  ],
  'swing.fact': 'the market value of {short} {rose} by about {swing}',
  'swing.ask': [
    "What's a day like that worth, all told?",
    'What did the day do to its market value?',
  ],

  'earnings.fact': [
    '{it} has a price-to-earnings ratio of {ratio}',
    'the price-to-earnings ratio for {short} is {ratio}',
    'on price to earnings, {it} comes in at {ratio}',
    'its price-to-earnings ratio stands at {ratio}',
    'price to earnings works out at {ratio}',
    '{it} trades at {ratio} times earnings',
    'the shares are priced at {ratio} times earnings',
    'a share of {short} costs {ratio} times what it earns in a year',
    "buyers are paying {ratio} times a year's earnings",
    'set against earnings, the price is a multiple of {ratio}',
  ],
  'earnings.ask': ['How does the price compare with earnings?', 'And the valuation?'],
  'earnings.react top': "That's the highest such ratio we have for your list.",
  'earnings.react bottom': "That's the lowest such ratio we have for your list.",
};
