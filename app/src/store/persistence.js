import { createAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { readVersioned, Unreadable, writeVersioned } from '#core/library/formats.js';
import { onSavedElsewhere } from './otherTabs';
import { readText, removeAllBut, writeText } from './chunkedStorage.js';
import { onChange } from './listeners.js';
import { saveProblemChanged } from './savesSlice.js';

const slicesReplaced = createAction('persistence/slicesReplaced');

/** Lets saved state into the store. A slice replaced by undefined returns to its initial state. */
export const withPersistence = (reducer) => (state, action) =>
  reducer(slicesReplaced.match(action) ? { ...state, ...action.payload } : state, action);

const keyOf = (name) => `store/${name}`;

/**
 * Saves each slice named in `formats` whenever it changes. A format is as `readVersioned` takes it,
 * and may have `restore(saved, current)`.
 * A slice is written only after what was there has been read, so unreadable data stays.
 */
export function persist(store, formats) {
  const names = Object.keys(formats);
  /** For each slice that may be written: the state that storage holds. */
  const stored = new Map();
  const serially = pLimit(1);

  const report = (name, problem) => {
    if (store.getState().saves[name] === problem) return;
    store.dispatch(saveProblemChanged({ name, problem }));
  };

  async function load(name, { fromOtherTab = false } = {}) {
    try {
      const text = await readText(keyOf(name));
      const saved = text === null ? undefined : readVersioned(formats[name], text);
      const current = store.getState()[name];
      if (saved || fromOtherTab) {
        const restored = saved && (formats[name].restore?.(saved, current) ?? saved);
        store.dispatch(slicesReplaced({ [name]: restored }));
      }
      stored.set(name, saved ?? (fromOtherTab ? store.getState()[name] : initial[name]));
      report(name, undefined);
    } catch (error) {
      stored.delete(name);
      report(name, error instanceof Unreadable ? error.reason : 'unread');
    }
  }

  async function save(name) {
    const state = store.getState()[name];
    if (!stored.has(name) || stored.get(name) === state) return;
    try {
      await writeText(keyOf(name), writeVersioned(formats[name], state));
      stored.set(name, state);
      report(name, undefined);
    } catch {
      report(name, 'unsaved');
    }
  }

  const flush = () => serially(() => Promise.all(names.map(save)));
  const loadMissing = () =>
    serially(() =>
      Promise.all(names.filter((name) => !stored.has(name)).map((name) => load(name))),
    );

  const initial = store.getState();
  for (const name of names) store.dispatch(onChange((state) => state[name], flush));
  onSavedElsewhere((key) => {
    const name = names.find((candidate) => keyOf(candidate) === key);
    if (name) serially(() => load(name, { fromOtherTab: true }));
  });

  return {
    flush,

    /** Loads what has not been read yet and saves what has not been saved. Never rejects. */
    restore: () => loadMissing().then(flush),

    /** Copies damaged text to a key of its own, so that saving can go on without losing it. */
    setAsideDamaged: () =>
      serially(async () => {
        for (const name of names.filter((it) => store.getState().saves[it] === 'damaged')) {
          await writeText(`damaged/${name}/${Date.now()}`, await readText(keyOf(name)));
          stored.set(name, undefined);
          await save(name);
        }
      }),

    /** Empties the store and all of storage, but for `kept`: the slices' states to go on with. */
    erase: (kept) =>
      serially(async () => {
        for (const [name, state] of Object.entries(kept)) {
          await writeText(keyOf(name), writeVersioned(formats[name], state));
        }
        await removeAllBut(Object.keys(kept).map(keyOf));
        store.dispatch(slicesReplaced({ ...initial, ...kept }));
        names.forEach((name) => stored.set(name, store.getState()[name]));
      }),
  };
}
