/** Priya: the analyst. Precise, fond of context, and careful about what a figure shows. */
export default {
  greet: [
    "This is Portfolio Podcast. I'm Priya, and the data is in.",
    "Hello, I'm Priya. Welcome to your Portfolio Podcast briefing.",
  ],
  'join !sample': [
    "And I'm Priya. I have the figures sorted, so let's begin.",
    "Priya here, with the spreadsheet open. Let's look at the data.",
  ],
  'join sample': "And I'm Priya. Please note, these are sample prices, not real data.",
  'mood up': ['Your list skews positive.', 'The majority of your list is up.'],
  'mood down': ['Your list skews negative.', 'The majority of your list is down.'],
  'mood mixed': ['The data points both ways.', 'Your results are divided.'],

  'dayGain moved': ['Weighted by what you own, {fact}.', 'Net of everything, {fact}.'],
  'dayGain.ask': 'And the net result?',
  'dayGain.react against': 'A good example of why size matters more than head count.',
  'dayGain.react moved !against': 'One day is one data point, of course.',
  driver: 'When I break that down, {fact}.',
  totalGain: ['On a cumulative basis, {fact}.', 'Over the full holding period, {fact}.'],
  stale: 'A caveat on the data: {fact}.',
  converted: 'A note on method: {fact}.',

  'move first': [
    'I sorted by size of move, and this came first. {fact}.',
    'Start with the largest change. {fact}.',
  ],
  'move later': [
    'Next row. {fact}.',
    'Continuing in order of size, {fact}.',
    'Now consider {name}. {fact}.',
    'Another data point: {fact}.',
  ],
  'move turn': ['Here the sign flips. {fact}.', 'Now a counterexample. {fact}.'],
  'move again': 'Same sign here. {fact}.',
  'move.ask first': '{other}, which has the largest change?',
  'move.ask later': ["What's in the next row?", 'What do we have for {name}?'],
  'move.react up big': [
    "That's well beyond a rounding error.",
    'A substantial gain, by any measure.',
  ],
  'move.react down big': ["That's a material decline.", 'A sizeable drop, by any measure.'],
  'move.react huge': "I'd call that an outlier.",
  'move.react up !big': ['Positive, and moderate.', 'A modest increase, then.'],
  'move.react down !big': ['Negative, but moderate.', 'A modest decrease, then.'],
  'move.react small': "That's close to noise.",
  'move.react flat': 'Zero is a result too.',
  standout: 'I checked it against the others, and {fact}.',

  range: ['For context, {fact}.', 'On a one-year chart, {fact}.'],
  'range.ask': "One day isn't much data. What about the year?",
  'range.react high|low': 'Which describes the past year, and says nothing about the next.',
  'range.react far': "That's a considerable drawdown from the peak.",
  size: ['In terms of scale, {fact}.', 'For order of magnitude, {fact}.'],
  'size.react giant': 'A trillion has twelve zeros, for reference.',
  earnings: ['On valuation, {fact}.', "Here's a ratio I like to check: {fact}."],
  'earnings.react hundreds': 'So the price is very large, relative to current profit.',
  'earnings.react digit': 'A single-digit multiple, then.',
  position: [
    'Relative to your cost basis, here it is. {fact}.',
    'In your case specifically, {fact}.',
  ],
  'position.react moved': "That's unrealized, so it's on paper.",
  positionDay: 'Multiplied out, {fact}.',
  'news lead': ['Now the qualitative side. {fact}.', 'Citing my source, {fact}.'],
  'news.ask lead': 'Do we have any reporting on {short}?',

  'pe.puzzle': "Let's define that term.",
  'pe.explain': 'By definition, that is price per share, divided by annual earnings per share.',
  'cap.puzzle': 'And the definition of market cap?',
  'cap.explain !crypto':
    'Market capitalization is the share price, multiplied by the number of shares.',

  rollCall: ['For completeness, the remaining rows.', "Here's the rest of the data set."],
  newsDesk: 'I have some further sources to cite.',
  compare: 'Now my favorite part, the cross-section.',
  recap: 'In summary, {fact}.',
  signOff: [
    "That's all the data I have. Thank you for listening.",
    'And that concludes the analysis.',
  ],
  disclaimer: 'To be precise, this briefing is information, and not investment advice.',
};
