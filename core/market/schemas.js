import { z } from 'zod';
import { currencySchema, symbolSchema, typeSchema } from '../instruments.js';
import { isMinorUnit } from '../money/currencies.js';
import { eventKeySchema } from './events.js';

export const NAME_LENGTH = 200;
export const HEADLINE_LENGTH = 500;
export const SUMMARY_LENGTH = 500;

export const LARGEST = 1e18;
export const SMALLEST = 1e-20;

const figure = z
  .union([z.number(), z.string().regex(/^-?\d{1,24}(\.\d{1,40})?$/)], {
    error: 'expected a number, or a decimal string such as "120.50"',
  })
  .refine((value) => Math.abs(value) < LARGEST, 'too large to be a market figure');

const positive = figure.refine((value) => value >= SMALLEST, 'must be more than zero');

const A_TIME = 'expected a time such as 2025-01-10T15:30:00Z';
const moment = z.iso
  .datetime({ offset: true, error: A_TIME })
  .max(40, A_TIME)
  .regex(/^(?:19[7-9]|2)/, 'expected a year from 1970 to 2999');

export const dateSchema = z.iso.date('expected a date such as 2025-01-10');

export const linkSchema = z.url({ protocol: /^https?$/ }).max(1000);

export const isinSchema = z.string().regex(/^[A-Z]{2}[A-Z0-9]{9}\d$/);

const majorCurrency = currencySchema.refine(
  (code) => !isMinorUnit(code),
  'prices are in major units: pounds (GBP), not pence (GBX)',
);

const name = z.string().max(NAME_LENGTH);

export const quoteSchema = z.object({
  symbol: symbolSchema,
  type: typeSchema,
  kind: z.enum(['fund', 'yield']).optional().describe('Set where the feed says so'),
  displayName: name.nullish(),
  price: positive,
  prevClose: figure.nullish(),
  changePct: figure.nullish(),
  currency: majorCurrency,
  asOf: moment,
  marketOpen: z.boolean().nullish(),
  stale: z.boolean().optional(),
  sample: z.boolean().optional().describe('An invented price from the sample feed'),
});

const verdictSchema = z
  .object({
    kind: z.enum(['event', 'move', 'market']),
    score: z.number().min(0).max(1),
    text: z.string().max(HEADLINE_LENGTH).describe('The headline without any teasing tail'),
    event: eventKeySchema.optional(),
  })
  .describe("The editor's reading. A briefing's news is read again, whatever this says");

export const newsItemSchema = z.object({
  symbol: symbolSchema,
  type: typeSchema.optional(),
  headline: z.string().max(HEADLINE_LENGTH),
  source: name,
  publishedAt: moment,
  summary: z.string().max(SUMMARY_LENGTH).optional().catch(undefined),
  url: linkSchema.optional().catch(undefined),
  verdict: verdictSchema.optional().catch(undefined),
});

export const fundamentalsSchema = z.object({
  symbol: symbolSchema,
  type: typeSchema.optional(),
  marketCap: figure.nullish(),
  peRatio: figure.nullish(),
  week52High: figure.nullish(),
  week52Low: figure.nullish(),
});

export const rateSchema = z
  .object({ from: currencySchema, to: currencySchema, rate: positive, asOf: moment })
  .describe('One unit of `from` buys `rate` units of `to`');

const amount = z.number().positive();
const datedAmounts = z.array(z.tuple([dateSchema, amount]));

export const historySchema = z
  .object({
    symbol: symbolSchema,
    type: typeSchema,
    currency: majorCurrency,
    closes: datedAmounts,
    splits: z.array(z.tuple([dateSchema, amount, amount])).describe('Date, new shares, old shares'),
    dividends: datedAmounts.describe('Ex-dividend date, amount for each share'),
  })
  .describe('Oldest first, in major units, adjusted for splits and not for dividends');

export const rateHistorySchema = z.object({
  from: currencySchema,
  to: currencySchema,
  closes: datedAmounts,
});

export const searchResultSchema = z.object({
  type: typeSchema,
  symbol: symbolSchema,
  displayName: name,
  exchange: name.nullable(),
  isin: isinSchema.optional(),
});
