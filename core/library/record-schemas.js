import { z } from 'zod';
import { typeSchema } from '../instruments.js';

export const id = z.string().min(1);
export const time = z.iso.datetime();
export const decimal = z.string().regex(/^\d+(\.\d+)?$/);

const lifecycle = {
  id,
  updatedAt: time,
  deleted: z.boolean(),
  restores: z.int().positive().optional(),
  seen: z.array(id).optional(),
};

// Records are loose, so that a field added by a later release survives a pass through this one.
export const portfolio = z.looseObject({
  ...lifecycle,
  name: z.string(),
  sortIndex: z.int(),
  themeTrackId: z.string().nullable(),
  sharedFromCode: z.string().nullable(),
  createdAt: time,
});

export const holding = z.looseObject({
  ...lifecycle,
  portfolioId: id,
  type: typeSchema,
  symbol: z.string(),
  displayName: z.string(),
  quoteCurrency: z.string().nullable(),
  addedAt: time,
});

const bareTombstone = z.strictObject({ ...lifecycle, deleted: z.literal(true) });

export const byId = (record) =>
  z
    .record(id, z.union([record, bareTombstone]))
    .refine((table) => Object.entries(table).every(([key, entry]) => key === entry.id));
