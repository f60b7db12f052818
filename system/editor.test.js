import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { storiesFor } from '#core/briefing/news/stories.js';
import { DAY_MS } from '#core/market/history.js';
import { readConfig } from '../server/config.js';
import { openEditor } from '../server/editor/index.js';
import { openMarket } from '../server/market/index.js';

const editor = openEditor(readConfig(process.env));
await editor.ready;
after(() => editor.close());

const asOf = '2026-03-11T20:00:00Z';
const now = Date.parse(asOf);
const acme = { type: 'stock', symbol: 'ACME', displayName: 'Acme Inc.', currency: 'USD', asOf };

async function aired(headlines, { changePct = -1, heard } = {}) {
  const quotes = [{ ...acme, price: 100 + changePct, prevClose: 100, marketOpen: false }];
  const news = headlines.map((headline, at) => ({
    symbol: 'ACME',
    headline,
    source: `Example Wire ${at + 1}`,
    publishedAt: asOf,
  }));
  return storiesFor({ ...(await editor.review({ quotes, news }, now)), now, heard });
}

async function passing(headlines, options) {
  const each = await Promise.all(headlines.map((headline) => aired([headline], options)));
  return each.flat().map(({ headline }) => headline);
}

test('events and the reason for a move are stories', async () => {
  const headlines = [
    'Acme to buy Bolt for $2 billion',
    'Acme posts bigger-than-expected loss',
    'Acme cuts 2027 outlook',
    'Regulator drops lawsuit against Acme',
    "Acme's European sales plunge 45%",
    'Acme to shut its chat app in May',
    'Acme shares tumble on report of federal probe',
  ];
  assert.deepEqual(await passing(headlines), headlines);
});

test("tips, teases, others' news and a move that did not happen are not, even beside a big move", async () => {
  const headlines = [
    'Acme shares tumble on report of federal probe',
    'Acme shares lose 9% after a miss',
    'Own Acme for the long haul, says TV host',
    'Bigbank upgrades Acme to Hold',
    'Bigbank raises Acme target by $40',
    'Law firm announces investigation of Acme',
    'Q4 Acme Inc Earnings Call',
    'Acme Highlights: Record Sales and ...',
    'Acme could double by 2030',
    'Acme stock looks cheap after its long slide',
    'Acme sends a strong signal to investors',
    'Acme vs. Bolt: One Stock Has the Edge',
    'Bolt opens a plant in Ohio',
  ];
  assert.deepEqual(await passing(headlines, { changePct: 2 }), []);
});

test('one event from three sources is told once, and not again in new words', async () => {
  const [story, ...repeats] = await aired([
    'Acme to cut 4,000 jobs as demand slows',
    'Acme announces thousands of layoffs',
    'Acme slashes workforce by 8% in restructuring',
  ]);
  assert.deepEqual(repeats, []);
  const next = ['Acme begins laying off 4,000 workers', 'Acme wins $900 million Army contract'];
  assert.deepEqual(await passing(next, { heard: [story.event] }), next.slice(1));
});

test('the sample feed has a new story for a company, a coin and the market each day', async () => {
  const heard = [];
  for (let day = 0; day < 17; day += 1) {
    const time = now + day * DAY_MS;
    const market = await openMarket({ feed: 'sample', editor, now: () => time });
    const symbols = ['AAPL', '^GSPC', ...(day < 7 ? ['BTCUSDT'] : [])];
    const [quotes, news] = await Promise.all([market.quotes(symbols), market.news(symbols)]);
    const stories = storiesFor({ quotes, news, now: time, heard: heard.slice(-7).flat() });
    assert.deepEqual(
      stories.map(({ symbol }) => symbol),
      symbols,
      `day ${day}`,
    );
    heard.push(stories.map(({ event }) => event));
  }
});

test('an editor whose process dies starts another', async () => {
  const pid = editor.pid();
  process.kill(pid, 'SIGKILL');
  await aired(['Acme recalls two million toasters']);
  assert.equal(
    (
      await editor.choose(
        [{ headline: 'Acme names new finance chief', source: 'Wire', publishedAt: asOf }],
        acme,
        now,
      )
    ).records.length,
    1,
  );
  assert.notEqual(editor.pid(), pid);
});
