import { z } from 'zod';
import { instrumentKey, symbolSchema, typeSchema } from '../instruments.js';
import { isName, NAME_RULE } from '../library/portfolios.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { boundedList } from '../validate.js';
import { tidyBase32 } from './typed-code.js';

const SHARE_DAYS = 30;
export const SHARE_MS = SHARE_DAYS * 24 * 3600 * 1000;
export const SHARE_GONE = 'This shared portfolio is no longer available.';

const DISPLAY_NAME_LENGTH = 200;
const TOO_MANY = `A shared portfolio holds at most ${LIMITS.holdings} items.`;

const onlyTheseFields = {
  error: ({ code, keys }) =>
    code === 'unrecognized_keys'
      ? `a share holds only a name and symbols, never positions; remove ${keys.join(', ')}`
      : undefined,
};

const itemShape = {
  type: typeSchema,
  symbol: symbolSchema,
  displayName: z.string().max(DISPLAY_NAME_LENGTH),
};

export const shareRequestSchema = z.strictObject(
  {
    // A run of spaces counts as one in a name, so the text needs a bound of its own.
    name: z
      .string()
      .trim()
      .max(DISPLAY_NAME_LENGTH, { error: NAME_RULE, abort: true })
      .refine(isName, NAME_RULE),
    items: boundedList(z.strictObject(itemShape, onlyTheseFields), LIMITS.holdings, TOO_MANY)
      .refine((items) => items.length > 0, 'Add an item before sharing.')
      .refine(
        (items) => new Set(items.map(instrumentKey)).size === items.length,
        'a symbol is listed twice',
      ),
  },
  onlyTheseFields,
);

export const shareSnapshotSchema = z.object({
  code: z.string(),
  name: z.string(),
  items: z.array(z.object(itemShape)),
  createdAt: z.iso.datetime(),
});

export const shareReceiptSchema = z.object({
  code: z.string(),
  url: z.string(),
  token: z.string().describe('Withdraws the share'),
  expiresAt: z.iso.datetime(),
});

/** Names each field that leaves the device, so that no position can. */
export function shareRequestFor({ name }, holdings) {
  const items = holdings.map(({ type, symbol, displayName }) => ({
    type,
    symbol,
    displayName: displayName.slice(0, DISPLAY_NAME_LENGTH),
  }));
  const { data, error } = shareRequestSchema.safeParse({ name, items });
  if (error) throw new Refusal('cannot_share', error.issues[0].message);
  return data;
}

/** The code as typed, or from a pasted link or message. Null if there is none. */
export function readShareCode(typed) {
  const code = tidyBase32(typed.match(/\/s\/([a-z0-9]+)/i)?.[1] ?? typed);
  // A link often takes the end of its sentence along.
  return code.match(/^([A-Z2-7]{8})\W*$/)?.[1] ?? null;
}
