import * as entries from '#core/library/entries.js';
import * as holdings from '#core/library/holdings.js';
import * as portfolios from '#core/library/portfolios.js';
import { readPreferences, setPreferences } from '#core/library/preferences.js';
import { undoEdit, undoTokenOf } from '#core/library/undo.js';
import { listHoldings, listPortfolios } from '#core/library/views.js';
import { Refusal } from '#core/refusal.js';

const SYMBOLS = ['AAPL', 'MSFT', 'NVDA', 'AMD'];

export const choose = (list, pick) => list[pick % list.length];

function settingChange({ preferences }, pick) {
  const { length, music } = readPreferences(preferences);
  const field = choose(['bedVolume', 'introVolume', null], pick);
  const anotherOf = (values, current) =>
    choose(
      values.filter((it) => it !== current),
      pick >> 2,
    );
  return field
    ? { music: { [field]: anotherOf([0, 0.5, 1], music[field]) } }
    : { length: anotherOf(['short', 'standard', 'long'], length) };
}

function editsOpenTo({ library, undoToken }, pick, newId) {
  const portfolioId = choose(listPortfolios(library), pick)?.id;
  const holding = portfolioId && choose(listHoldings(library, portfolioId), pick >> 3);
  const trade = choose(holding?.entries.filter(({ kind }) => kind !== 'balance') ?? [], pick >> 5);
  const position = { quantity: String(1000 + pick) };
  const item = { type: 'stock', symbol: choose(SYMBOLS, pick >> 2), ...(pick % 5 > 1 && position) };
  const figures = { quantity: String(1 + (pick % 97)), price: '10' };
  return {
    create: [portfolios.createPortfolio, { id: newId(), name: `P${pick}` }],
    rename: portfolioId && [portfolios.renamePortfolio, portfolioId, `P${pick}`],
    move: portfolioId && [portfolios.movePortfolio, portfolioId, (pick >> 4) % 3],
    theme: portfolioId && [portfolios.setPortfolioTheme, portfolioId, `theme-${pick}`],
    method: portfolioId && [
      portfolios.setCostMethod,
      portfolioId,
      choose(['fifo', 'average'], pick >> 4),
    ],
    drop: portfolioId && [portfolios.deletePortfolio, portfolioId],
    add: portfolioId && [holdings.addHolding, portfolioId, item],
    set: holding && [holdings.setPosition, holding.id, position],
    remove: holding && [holdings.deleteHolding, holding.id],
    buy: holding && [entries.addEntry, holding.id, { kind: 'buy', ...figures }],
    sell: holding && [entries.addEntry, holding.id, { kind: 'sell', ...figures }],
    correct: trade && trade.quantity !== figures.quantity && [entries.editEntry, trade.id, figures],
    erase: trade && [entries.deleteEntry, trade.id],
    prefer: [setPreferences, settingChange(library, pick)],
    undo: undoToken && [undoEdit, undoToken],
  };
}

/** Makes one edit of a `kind` on a device, if it can be made, and tells the oracle. */
export function editOn(device, { kind, pick }, { newId, oracle }) {
  const before = device.library;
  const edit = editsOpenTo(device, pick, newId)[kind];
  if (!edit) return;
  try {
    device.edit(...edit);
  } catch (error) {
    if (error instanceof Refusal) return;
    throw error;
  }
  device.undoToken = kind === 'undo' ? null : undoTokenOf(before, device.library);
  device.library = oracle.note(before, device.library);
}
