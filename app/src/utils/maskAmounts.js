const FIGURE = String.raw`\d+(?:[,.]\d+)*(?: [a-z]+illion)?`;
// The script writes a sum with its sign before it ("HK$1,200") or its code after ("1,200 CHF").
const MONEY = new RegExp(
  String.raw`-?(?:[A-Z]*[$¢-¥₠-⃀]${FIGURE}|${FIGURE} [A-Z][A-Z0-9]+\b)`,
  'g',
);
const TIME_OF_DAY = / [AP]M$/;

/** A transcript line with its sums of money covered, for "hide amounts". */
export const maskAmounts = (text) =>
  text.replace(MONEY, (found) => (TIME_OF_DAY.test(found) ? found : '••••'));
