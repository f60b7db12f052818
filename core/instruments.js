import { z } from 'zod';
import { LIMITS } from './limits.js';

export const INSTRUMENT_TYPES = ['stock', 'crypto', 'forex', 'index'];

export const typeSchema = z.enum(INSTRUMENT_TYPES);

export const symbolSchema = z
  .string()
  .trim()
  .min(1)
  .max(LIMITS.symbolLength)
  .regex(/^[A-Za-z0-9^=.&/:_ -]+$/, 'a symbol holds only letters, digits and ^ = . & / : _ -');

/** Not only ISO codes: a price may be quoted in USDT or BTC. */
export const currencySchema = z
  .string()
  .regex(/^[A-Z][A-Z0-9]{1,9}$/, 'a currency is an upper-case code such as USD or USDT');

/** An instrument is its type and its symbol together. */
export const instrumentKey = ({ type, symbol }) => `${type}:${symbol}`;

/** A full portfolio, and the indexes that it is set beside. */
export const SYMBOLS_OF_A_BRIEFING = LIMITS.holdings + 5;
