import { isIsoCurrency, isMinorUnit } from '../money/currencies.js';

// Each column's names, the most trusted first, as `nameOf` spells them.
const NAMES = {
  symbol: 'symbol ticker tickersymbol stocksymbol tradingsymbol instrument epic',
  type: 'assettype securitytype assetclass instrumenttype type',
  displayName: 'displayname name investmentname securityname companyname company description',
  quantity: 'quantity qty shares units numberofshares noofshares sharesheld quantityheld position',
  avgCost: `avgcost averagecost averagecostbasis avgcostbasis costpershare costshare unitcost
    costbasispershare averagecostpershare avgcostpershare averageprice avgprice averagebuyprice
    avgbuyprice purchaseprice buyprice pricepaid costprice`,
  totalCost: 'costbasistotal totalcostbasis totalcost costbasis bookcost bookvalue invested',
  unclearCost: 'cost',
  currency: 'quotecurrency currency ccy',
  price: 'currentprice lastprice shareprice ltp price',
  value: 'currentvalue marketvalue totalvalue mktval curval value',
  side: 'transactiontype action side buysell',
  date: 'tradedate',
};

const COLUMNS = Object.entries(NAMES).map(([column, names]) => [column, names.split(/\s+/)]);
const KNOWN = new Set(COLUMNS.flatMap(([, names]) => names));
const LONGEST_NAME = 60;

/** "Avg. cost (GBP)" and "avg_cost" are both "avgcost". */
const nameOf = (cell) =>
  cell
    .slice(0, LONGEST_NAME)
    .toLowerCase()
    .replace(/\(.*\)|\[.*\]|[^a-z0-9]/g, '');

const SIGNS = { '€': 'EUR', '£': 'GBP', '₹': 'INR' };

/** The unit that a heading or a cost names: "Cost (EUR)", "£4.12", "412p". A "$" could be many. */
export function unitNamedIn(text) {
  if (/\d ?p$|\((p|pence)\)/i.test(text)) return 'GBp';
  const code = text.match(/[A-Za-z]+/g)?.find((word) => isIsoCurrency(word) || isMinorUnit(word));
  return code ?? SIGNS[text.match(/[€£₹]/)?.[0]] ?? null;
}

/** Where each column is, if these cells are a header row; otherwise null. */
export function headerOf(cells) {
  const names = cells.map(nameOf);
  const found = COLUMNS.flatMap(([column, choices]) => {
    const name = choices.find((choice) => names.includes(choice));
    return name ? [[column, names.indexOf(name)]] : [];
  });
  const at = Object.fromEntries(found);
  if (at.symbol === undefined) return null;
  // Zerodha's export leaves the exchange off its symbols, and never names its rupees.
  const isIndian = names[at.symbol] === 'instrument' && names[at.avgCost] === 'avgcost';
  return {
    at,
    cells,
    width: cells.findLastIndex(Boolean) + 1,
    signature: names.filter(Boolean).join(),
    suffix: isIndian ? '.NS' : null,
    currency: isIndian && names.includes('ltp') ? 'INR' : null,
  };
}

export const looksLikeHeader = (cells) =>
  cells.filter((cell) => KNOWN.has(nameOf(cell))).length > 1 &&
  !cells.some((cell) => /^\d/.test(cell));
