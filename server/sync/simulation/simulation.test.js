import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { buildTestApp } from '../../testing/app.js';
import { createDevice, cycleEach, DAY, sendTo, START } from '../testing/devices.js';
import { choose, editOn } from './testing/edits.js';
import { createOracle } from './testing/oracle.js';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 12);
const SKEWS = [0, 90_000, -3 * 3600_000, 365 * DAY, -365 * DAY];

async function createWorld(app, met) {
  const run = (met.runs += 1);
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
  const oracle = createOracle(met);
  for (const device of devices) {
    device.intercept = (_request, deliver) => {
      oracle.noteShrunk(device.library);
      return new Promise((resolve, reject) => inFlight.push({ deliver, resolve, reject }));
    };
  }
  return { clock, devices, newId, inFlight, oracle };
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
  else editOn(device, step, world);
}

async function settle({ devices, inFlight, oracle }) {
  for (const device of devices) {
    device.online = true;
    device.intercept = (_request, deliver) => {
      oracle.noteShrunk(device.library);
      return deliver();
    };
  }
  await nextTurn();
  for (const { deliver, resolve } of inFlight) resolve(deliver());
  await cycleEach(...devices, ...devices, ...devices);
}

function check({ devices, oracle }) {
  const [first] = devices;
  for (const device of devices) {
    assert.deepEqual(device.library, first.library);
    assert.equal(device.state.problem, null);
    assert.equal(device.requests.at(-1).startsWith('GET'), true, 'uploads have stopped');
  }
  oracle.check(first.library);
}

const WEIGHTS = { deliver: 36, add: 7, buy: 10, cycle: 6, race: 4, signal: 4, undo: 5, rename: 4 };
const RARER = { set: 3, sell: 3, correct: 3, move: 3, prefer: 3, remove: 2, erase: 2, create: 2 };
const RAREST = { drop: 1, theme: 1, method: 1, skew: 1, wait: 1 };
const step = fc.record({
  kind: fc.oneof(
    ...Object.entries({ ...WEIGHTS, ...RARER, ...RAREST }).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  device: fc.nat(2),
  pick: fc.nat(9999),
});

test('three devices with wrong clocks, long absences and racing uploads end with what their listeners meant', async (t) => {
  const app = await buildTestApp({ market: {} });
  t.after(() => app.close());
  const met = { runs: 0, races: 0, revivals: 0, conflicts: 0, trades: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 200, maxLength: 300 }), async (steps) => {
      const world = await createWorld(app, met);
      for (const each of steps) await take(each, world);
      await settle(world);
      check(world);
      met.races += world.devices
        .flatMap((it) => it.requests)
        .filter((it) => it === 'PUT 412').length;
    }),
    { seed: 8, numRuns: RUNS, unbiased: true, endOnFailure: true },
  );
  t.diagnostic(JSON.stringify(met));
  assert.ok(
    Object.values(met).every((count) => count > 0),
    'the simulation met the hard cases',
  );
});
