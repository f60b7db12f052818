import { writeHoldingsFile } from '#core/holdings-file/write.js';
import { shareFile } from '../platform/shareFile';

const fileNameOf = (name) => `${name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim() || 'Portfolio'}.csv`;

export const exportHoldings = async ({ name }, holdings) =>
  shareFile({
    name: fileNameOf(name),
    content: writeHoldingsFile(holdings),
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
