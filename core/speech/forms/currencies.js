import { spell } from './letters.js';

// Code, then the unit's name for one and, where it is not the same with an "s", for several.
const NAMES = `USD dollar; EUR euro; GBP pound; JPY yen|yen; CHF Swiss franc; CAD Canadian dollar;
  AUD Australian dollar; NZD New Zealand dollar; HKD Hong Kong dollar; SGD Singapore dollar;
  TWD Taiwan dollar; CNY yuan|yuan; CNH offshore yuan|offshore yuan; INR rupee;
  KRW Korean won|Korean won; SEK Swedish krona|Swedish kronor; NOK Norwegian krone|Norwegian kroner;
  DKK Danish krone|Danish kroner; ISK Icelandic krona|Icelandic kronur; PLN zloty|zloty;
  CZK Czech koruna|Czech koruna; HUF forint|forint; RON Romanian leu|Romanian lei;
  BGN Bulgarian lev|Bulgarian leva; TRY Turkish lira|Turkish lira; RUB ruble; UAH hryvnia|hryvnia;
  ILS shekel; ZAR rand|rand; BRL Brazilian real|Brazilian reais; MXN Mexican peso;
  ARS Argentine peso; CLP Chilean peso; COP Colombian peso; PEN Peruvian sol|Peruvian soles;
  PHP Philippine peso; IDR rupiah|rupiah; MYR ringgit|ringgit; THB Thai baht|Thai baht;
  VND Vietnamese dong|Vietnamese dong; PKR Pakistani rupee; LKR Sri Lankan rupee; BDT taka|taka;
  AED Emirati dirham; MAD Moroccan dirham; SAR Saudi riyal; QAR Qatari riyal; KWD Kuwaiti dinar;
  EGP Egyptian pound; NGN naira|naira; KES Kenyan shilling; KZT tenge|tenge; AMD Armenian dram;
  USDT Tether|Tether; BTC Bitcoin|Bitcoin; ETH Ether|Ether`;

const UNITS = new Map(
  NAMES.split(/;\s+/).map((entry) => {
    const [, code, names] = entry.match(/^(\w+) (.+)$/);
    const [one, many = `${one}s`] = names.split('|');
    return [code, { one, many }];
  }),
);

const cents = (kind) => ({ one: 'cent', many: 'cents', kind });
const HUNDREDTHS = {
  USD: cents(),
  EUR: cents('euro'),
  CAD: cents('Canadian'),
  AUD: cents('Australian'),
  GBP: { one: 'penny', many: 'pence' },
};
const SIGNS = { USD: '$', EUR: '€', GBP: '£', JPY: '¥', INR: '₹' };

export const SPOKEN_CURRENCIES = [...UNITS.keys()];

/** Codes that say which currency a $ sign means: "$50 million CAD". */
export const DOLLAR_CODES = ['USD', 'CAD', 'AUD', 'NZD', 'HKD', 'SGD', 'TWD', 'MXN'];

/** How a currency is said and written. One that is not listed goes by its letters. */
export function unitOf(code) {
  const names = UNITS.get(code) ?? { one: spell(code), many: spell(code) };
  return { ...names, hundredth: HUNDREDTHS[code], sign: SIGNS[code] };
}
