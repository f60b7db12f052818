// FUZZ_SEED and FUZZ_RUNS give other or more requests.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { INSTRUMENT_TYPES } from '#core/instruments.js';
import { createLog } from '../server/log.js';
import { hum, isOver, openTestServer, standInVoices } from '../server/testing/briefings.js';
import { postShare } from '../server/testing/uploads.js';
import { sometimesDamaged, valuesFor } from './testing/server-fuzz.js';
import { operationsOf, urlOf } from './testing/server-openapi.js';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const numRuns = Number(process.env.FUZZ_RUNS ?? 200);

const TIMES = ['2025-01-10T15:30:00Z', '2025-01-09T21:00:00Z', '2024-12-20T21:00:00+09:00'];
const KNOWN = {
  symbol: ['AAPL', 'MSFT', 'BTCUSDT', 'EURUSD', '^GSPC'],
  symbols: ['AAPL', 'AAPL,BTCUSDT,^GSPC,NOPE', 'constructor,__proto__'],
  type: INSTRUMENT_TYPES,
  prevClose: [118, 121, '96000', 0.00001, 0, null],
  clips: [undefined],
  price: [120, 118.5, '97000.25', 0.00001234, 1, 1e12],
  currency: ['USD', 'EUR', 'JPY', 'USDT'],
  currencies: ['GBP,JPY'],
  from: ['GBP,JPY', '2024-06-01'],
  to: ['EUR'],
  asOf: TIMES,
  publishedAt: TIMES,
  cohostIds: [['nora', 'marcus']],
  timeZone: ['Europe/Paris', 'Pacific/Kiritimati'],
  text: ['Hello there.', 'Up 5% to $12.'],
  syncId: ['11111111-1111-4111-8111-111111111111'],
  index: [0, 1],
};

const HEADERS = fc.record(
  {
    authorization: fc.constantFrom('Bearer token', 'Bearer token', 'Bearer other', 'Bearer', 'x'),
    range: fc.constantFrom('bytes=0-', 'bytes=5-1', 'bytes=-0', 'bytes=1e9-', 'bytes=0-1,4-5', '='),
    'if-match': fc.constantFrom('', '*', '"x"'),
    'accept-encoding': fc.constantFrom('gzip', 'br', '*;q=0'),
    prefer: fc.constantFrom('respond-async', ';'),
  },
  { requiredKeys: [] },
);

function requestsFor(operation, known) {
  const { method, parameters, bodySchema } = operation;
  const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  const required = parameters.filter((it) => it.required).map(({ name }) => name);
  if (['POST', 'PUT'].includes(method)) {
    properties.body = bodySchema ?? { type: 'string' };
    required.push('body');
  }
  const values = sometimesDamaged(valuesFor({ properties, required }, known));
  return fc.tuple(values, HEADERS).map(([given, headers]) => ({
    method,
    url: urlOf(operation, { ...given }),
    headers: { ...headers, 'content-type': 'application/json' },
    payload: JSON.stringify(given?.body),
  }));
}

function* unbounded(schema, path) {
  const { type, pattern = '+', format, maxLength, maxItems } = schema;
  const hasFixedForm = schema.enum || format === 'date' || !/(?<!\\)[+*]|,\}/.test(pattern);
  if (type === 'string' && !maxLength && !hasFixedForm) yield path;
  if (type === 'array' && !maxItems) yield path;
  const parts = [schema.anyOf, schema.prefixItems, schema.items].flat().filter(Boolean);
  for (const part of parts) yield* unbounded(part, path);
  for (const [name, part] of Object.entries(schema.properties ?? {})) {
    yield* unbounded(part, `${path}.${name}`);
  }
}

test(`every call of the OpenAPI description, with seed ${seed}`, async (t) => {
  let logged = '';
  const log = createLog('warn', { write: (line) => (logged = line) });
  const env = { REQUESTS_PER_MINUTE: '1000000' };
  const voices = { ...standInVoices(), speak: async () => hum(1200) };
  const { app, store, start, statusWhen } = await openTestServer(t, { log, env, voices });
  const operations = operationsOf((await app.inject('/openapi.json')).json());

  await t.test('bounds each list and string of its body', () => {
    const found = operations.flatMap((it) => [...unbounded(it.bodySchema ?? {}, it.name)]);
    // The route checks this one itself, to answer 413.
    assert.deepEqual(found, ['PUT /sync/{syncId}.ciphertext']);
  });

  async function send(request, number) {
    const remoteAddress = `2001:db8:${(number % 0xffff).toString(16)}::1`;
    const { statusCode, headers } = await app.inject({ ...request, remoteAddress });
    const described = () => `${request.url} ${request.payload?.slice(0, 20_000)}\n${logged}`;
    assert.ok(statusCode < 500, `${statusCode} for ${described()}`);
    const id = headers.location?.match(/^\/briefing\/(\w+)$/)?.[1];
    if (id) {
      assert.equal((await statusWhen(id, isOver)).error, null, `it failed for ${described()}`);
      await store.remove(id);
    }
    return statusCode;
  }

  for (const operation of operations) {
    await t.test(
      `${operation.name} neither fails nor hangs`,
      { timeout: 1000 * numRuns },
      async (t) => {
        const id = await start({}, { remoteAddress: `192.0.2.${operations.indexOf(operation)}` });
        await statusWhen(id, isOver);
        const known = { ...KNOWN, code: [(await postShare(app, 'Tech')).json().code] };
        if (operation.path.includes('{id}')) known.id = [id];
        // Each upload of music starts a process.
        const count = operation.name === 'POST /music' ? Math.ceil(numRuns / 40) : numRuns;
        const requests = fc.sample(requestsFor(operation, known), { seed, numRuns: count });
        const counts = {};
        for (const [number, request] of requests.entries()) {
          const status = await send(request, number);
          counts[status] = (counts[status] ?? 0) + 1;
        }
        t.diagnostic(JSON.stringify(counts));
      },
    );
  }
});
