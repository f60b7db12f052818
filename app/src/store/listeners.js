import { addListener } from '@reduxjs/toolkit';

/**
 * An action that adds a listener: `effect(value, listenerApi)` runs whenever what `selector` picks
 * has changed. Dispatching it gives the function that removes the listener.
 */
export const onChange = (selector, effect) =>
  addListener({
    predicate: (_action, state, before) => selector(state) !== selector(before),
    // An earlier listener may have dispatched since, so the value is read afresh.
    effect: (_action, api) => effect(selector(api.getState()), api),
  });

/**
 * Like `onChange`, for a state that must not last: `effect(value)` runs after any action that
 * leaves the value truthy, so the first thing that it dispatches must put that right.
 */
export const whenever = (selector, effect) =>
  addListener({
    predicate: (_action, state) => Boolean(selector(state)),
    effect(_action, api) {
      const value = selector(api.getState());
      return value && effect(value);
    },
  });
