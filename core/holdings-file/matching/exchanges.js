import { plainWords } from '../cells/text.js';

// The suffix that feeds give an exchange's symbols, its currency, its country, and its other names.
const EXCHANGES = [
  ['', 'USD', 'US', 'usa nasdaq nasdaqgs nyse newyork amex arca nysearca bats xnas xnys arcx nms'],
  ['.L', 'GBP', 'GB', 'uk lse lon ln london xlon aim lseetf'],
  ['.TO', 'CAD', 'CA', 'can tsx toronto xtse'],
  ['.V', 'CAD', '', 'tsxv cve xtsx'],
  ['.AX', 'AUD', 'AU', 'asx xasx'],
  ['.NZ', 'NZD', 'NZ', 'nzx xnze'],
  ['.DE', 'EUR', 'DE', 'xetra xetr xet etr ger ibis'],
  ['.F', '', '', 'frankfurt fra xfra'],
  ['.PA', 'EUR', 'FR', 'paris epa xpar sbf'],
  ['.AS', 'EUR', 'NL', 'amsterdam ams xams eam aeb'],
  ['.MI', 'EUR', 'IT', 'milan milano mil bit xmil borsaitaliana'],
  ['.MC', 'EUR', 'ES', 'madrid bme xmad'],
  ['.BR', '', 'BE', 'brussels ebr xbru'],
  ['.LS', '', 'PT', 'lisbon xlis'],
  ['.HE', '', 'FI', 'helsinki hel xhel'],
  ['.VI', '', 'AT', 'vienna vie xwbo'],
  ['.SW', 'CHF', 'CH', 'six swx swiss sixswiss xswx ebs'],
  ['.ST', 'SEK', 'SE', 'stockholm sto xsto'],
  ['.OL', 'NOK', 'NO', 'oslo osl xosl'],
  ['.CO', 'DKK', 'DK', 'copenhagen cph xcse'],
  ['.WA', 'PLN', 'PL', 'warsaw gpw wse xwar'],
  ['.IS', 'TRY', 'TR', 'istanbul bist xist'],
  ['.TA', 'ILS', 'IL', 'telaviv tase tlv xtae'],
  ['.JO', 'ZAR', 'ZA', 'johannesburg jse xjse'],
  ['.NS', 'INR', 'IN', 'nse xnse'],
  ['.BO', '', '', 'bse bom xbom'],
  ['.T', 'JPY', 'JP', 'tokyo tyo xtks tsej'],
  ['.HK', 'HKD', 'HK', 'hongkong hkex hkse hkg sehk xhkg'],
  ['.SI', 'SGD', 'SG', 'singapore sgx xses'],
  ['.KS', 'KRW', 'KR', 'krx kospi xkrx'],
  ['.SA', 'BRL', '', 'b3 bovespa bvmf'],
].map(([suffix, currency, country, names]) => ({ suffix, currency, country, names }));

const BY_NAME = new Map(
  EXCHANGES.flatMap(({ suffix, country, names }) =>
    `${country.toLowerCase()} ${names}`
      .trim()
      .split(' ')
      .map((name) => [name, suffix]),
  ),
);

/** '' for an American exchange, and undefined for one that is not known. */
export const suffixOfExchange = (name) =>
  BY_NAME.get(plainWords(name ?? '').replace(/\b(stock|exchange|euronext)\b| /g, ''));

/** The suffixes of the exchanges that trade in these currencies, or are home to this ISIN. */
export const likelySuffixes = (currencies, isin) =>
  EXCHANGES.filter(
    ({ currency, country }) => currencies.includes(currency) || country === isin?.slice(0, 2),
  ).map(({ suffix }) => suffix);
