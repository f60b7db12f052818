import { existsSync } from 'node:fs';
import { join } from 'node:path';

const folder = process.env.MARKET_DATA_DIR;

export const hasRecordings = Boolean(folder) && existsSync(folder);

/** Options for a test that reads recorded market data, which is not part of the project. */
export const needsRecordings = {
  skip: !hasRecordings && 'needs the recorded market data in MARKET_DATA_DIR',
};

export const marketFile = (name) => join(folder, name);
