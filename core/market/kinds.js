const FUND_NAME =
  /\b(?:ETF|ETN|ETC|UCITS|Fund|SPDR|iShares|Xtrackers|ProShares|QQQ|(?:Gold|Silver|Bitcoin) Trust)\b/i;
const YIELD_SYMBOL = /^\^(?:IRX|FVX|TNX|TYX)$/i;
const YIELD_NAME = /\b(?:treasury|bond|gilt|bund|year) yield\b|\binterest rate\b/i;

/**
 * What an instrument is to a listener: 'company', 'fund', 'coin', 'pair', 'index' or 'yield'.
 * A yield's price is a percentage. Where the feed gives no `kind`, the name and symbol decide.
 */
export function kindOf({ type, symbol, displayName, kind }) {
  const name = displayName ?? '';
  if (type === 'crypto') return 'coin';
  if (type === 'forex') return 'pair';
  if (type === 'index') {
    const isYield = kind === 'yield' || YIELD_SYMBOL.test(symbol) || YIELD_NAME.test(name);
    return isYield ? 'yield' : 'index';
  }
  return kind === 'fund' || FUND_NAME.test(name) ? 'fund' : 'company';
}
