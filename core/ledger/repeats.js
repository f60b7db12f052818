import { decimal } from '../money/decimal.js';
import { daysBetween } from './dates.js';

// Brokers book a split a few days either side of the day on which it trades.
const SPLIT_DAYS = 7;

export const isSplitNear = (entry, date) =>
  entry.kind === 'split' && Math.abs(daysBetween(entry.date, date)) <= SPLIT_DAYS;

/** The feed dates a dividend by the day that earns it, and a broker by the day it is paid. */
export const isPaymentOf = (entry, { date, until }) =>
  entry.kind === 'dividend' && entry.date >= date && entry.date <= (entry.until ? date : until);

const sameRatio = (a, b) =>
  decimal(a.newShares).times(b.oldShares).compare(decimal(b.newShares).times(a.oldShares)) === 0;

/**
 * Leaves out a split that two devices or a file each recorded, and a dividend taken from the feed
 * whose payment has since been recorded.
 */
export function withoutRepeats(entries) {
  const splits = entries.filter(({ kind }) => kind === 'split');
  const payments = entries.filter(({ kind, until }) => kind === 'dividend' && !until);
  return entries.filter((entry) => {
    if (entry.kind === 'split') {
      return entry === splits.find((it) => isSplitNear(it, entry.date) && sameRatio(it, entry));
    }
    return !entry.until || !payments.some((payment) => isPaymentOf(payment, entry));
  });
}
