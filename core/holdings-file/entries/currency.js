import { daysBetween, earliest } from '../../ledger/dates.js';
import { closeOn } from '../../market/history.js';
import { roundToDigits, sum } from '../../money/decimal.js';
import { isSameCurrency, SOME_DOLLAR } from '../cells/units.js';
import { LEAVE_OUT } from '../questions/ask.js';
import { inAccount } from './account.js';

const OLDEST_RATE_DAYS = 5;
const CONVERTED_DIGITS = 8;

const codeOf = ({ currency }) => (currency === SOME_DOLLAR ? 'USD' : currency);

const isIn = (target) => (money) =>
  !money.currency || !target || money.amount.isZero() || isSameCurrency(money.currency, target);

const priceOf = ({ prices }, target) =>
  prices.find(({ currency }) => currency === target) ?? prices.find(isIn(target)) ?? prices[0];

/** Loads the daily rates that the holdings' amounts need. Gives `rateOn(from, to, date)`. */
export async function loadRates(holdings, accountCurrency, market) {
  const wanted = new Map();
  for (const { activities, currency: to } of holdings) {
    for (const activity of inAccount(activities, accountCurrency).filter(({ date }) => date)) {
      const amounts = [priceOf(activity, to), activity.payment, ...activity.fees].filter(Boolean);
      for (const money of amounts.filter((it) => !isIn(to)(it))) {
        const { codes = new Set(), from = activity.date } = wanted.get(to) ?? {};
        wanted.set(to, { codes: codes.add(codeOf(money)), from: earliest([from, activity.date]) });
      }
    }
  }
  const load = ([to, { codes, from }]) =>
    market.rateHistory([...codes], to, { from }).catch(() => []);
  const histories = (await Promise.all([...wanted].map(load))).flat();
  return (from, to, date) => {
    const closes = histories.find((it) => it.from === from && it.to === to)?.closes ?? [];
    const [day, rate] = (date && closeOn(closes, date)) || [];
    return daysBetween(day, date) <= OLDEST_RATE_DAYS ? rate : null;
  };
}

function askCurrency({ line, date }, price, canConvert, { symbol, currency, ask }) {
  const code = codeOf(price);
  const lacking = date ? `, and no rate is known for ${date}` : '';
  const convert = { value: 'convert', label: code, detail: 'Convert at the rate of each day' };
  const drop = { value: 'drop', label: code, detail: 'Import the quantities without these costs' };
  return ask({
    id: `currency:${code}:${currency}:${canConvert}`,
    line,
    title: `Are these prices in ${code} or ${currency}?`,
    detail: `The file says ${code}, but ${symbol} trades in ${currency}.`,
    reason: `The cost is in ${code}, but ${symbol} is priced in ${currency}${canConvert ? '' : lacking}`,
    fix: canConvert
      ? 'To have it converted, call that column "Price currency".'
      : `Give it in ${currency}, or use a listing in ${code}.`,
    choices: [
      canConvert ? convert : drop,
      { value: 'same', label: currency, detail: 'Take the numbers as they are' },
      LEAVE_OUT,
    ],
  });
}

/**
 * Gives the activity its `price`, `fee` and `amount` as decimals in the instrument's currency, each
 * null if unknown. `missed` is the currency of a fee or a payment that no rate converts.
 */
export function inOwnCurrency(activity, context) {
  const { currency, symbol, rateOn } = context;
  function converted(money) {
    if (isIn(currency)(money)) return money.amount;
    const rate = rateOn(codeOf(money), currency, activity.date);
    return rate && roundToDigits(money.amount.times(rate), CONVERTED_DIGITS);
  }
  const { payment, fees } = activity;
  if (payment) {
    const amount = converted(payment);
    return { ...activity, amount, missed: !amount && codeOf(payment) };
  }
  const written = priceOf(activity, currency);
  const atRate = written && converted(written);
  const isSure = !written || isIn(currency)(written) || (written.stated && atRate);
  const answer = isSure ? 'convert' : askCurrency(activity, written, Boolean(atRate), context);
  const price = answer === 'same' ? written.amount : (atRate ?? null);
  if (!price) return { ...activity, price };

  const feeOf = (fee) => {
    if (answer === 'same' && fee.currency === written.currency) return fee.amount;
    // An exchange may take its fee in the coin that was traded.
    return symbol.startsWith(`${fee.currency}-`) ? fee.amount.times(price) : converted(fee);
  };
  const lost = fees.find((fee) => !feeOf(fee));
  const fee = fees.length > 0 ? sum(fees.map(feeOf).filter(Boolean)) : null;
  const convertedFrom = answer === 'convert' && !isIn(currency)(written) && codeOf(written);
  return { price, fee, convertedFrom, missed: lost && codeOf(lost), ...activity };
}
