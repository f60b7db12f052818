export { estimateSeconds } from './duration.js';
export { sayMoment } from './moments.js';
export { sayLargeMoney, sayMoney, sayPrice } from './money.js';
export { sayName } from './names.js';
export { sayNumber, sayPercent } from './numbers.js';
export { splitSentences } from './sentences.js';
export { speakText } from './text.js';
