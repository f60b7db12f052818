import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openWriter } from './index.js';
import { endpointOf } from './remote.js';
import { byModel, chaptersOf, sampleShow, startChatServer } from './testing/shows.js';
import { TIMING } from './write.js';

const reply = (segments) => JSON.stringify({ segments });
const withTalk = (text) => (ids) => reply([...ids, { speaker: 'marcus', text }]);
const never = () => new Promise(() => {});

async function writerFor(t, answer, timing) {
  const server = await startChatServer(t, answer);
  const writer = await openWriter({
    url: server.url,
    model: 'big',
    timing: { ...TIMING, ...timing },
  });
  return { ...server, writer, script: (show = sampleShow()) => chaptersOf(writer, show) };
}

test('the model arranges every offered chapter, and the code keeps the first and the last', async (t) => {
  const { script, requests } = await writerFor(t, reply);
  const chapters = await script();
  assert.ok(requests.length >= 5);
  assert.equal(chapters.filter(byModel).length, requests.length);
  assert.ok(!byModel(chapters[0]) && !byModel(chapters.at(-1)));
  assert.match(chapters.flat().at(-1).text, /not investment advice/);
});

test('a request is bound to a schema, in the nested form that servers enforce', async (t) => {
  const { script, requests } = await writerFor(t, reply);
  await script();
  const [{ path, body }] = requests;
  assert.equal(path, '/v1/chat/completions');
  assert.equal(body.model, 'big');
  assert.equal(body.response_format.type, 'json_schema');
  const [ids, talk] = body.response_format.json_schema.schema.properties.segments.items.anyOf;
  assert.ok(ids.enum.includes('a1'));
  assert.deepEqual(talk.properties.speaker.enum, ['nora', 'marcus']);
});

test('the model is sent no name, figure or headline of the listener', async (t) => {
  const { script, requests } = await writerFor(t, reply);
  const gains = { currency: 'USD', total: { value: '48213', gain: '7731', gainPct: '19.1' } };
  await script(sampleShow({ title: 'Nest Egg', gains }));
  const sent = requests.flatMap(({ body }) => body.messages.map(({ content }) => content)).join();
  assert.doesNotMatch(sent, /Nest Egg|Apple|Microsoft|AAPL|Sample Wire|[$%]|\d{3}|\d\.\d/);
});

const FAULTS = [
  [
    'names a speaker who was not chosen',
    (ids) => reply([...ids, { speaker: 'theo', text: 'Thanks.' }]),
    /speaker who was not chosen/,
  ],
  ['wraps its JSON in other text', (ids) => `Sure! Here it is: ${reply(ids)}`, /other than JSON/],
  [
    'stops mid-JSON',
    (ids) => ({ content: reply(ids).slice(0, -4), finish: 'length' }),
    /middle of its JSON/,
  ],
  ['returns no segments', () => reply([]), /no segments/],
  ['returns JSON of another shape', () => 'null', /no segments/],
  ['returns no message', () => ({ content: null }), /other than JSON/],
  ['picks a line that was not offered', () => reply(['z9']), /not offered/],
  ['answers with an error', () => ({ status: 500, body: 'out of memory' }), /HTTP 500/],
  ['answers with a web page', () => ({ body: '<html>' }), /not a chat completion/],
];

for (const [name, fault, reason] of FAULTS) {
  test(`a model that ${name} gets one retry, then a 502 with the reason`, async (t) => {
    const { script, requests } = await writerFor(t, fault);
    await assert.rejects(script(), { name: 'Refusal', status: 502, message: reason });
    assert.equal(requests.length, 2);
    assert.notEqual(requests[0].body.seed, requests[1].body.seed);
  });

  test(`a model that ${name} only once still gives a script`, async (t) => {
    const { script, requests } = await writerFor(t, (ids, count) =>
      (count === 1 ? fault : reply)(ids),
    );
    assert.equal((await script()).filter(byModel).length, requests.length - 1);
  });
}

test('a server that is down is a 502 that keeps its address from the listener', async (t) => {
  const { script, stop } = await writerFor(t, reply);
  stop();
  const message = 'The AI model could not be reached, on both tries.';
  await assert.rejects(script(), { status: 502, message });
});

test('a model that never answers fails at the deadline', async (t) => {
  const { script } = await writerFor(t, never, { deadlineMs: 50 });
  await assert.rejects(script(), { status: 502, code: 'model_timeout' });
});

test("chapters that a slow model does not reach get the code's choice", async (t) => {
  const slow = (ids, count) => (count === 1 ? reply(ids) : never());
  const { script } = await writerFor(t, slow, { cutoffMs: 1500 });
  const show = sampleShow();
  const chapters = await script(show);
  assert.equal(chapters.length, show.chapters.length);
  assert.equal(chapters.filter(byModel).length, 1);
});

test('the first chapter comes without the model, and an abort stops the wait for it', async (t) => {
  const control = new AbortController();
  const { writer } = await writerFor(t, () => (control.abort(new Error('deleted')), never()));
  const kinds = [];
  await assert.rejects(async () => {
    for await (const [first] of writer.write(sampleShow(), control)) kinds.push(first.chapter.kind);
  }, /deleted/);
  assert.equal(kinds[0], 'opening');
});

test('talk from the allowed words is spoken, and marked as the model’s', async (t) => {
  const { script } = await writerFor(t, withTalk('Thanks for that, Nora.'));
  const talk = (await script()).flat().filter(({ author }) => author === 'model');
  assert.equal(talk.length, 1);
  assert.match(talk[0].spoken, /Thanks for that, Nora\./);
});

for (const lie of [
  'It gained 47% overnight.',
  'It gained ninety-nine percent.',
  'Just like Enron.',
  'That is because of the tariffs.',
  'You should load up on it.',
]) {
  test(`"${lie}" is never shown or spoken`, async (t) => {
    const [honest, lying] = await Promise.all([writerFor(t, reply), writerFor(t, withTalk(lie))]);
    assert.deepEqual(await lying.script(), await honest.script());
  });
}

test("a server's address may be its origin, its base or its endpoint", () => {
  for (const path of ['', '/', '/v1', '/v1/', '/v1/chat/completions']) {
    assert.equal(endpointOf(`http://localhost:8080${path}`).pathname, '/v1/chat/completions');
  }
  assert.equal(endpointOf('http://localhost/llm/v1').pathname, '/llm/v1/chat/completions');
});
