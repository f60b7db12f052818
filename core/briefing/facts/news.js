import { topic } from './phrases.js';

const INTEREST = [84, 46, 32];
const IN_PASSING = 0.6;

/** A subject's headlines, always with their source and never as the reason for a move. */
export const newsTopics = ({ headlines }) =>
  headlines.map(({ headline, source, namesIt }, at) =>
    topic('news', {
      traits: [at === 0 ? 'lead' : 'more', namesIt ? 'named' : 'related'],
      slots: { headline, source },
      term: 'headline',
      namesOthers: true,
      interest: INTEREST[at] * (namesIt || at > 0 ? 1 : IN_PASSING),
      wear: 0.97,
    }),
  );
