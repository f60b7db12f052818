import { cached } from '../ledger/cache.js';

/** An entry that two devices imported into twins belongs to both, and outlives either. */
export function holdingIdsOf({ value, rivals }) {
  const own = value ? [value.holdingId] : [];
  return rivals ? [...new Set([...own, ...rivals.flatMap(holdingIdsOf)])] : own;
}

const indexOf = cached((table) => {
  const byHolding = new Map();
  const removedBalances = {};
  for (const id of Object.keys(table)) {
    const register = table[id];
    if (!register.value && register.seen) removedBalances[id] = register;
    for (const holdingId of holdingIdsOf(register)) {
      let group = byHolding.get(holdingId);
      if (!group) byHolding.set(holdingId, (group = { ids: [], registers: [] }));
      group.ids.push(id);
      group.registers.push(register);
    }
  }
  return { byHolding, removedBalances };
});

/** For each of the `holdings` that has entries, their `{ids, registers}`. */
export const entryGroupsOf = ({ entries }, holdings) =>
  holdings.flatMap(({ id }) => indexOf(entries).byHolding.get(id) ?? []);

export const entryIdsOf = (library, holdings) => [
  ...new Set(entryGroupsOf(library, holdings).flatMap(({ ids }) => ids)),
];

/** A later balance may have seen other entries by way of these. */
export const removedBalancesOf = ({ entries }) => indexOf(entries).removedBalances;
