import { writeHoldingsFile } from '#core/holdings-file/write.js';
import { shareCsv } from '../platform/csvFiles';

const fileNameOf = (name) => `${name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim() || 'Portfolio'}.csv`;

export const exportHoldings = async ({ name }, holdings) =>
  shareCsv(fileNameOf(name), writeHoldingsFile(holdings));
