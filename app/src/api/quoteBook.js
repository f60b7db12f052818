export { NO_QUOTES as EMPTY_BOOK, quotesIn } from './market';
