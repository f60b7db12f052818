import { z } from 'zod';
import { ENTRY_FIGURES } from '../ledger/entries.js';
import { byId, decimal, holding, id, portfolio, time } from './record-schemas.js';
import { fromVersionOne } from './version-1.js';

export const REGISTER_TABLES = ['entries', 'fields', 'preferences', 'cohosts', 'shares'];

export const EMPTY_LIBRARY = Object.freeze(
  Object.fromEntries(['portfolios', 'holdings', ...REGISTER_TABLES].map((table) => [table, {}])),
);

function figureSchema(allowed) {
  let figure = allowed.includes('0') ? decimal : decimal.regex(/[1-9]/);
  if (allowed.includes(null)) figure = figure.nullable();
  return allowed.includes(undefined) ? figure.optional() : figure;
}

const entry = z.discriminatedUnion(
  'kind',
  Object.entries(ENTRY_FIGURES).map(([kind, figures]) =>
    z.looseObject({
      holdingId: id,
      kind: z.literal(kind),
      date: z.iso.date(),
      order: z.number(),
      ...Object.fromEntries(
        Object.entries(figures).map(([name, allowed]) => [name, figureSchema(allowed)]),
      ),
    }),
  ),
);

function registers(value) {
  const version = z.looseObject({ value, updatedAt: time, seen: z.array(id).optional() });
  const history = { replaced: z.array(z.string()).optional(), rivals: z.array(version).optional() };
  return z.record(id, version.extend(history));
}

export const librarySchema = z.object({
  portfolios: byId(portfolio),
  holdings: byId(holding),
  entries: registers(entry.nullable()),
  fields: registers(z.json()),
  preferences: registers(z.json()),
  cohosts: registers(z.json()),
  shares: registers(z.json()),
});

export const LIBRARY_FORMAT = {
  version: 2,
  schema: librarySchema,
  migrations: { 1: fromVersionOne },
};
