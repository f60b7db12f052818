import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BEATS, MANNERS } from '#core/cohosts.js';
import { createWriter } from './index.js';
import { goodReply, replyWith, writerOver } from './testing/chat-server.js';
import { byModel, chaptersOf, sampleShow } from './testing/shows.js';

const never = () => new Promise(() => {});
const phrasebookScript = () => chaptersOf(createWriter({}), sampleShow());

test('a model file with no server is refused, with what to do', () => {
  assert.throws(() => createWriter({ writerModel: 'chat.gguf' }), /serve it .* set WRITER_URL/);
});

test("a model's talk is spoken once, as personal audio, between the code's opening and close", async (t) => {
  const { script } = await writerOver(t, goodReply);
  const [chapters, plain] = await Promise.all([script(), phrasebookScript()]);
  assert.deepEqual([chapters[0], chapters.at(-1)], [plain[0], plain.at(-1)]);
  const segments = chapters.flat();
  const talk = segments
    .flatMap(({ sentences }) => sentences)
    .filter(({ spoken }) => spoken === 'Duly noted.');
  assert.deepEqual(
    talk.map(({ personal }) => personal),
    [true],
  );
  segments.slice(1).forEach(({ speaker }, at) => assert.notEqual(speaker, segments[at].speaker));
});

test("the model sees the market's facts, and nothing of the listener's own", async (t) => {
  const { script, requests } = await writerOver(t, goodReply);
  const own = {
    id: 'own-1',
    name: 'Zebedee',
    portrait: {},
    manner: MANNERS[0].id,
    beat: BEATS[0].id,
    voice: { id: 'af_heart', speed: 1 },
  };
  const amounts = { value: '48213', gain: '7731', gainPct: '77.7', dayChange: '5555' };
  const positions = ['AAPL', 'NVDA', 'TSLA'].map((symbol) => ({ symbol, ...amounts }));
  const chapters = await script(
    sampleShow({
      title: 'Nest Egg',
      gains: { currency: 'USD', total: amounts, positions },
      ownCohosts: [own],
      cohostIds: ['nora', own.id],
      pronunciations: [{ symbol: 'AAPL', type: 'stock', sayAs: 'Pomme' }],
    }),
  );
  assert.match(JSON.stringify(chapters.slice(1, -1)), /5,555/);
  const sent = JSON.stringify(requests.map(({ body }) => body.messages));
  assert.match(sent, /\d\.\d%/);
  assert.doesNotMatch(sent, /Nest Egg|Zebedee|own-1|Pomme|48,213|7,731|77\.7%|5,555/);
});

for (const lie of ['It gained 47% overnight.', 'Just like Enron.', 'You should load up on it.']) {
  test(`"${lie}" leaves the phrasebook's script`, async (t) => {
    const { script } = await writerOver(t, replyWith(lie));
    assert.deepEqual(await script(), await phrasebookScript());
  });
}

test('a chattier show gives the model more words', async (t) => {
  const budgets = [];
  const { script } = await writerOver(
    t,
    (chapter) => (budgets.push(chapter.ownWords), goodReply(chapter)),
  );
  await script(sampleShow({ length: 'long', talk: 'numbers' }));
  const plainest = Math.max(...budgets.splice(0));
  await script(sampleShow({ length: 'long', talk: 'chatty' }));
  assert.ok(Math.min(...budgets) > plainest);
});

test('a model that never answers fails at the deadline', async (t) => {
  const { script } = await writerOver(t, never, { timing: { deadlineMs: 50 } });
  await assert.rejects(script(), { status: 502, code: 'model_timeout' });
});

test('the phrasebook words the chapters that a slow model does not reach', async (t) => {
  const show = sampleShow();
  const first = show.chapters.find(({ index }) => show.draft(index));
  const slow = (chapter) => (chapter.about === first.name ? goodReply(chapter) : never());
  const { script } = await writerOver(t, slow, { timing: { cutoffMs: 50 } });
  const chapters = await script(show);
  assert.equal(chapters.length, show.chapters.length);
  assert.equal(chapters.filter(byModel).length, 1);
});

test('the opening comes without the model, and an abort stops the wait for it', async (t) => {
  const control = new AbortController();
  const { writer } = await writerOver(t, () => (control.abort(new Error('deleted')), never()));
  const kinds = [];
  await assert.rejects(async () => {
    for await (const [first] of writer.write(sampleShow(), control)) kinds.push(first.chapter.kind);
  }, /deleted/);
  assert.equal(kinds[0], 'opening');
});
