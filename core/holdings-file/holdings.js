import { instrumentKey, symbolSchema } from '../instruments.js';
import { SOME_DOLLAR } from './cells/units.js';
import { instrumentQuestionId } from './matching/match.js';

/** An instrument that the market cannot price, as the file or the listener names it. */
function unpriced({ group, chosen }) {
  const { symbol, isin, name, type, activities, settings } = group;
  const written = activities.find(({ prices }) => prices[0]?.currency)?.prices[0].currency;
  const currency = written ?? settings.currency ?? activities[0]?.payment?.currency ?? null;
  return {
    type: type ?? 'stock',
    symbol: symbolSchema.safeParse(symbol ?? isin).data ?? null,
    displayName: name,
    currency: currency === SOME_DOLLAR ? 'USD' : currency,
    ...chosen,
  };
}

/**
 * Joins the groups that mean one instrument: `{type, symbol, displayName, currency, quote, line,
 * label, name, questionIds, settings, activities, faults, notices, isChosen}`. `label` and `name`
 * are the file's own words for it.
 */
export function holdingsOf(matches) {
  const holdings = new Map();
  for (const match of matches) {
    const { group, quote, fault, notice, chosen } = match;
    const { type, symbol, displayName, currency } = quote ?? unpriced(match);
    const key = symbol && !fault ? instrumentKey({ type, symbol }) : group.key;
    const {
      questionIds = [],
      activities = [],
      faults = [],
      notices = [],
    } = holdings.get(key) ?? {};
    holdings.set(key, {
      ...{ type, symbol, displayName: displayName ?? group.name ?? symbol, currency, quote },
      ...{ line: group.line, label: group.label, name: group.name, settings: group.settings },
      isChosen: Boolean(chosen),
      ...holdings.get(key),
      questionIds: [...questionIds, instrumentQuestionId(group)],
      activities: activities.concat(group.activities),
      faults: faults.concat(fault ?? [], group.faults),
      notices: notices.concat(notice ?? []),
    });
  }
  return [...holdings.values()];
}
