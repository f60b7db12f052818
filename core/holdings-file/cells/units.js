import { isIsoCurrency, isMinorUnit } from '../../money/currencies.js';

/** Stands for a currency where a file says no more than "$". */
export const SOME_DOLLAR = '$';

const DOLLARS = /^(USD[TC]?|CAD|AUD|NZD|SGD|HKD|TWD|MXN|ARS|CLP|COP)$/;
const SIGNS = {
  ...{ '€': 'EUR', '£': 'GBP', '₹': 'INR', '₩': 'KRW', '₪': 'ILS', '₺': 'TRY', $: SOME_DOLLAR },
  ...{ US$: 'USD', C$: 'CAD', CA$: 'CAD', A$: 'AUD', AU$: 'AUD', NZ$: 'NZD', HK$: 'HKD' },
  ...{ S$: 'SGD', R$: 'BRL' },
};
const OTHER_SPELLINGS = { CAN: 'CAD', US: 'USD', EURO: 'EUR', RMB: 'CNY', PENCE: 'GBp' };

const isStablecoin = (code) => /^(USDT|USDC|BUSD|DAI)$/.test(code);

export const isMoney = (code) => isIsoCurrency(code) || isMinorUnit(code) || isStablecoin(code);

export const isSameCurrency = (written, code) =>
  written === code || (written === SOME_DOLLAR && DOLLARS.test(code));

/** The unit that a heading or an amount names: "Cost (EUR)", "£4.12", "412p". */
export function unitNamedIn(text) {
  if (/^[-\d.,]*$/.test(text)) return null;
  if (/\d ?p$|\((p|pence)\)/i.test(text)) return 'GBp';
  if (/\beuros?\b/i.test(text)) return 'EUR';
  const code = text.match(/[A-Za-z]+/g)?.find(isMoney);
  return code ?? SIGNS[text.match(/[€£₹₩₪₺]|[A-Z]{0,2}\$/)?.[0]] ?? null;
}

/** The unit in a cell of a Currency column, which may be any coin, as "SOL" or "SOL (Solana)". */
export function unitInColumn(cell) {
  const [text] = cell.split(' (');
  if (!/^[a-z][a-z0-9]{1,5}$/i.test(text)) return unitNamedIn(text);
  return isMinorUnit(text) ? text : (OTHER_SPELLINGS[text.toUpperCase()] ?? text.toUpperCase());
}
