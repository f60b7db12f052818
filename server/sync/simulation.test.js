import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import * as holdings from '#core/library/holdings.js';
import * as portfolios from '#core/library/portfolios.js';
import { liveHoldings } from '#core/library/records.js';
import { listHoldings, listPortfolios } from '#core/library/views.js';
import { buildTestApp } from '../testing/app.js';
import { createDevice, cycleEach, DAY, sendTo, START } from './testing/devices.js';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 12);
const SYMBOLS = ['AAPL', 'MSFT', 'NVDA', 'AMD', 'JPM', 'XOM'];
const SKEWS = [0, 90_000, -3 * 3600_000, 365 * DAY, -365 * DAY];

const choose = (list, pick) => list[pick % list.length];
const liveIds = ({ library }) => liveHoldings(library.holdings).map(({ id }) => id);
const shownIds = ({ library }) => listPortfolios(library).map(({ id }) => id);

/** Three devices, and a ledger of what their listeners were shown to have added and deleted. */
async function createWorld(app, run) {
  const clock = { now: START };
  let count = 0;
  const newId = () => `id-${(count += 1)}`;
  const devices = [1, 2, 3].map((host) => {
    const remoteAddress = `127.${(run >> 8) & 255}.${run & 255}.${host}`;
    const send = (request) => sendTo(app)({ ...request, remoteAddress });
    return createDevice({ send, clock, newId });
  });
  await devices[0].turnOn();
  for (const other of devices.slice(1)) await other.link(await devices[0].syncCode());

  const inFlight = [];
  for (const device of devices) {
    device.intercept = (_request, deliver) =>
      new Promise((resolve, reject) => inFlight.push({ deliver, resolve, reject }));
  }
  const ledger = { holdings: new Map(), portfolios: new Set(), deleted: new Set() };
  return { clock, devices, newId, inFlight, ledger };
}

function editOn(device, { kind, pick }, { newId, ledger }) {
  const portfolioId = choose(shownIds(device), pick);
  const row = portfolioId && choose(listHoldings(device.library, portfolioId), pick >> 3);
  const position = { quantity: String(1 + pick) };
  const item = { type: 'stock', symbol: choose(SYMBOLS, pick >> 2), ...position };
  const before = liveIds(device);
  const edits = {
    create: [portfolios.createPortfolio, { id: newId(), name: `P${pick}` }],
    rename: portfolioId && [portfolios.renamePortfolio, portfolioId, `P${pick}`],
    move: portfolioId && [portfolios.movePortfolio, portfolioId, pick % 3],
    drop: portfolioId && [portfolios.deletePortfolio, portfolioId],
    add: portfolioId && [holdings.addHolding, portfolioId, item],
    set: row && [holdings.setPosition, row.id, position],
    remove: row && [holdings.deleteHolding, row.id],
  };
  if (!edits[kind]) return;
  try {
    device.edit(...edits[kind]);
  } catch (error) {
    if (!['duplicate_holding', 'too_many_portfolios'].includes(error.code)) throw error;
  }
  const after = liveIds(device);
  for (const id of after) ledger.holdings.set(id, device.library.holdings[id].portfolioId);
  for (const id of shownIds(device)) ledger.portfolios.add(id);
  for (const id of before) if (!after.includes(id)) ledger.deleted.add(id);
  if (kind === 'drop') ledger.deleted.add(portfolioId);
}

/** Requests land in any order, and one in six is served but its answer is lost. */
async function deliverOne({ inFlight }, pick) {
  await nextTurn();
  const [request] = inFlight.splice(pick % inFlight.length, 1);
  if (!request) return;
  const reply = await request.deliver();
  if ((pick >> 4) % 6 === 5) request.reject(new Error('timeout'));
  else request.resolve(reply);
}

async function take(step, world) {
  const { kind, pick } = step;
  const device = world.devices[step.device];
  world.clock.now += kind === 'wait' ? 45 * DAY : pick % 2000;
  if (kind === 'cycle') device.cycle();
  else if (kind === 'race') world.devices.forEach(({ cycle }) => cycle());
  else if (kind === 'deliver') await deliverOne(world, pick);
  else if (kind === 'signal') device.online = pick % 3 > 0;
  else if (kind === 'skew') device.skew = choose(SKEWS, pick);
  else if (kind === 'prefer') device.prefer({ length: choose(['short', 'long'], pick) });
  else editOn(device, step, world);
}

async function settle({ devices, inFlight }) {
  for (const device of devices) Object.assign(device, { online: true, intercept: null });
  await nextTurn();
  for (const { deliver, resolve } of inFlight) resolve(deliver());
  await cycleEach(...devices, ...devices, ...devices);
}

function check({ devices, ledger }) {
  const [first] = devices;
  for (const device of devices) {
    assert.deepEqual(device.library, first.library);
    assert.equal(device.state.problem, null);
    assert.equal(device.requests.at(-1).startsWith('GET'), true, 'uploads have stopped');
  }
  const kept = [...ledger.holdings].filter(([id]) => !ledger.deleted.has(id));
  assert.deepEqual(liveIds(first).sort(), kept.map(([id]) => id).sort());
  const holdsOneKept = (id) => kept.some(([, portfolioId]) => portfolioId === id);
  const shown = [...ledger.portfolios].filter((id) => !ledger.deleted.has(id) || holdsOneKept(id));
  assert.deepEqual(shownIds(first).sort(), shown.sort());
  for (const { name } of listPortfolios(first.library)) assert.match(name, /^P\d+$/);
  return shown.filter((id) => ledger.deleted.has(id)).length;
}

const WEIGHTS = { deliver: 30, add: 12, cycle: 5, race: 4, set: 4, remove: 4, signal: 4 };
const RARER = { create: 2, drop: 2, rename: 2, move: 2, skew: 2, prefer: 1, wait: 1 };
const step = fc.record({
  kind: fc.oneof(
    ...Object.entries({ ...WEIGHTS, ...RARER }).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  device: fc.nat(2),
  pick: fc.nat(9999),
});

test('three devices with wrong clocks, long absences and racing uploads lose no addition and undo no deletion', async (t) => {
  const app = await buildTestApp({ market: {} });
  t.after(() => app.close());
  const met = { runs: 0, races: 0, revivals: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 200, maxLength: 300 }), async (steps) => {
      const world = await createWorld(app, (met.runs += 1));
      for (const each of steps) await take(each, world);
      await settle(world);
      met.revivals += check(world);
      met.races += world.devices
        .flatMap((it) => it.requests)
        .filter((it) => it === 'PUT 412').length;
    }),
    { seed: 8, numRuns: RUNS, unbiased: true, endOnFailure: true },
  );
  t.diagnostic(JSON.stringify(met));
  assert.ok(met.races > RUNS && met.revivals > 0, 'the simulation met the hard cases');
});
