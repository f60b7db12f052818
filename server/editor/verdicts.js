import { LRUCache } from 'lru-cache';
import { marketOf, marketStoryText } from '#core/briefing/news/markets.js';
import { markerFor, mentionIn } from '#core/briefing/news/mentions.js';
import { MARK } from '#core/briefing/news/moves.js';
import { readableText } from '#core/briefing/news/readable.js';
import { eventKey } from '#core/market/events.js';
import { sayName } from '#core/speech/index.js';
import { tidy } from '#core/untrusted-text.js';
import { createSharedWork } from '../concurrency/shared-work.js';

const MOST_REMEMBERED = 20_000;
const MARKET_SCORE = 0.9;

/** A headline as the model reads it: whole, since a tail tells what kind of article it heads. */
export function modelInput({ headline, source }, mark) {
  const text = readableText(headline);
  return text && mark(text).includes(MARK) ? { text, marked: mark(tidy(headline)), source } : null;
}

/** A market's story has so set a form that rules find it. */
function marketVerdict({ headline }, market) {
  const text = marketStoryText(market, headline);
  return text ? { kind: 'market', score: MARKET_SCORE, text } : undefined;
}

/**
 * Gives `judgeFor(instrument)`, which gives `verdictOn(item)`: undefined unless it is a story about
 * that instrument. `read` is asked about a headline once, however many listeners follow it.
 */
export function createVerdicts(read) {
  const remembered = new LRUCache({ max: MOST_REMEMBERED });
  const reading = createSharedWork();

  async function ask({ text, marked, source }, company, mark) {
    const answer = await read({ marked, source });
    if (!answer) return undefined;
    const { kind, score, meaning } = answer;
    const rest = mark(text);
    const event = eventKey({ meaning, company, mention: mentionIn(text, rest), rest });
    return { kind, score, text, event };
  }

  return function judgeFor(instrument) {
    const market = marketOf(instrument);
    if (market) return async (item) => marketVerdict(item, market);
    const mark = markerFor(instrument);
    const company = sayName(instrument).short.text;

    return async (item) => {
      const input = modelInput(item, mark);
      if (!input) return undefined;
      const key = JSON.stringify([company, input]);
      if (remembered.has(key)) return remembered.get(key).verdict;
      const verdict = await reading.run(key, () => ask(input, company, mark));
      remembered.set(key, { verdict });
      return verdict;
    };
  };
}
