import { kindOf } from '../../market/kinds.js';
import { MARK, movesIn } from './moves.js';
import { readableText } from './readable.js';

const SHARES = '(?:stocks|shares|equities|(?:equity |stock )?(?:markets?|indexes))';

/**
 * `follows` tells from its name whether an index or a fund moves with the market. Headlines call the
 * market by its `indexes`, or start with one of its `names`. Feeds tag them with those indexes'
 * `symbols` or, as often, with the funds and companies that are its `leaders`.
 */
const MARKETS = [
  {
    id: 'us',
    follows:
      /S&P 500|500 Index|Nasdaq|Dow Jones|QQQ|Russell|Total (?:US )?Stock|(?:Growth|Value) (?:ETF|Index)|World/i,
    indexes: ['S&P ?500', 'Nasdaq(?: Composite|[ -]100)?', 'Dow(?: Jones)?'],
    names: `Wall St(?:reet)?|(?:US |U\\.S\\. )?${SHARES}`,
    symbols: ['^GSPC', '^IXIC', '^DJI'],
    leaders: ['SPY', 'QQQ', 'AAPL', 'MSFT', 'NVDA', 'AMZN', 'GOOGL', 'META'],
  },
  ...[
    ['uk', '^FTSE', 'UK|London', 'FTSE(?: 100| 250)'],
    [
      'europe',
      '^STOXX',
      'European|German|French',
      'STOXX(?: Europe)?(?: 600| 50)?',
      'DAX',
      'CAC(?: 40)?',
    ],
    ['japan', '^N225', 'Japanese|Japan|Tokyo', 'Nikkei(?: 225)?|Topix'],
    ['hong-kong', '^HSI', 'Hong Kong', 'Hang Seng'],
    ['india', '^NSEI', 'Indian', 'Nifty(?: 50)?|Sensex'],
    ['canada', '^GSPTSE', 'Canadian', 'TSX'],
    ['australia', '^AXJO', 'Australian', 'ASX(?: 200)?'],
  ].map(([id, symbol, places, ...indexes]) => ({
    id,
    follows: new RegExp(`\\b(?:${indexes.join('|')})\\b`, 'i'),
    indexes,
    names: `(?:${places}) ${SHARES}`,
    symbols: [symbol],
    leaders: [],
  })),
];

const MOVES_APART = /short|inverse|bear|ultra|\dx\b|volatility|vix|bond|gold/i;

/** The stock market that an index or a fund follows, if any. */
export function marketOf(instrument) {
  const { symbol, displayName } = instrument;
  if (!['index', 'fund'].includes(kindOf(instrument)) || MOVES_APART.test(displayName))
    return undefined;
  return MARKETS.find(
    ({ follows, symbols }) => symbols.includes(symbol) || follows.test(displayName),
  );
}

const markMarket = ({ indexes, names }, text) =>
  text.replace(new RegExp(`^(?:${names})\\b|\\b(?:the )?(?:${indexes.join('|')})\\b`, 'gi'), MARK);

/** What a headline says that an instrument's market did, without the figures of other indexes. */
export function marketMovesIn(text, market, { type, displayName }) {
  const name = displayName?.replace('QQQ', 'Nasdaq') ?? '';
  const own = market.indexes.filter((index) => new RegExp(index, 'i').test(name));
  // An index of another name may be any of them. A fund of another name is none.
  const otherwise = type === 'index' ? market.indexes : ['(?!)'];
  const ways = movesIn(markMarket(market, text)).map((move) => ({
    ...move,
    pct: null,
    points: null,
  }));
  return [
    ...ways,
    ...movesIn(markMarket({ ...market, indexes: own.length > 0 ? own : otherwise }, text)),
  ];
}

const NOT_THE_SESSION = /\b(?:futures|pre-?bell|weekly|this week)\b/i;

/**
 * What would be read of a headline that starts with the market's move and gives a reason, or null.
 * What follows a semicolon is other news, and is left out if the reason comes before it.
 */
export function marketStoryText(market, headline) {
  const text = readableText(headline);
  if (!text || NOT_THE_SESSION.test(text)) return null;
  const isStory = (words) => {
    const marked = markMarket(market, words);
    return marked.startsWith(MARK) && movesIn(marked).some(({ hasReason }) => hasReason);
  };
  return [text.split('; ')[0], text].find(isStory) ?? null;
}
