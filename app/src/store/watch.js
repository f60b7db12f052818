import { store } from './store';

/** Calls `listener(value, previous)` whenever what `selector` picks changes. Returns its undo. */
export function watch(selector, listener) {
  let value = selector(store.getState());
  return store.subscribe(() => {
    const previous = value;
    value = selector(store.getState());
    if (value !== previous) listener(value, previous);
  });
}
