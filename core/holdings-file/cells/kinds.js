import { plainWords } from './text.js';

const LONGEST = 120;

const anyWord = (words) => new RegExp(`(?:^| )(?:${words.trim().split(/,\s+/).join('|')})(?= |$)`);

// The word that comes first in a cell decides, since a name may follow: "YOU BOUGHT … DIVIDEND ETF".
// Between two that start together, the kind listed first does.
const KINDS = Object.entries({
  fee: `(dividends?|div|buy|sell|transfer|withdrawal|interests?) (tax|withholding|fee|commission),
    fees?, commissions?, taxe?s?, withholding, nra, frais, retenue, impots?, rit, ritenuta,
    commissioni, comision, comissoes, retencion, \\w*(steuern?|belasting|skatt|kosten|gebuhr|gebuhren|avgift)`,
  reinvest: '(div\\w* )?reinvest\\w*, drip',
  free: `stock div\\w*, free ?shares?, (stake |staking )?rewards?, staking income, airdrop, mining,
    cashback, bonus (shares|issue)`,
  split: '(reverse )?splits?, spl, aktiensplit, splitsing',
  dividend: `dividend\\w*, divs?, cdiv, cap(ital)? gains?, cash in lieu, payment in lieu, coupon,
    (cash|income) distribution, ausschuttung, utdelning, udbytte, utbytte, osinko, provento,
    cedola, dywidenda`,
  buy: `buy, bought, bot, purchased?, kauf, sparplan, (aan)?koop, achat, acquisto, compra, kop, kopt,
    kjøpt?, købt?, osto, kupno, open position, 買付, 買い?, 买入`,
  sell: `sell, sold, sld, sale, short(?! term), verkauf, verkoop, vente, vendita, venta, vend[ae], salj, salt,
    salg, solgt, myynti, sprzedaz, position closed, 売付, 売却, 売り?, 卖出`,
  interest: 'interests?, interets?, zinsen, rente, ranta',
  none: '(un)?stake, unstaking, (un)?lock',
  moved: `transfer\\w*, journal\\w*, deposit\\w*, withdraw\\w*, send, sent, received?, spin ?off,
    swap, merger, conversion, name change, corp(orate)? actions?, stock distribution, productwijziging`,
  balance: 'balance',
}).map(([kind, words]) => [kind, anyWord(words)]);

const WHOLE_CELLS = new Map(Object.entries({ b: 'buy', s: 'sell', long: 'hold', staking: 'free' }));
const TAKEN_BACK = anyWord('cancel\\w*, revers(al|ed), storno, correction, rejected, failed');
const OUTWARD = anyWord('out, outgoing, send, sent, withdraw\\w*, redeem\\w*, verkoop');
const EITHER_SIDE = /^((trades?|orders?|execution|market|limit) ?)*$/;

/** What a cell such as "Market buy" says that its row is, or null if it says nothing known. */
export function kindNamedIn(cell) {
  const words = plainWords(cell.slice(0, LONGEST).replace(/([a-z])([A-Z])/g, '$1 $2'));
  if (TAKEN_BACK.test(words)) return 'unclear';
  const [first] = KINDS.map(([kind, pattern]) => ({ kind, at: words.search(pattern) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at);
  return WHOLE_CELLS.get(words) ?? first?.kind ?? null;
}

export const namesSide = (cell) => ['buy', 'sell'].includes(kindNamedIn(cell));

export const saysOutward = (cell) =>
  OUTWARD.test(plainWords(cell.slice(0, LONGEST).replace(/Out$/, ' out')));

/** Blank, or a word for a trade that does not give its side. */
export const leavesSideOpen = (cell) => EITHER_SIDE.test(plainWords(cell.slice(0, LONGEST)));

// Anything else, such as the Cash or Margin in Fidelity's Type column, says nothing of the type.
const TYPES = Object.entries({
  stock:
    /^((common )?stocks?|stk|shares?|equit(y|ies)|etfs?\b.*|(mutual )?funds?|actions|aktien?)$/i,
  crypto: /^([ck]rypto.*|coins?)$/i,
  forex: /^(forex|fx|currency)$/i,
  index: /^(index|indexes|indices)$/i,
  derivative: /^(.*\boptions?|opt|futures?|fut|cfds?)$/i,
});

export const typeNamedIn = (cell) =>
  TYPES.find(([, names]) => names.test(cell.slice(0, LONGEST).replace(/\.$/, '')))?.[0] ?? null;
