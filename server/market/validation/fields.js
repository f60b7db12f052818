import { z } from 'zod';
import { inMajorUnits, isIsoCurrency, majorCurrency } from '#core/money/currencies.js';
import { INSTRUMENT_TYPES, currencySchema, symbolSchema } from '#core/instruments.js';
import { LARGEST, SMALLEST } from '#core/market/schemas.js';

// How the fields of any feed's records are read. Feeds write them more loosely than our API does.

const NUMERIC = /^-?(?:\d{0,40}\.)?\d{1,40}(?:e[+-]?\d{1,3})?$/i;
const LAST_EPOCH_SECOND = 1e11;
const LAST_TIME = Date.UTC(3000, 0);
const ZONED = /^\d{4}-\d\d-\d\d$|:\d\d(\.\d+)? ?(Z|UTC?|GMT|[ECMP][SD]T|[+-]\d\d:?\d\d)$/;

export const expecting = (what) => ({
  error: ({ input }) =>
    input == null ? 'is missing' : `should be ${what}, not ${JSON.stringify(input).slice(0, 60)}`,
});

export const asNumber = (value) =>
  typeof value === 'string' && NUMERIC.test(value.trim()) ? +value : value;

const aboveZero = expecting('a number above zero');
export const positive = z.preprocess(
  asNumber,
  z.number(aboveZero).min(SMALLEST, aboveZero).lt(LARGEST, aboveZero),
);

/** Feeds write zero, a dash or nothing for a figure that they lack. */
export const positiveOrUnknown = positive.nullable().catch(null);

/** In milliseconds, or null. Text without a zone is refused: it would be read in the server's. */
export function asTime(given) {
  const value = asNumber(given);
  let time = NaN;
  if (typeof value === 'number') time = value < LAST_EPOCH_SECOND ? value * 1000 : value;
  if (typeof value === 'string' && ZONED.test(value.trim())) time = Date.parse(value);
  return time > 0 && time < LAST_TIME ? time : null;
}

export const isoTime = (time) => new Date(time).toISOString().replace('.000Z', 'Z');

function asIsoTime(given) {
  const time = asTime(given);
  return time ? isoTime(time) : given;
}

export const time = z.preprocess(
  asIsoTime,
  z.iso.datetime(expecting('an epoch time, or a date and time with its zone')),
);

/** A currency or one of its minor units, such as GBp. */
export const unit = z
  .string(expecting('a currency code'))
  .refine(
    (code) => currencySchema.safeParse(majorCurrency(code)).success,
    expecting('a currency code'),
  );

export const line = z
  .string(expecting('text'))
  .transform((text) => text.replace(/[\p{Cc}\s]+/gu, ' ').trim())
  .pipe(z.string().min(1, 'is empty'));

export const labelOrUnknown = (length) =>
  line
    .transform((text) => text.slice(0, length))
    .nullable()
    .catch(null);

export const symbol = z.string(expecting('text')).pipe(symbolSchema);
export const type = z.enum(INSTRUMENT_TYPES, expecting(`one of ${INSTRUMENT_TYPES.join(', ')}`));
export const code = z.string(expecting('a currency code')).pipe(currencySchema);
export const record = (shape) => z.object(shape, expecting('an object'));

export const major = (amount, currency) => amount && inMajorUnits(amount, currency).toNumber();

// A coin's price converts that coin only: USDT is never valued by way of two Bitcoin prices.
export const markOneWay = (rate) => ({ ...rate, oneWay: !isIsoCurrency(rate.from) });
