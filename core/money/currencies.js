import { decimal } from './decimal.js';

export const DISPLAY_CURRENCIES = Object.entries({
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  AED: 'UAE dirham',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HKD: 'Hong Kong dollar',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  KRW: 'South Korean won',
  MXN: 'Mexican peso',
  NOK: 'Norwegian krone',
  NZD: 'New Zealand dollar',
  PLN: 'Polish złoty',
  SEK: 'Swedish krona',
  SGD: 'Singapore dollar',
  TRY: 'Turkish lira',
  ZAR: 'South African rand',
}).map(([code, name]) => ({ code, name }));

// Listed here because Intl takes any three letters, BTC included, for a two-decimal currency.
const ISO_CODES = new Set(
  `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN
  BZD CAD CDF CHF CLP CNH CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL
  GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW
  KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN
  NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK
  SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES
  VND VUV WST XAF XCD XOF XPF YER ZAR ZMW ZWG`.split(/\s+/),
);

export const isIsoCurrency = (code) => ISO_CODES.has(code);

const NO_DECIMALS = /^(BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF)$/;
const THREE_DECIMALS = /^(BHD|JOD|KWD|LYD|OMR|TND)$/;
const STABLECOIN = /USD|EUR|^DAI$|^PAX$/;

/** How many decimals an amount of this currency is shown with. */
export function currencyDigits(code) {
  if (!isIsoCurrency(code)) return STABLECOIN.test(code) ? 2 : 8;
  if (NO_DECIMALS.test(code)) return 0;
  return THREE_DECIMALS.test(code) ? 3 : 2;
}

// Letter case matters: GBp is pence and GBP is pounds.
const MINOR_UNITS = new Map([
  ['GBp', { currency: 'GBP', size: '0.01' }],
  ['GBX', { currency: 'GBP', size: '0.01' }],
  ['GBx', { currency: 'GBP', size: '0.01' }],
  ['ZAc', { currency: 'ZAR', size: '0.01' }],
  ['ZAC', { currency: 'ZAR', size: '0.01' }],
  ['ILA', { currency: 'ILS', size: '0.01' }],
  ['ILa', { currency: 'ILS', size: '0.01' }],
  ['USX', { currency: 'USD', size: '0.01' }],
  ['USd', { currency: 'USD', size: '0.01' }],
  ['KWF', { currency: 'KWD', size: '0.001' }],
]);

export const isMinorUnit = (code) => MINOR_UNITS.has(code);

export const majorCurrency = (code) => MINOR_UNITS.get(code)?.currency ?? code.toUpperCase();

export const inMajorUnits = (amount, code) =>
  decimal(amount).times(MINOR_UNITS.get(code)?.size ?? 1);

const EURO_REGIONS =
  /^(AD|AT|BE|BG|CY|DE|EE|ES|FI|FR|GR|HR|IE|IT|LT|LU|LV|MC|ME|MT|NL|PT|SI|SK|SM)$/;

/** The display currency for a region such as "GB". A national code starts with its region's. */
export function currencyOfRegion(region) {
  if (EURO_REGIONS.test(region)) return 'EUR';
  return DISPLAY_CURRENCIES.find(({ code }) => code.slice(0, 2) === region)?.code ?? 'USD';
}
