import { DISPLAY_CURRENCIES } from '#core/money/currencies.js';
import { sayMoney } from '#core/speech/index.js';
import { maskAmounts } from './maskAmounts';

test('every sum that the cohosts can write is covered, in every display currency', () => {
  for (const { code } of DISPLAY_CURRENCIES) {
    for (const amount of ['0.0004', '0.5', '12.34', '-200', '1200', '987654', '3250000']) {
      const line = `You are up ${sayMoney(amount, code).text}, or 2.5%.`;
      expect([line, maskAmounts(line)]).toEqual([line, 'You are up ••••, or 2.5%.']);
    }
  }
});

test('names, percentages and times stay', () => {
  const line = 'As of 9:08 AM the S&P 500 (^GSPC) is up 1.2%, near its 52-week high.';
  expect(maskAmounts(line)).toBe(line);
});
