import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpointOf } from './chat-server.js';
import { goodReply, writerOver } from './testing/chat-server.js';
import { byModel } from './testing/shows.js';

test('a request has the key, a schema in the nested form, and thinking turned off', async (t) => {
  const settings = { writerModel: 'big', writerKey: 'test-key' };
  const { script, requests } = await writerOver(t, goodReply, settings);
  await script();
  const [{ path, headers, body }] = requests;
  assert.equal(path, '/v1/chat/completions');
  assert.equal(headers.authorization, 'Bearer test-key');
  assert.equal(body.model, 'big');
  assert.deepEqual(body.response_format.json_schema.schema.required, ['segments']);
  assert.equal(body.reasoning_effort, 'none');
  assert.deepEqual(body.chat_template_kwargs, { enable_thinking: false });
});

test('a server that refuses to turn thinking off is no longer asked to', async (t) => {
  const { script, requests } = await writerOver(t, (chapter, all) =>
    all.at(-1).body.reasoning_effort ? { status: 400, body: '{}' } : goodReply(chapter),
  );
  await script();
  requests.length = 0;
  assert.ok((await script()).some(byModel));
  assert.ok(
    requests.every(({ body, headers }) => !body.reasoning_effort && !headers.authorization),
  );
});

for (const thinking of ['<think>Say {"a": 1}?</think>\n', 'The template opened the tag.</think>']) {
  test(`thinking before the answer is skipped: ${thinking.trim()}`, async (t) => {
    const { script } = await writerOver(t, (chapter) => thinking + goodReply(chapter));
    assert.ok((await script()).some(byModel));
  });
}

const cutOff = (content) => ({ content, finish: 'length' });

for (const [name, fault, reason] of [
  ['names another speaker', '{"segments":[{"speaker":"C","text":"Hi."}]}', /was not chosen/],
  ['wraps its JSON in other text', 'Sure! {"segments":[]}', /other than JSON/],
  ['stops mid-JSON', cutOff('{"segments":['), /middle of its JSON/],
  ['only thinks, apart from its answer', cutOff(''), /on thinking/],
  ['only thinks, in its answer', cutOff('<think>First I'), /on thinking/],
  ['returns no segments', '{"segments":[]}', /no segments/],
  ['returns JSON of another shape', 'null', /no segments/],
  ['returns no message', { content: null }, /other than JSON/],
  ['wants a key', { status: 401, body: '{}' }, /HTTP 401 \(check WRITER_KEY\)/],
  ['answers with an error', { status: 500, body: 'out of memory' }, /HTTP 500/],
  ['answers with a web page', { body: '<html>' }, /not a chat completion/],
]) {
  test(`a model that ${name} gets one retry, then a 502 with the reason`, async (t) => {
    const { script, requests } = await writerOver(t, () => fault);
    await assert.rejects(script(), { name: 'Refusal', status: 502, message: reason });
    const asked = requests.map(({ body }) => body.messages.at(-1).content);
    const tries = asked.map((chapter) => asked.filter((other) => other === chapter).length);
    assert.equal(Math.max(...tries), 2);
  });

  test(`a model that ${name} only once still gives a script`, async (t) => {
    const { script } = await writerOver(t, (chapter, all) =>
      all.length === 1 ? fault : goodReply(chapter),
    );
    assert.ok((await script()).some(byModel));
  });
}

test('a server that is down is a 502 that keeps its address from the listener', async (t) => {
  const { script, stop } = await writerOver(t, goodReply);
  stop();
  const message = 'The AI model could not be reached, on both tries.';
  await assert.rejects(script(), { status: 502, message });
});

test("a server's address may be its origin, its base or its endpoint", () => {
  for (const path of ['', '/', '/v1', '/v1/', '/v1/chat/completions']) {
    assert.equal(endpointOf(`http://localhost:8080${path}`).pathname, '/v1/chat/completions');
  }
  assert.equal(endpointOf('http://localhost/llm/v1').pathname, '/llm/v1/chat/completions');
});
