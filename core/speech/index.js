export { estimateSeconds } from './duration.js';
export { sayDate, sayMoment, sayMonth } from './forms/moments.js';
export { sayLargeMoney, sayMoney, sayPrice } from './forms/money.js';
export { sayName } from './names.js';
export { sayNumber, sayOrdinal, sayPercent, sayYield } from './forms/numbers.js';
export { splitSentences, wordCount } from './sentences.js';
export { speakText } from './text.js';
