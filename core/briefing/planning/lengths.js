/**
 * What each length holds: its seconds, how many subjects may have a chapter, how many background
 * facts a subject, a cohost's own chapter and the portfolio may have, and the dullest fact that airs.
 */
export const LENGTH_RULES = {
  short: { seconds: 120, featured: 4, perSubject: 2, perCohost: 0, totals: 2, leastScore: 20 },
  standard: { seconds: 300, featured: 8, perSubject: 3, perCohost: 4, totals: 5, leastScore: 12 },
  long: { seconds: 600, featured: 16, perSubject: 5, perCohost: 5, totals: 9, leastScore: 5 },
};
