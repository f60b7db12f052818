import { randomUUID } from 'node:crypto';
import { writeVersioned } from '#core/library/formats.js';
import { setPosition } from '#core/library/holdings.js';
import { importHoldings } from '#core/library/imports.js';
import { createPortfolio } from '#core/library/portfolios.js';
import { setPreferences } from '#core/library/preferences.js';
import { EMPTY_LIBRARY, LIBRARY_FORMAT } from '#core/library/schema.js';
import { listEveryHolding } from '#core/library/views.js';
import { mergeLibraries } from '#core/sync/merge.js';

const editContext = (now = Date.now()) => ({ now, newId: randomUUID });

/** `portfolios` maps each name, which is also its id, to items as `importHoldings` takes them. */
export function libraryWith(portfolios, { now, preferences = { speakGains: 'amounts' } } = {}) {
  const context = editContext(now);
  let library = setPreferences(EMPTY_LIBRARY, preferences, context);
  for (const [name, given] of Object.entries(portfolios)) {
    const items = given.map((item) => ({ type: 'stock', quoteCurrency: 'USD', ...item }));
    library = createPortfolio(library, { id: name, name }, context);
    library = importHoldings(library, name, items, context);
  }
  return library;
}

/** As after two devices, apart, set the first holding's quantity: one to 11, and then one to 12. */
export function withConflict(library) {
  const [{ id }] = listEveryHolding(library);
  const edited = (quantity, later) =>
    setPosition(library, id, { quantity }, editContext(Date.now() + later));
  return mergeLibraries(edited('11', 10), edited('12', 20));
}

/** Playwright's `storageState` for a device that is past onboarding and has `library` saved. */
export function storageWith(url, library) {
  const localStorage = [
    { name: 'store/library', value: writeVersioned(LIBRARY_FORMAT, library) },
    { name: 'store/device', value: writeVersioned({ version: 1 }, { onboarded: true }) },
  ];
  return { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] };
}
