import { z } from 'zod';
import { currencySchema, symbolSchema, typeSchema } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import { dateSchema } from '#core/market/schemas.js';

const listOf = (item, what) =>
  z
    .string({ error: `give ${what} separated by commas` })
    .transform((text) =>
      text
        .split(',')
        .map((part) => part.trim())
        .filter(Boolean),
    )
    .pipe(
      z
        .array(item)
        .min(1, `give ${what} separated by commas`)
        .max(LIMITS.symbolsPerCall, `at most ${LIMITS.symbolsPerCall} ${what} a call`),
    );

const currency = z.string().toUpperCase().pipe(currencySchema);
const currencies = listOf(currency, 'currencies');
const symbols = listOf(z.string(), 'symbols');
const from = dateSchema.optional();

/** A query about symbols, whose `type` is one for all of them, or one for each. */
const about = (fields) =>
  z
    .object({
      ...fields,
      type: listOf(typeSchema, 'types')
        .transform((types) => (types.length > 1 ? types : types[0]))
        .optional(),
    })
    .refine(({ type, symbols }) => !Array.isArray(type) || type.length === symbols?.length, {
      path: ['type'],
      error: 'give one type, or one for each of the symbols',
    });

const waitMs = z.coerce
  .number()
  .int()
  .min(1)
  .max(10_000)
  .optional()
  .describe('Leave out the symbols that are not ready after this long');

const oneOrMany = (fields) =>
  about({ symbol: symbolSchema.optional(), symbols: symbols.optional(), ...fields }).refine(
    (query) => Boolean(query.symbol) !== Boolean(query.symbols),
    { path: ['symbol'], error: 'give one symbol, or symbols separated by commas' },
  );

export const QUERIES = {
  '/quotes': about({ symbols }),
  '/history': about({ symbols, from }),
  '/news': oneOrMany({ waitMs }),
  '/fundamentals': oneOrMany(),
  '/search': z.object({
    q: z.string({ error: 'give the text to search for' }).max(100),
    type: typeSchema.optional(),
  }),
  '/rates': z.object({ from: currencies, to: currency }),
  '/rates/history': z.object({ currencies, to: currency, from }),
};
