export { briefingSource, prefetchBriefing } from './briefingSource';
export { detailQuery, loadFundamentals, loadNews, NEWS_FRESH_MS } from './details';
export { cachedHistory, historyQuery, loadHistory } from './history';
export { cachedRateHistory, loadRateHistory, rateHistoryQuery } from './history';
export { NO_QUOTES, quotesIn } from './quoteCache';
export { cachedQuotes, loadQuotes, onQuotesRefreshed, QUOTES_KEY, refreshQuotes } from './quotes';
export { loadRates, RATES_KEY, ratesIn } from './rates';
export { lookUpSymbols, searchQuery } from './search';
