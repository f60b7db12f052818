import assert from 'node:assert/strict';
import process from 'node:process';
import { test } from 'node:test';
import { closingAt, eveningOf, eveningShow, FRIDAY, INDEX, WEDNESDAY } from '../testing/evening.js';

// Periods start from the local date, and these evenings are New York's.
process.env.TZ = 'America/New_York';

const textOn = async (instrument, options) => (await eveningShow([instrument], options)).text;

test('five falls running, and a week that cost the listener dearly, are remarked on', async () => {
  const text = await textOn(closingAt(0, [99, 100, 98, 96, 94, 92, 90]), { held: { ALFO: 1000 } });
  assert.match(
    text,
    /five falls in a row|(fallen for|stands at|That's) five sessions|fifth straight fall/,
  );
  assert.match(text, /(?=[^.]*past week)[^.]*(down|lost|loss)[^.]* \$10,000, or 10%/i);
});

test('a fall is the biggest since the last bigger fall, unless that was lately', async () => {
  const earlier = { '2026-04-09': 88 };
  assert.match(await textOn(closingAt(0, [97.6], { earlier })), /(since|to|in) April/);
  assert.doesNotMatch(
    await textOn(closingAt(0, [99.2], { earlier })),
    /biggest|that (much|far)|worst day/,
  );
});

test('a new high is a close only once the market has closed', async () => {
  const rising = closingAt(0, [101.5]);
  assert.match(await textOn(rising), /highest close|above every other close/);
  const live = await textOn({ ...rising, marketOpen: true, asOf: `${WEDNESDAY}T23:29:00Z` });
  assert.match(live, /above every close of the past year/);
});

test('a move is set against what is usual for that instrument', async () => {
  const recently = { '2026-09-01': 106 };
  assert.match(
    await textOn(closingAt(0, [104.5], { earlier: recently })),
    /about four times|(about|of) 1\.2%/,
  );
});

test('an ex-dividend day and a split are told on their day only', async () => {
  const events = (date) => ({ dividends: [[date, 0.65]], splits: [[date, 4, 1]] });
  const text = await textOn(closingAt(0, [100.5], events(WEDNESDAY)));
  assert.match(text, /ex-dividend today.* \$0\.65 a share/);
  assert.match(text, /split today, 4 for 1/);
  assert.doesNotMatch(
    await textOn(closingAt(0, [100.5], events('2026-09-15'))),
    /ex-dividend|split/,
  );
});

test('a Friday or weekend show sums up the week, and a midweek one does not', async () => {
  const weekOn = async (date, now) => {
    const instruments = [
      [0, 112],
      [1, 93],
      [2, 101],
      [INDEX, 102],
    ].map(([item, close]) => closingAt(item, [100, 100, 100, 100, close], { date }));
    return (await eveningShow(instruments, { date, now, held: { ALFO: 10, BIMO: 10 } })).textOf(
      'week',
    );
  };
  for (const now of [eveningOf(FRIDAY), Date.parse('2026-09-20T15:00:00Z')]) {
    assert.match(
      await weekOn(FRIDAY, now),
      /\$50, or 2\.5%.*S&P 500.* 2%.*Alder Foods.* 12%.*Birch Motors.* 7%/,
    );
  }
  assert.equal(await weekOn(WEDNESDAY, eveningOf(WEDNESDAY)), '');
});
