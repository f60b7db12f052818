import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eveningShow, WEDNESDAY } from '../testing/evening.js';
import { inventedInstruments } from '../testing/invented-market.js';
import { COHOST_PAIRS } from '../testing/requests.js';

const MARKET = inventedInstruments(20, { date: WEDNESDAY });

test('a cohost does not ask the meaning of a term that they have just used', async () => {
  let questions = 0;
  for (const [seed, cohostIds] of COHOST_PAIRS.slice(0, 12).entries()) {
    const { segments } = await eveningShow(MARKET.slice(12), { cohostIds, seed, talk: 'chatty' });
    segments.forEach(({ text, speaker }, at) => {
      const [question] =
        text.match(/Times earnings, meaning what\?|And what is market cap\?/) ?? [];
      if (!question) return;
      questions += 1;
      assert.equal(text, question);
      assert.notEqual(speaker, segments[at - 1].speaker);
    });
  }
  assert.ok(questions > 5);
});

test("a cohost's own chapter starts with their lead-in, however little talk is wanted", async () => {
  const choices = { cohostIds: ['nora', 'marcus'], talk: 'numbers' };
  const { segments } = await eveningShow(MARKET, choices);
  const first = segments.find(({ chapter }) => chapter.kind === 'beat');
  assert.equal(first.speaker, 'marcus');
  assert.match(first.text, /^[^.\d]*(?:long|past the day|further back)[^.\d]*\./);
});
