/** What a term means, said the first time that it comes up in a briefing. */
export default {
  'pe.puzzle': 'And what does that ratio tell us?',
  'pe.explain': "That's the share price, divided by a year's profit per share.",

  'cap.puzzle': 'Remind us what market cap means?',
  'cap.explain !crypto': 'Market cap is the share price, times all the shares there are.',
  'cap.explain crypto': [
    'Market cap is the price of a coin, times all the coins in circulation.',
    'Market cap is what all the coins would fetch, at this price.',
  ],

  'range.explain': [
    'A 52-week high is the most anyone paid in the past year, and the low is the least.',
    'The 52-week range is how low, and how high, it went in the past year.',
  ],

  'pair.puzzle': ['How do we read a currency pair?', 'And what does that number mean?'],
  'pair.explain': [
    'That rate is what one unit of the first currency costs, in the second.',
    'A pair is the price of the first currency, counted in the second.',
  ],

  'points.puzzle': 'Points, and not money?',
  'points.explain': [
    'An index tracks a whole basket at once, and points are its way of keeping score.',
    "An index isn't a price. Its points just measure a whole basket together.",
  ],

  'volatility.puzzle': 'And what does that index measure?',
  'volatility.explain':
    "It's a volatility index. It measures how jumpy traders expect prices to be.",

  'tether.puzzle': 'And what unit is that price in?',
  'tether.explain': [
    'That price is in Tether, a token designed to track the US dollar.',
    'Tether, the unit there, is a token meant to stay level with the US dollar.',
  ],

  'headline.explain': [
    "We only pass the headlines on. We can't say that they moved the price.",
    "That's their headline, and not an explanation of the price.",
    "That's just what's being reported. We aren't saying it moved the price.",
  ],
};
