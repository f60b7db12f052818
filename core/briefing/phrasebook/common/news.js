/** Headlines are quoted with their source. No line here ties one to a price. */
export default {
  'news.fact named !elsewhere': [
    '{source} has this headline: {headline}',
    'a headline from {source} reads: {headline}',
    '{source} reports: {headline}',
    'this is from {source}: {headline}',
    '{source} ran this story. {headline}',
    "there's a piece from {source}, titled: {headline}",
    'the word from {source} is this. {headline}',
    '{source} puts it this way: {headline}',
    'over at {source}, the headline is: {headline}',
    '{source} writes: {headline}',
  ],
  'news.fact more !elsewhere': [
    "there's also this, from {source}: {headline}",
    '{source} has another: {headline}',
    'one more story comes from {source}: {headline}',
    'we also have this from {source}: {headline}',
    '{source} adds a story of its own: {headline}',
    'another headline, credited to {source}: {headline}',
  ],
  'news.fact related|elsewhere': [
    '{source} has a story tagged with {short}: {headline}',
    'filed under {short}, from {source}: {headline}',
    'in coverage around {short}, {source} has this: {headline}',
    '{source} lists {short} beside this story: {headline}',
    'in the news feed for {short}, from {source}: {headline}',
  ],
  'news.fact named elsewhere': [
    'on {short}, {source} reports: {headline}',
    '{source} has a headline about {short}: {headline}',
    '{short} turns up at {source}: {headline}',
    'for {short}, this is from {source}: {headline}',
    'as for {short}, {source} writes: {headline}',
  ],
  'news lead !elsewhere': [
    'In the news, {fact}.',
    'Separately, {fact}.',
    'On the news side, {fact}.',
  ],
  'news.ask lead': ['Any headlines on {short}?', 'Is {short} in the news?'],
  'news.ask more': ['Anything else on the wires?', 'Is that the only story?'],

  newsDesk: 'Now, the news on the rest of your list.',
};
