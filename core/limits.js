const MB = 1024 * 1024;

export const LIMITS = Object.freeze({
  portfolios: 20,
  holdings: 50,
  nameLength: 40,
  symbolLength: 32,
  briefingSymbols: 25,
  headlinesPerSymbol: 3,
  newsHours: 48,
  symbolsPerCall: 100,
  requestBytes: MB,
  holdingsFileBytes: MB,
  syncBlobBytes: 2 * MB,
  feedReplyBytes: 10 * MB,
});
