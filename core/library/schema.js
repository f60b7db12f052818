import { z } from 'zod';
import { typeSchema } from '../instruments.js';

export const EMPTY_LIBRARY = Object.freeze({ portfolios: {}, holdings: {}, preferences: {} });

const id = z.string().min(1);
const time = z.iso.datetime();
const decimal = z
  .string()
  .regex(/^\d+(\.\d+)?$/)
  .nullable();

// Records are loose, so that a field added by a later release survives a pass through this one.
const portfolio = z.looseObject({
  id,
  name: z.string(),
  sortIndex: z.int(),
  themeTrackId: z.string().nullable(),
  sharedFromCode: z.string().nullable(),
  createdAt: time,
  updatedAt: time,
  deleted: z.boolean(),
});

const holding = z.looseObject({
  id,
  portfolioId: id,
  type: typeSchema,
  symbol: z.string(),
  displayName: z.string(),
  quoteCurrency: z.string().nullable(),
  quantity: decimal,
  avgCost: decimal,
  addedAt: time,
  updatedAt: time,
  deleted: z.boolean(),
});

const bareTombstone = z.strictObject({ id, updatedAt: time, deleted: z.literal(true) });

const byId = (record) =>
  z
    .record(id, z.union([record, bareTombstone]))
    .refine((table) => Object.entries(table).every(([key, entry]) => key === entry.id));

export const librarySchema = z.object({
  portfolios: byId(portfolio),
  holdings: byId(holding),
  preferences: z.record(z.string(), z.object({ value: z.json(), updatedAt: time })),
});

export const LIBRARY_FORMAT = { version: 1, schema: librarySchema };
