import { z } from 'zod';
import { currencySchema, symbolSchema, typeSchema } from '../instruments.js';
import { LIMITS } from '../limits.js';
import { SPOKEN_REASONS } from './gains.js';

const amount = z
  .string()
  .regex(/^-?\d{1,24}(\.\d{1,80})?$/, 'an amount is a decimal string such as "-12.50"')
  .nullish();
const symbols = z.array(symbolSchema).max(LIMITS.symbolsPerCall).optional();
const figures = { value: amount, gain: amount, gainPct: amount, dayChange: amount };

/** Every amount is in `currency`. Amounts are absent when the listener chose percentages. */
export const gainsSchema = z.object({
  currency: currencySchema.optional(),
  converted: z.boolean().optional().describe('Gains were converted at the latest rate'),
  total: z
    .object({
      ...figures,
      dayPct: amount,
      leftOut: symbols.describe('Positions that the total does not cover'),
      leftOutReason: z.enum(SPOKEN_REASONS).nullish().describe('Given if they all share it'),
      dayLeftOut: symbols.describe('Positions in the total whose day is unknown'),
    })
    .optional(),
  positions: z
    .array(
      z.object({
        symbol: symbolSchema,
        type: typeSchema.optional(),
        ...figures,
        dayPoints: amount.describe("Percentage points that this position adds to the total's day"),
      }),
    )
    .max(LIMITS.symbolsPerCall)
    .optional(),
});
