import { topic } from '../facts/topic.js';
import { dayNumber, memoryKey } from '../facts/told.js';

const MOST_TERMS = { short: 1, standard: 2, long: 3 };
/** What follows these says "that", so their term waits for the end of the chapter. */
const MOVES = ['move', 'price', 'yield'];

/** The chapters, with each term explained after its first use ever. A few a show are enough. */
export function withTerms(chapters, { request, heard, now, talk }) {
  const explained = new Set();
  const most = talk === 'numbers' ? 0 : MOST_TERMS[request.length];
  const explanationOf = ({ term }) => {
    const key = memoryKey('', 'term', term);
    const isKnown = !term || explained.has(term) || heard.daysSince(key) < Infinity;
    // How gains are converted bears on a figure, so it is said however little talk is wanted.
    if (isKnown || (term !== 'converted' && explained.size >= most)) return [];
    explained.add(term);
    return [topic('term', { traits: [term], told: [[key, dayNumber(now)]] })];
  };
  const isMove = ({ kind }) => MOVES.includes(kind);
  return chapters.map(({ topics, ...chapter }) => ({
    ...chapter,
    topics: [
      ...topics.flatMap((each) => [each, ...(isMove(each) ? [] : explanationOf(each))]),
      ...topics.filter(isMove).flatMap(explanationOf),
    ],
  }));
}
