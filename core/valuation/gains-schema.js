import { z } from 'zod';
import { currencySchema, symbolSchema, typeSchema } from '../instruments.js';
import { LIMITS } from '../limits.js';
import { boundedList } from '../validate.js';

/** Why a total leaves positions out, as far as the cohosts can put it into words. */
export const SPOKEN_REASONS = [
  'no-rate',
  'no-price',
  'no-cost',
  'no-quantity',
  'pending-split',
  'impossible',
];

const amount = z
  .string()
  .regex(/^-?\d{1,24}(\.\d{1,80})?$/, 'an amount is a decimal string such as "-12.50"')
  .nullish();
const listOf = (item) => boundedList(item, LIMITS.symbolsPerCall).optional();
const instrument = z.object({ symbol: symbolSchema, type: typeSchema.optional() });

const figures = {
  value: amount,
  gain: amount.describe('Unrealised'),
  gainPct: amount,
  dayChange: amount,
  realised: amount,
  income: amount.describe('Dividends less fees'),
};

const period = z
  .object({
    gain: amount,
    pct: amount.describe('Time-weighted'),
    assumed: z.boolean().optional().describe('Partly for "what you hold now"'),
  })
  .nullish();

const total = z.object({
  ...figures,
  currencyGain: amount.describe('What exchange rates have added since the purchases'),
  overallGain: amount.describe('gain + realised + income + currencyGain'),
  dayPct: amount,
  dayCurrencyChange: amount.describe('What exchange rates add to dayChange'),
  dayCurrencyPct: amount,
  driver: instrument
    .extend({ share: z.enum(['all', 'most', 'top']) })
    .nullish()
    .describe("The position that pushed hardest in the day's direction"),
  drag: instrument.nullish().describe('The position that pulled hardest against it'),
  periods: z.object({ week: period, month: period, ytd: period, year: period }).optional(),
  leftOut: listOf(symbolSchema).describe('Positions that the total does not cover'),
  leftOutReason: z.enum(SPOKEN_REASONS).nullish().describe('Given if they all share it'),
  dayLeftOut: listOf(symbolSchema).describe('Positions in the total whose day is unknown'),
});

/** Every amount is in `currency`. Amounts are absent when the listener chose percentages. */
export const gainsSchema = z.object({
  currency: currencySchema.optional(),
  converted: z.boolean().optional().describe('Gains were converted at the latest rate'),
  oldRates: listOf(
    z.object({ currency: currencySchema, asOf: z.iso.datetime({ offset: true }).max(40) }),
  ).describe('Rates in use that are over five days old'),
  total: total.optional(),
  positions: listOf(
    instrument.extend({
      ...figures,
      dayRank: z.int().positive().nullish().describe('1 for the position that moved most money'),
    }),
  ),
});
