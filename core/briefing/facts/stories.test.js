import assert from 'node:assert/strict';
import { test } from 'node:test';
import { edited } from '../news/testing/edited.js';
import { closingAt, eveningShow, WEDNESDAY } from '../testing/evening.js';
import { inventedInstruments } from '../testing/invented-market.js';

const report = (symbol, headline, publishedAt = `${WEDNESDAY}T16:00:00Z`) => ({
  symbol,
  headline,
  source: 'Example Wire',
  publishedAt,
});

test('the biggest mover gets the story that is about it, with its source', async () => {
  const reason = 'Alder Foods shares jump on takeover offer from Quill';
  const news = [
    report('ALFO', 'Crypto exchange volume hits a record'),
    edited(report('ALFO', reason), 'move'),
  ];
  const { show, textOf } = await eveningShow([closingAt(0, [111.3]), closingAt(1, [101])], {
    news,
  });
  assert.deepEqual(show.stories, [{ symbol: 'ALFO', headline: reason }]);
  assert.match(textOf('ALFO'), /11\.3%.*Example Wire[^.]*: “Alder Foods shares jump/);
});

test('even a short show on a long list tells the stories of its three biggest movers', async () => {
  const instruments = inventedInstruments(14, { date: WEDNESDAY });
  const sizeOf = ({ price, prevClose }) => Math.abs(price / prevClose - 1);
  const movers = instruments
    .slice(0, -1)
    .sort((a, b) => sizeOf(b) - sizeOf(a))
    .slice(0, 3);
  const events = ['recalls its ovens', 'names a new chief', 'wins a Navy contract'];
  const news = movers.map(({ symbol, displayName }, at) =>
    edited(report(symbol, `${displayName} ${events[at]}`)),
  );
  const { show } = await eveningShow(instruments, { news, length: 'short' });
  assert.equal(show.stories.length, 3);
});

test('results after the close are said to be so, and an older story is not passed off as new', async () => {
  const textAt = async (publishedAt) => {
    const news = [edited(report('ALFO', 'Alder Foods posts a record profit', publishedAt))];
    return (await eveningShow([closingAt(0, [104])], { news, talk: 'chatty' })).text;
  };
  const late = await textAt(`${WEDNESDAY}T21:30:00Z`);
  assert.match(late, /(after|since) the close[^.]*: “Alder Foods posts/i);
  assert.doesNotMatch(late, /why|reason|explain|explanation/i);
  assert.match(
    await textAt('2026-09-15T18:30:00Z'),
    /(yesterday|Before that session)[^.]*: “Alder Foods posts/,
  );
});

test('a large move with no story says that there is none', async () => {
  const news = [edited(report('BIMO', 'Birch Motors names a new chief'))];
  const { textOf } = await eveningShow([closingAt(0, [91]), closingAt(1, [101])], { news });
  assert.match(textOf('ALFO'), /no fresh headline|Nothing new in our headlines|no new report/);
});

test("a wire's label for hearsay is not quoted, and the cohost says what it means", async () => {
  for (const time of ['16:00', '21:30']) {
    const headline = 'Update: Market Chatter: Alder Foods in Talks to Buy Quill';
    const news = [edited(report('ALFO', headline, `${WEDNESDAY}T${time}:00Z`))];
    const { text } = await eveningShow([closingAt(0, [104])], { news });
    assert.match(text, /unconfirmed[^.]*: “Alder Foods in Talks to Buy Quill”/);
  }
});
