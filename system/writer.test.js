import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, test } from 'node:test';
import { defaultModelsDir } from '../server/models/folder.js';
import { openWriter } from '../server/writer/index.js';
import { ensureSmolLm } from './testing/chat-model/smollm.js';
import { byModel, chaptersOf, sampleShow } from '../server/writer/testing/shows.js';
import { until } from './testing/briefings.js';

const modelsDir = process.env.MODELS_DIR ?? defaultModelsDir();
const gguf = await ensureSmolLm({ modelsDir });

// These tests are about what the model writes, so a busy machine must not cut it short.
const timing = { turnMs: 300_000, cutoffMs: 300_000, deadlineMs: 300_000 };

async function open(t, settings) {
  const writer = await openWriter({ modelsDir, timing, ...settings });
  t.after(writer.close);
  return writer;
}

/** The show, with every choice that the model makes for it. */
function watched(show) {
  const choices = [];
  const perform = (index, choice) => {
    if (choice) choices.push({ offer: show.offer(index), lines: choice.lines });
    return show.perform(index, choice);
  };
  return { choices, show: { ...show, perform } };
}

function assertWhole(chapters) {
  const segments = chapters.flat();
  segments.slice(1).forEach(({ speaker }, at) => assert.notEqual(speaker, segments[at].speaker));
  assert.match(segments.at(-1).text, /not investment advice/);
  for (const { spoken } of segments) assert.doesNotMatch(spoken, /[\d{}$%]/);
}

async function startLlamaServer(t) {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  const args = ['-m', gguf, '--host', '127.0.0.1', '--port', port, '-t', 1, '-c', 4096];
  const server = spawn(process.env.LLAMA_SERVER ?? 'llama-server', args, { stdio: 'ignore' });
  await once(server, 'spawn');
  t.after(() => server.kill('SIGKILL'));
  const url = `http://127.0.0.1:${port}`;
  await until(() =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ),
  );
  return url;
}

describe("an operator's model", () => {
  test("behind llama.cpp's server keeps to the schema", async (t) => {
    const writer = await open(t, { url: await startLlamaServer(t), model: 'smollm' });
    const { show, choices } = watched(sampleShow({ length: 'short' }));
    const chapters = await chaptersOf(writer, show);
    assert.ok(choices.length > 0 && chapters.some(byModel));
    assertWhole(chapters);
  });
});
