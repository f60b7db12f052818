import { randomBytes, randomUUID } from 'node:crypto';
import * as holdings from '#core/library/holdings.js';
import * as portfolios from '#core/library/portfolios.js';
import { readPreferences, setPreferences } from '#core/library/preferences.js';
import { EMPTY_LIBRARY } from '#core/library/schema.js';
import { listHoldings, listPortfolios } from '#core/library/views.js';
import { openIdentity } from '#core/sync/identity.js';
import { INITIAL_SYNC_STATE } from '#core/sync/state.js';
import { createSyncer } from '#core/sync/syncer.js';

export const DAY = 24 * 3600 * 1000;
export const START = Date.parse('2025-03-03T12:00:00Z');

/** Reaches the real routes in process. */
export const sendTo =
  (app) =>
  async ({ method, path, headers, body, remoteAddress }) => {
    const reply = await app.inject({ method, url: path, headers, body, remoteAddress });
    return { status: reply.statusCode, body: reply.body ? reply.json() : undefined };
  };

export const refusing = (status, code, message) => ({ status, body: { error: { code, message } } });

/**
 * A device that runs the app's own sync over memory. A test sets `online`, `skew` and
 * `vaultLocked`, and may put `intercept(request, deliver)` in the way of its requests.
 */
export function createDevice({ send, clock, newId = randomUUID }) {
  const device = { library: EMPTY_LIBRARY, state: INITIAL_SYNC_STATE, vaultText: null };
  Object.assign(device, { online: true, skew: 0, vaultLocked: false, requests: [] });
  const now = () => clock.now + device.skew;
  const io = { now, randomBytes: async (count) => new Uint8Array(randomBytes(count)) };

  const inVault = (use) => async (text) => {
    if (device.vaultLocked) throw new Error('User interaction is not allowed');
    return use(text);
  };
  const vault = {
    read: inVault(() => device.vaultText),
    write: inVault((text) => (device.vaultText = text)),
    erase: inVault(() => (device.vaultText = null)),
  };
  const identity = openIdentity({ vault, newId, ...io });

  const syncer = createSyncer({
    ...io,
    identity,
    library: { read: () => device.library, write: (library) => (device.library = library) },
    state: {
      read: () => device.state,
      update: async (patch) => (device.state = { ...device.state, ...patch }),
    },
    async send(request) {
      if (!device.online) throw new Error('Network Error');
      const deliver = async () => {
        const reply = await send(request);
        device.requests.push(`${request.method} ${reply.status}`);
        return reply;
      };
      return device.intercept ? device.intercept(request, deliver) : deliver();
    },
  });

  const edit = (change, ...details) =>
    (device.library = change(device.library, ...details, { now: now(), newId }));
  const idOf = (name) => listPortfolios(device.library).find((it) => it.name === name).id;
  const rows = (name) => listHoldings(device.library, idOf(name));
  const row = (name, symbol) => rows(name).find((it) => it.symbol === symbol);
  const add = (name, symbol, position) =>
    edit(holdings.addHolding, idOf(name), { type: 'stock', symbol, ...position });

  return Object.assign(device, syncer, {
    identity,
    link: (code, options) => syncer.link(code, options).then(syncer.cycle),
    edit,
    idOf,
    rows,
    row,
    add,
    create(name, ...symbols) {
      edit(portfolios.createPortfolio, { id: newId(), name });
      for (const symbol of symbols) add(name, symbol);
    },
    set: (name, symbol, position) => edit(holdings.setPosition, row(name, symbol).id, position),
    remove: (name, symbol) => edit(holdings.deleteHolding, row(name, symbol).id),
    removePortfolio: (name) => edit(portfolios.deletePortfolio, idOf(name)),
    prefer: (patch) => edit(setPreferences, patch),
    preferences: () => readPreferences(device.library.preferences),
    /** What the listener sees: each portfolio's symbols, sorted, by its name. */
    sees: () =>
      Object.fromEntries(
        listPortfolios(device.library).map(({ name }) => [
          name,
          rows(name)
            .map(({ symbol }) => symbol)
            .sort(),
        ]),
      ),
  });
}

export async function cycleEach(...devices) {
  for (const device of devices) await device.cycle();
}
