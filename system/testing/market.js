import { join } from 'node:path';

/** The path of a file of recorded market data, which is not part of the project. */
export function marketFile(name) {
  if (!process.env.MARKET_DATA_DIR) {
    throw new Error('Set MARKET_DATA_DIR to the folder of recorded market data.');
  }
  return join(process.env.MARKET_DATA_DIR, name);
}
