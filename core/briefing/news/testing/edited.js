import { eventKey } from '../../../market/events.js';
import { seededRandom } from '../../../random.js';
import { readableText } from '../readable.js';

/** With no model, meanings are random, so only shared words make two headlines one event. */
export const randomMeaning = (text) =>
  Array.from({ length: 384 }, seededRandom(text)).map((value) => value - 0.5);

/** A news item as an editor that is sure of it would pass it. `kind` is 'event', 'move' or 'market'. */
export function edited(item, kind = 'event') {
  const text = readableText(item.headline);
  if (!text) return item;
  const [mention, , ...rest] = text.split(' ');
  const parts = { company: item.symbol, mention, rest: rest.join(' ') };
  const event = eventKey({ meaning: randomMeaning(text), ...parts });
  return { ...item, verdict: { kind, score: 0.95, text, event } };
}
