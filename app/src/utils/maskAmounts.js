const FIGURE = String.raw`\d[\d,]*(?:\.\d+)?(?: (?:thousand|million|billion|trillion))?`;
const MONEY = new RegExp(String.raw`(?:[A-Z]{0,3}[$£€¥₹₩₪₿]|\b[A-Z]{3,5}\s)${FIGURE}`, 'g');

/** A transcript line with its sums of money covered, for "hide amounts". */
export const maskAmounts = (text) => text.replace(MONEY, '••••');
