import { spell } from './forms/letters.js';
import { speakName, speakOwnName } from './text.js';
import { titleOf } from './forms/titles.js';

function sayTicker(symbol) {
  const code = symbol.replace(/(?<=\w)\.[A-Z]{1,2}$/, '');
  const letters = spell(code) || 'with no name';
  // One letter, or a string of digits, is not heard as a name unless it is introduced.
  return { text: symbol, spoken: /^\W*[A-Z]{2}/i.test(code) ? letters : `ticker ${letters}` };
}

/** "Apple (AAPL)" in the transcript and "Apple" in the ear; `short` leaves the ticker out of both. */
export function sayName(instrument) {
  const { symbol } = instrument;
  const title = titleOf(instrument);
  const spoken = title && speakName(title);
  const usual = spoken ? { text: title, spoken } : sayTicker(symbol);
  const short = { text: usual.text, spoken: speakOwnName(instrument) ?? usual.spoken };
  const text = short.text === symbol ? symbol : `${short.text} (${symbol})`;
  return { text, spoken: short.spoken, short };
}
