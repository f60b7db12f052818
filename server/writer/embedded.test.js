import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openEmbeddedModel } from './embedded.js';
import { grammarFor } from './grammar.js';
import { byModel, chaptersOf, sampleShow } from './testing/shows.js';
import { TIMING, writeShow } from './write.js';

const script = new URL('./testing/child.js', import.meta.url);

async function openStandIn(t, path, timing) {
  const model = await openEmbeddedModel({ path, script, canTalk: false, tokenBudget: 300 });
  t.after(model.close);
  const write = (show) => writeShow(show, { model, timing: { ...TIMING, ...timing } });
  return { pid: model.pid, write };
}

test('the model arranges the leading chapters until its tokens are spent', async (t) => {
  const chapters = await chaptersOf(await openStandIn(t, 'steady'), sampleShow());
  const movers = chapters.filter(([{ chapter }]) => chapter.kind === 'mover');
  assert.deepEqual(movers.slice(0, 4).map(byModel), [true, true, true, false]);
  assert.equal(chapters.filter(byModel).length, 3);
});

test('a process that is killed mid-show is replaced, and the show loses nothing', async (t) => {
  const writer = await openStandIn(t, 'steady');
  const whole = await chaptersOf(writer, sampleShow());
  const killed = writer.pid();
  const chapters = [];
  for await (const segments of writer.write(sampleShow())) {
    chapters.push(segments);
    if (byModel(segments) && writer.pid() === killed) process.kill(killed, 'SIGKILL');
  }
  assert.notEqual(writer.pid(), killed);
  assert.deepEqual(chapters, whole);
});

test('a process that dies on both tries is a 502', async (t) => {
  const writing = chaptersOf(await openStandIn(t, 'crashing'), sampleShow());
  await assert.rejects(writing, { status: 502, message: /stopped unexpectedly/ });
});

test('a model that cannot be loaded is refused at the start, by its path', async (t) => {
  await assert.rejects(openStandIn(t, 'unreadable'), { message: /unreadable \(bad magic\)/ });
});

test("briefings that find the model busy finish with the code's choice", async (t) => {
  const writer = await openStandIn(t, 'slow', { turnMs: 5 });
  const shows = [1, 2, 3, 4].map((seed) => sampleShow({ seed, length: 'short' }));
  const scripts = await Promise.all(shows.map((show) => chaptersOf(writer, show)));
  for (const script of scripts) assert.match(script.flat().at(-1).text, /not investment advice/);
  assert.ok(scripts[0].some(byModel));
  assert.ok(!scripts.every((script) => script.some(byModel)));
});

test('the grammar holds the offered ids and orders, and words only for a model that may talk', () => {
  const beat = (id) => ({ id, options: [{ id: `${id}1` }, { id: `${id}2` }] });
  const offer = { beats: ['a', 'b', 'c'].map(beat), orders: [[...'abc'], [...'acb']] };
  const arranging = grammarFor(offer, []);
  assert.match(arranging, /beat-a "," beat-b "," beat-c \| beat-a "," beat-c "," beat-b/);
  assert.match(arranging, /^beat-b ::= "\\"b1\\"" \| "\\"b2\\""$/m);
  assert.doesNotMatch(arranging, /talk/);
  assert.match(grammarFor(offer, [{ id: 'nora', name: 'Nora' }]), /^word ::= .*"thanks".*"Nora"$/m);
});
