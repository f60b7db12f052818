import { z } from 'zod';
import { byId, decimal, holding, portfolio, time } from './record-schemas.js';
import { isBare } from './records.js';
import { writeAll } from './registers.js';

const schema = z.object({
  portfolios: byId(portfolio),
  holdings: byId(holding.extend({ quantity: decimal.nullable(), avgCost: decimal.nullable() })),
  preferences: z.record(z.string(), z.object({ value: z.json(), updatedAt: time })),
});

const openingId = (holdingId) => `${holdingId}/opening`;

const migrated = (value, updatedAt) => ({ value, updatedAt, migratedAt: updatedAt });

/** A holding with no position gets an empty register, so that a late clearing arrives too. */
function openingBalance({ id, quantity, avgCost, ...record }) {
  // A deletion changed the stamp, but not the position.
  const updatedAt = record.deleted ? record.addedAt : record.updatedAt;
  const balance = {
    holdingId: id,
    kind: 'balance',
    date: updatedAt.slice(0, 10),
    order: Date.parse(updatedAt),
    ...(quantity && { quantity }),
    ...(avgCost && { avgCost }),
  };
  return [openingId(id), migrated(quantity || avgCost ? balance : null, updatedAt)];
}

const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, change(value)]));

/** Uses no clock and no random id, so devices that upgrade apart make the very same entries. */
export function fromVersionOne(data) {
  const { portfolios, holdings, preferences } = schema.parse(data);
  const whole = Object.values(holdings).filter((record) => !isBare(record));
  return {
    portfolios,
    holdings: mapValues(holdings, ({ quantity, avgCost, ...record }) => record),
    entries: Object.fromEntries(whole.map(openingBalance)),
    preferences: mapValues(preferences, ({ value, updatedAt }) => migrated(value, updatedAt)),
    fields: {},
    cohosts: {},
    shares: {},
  };
}

/**
 * Marks the migrated balances of holdings whose entries are about to change, so that a late
 * version 1 edit becomes a rival and not a silent replacement. The stamp moves by only a
 * millisecond, which is the same on every device and outranks no real edit.
 */
export function confirmOpeningBalances(library, holdings) {
  const edits = holdings
    .map(({ id }) => [openingId(id), library.entries[openingId(id)]])
    .filter(
      ([, register]) =>
        register && register.updatedAt === register.migratedAt && !register.replaced,
    )
    .map(([id]) => [id, {}]);
  return writeAll(library, 'entries', edits, 0);
}
