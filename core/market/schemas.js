import { z } from 'zod';
import { currencySchema, symbolSchema, typeSchema } from '../instruments.js';
import { isMinorUnit } from '../money/currencies.js';

export const NAME_LENGTH = 200;
export const HEADLINE_LENGTH = 500;

const LARGEST = 1e21;
const SMALLEST = 1e-20;

const figure = z
  .union([z.number(), z.string().regex(/^-?\d{1,24}(\.\d{1,40})?$/)], {
    error: 'expected a number, or a decimal string such as "120.50"',
  })
  .refine((value) => Math.abs(value) < LARGEST, 'too large to be a market figure');

const positive = figure.refine((value) => value >= SMALLEST, 'must be more than zero');

const moment = z.iso.datetime({
  offset: true,
  error: 'expected a time such as 2025-01-10T15:30:00Z',
});

const majorCurrency = currencySchema.refine(
  (code) => !isMinorUnit(code),
  'prices are in major units: pounds (GBP), not pence (GBX)',
);

const name = z.string().max(NAME_LENGTH);

export const quoteSchema = z.object({
  symbol: symbolSchema,
  type: typeSchema,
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

export const newsItemSchema = z.object({
  symbol: symbolSchema,
  type: typeSchema.optional(),
  headline: z.string().max(HEADLINE_LENGTH),
  source: name,
  publishedAt: moment,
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

export const searchResultSchema = z.object({
  type: typeSchema,
  symbol: symbolSchema,
  displayName: name,
  exchange: name.nullable(),
});
