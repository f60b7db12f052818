import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { factsOf } from '#core/briefing/dialogue/merge.js';
import { createWriter } from '../server/writer/index.js';
import { chaptersOf, sampleShow } from '../server/writer/testing/shows.js';
import { startLlamaServer } from './testing/chat-model/llama-server.js';
import { ensureSmolLm } from './testing/chat-model/smollm.js';

const KEY = 'test-key';

// These tests are about what the model writes, so a busy machine must not cut it short.
const timing = { cutoffMs: 600_000, deadlineMs: 600_000 };

const server = await startLlamaServer(await ensureSmolLm(), KEY);
after(server.stop);

const writerWith = (writerKey) => createWriter({ writerUrl: server.url, writerKey }, { timing });
const figuresIn = (chapters) => chapters.flat().flatMap(({ text }) => text.match(/\d+/g) ?? []);

test("behind llama.cpp's server, a real model changes no fact and adds no figure", async () => {
  const show = sampleShow({ length: 'short' });
  // One chapter keeps the test quick.
  const draft = (index) => (index === 1 ? show.draft(index) : null);
  const facts = show.chapters.flatMap(({ index }) => factsOf(draft(index) ?? []));
  const chapters = await chaptersOf(writerWith(KEY), { ...show, draft });

  const segments = chapters.flat();
  const script = segments.map(({ text }) => text).join(' ');
  assert.ok(facts.length > 0 && facts.every(({ text }) => script.includes(text)));
  const plain = await chaptersOf(createWriter({}), sampleShow({ length: 'short' }));
  assert.deepEqual(figuresIn(chapters), figuresIn(plain));
  segments.slice(1).forEach(({ speaker }, at) => assert.notEqual(speaker, segments[at].speaker));
});

test('a wrong key fails the briefing, and names the setting', () =>
  assert.rejects(chaptersOf(writerWith('another-key'), sampleShow()), /HTTP 401.*WRITER_KEY/));
