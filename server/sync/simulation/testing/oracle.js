// Knows what each listener did, and which edits their device had heard of at the time. From that
// alone it says what all must see in the end. It reads only what a screen would show.
import assert from 'node:assert/strict';
import { listNotices } from '#core/library/notices.js';
import { readPreferences } from '#core/library/preferences.js';
import { isBare } from '#core/library/records.js';
import { write } from '#core/library/registers.js';
import { groupHoldings, listEveryHolding, listPortfolios } from '#core/library/views.js';

const PORTFOLIO_FIELDS = ['name', 'sortIndex', 'themeTrackId', 'costMethod'];

/** Everything on show, by `<sort> <id> <field>`. */
function factsOf(library) {
  const { length, music } = readPreferences(library.preferences);
  const facts = new Map([
    ['setting length', length],
    ['setting music.bedVolume', music.bedVolume],
    ['setting music.introVolume', music.introVolume],
  ]);
  for (const portfolio of listPortfolios(library)) {
    facts.set(`portfolio ${portfolio.id}`, true);
    for (const field of PORTFOLIO_FIELDS)
      facts.set(`field ${portfolio.id} ${field}`, portfolio[field]);
    for (const { id } of [...groupHoldings(library, portfolio.id).values()].flat())
      facts.set(`holding ${id}`, true);
  }
  for (const { id, kind, quantity } of listEveryHolding(library).flatMap(
    ({ entries }) => entries,
  )) {
    facts.set(`${kind === 'balance' ? kind : 'trade'} ${id}`, quantity);
  }
  return facts;
}

const sortOf = (fact) => fact.split(' ')[0];

/** The edits that no other had heard of. */
const unanswered = (edits) => edits.filter(({ id }) => !edits.some(({ heard }) => heard.has(id)));

function noticedFact({ kind, key, portfolioId, field }) {
  return {
    field: `field ${portfolioId} ${field}`,
    preference: `setting ${field}`,
    entry: `trade ${key}`,
  }[kind];
}

export function createOracle(met) {
  const editsOf = new Map();
  const additions = [];
  const forgotten = new Set();
  const ownerOf = new Map();
  let count = 0;

  /** Thirty days after a deletion, its device keeps nothing of what was deleted. */
  function noteShrunk({ portfolios, holdings }) {
    for (const record of [portfolios, holdings].flatMap(Object.values)) {
      if (isBare(record)) forgotten.add(record.id);
    }
  }

  /** Notes an edit, and marks the library so that whoever merges it is known to have heard. */
  function note(before, after) {
    const id = `edit-${(count += 1)}`;
    const heard = new Set(Object.keys(before.preferences));
    const [was, is] = [factsOf(before), factsOf(after)];
    const changed = [...new Set([...was.keys(), ...is.keys()])].filter(
      (it) => was.get(it) !== is.get(it),
    );
    // What goes or comes back along with its holding or portfolio was not itself edited.
    const along = changed.some((fact) => ['portfolio', 'holding'].includes(sortOf(fact)));
    for (const fact of changed) {
      const [sort, entryId] = fact.split(' ');
      if (!ownerOf.has(fact)) ownerOf.set(fact, after.entries[entryId]?.value.holdingId ?? entryId);
      const direct =
        ['portfolio', 'holding'].includes(sort) ||
        !along ||
        !editsOf.has(fact) ||
        before.entries[entryId] !== after.entries[entryId];
      editsOf.set(fact, [
        ...(editsOf.get(fact) ?? []),
        { id, heard, shown: was, direct, value: is.get(fact) },
      ]);
    }
    const touched = listEveryHolding(after).filter((holding) =>
      [holding, ...holding.entries].some((it) =>
        changed.some((fact) => fact.endsWith(` ${it.id}`)),
      ),
    );
    additions.push(...touched.map(({ portfolioId }) => ({ id, portfolioId })));
    return write(after, 'preferences', id, true, 0);
  }

  /** A deletion holds unless something in its portfolio changed that it had not heard of. */
  function checkDeleted(fact, last, library) {
    const id = fact.split(' ')[1];
    const portfolioId = library.holdings[id]?.portfolioId ?? id;
    const isNews = (it) =>
      it.portfolioId === portfolioId && last.some(({ heard }) => !heard.has(it.id));
    assert.ok(additions.some(isNews), `${fact} came back for no reason`);
    met.revivals += 1;
  }

  function checkFact(fact, edits, { library, facts, noticed }) {
    const last = unanswered(edits.filter(({ direct }) => direct));
    const meant = new Set(last.map(({ value }) => value));
    const sort = sortOf(fact);
    if (!facts.has(fact)) {
      const wasRemoved = (sort === 'holding' ? last : edits).some(
        ({ value }) => value === undefined,
      );
      return assert.ok(wasRemoved || sort === 'balance', `${fact} was lost`);
    }
    if (['portfolio', 'holding'].includes(sort))
      return meant.has(true) || checkDeleted(fact, last, library);
    if (forgotten.has(ownerOf.get(fact))) return;
    assert.ok(meant.has(facts.get(fact)), `${fact} is ${facts.get(fact)}, not ${[...meant]}`);
    if (sort !== 'balance')
      assert.equal(noticed.has(fact), meant.size > 1, `the notice for ${fact}`);
    if (meant.size > 1) met.conflicts += 1;
  }

  /** The last balance, and every trade that its device had not heard of. */
  function checkQuantity({ entries, quantity, conflict }) {
    const made = (sort) =>
      entries.flatMap(
        (entry) =>
          editsOf
            .get(`${sort} ${entry.id}`)
            ?.slice(0, 1)
            .map((edit) => ({ ...edit, entry })) ?? [],
      );
    const balances = unanswered(made('balance'));
    if (balances.length === 2 && balances[0].value !== balances[1].value)
      assert.ok(conflict, 'two balances differ unremarked');
    if (balances.length > 1 || quantity === null) return;
    const onTop = made('trade').filter(({ entry }) => !balances[0]?.shown.has(`trade ${entry.id}`));
    const signed = onTop.map(({ entry }) => (entry.kind === 'buy' ? 1 : -1) * entry.quantity);
    assert.equal(
      Number(quantity),
      signed.reduce((a, b) => a + b, Number(balances[0]?.value ?? 0)),
    );
    met.trades += onTop.length;
  }

  function check(library) {
    const noticed = new Set(listNotices(library).map(noticedFact));
    const end = { library, facts: factsOf(library), noticed };
    for (const [fact, edits] of editsOf) checkFact(fact, edits, end);
    listEveryHolding(library).forEach(checkQuantity);
  }

  return { note, noteShrunk, check };
}
