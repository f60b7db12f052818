import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COHOSTS } from '../../cohosts.js';
import { estimateSeconds } from '../../speech/index.js';
import { closingAt, eveningShow, WEDNESDAY } from '../testing/evening.js';
import { inventedInstruments } from '../testing/invented-market.js';
import { COHOST_PAIRS } from '../testing/requests.js';
import { fixedLines } from './fixed-lines.js';

const MARKET = inventedInstruments(12, { date: WEDNESDAY });
const OWN = {
  id: 'own-1',
  name: 'Zelda',
  voice: { id: 'af_heart', speed: 0.9, blend: { id: 'bm_george', weight: 0.4 } },
  manner: 'dry',
  beat: 'risk',
};

const sentencesOf = ({ segments }) => segments.flatMap(({ sentences }) => sentences);
const talkIn = ({ show }) =>
  show.chapters
    .flatMap((_, index) => show.draft(index) ?? [])
    .filter(({ role }) => role === 'talk');

test('a show opens with lines that were voiced ahead, in any time zone, with or without music', async () => {
  for (const [at, cohostIds] of COHOST_PAIRS.entries()) {
    const sample = at % 2 === 0;
    const music = { themeTrackId: at % 3 ? 'newsroom' : 'none' };
    const timeZone = at % 5 ? 'Pacific/Honolulu' : 'Pacific/Kiritimati';
    const { segments, now } = await eveningShow([closingAt(0, [101], { sample })], {
      cohostIds,
      music,
      timeZone,
    });
    const greetings = segments.slice(0, at % 3 ? 1 : 2);
    const fixed = fixedLines({ now, sample }).map(
      ({ cohostId, spoken }) => `${cohostId} ${spoken}`,
    );
    for (const { speaker, spoken } of greetings)
      assert.ok(fixed.includes(`${speaker} ${spoken}`), spoken);
    assert.deepEqual(
      segments.filter(({ sentences }) => sentences[0].greeting),
      greetings,
    );
    assert.equal(/sample prices/.test(segments[0].text), sample);
  }
});

test('every greeting is short', () => {
  for (const { cohostId, spoken } of fixedLines({ now: Date.parse(WEDNESDAY) })) {
    assert.ok(
      estimateSeconds(
        spoken,
        COHOSTS.find(({ id }) => id === cohostId),
      ) < 3,
      spoken,
    );
  }
});

test("an instrument's move is worded alike for everyone", async () => {
  const moves = new Set();
  for (const [seed, cohostIds] of COHOST_PAIRS.slice(0, 12).entries()) {
    const instruments = [closingAt(20, [130]), ...MARKET.slice(seed)];
    const { show } = await eveningShow(instruments, { cohostIds, seed, held: { ALMO: seed + 1 } });
    const move = show.draft(1).find(({ role }) => role === 'fact');
    assert.equal(move.personal, false);
    moves.add(move.spoken);
  }
  assert.equal(moves.size, 1);
});

test("an own cohost's name and a pronunciation are said, and only in personal sentences", async () => {
  const quotes = [closingAt(0, [104], { sayAs: 'Awl-dur' }), closingAt(1, [99])];
  const script = await eveningShow(quotes, {
    cohostIds: ['own-1', 'nora'],
    ownCohosts: [OWN],
    talk: 'chatty',
  });
  for (const typed of [/Zelda/, /Awl-dur/]) {
    const holding = sentencesOf(script).filter(({ spoken }) => typed.test(spoken));
    assert.ok(holding.length > 0 && holding.every(({ personal }) => personal), String(typed));
  }
  assert.ok(sentencesOf(script).every(({ spoken }) => !spoken.includes('Alder')));
  assert.match(script.text, /Alder Foods \(ALFO\)/);
  assert.deepEqual(script.show.cohosts[0].voice, OWN.voice);
});

test('a typed name that would be heard as a tip or a move is not said', async () => {
  const quotes = [closingAt(0, [104], { sayAs: 'Alder is up 90%' })];
  const ownCohosts = [{ ...OWN, name: 'Sell it all' }];
  const { segments } = await eveningShow(quotes, { cohostIds: ['own-1', 'nora'], ownCohosts });
  assert.doesNotMatch(segments.map(({ spoken }) => spoken).join(' '), /ninety percent|sell/i);
});

test('the talk level sets how much talk there is', async () => {
  const [numbers, balanced, chatty] = await Promise.all(
    ['numbers', 'balanced', 'chatty'].map((talk) => eveningShow(MARKET, { talk })),
  );
  assert.doesNotMatch(numbers.text, /\?/);
  assert.equal(talkIn(numbers).length, 0);
  assert.ok(talkIn(balanced).length > 2 && talkIn(chatty).length > 1.5 * talkIn(balanced).length);
});

test('a reaction fits the size of its move, and a small move gets none', async () => {
  const reactionsTo = async (price) => {
    const quotes = [
      closingAt(0, [price], { closes: [] }),
      ...Array.from({ length: 9 }, (_, at) => closingAt(at + 1, [100.1])),
    ];
    const shows = await Promise.all(
      COHOST_PAIRS.slice(0, 7).map((cohostIds) =>
        eveningShow(quotes, { cohostIds, talk: 'chatty', held: { ALFO: 5, BIMO: 5 } }),
      ),
    );
    const afterMove = (lines) => lines[lines.findIndex(({ role }) => role === 'fact') + 1];
    return shows
      .map(({ show }) => afterMove(show.draft(1)))
      .flatMap(({ role, text }) => (role === 'talk' && !text.endsWith('?') ? text : []));
  };
  const [small, big, huge] = await Promise.all([99.4, 97, 86].map(reactionsTo));
  assert.deepEqual(small, []);
  assert.ok(big.length > 0 && huge.length > 0);
  assert.deepEqual(
    big.filter((text) => huge.includes(text)),
    [],
  );
});

test('an answer follows a question, a chapter is a new subject, and bad news is slower', async () => {
  const { segments } = await eveningShow([closingAt(20, [70]), ...MARKET], { held: { ALMO: 100 } });
  segments.forEach(({ follows, chapter }, at) => {
    const previous = segments[at - 1];
    const within = previous?.text.endsWith('?') ? 'question' : 'remark';
    assert.equal(follows, previous?.chapter === chapter ? within : 'subject');
  });
  assert.ok(segments[1].slower && segments.find(({ text }) => text.includes('(ALMO)')).slower);
  const rising = await eveningShow([closingAt(0, [130])], { held: { ALFO: 100 } });
  assert.ok(rising.segments.every(({ slower }) => !slower));
});

test('a term is explained only after somebody has said it', async () => {
  for (const [seed, cohostIds] of COHOST_PAIRS.slice(28, 35).entries()) {
    const { text } = await eveningShow(MARKET, { cohostIds, seed, length: 'long', talk: 'chatty' });
    assert.match(
      text.split(/(?<=[.?]) /).find((sentence) => /market cap/i.test(sentence)),
      /\$\d/,
    );
    assert.equal(text.split('Market cap is what').length, 2);
  }
});
