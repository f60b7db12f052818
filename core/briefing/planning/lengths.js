/**
 * What each length holds at most: its seconds, the subjects with a chapter, the stories about other
 * subjects, and the background facts of one kind, for a subject, for a cohost's own chapter and for
 * the totals. Nothing airs that scores under `leastScore`. With `allBeats` there is time for the facts
 * of beats that neither cohost has.
 */
export const LENGTH_RULES = {
  short: {
    seconds: 120,
    featured: 4,
    otherStories: 0,
    perKind: 2,
    perSubject: 2,
    perCohost: 0,
    totals: 1,
    leastScore: 10,
  },
  standard: {
    seconds: 300,
    featured: 8,
    otherStories: 2,
    perKind: 5,
    perSubject: 3,
    perCohost: 4,
    totals: 4,
    leastScore: 5,
  },
  long: {
    seconds: 600,
    featured: 16,
    otherStories: 4,
    perKind: 10,
    perSubject: 5,
    perCohost: 5,
    totals: 8,
    leastScore: 0.5,
    allBeats: true,
  },
};
