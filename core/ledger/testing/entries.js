export const buy = (date, quantity, price, fee) => ({ kind: 'buy', date, quantity, price, fee });
export const sell = (date, quantity, price, fee) => ({ kind: 'sell', date, quantity, price, fee });
export const dividend = (date, amount) => ({ kind: 'dividend', date, amount });
export const balance = (date, quantity, avgCost) => ({ kind: 'balance', date, quantity, avgCost });
export const split = (date, newShares, oldShares) => ({
  kind: 'split',
  date,
  newShares,
  oldShares,
});
