/** A headline is always its source's, and so is any reason that it gives for a move. */
export default {
  'story reason !unconfirmed': [
    '{source} puts it this way: {headline}.',
    "Here's how {source} explains it: {headline}.",
    '{source} has this on the move: {headline}.',
    "Here's the account from {source}: {headline}.",
    'This is how {source} tells it: {headline}.',
  ],
  'story !reason session !further !unconfirmed': [
    '{source} reports: {headline}.',
    'In the news, from {source}: {headline}.',
    '{source} has this story: {headline}.',
    'The headline from {source}: {headline}.',
    "There's news from {source}: {headline}.",
    'This comes from {source}: {headline}.',
    '{source} carried this report: {headline}.',
  ],
  'story !reason session further !unconfirmed': [
    'And from {source}: {headline}.',
    "There's also this, from {source}: {headline}.",
    'Separately, {source} reports: {headline}.',
    'In other news, from {source}: {headline}.',
    'Another story, from {source}: {headline}.',
  ],
  'story !reason after !unconfirmed': [
    'After the close, {source} reported: {headline}.',
    'This came from {source} after the close: {headline}.',
    'Since the close, {source} has reported: {headline}.',
    '{source} ran this after the close: {headline}.',
  ],
  'story !reason earlier !unconfirmed': [
    '{source} reported {published}: {headline}.',
    'Before that session, {source} reported: {headline}.',
    'This came from {source} {published}: {headline}.',
    '{source} ran this {published}: {headline}.',
  ],
  'story unconfirmed !after': [
    '{source} passed on an unconfirmed report {published}: {headline}.',
    "This came from {source} {published}, and it's unconfirmed: {headline}.",
  ],
  'story unconfirmed after':
    'After the close, {source} passed on an unconfirmed report: {headline}.',
  noStory: [
    'We have no fresh headline on {short} to go with that move.',
    'Nothing new in our headlines on {short} explains it.',
    "We've seen no new report on {short} that says why.",
  ],
};
