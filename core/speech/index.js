export { estimateSeconds } from './duration.js';
export { sayMoment } from './forms/moments.js';
export { sayLargeMoney, sayMoney, sayPrice } from './forms/money.js';
export { sayName } from './names.js';
export { sayNumber, sayPercent } from './forms/numbers.js';
export { splitSentences, wordCount } from './sentences.js';
export { speakText } from './text.js';
