import { instrumentKey } from '../instruments.js';
import { earliest, localDate } from '../ledger/dates.js';
import { foldEntries } from '../ledger/fold.js';
import { LIMITS } from '../limits.js';
import { isPositive } from '../money/decimal.js';
import { sortedBy } from '../sorting.js';
import { ACCOUNT_CURRENCY, accountQuestionFor } from './entries/account.js';
import { loadRates } from './entries/currency.js';
import { needsSplits } from './entries/dated.js';
import { figuresOf } from './entries/item.js';
import { isNewestFirst } from './entries/order.js';
import { doubtfulPrice } from './entries/pence.js';
import { holdingsOf } from './holdings.js';
import { matchGroups } from './matching/match.js';
import { createAsker } from './questions/ask.js';
import { attemptAt, byReason } from './questions/faults.js';
import { checkHoldingCount } from './reading/groups.js';
import { readGroups } from './reading/read.js';

/** Answer true to keep what the market cannot price. An export's are kept unless it is false. */
export const KEEP_UNPRICED = 'keep-unpriced';

const sameAs = (instrument) => (other) => instrumentKey(other) === instrumentKey(instrument);

async function loadHistories(holdings, market) {
  const needing = holdings.filter(({ quote, activities }) => quote && needsSplits(activities));
  if (needing.length === 0) return [];
  const dated = needing.flatMap(({ known, activities }) => [...known, ...activities]);
  const from = earliest(dated.map(({ date }) => date).filter(Boolean));
  return market.history(needing, { from }).catch(() => []);
}

/** One unusable row spoils its whole instrument: the others alone would give a wrong position. */
function outcomeOf(holding, { histories, keepsUnpriced, ...context }) {
  const { line, label, symbol, quote, activities, faults, isChosen, isHeld } = holding;
  if (faults.length > 0) return { holding, faults };
  const splits = histories.find(sameAs(holding))?.splits ?? [];
  const work = () => figuresOf(activities, { ...context, ...holding, splits });
  if (!quote && !(symbol && (keepsUnpriced || isChosen || isHeld))) {
    const reason = `No price was found for ${label}`;
    return { holding, faults: [{ line, reason }], isUnpriced: Boolean(symbol) };
  }
  const { value, fault } = attemptAt(line, work);
  return fault ? { holding, faults: [fault] } : { holding, ...value };
}

/** Where a history names more than fits, what is still held goes first. */
function withinRoom(outcomes, held) {
  const isOpen = ({ figures: { entries, quantity } }) =>
    isPositive(entries ? foldEntries(entries).quantity : quantity);
  const usable = outcomes.filter(({ figures }) => figures);
  const added = usable.filter(({ holding }) => !holding.isHeld);
  const room = Math.max(0, LIMITS.holdings - held.length);
  if (added.length <= room) return outcomes;
  checkHoldingCount(usable.filter(isOpen).length);
  const extra = sortedBy(added, (outcome) => (isOpen(outcome) ? 0 : 1)).slice(room);
  const reason = `A portfolio holds at most ${LIMITS.holdings} items`;
  const refused = ({ holding }) => ({ holding, faults: [{ line: holding.line, reason }] });
  return outcomes.map((outcome) => (extra.includes(outcome) ? refused(outcome) : outcome));
}

function describe({ holding, figures, notices, faults, isUnpriced = false }) {
  const { type, symbol, displayName, currency, quote, line, label, name, questionIds } = holding;
  const named = { type, symbol, displayName, quote, line, label, name, questionIds };
  if (faults) return { ...named, isUnpriced, faults: byReason(faults) };
  const { sayAs, costMethod } = holding.settings;
  const allNotices = [...new Set([...holding.notices, ...notices])];
  return { ...named, quoteCurrency: currency, sayAs, costMethod, ...figures, notices: allNotices };
}

/**
 * Turns a table from `readTable` into what can be imported, given the `answers` so far, by id.
 * `market` has `quotes(symbols)`, `search(type, text)`, `history(items, {from})` and
 * `rateHistory(currencies, to, {from})`; `held` is what the portfolio has already. Gives:
 *
 * - `items`, for `importHoldings`, each also with its `quote`, `line`, `notices` and `questionIds`;
 * - `leftOut`: instruments that cannot be imported, each with its `faults`;
 * - `skipped`: other rows that were not used, such as cash;
 * - `questions` that are still open. What depends on one is left out meanwhile.
 *
 * If the whole file depends on a question, it throws a Refusal with the first open `question`.
 */
export async function planImport(table, options) {
  const { market, now, answers = {}, held = [], locale, costMethod } = options;
  const { ask, open } = createAsker(answers);
  const reading = { ask, locale, costMethod, today: localDate(now) };
  const { groups, skipped, layout } = readGroups(table, reading);
  const holdings = holdingsOf(await matchGroups(groups, { market, answers, ask })).map((it) => {
    const before = held.find(sameAs(it));
    return { ...it, isHeld: Boolean(before), known: before?.entries ?? [] };
  });
  const sound = holdings.filter(({ faults }) => faults.length === 0);
  const [rateOn, histories] = await Promise.all([
    loadRates(sound, answers[ACCOUNT_CURRENCY], market),
    loadHistories(sound, market),
  ]);
  const context = {
    ...{ ...reading, rateOn, histories },
    keepsUnpriced: answers[KEEP_UNPRICED] ?? layout.isOwnExport,
    newestFirst: isNewestFirst(holdings.flatMap(({ activities }) => activities)),
    accountQuestion: accountQuestionFor(sound),
    hasPence: !layout.isOwnExport && sound.some((it) => doubtfulPrice(it.activities, it.quote)),
  };
  const outcomes = withinRoom(
    holdings.map((holding) => outcomeOf(holding, context)),
    held,
  );
  return {
    items: outcomes.filter(({ figures }) => figures).map(describe),
    leftOut: outcomes.filter(({ faults }) => faults).map(describe),
    skipped: byReason([...skipped, ...outcomes.flatMap((outcome) => outcome.skipped ?? [])]),
    questions: [...open.values()],
    keepsUnpriced: context.keepsUnpriced,
  };
}
