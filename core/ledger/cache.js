import { dequal } from 'dequal';

/**
 * Keeps the last result for each first argument, which must be an object, and reuses it while the
 * other arguments are equal. So an edit to one holding works out only that holding again.
 */
export function cached(compute) {
  const results = new WeakMap();
  return (owner, ...inputs) => {
    const last = results.get(owner);
    if (last && dequal(last.inputs, inputs)) return last.result;
    const result = compute(owner, ...inputs);
    results.set(owner, { inputs, result });
    return result;
  };
}
