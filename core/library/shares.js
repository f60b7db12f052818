import { z } from 'zod';
import { parseOrRefuse } from '../validate.js';
import { id } from './record-schemas.js';
import { compareBy } from './records.js';
import { valuesOf, write } from './registers.js';

const shareSchema = z.looseObject({
  code: id,
  token: id,
  portfolioId: id.nullable(),
  expiresAt: z.iso.datetime({ offset: true }),
});

/** The share codes that have not expired. They sync, so that any linked device can withdraw one. */
export const listShares = ({ shares }, now) =>
  valuesOf(shares)
    .filter(({ expiresAt }) => Date.parse(expiresAt) > now)
    .sort(compareBy('expiresAt', 'code'));

export const saveShare = (library, share, { now }) =>
  write(library, 'shares', share.code, parseOrRefuse(shareSchema, share), now);

export const deleteShare = (library, code, { now }) => write(library, 'shares', code, null, now);
