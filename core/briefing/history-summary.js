import { z } from 'zod';
import { symbolSchema, typeSchema } from '../instruments.js';
import { closeOn, DAY_MS, dateOf } from '../market/history.js';
import { leastBy, mostBy } from '../sorting.js';
import { periodStarts } from '../valuation/periods.js';

/** Longer than this between two closes, and sessions are missing. */
const LONGEST_BREAK_DAYS = 6;
/** How far the last close may be from the quote's previous close: to be it, and to be its kind. */
const TOLERANCE = { sameClose: 0.0002, sameUnit: 0.1 };
const USUAL_SESSIONS = { least: 20, most: 60 };

const date = z.iso.date().refine((day) => day >= '1970', 'expected a date from 1970 on');
const price = z.number().min(1e-20).max(1e21);
const datedClose = z.tuple([date, price]);
const sessions = z.int().min(0).max(400);

/** What the show needs of a year of closes, in a twentieth of the bytes. */
export const historySummarySchema = z.object({
  symbol: symbolSchema,
  type: typeSchema.optional(),
  starts: z.object({ week: price, month: price, ytd: price, year: price }).partial().default({}),
  heard: datedClose.optional().describe('The close of the session that was last heard'),
  peak: datedClose.optional().describe("The past year's highest close before this session"),
  trough: datedClose.optional(),
  usualPct: z.number().min(0).max(1e4).optional().describe('The average size of a daily move'),
  worstDay: z
    .tuple([date, z.number().min(-100).max(0)])
    .optional()
    .describe('With its change in percent'),
  dividend: price.optional().describe('Per share, if this session is its ex-dividend day'),
  dividendsYear: price.optional(),
  split: z
    .tuple([price, price])
    .optional()
    .describe('New and old shares, if it split this session'),
  daily: z
    .object({
      from: date.describe('No session is missing from this date on'),
      streak: sessions.describe('Sessions in a row that went this way, with this one'),
      ended: sessions.describe('Sessions in a row that had gone the other way'),
      lastBigger: date.optional().describe('The last move this way that was at least as big'),
      lastBeyond: date.optional().describe('The last close at or past this price, this way'),
    })
    .optional(),
});

const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

const isNear = (value, other, tolerance) => Math.abs(value / other - 1) <= tolerance;

const rounded = (value) => (value ? Number(value.toPrecision(6)) : undefined);

/** East of Greenwich a market can open while the date in UTC is still that of its last close. */
function sessionOf(quote, closes) {
  const time = Date.parse(quote.asOf);
  const [day, close] = closeOn(closes, dateOf(time)) ?? [];
  const closedAlready =
    day === dateOf(time) &&
    close === Number(quote.prevClose) &&
    close !== closeOn(closes, dateOf(time - DAY_MS))?.[1];
  return dateOf(closedAlready ? time + DAY_MS : time);
}

/** The daily moves, as `[date, fraction]`, since the last break in the closes. */
function unbrokenMoves(closes) {
  const days = closes.map(([day]) => Date.parse(day) / DAY_MS);
  const start = days.findLastIndex(
    (day, at) => at === 0 || day - days[at - 1] > LONGEST_BREAK_DAYS,
  );
  return closes
    .slice(start + 1)
    .map(([day, close], at) => [day, close / closes[start + at][1] - 1]);
}

function dailyOf(quote, before, moves) {
  const move = quote.price / quote.prevClose - 1;
  const sign = Math.sign(move);
  const joins = isNear(before.at(-1)[1], quote.prevClose, TOLERANCE.sameClose);
  if (!sign || !joins || moves.length === 0) return undefined;
  const runOf = (way) => moves.length - 1 - moves.findLastIndex(([, each]) => each * way <= 0);
  return {
    from: moves[0][0],
    streak: runOf(sign) + 1,
    ended: runOf(-sign),
    lastBigger: moves.findLast(([, each]) => each * sign >= move * sign)?.[0],
    lastBeyond: before.findLast(([, close]) => close * sign >= quote.price * sign)?.[0],
  };
}

function worstOf(moves) {
  const [day, move] = leastBy(moves, ([, each]) => each);
  return move < 0 ? [day, rounded(100 * move)] : undefined;
}

function usualPctOf(moves) {
  if (moves.length < USUAL_SESSIONS.least) return undefined;
  const sizes = moves.slice(-USUAL_SESSIONS.most).map(([, move]) => Math.abs(move));
  return rounded((100 * sizes.reduce((sum, size) => sum + size)) / sizes.length);
}

/**
 * Sums up an instrument's history as it bears on `quote`. Null when the two do not belong together:
 * the history has stopped, is in another unit, or has missed a split.
 */
export function summariseHistory(history, quote, { now, heardOn }) {
  const { closes, splits = [], dividends = [] } = history;
  const session = sessionOf(quote, closes);
  const starts = periodStarts(now);
  const yearAgo = closeOn(closes, starts.year)?.[0] ?? '';
  const before = closes.filter(([day]) => day >= yearAgo && day < session);
  const closeNear = (day) => {
    const found = day < session && closeOn(before, day);
    return found && daysBetween(found[0], day) < LONGEST_BREAK_DAYS ? found : undefined;
  };
  const last = closeNear(dateOf(Date.parse(session) - DAY_MS));
  if (!last || !isNear(last[1], quote.prevClose, TOLERANCE.sameUnit)) return null;

  const moves = unbrokenMoves(before);
  const inYear = ([day]) => day > starts.year && day <= session;
  const summary = {
    symbol: quote.symbol,
    type: quote.type,
    starts: Object.fromEntries(
      Object.entries(starts).map(([period, day]) => [period, closeNear(day)?.[1]]),
    ),
    heard: heardOn < last[0] ? closeNear(heardOn) : undefined,
    usualPct: usualPctOf(moves),
    dividend: dividends.find(([day]) => day === session)?.[1],
    split: splits.find(([day]) => day === session)?.slice(1),
    daily: dailyOf(quote, before, moves),
    ...(closeNear(starts.year) && {
      peak: mostBy(before.filter(inYear), ([, close]) => close),
      trough: leastBy(before.filter(inYear), ([, close]) => close),
      worstDay: moves.length === before.length - 1 ? worstOf(moves) : undefined,
      dividendsYear: rounded(dividends.filter(inYear).reduce((sum, [, paid]) => sum + paid, 0)),
    }),
  };
  return historySummarySchema.safeParse(summary).data ?? null;
}
