import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closingAt, eveningShow, INDEX, WEDNESDAY } from '../testing/evening.js';
import { inventedInstruments } from '../testing/invented-market.js';

const FUND = { symbol: 'WIDE', type: 'stock', displayName: 'Wide Market ETF', currency: 'USD' };

test("the show opens with the listener's result, the market's beside it, then the biggest mover", async () => {
  const instruments = [closingAt(0, [101]), closingAt(1, [106]), closingAt(INDEX, [101.5])];
  const { segments, show, textOf } = await eveningShow(instruments, {
    held: { ALFO: 10, BIMO: 10 },
  });
  assert.match(segments[0].text, /Wednesday/);
  assert.match(segments[1].sentences[0].spoken, /seventy dollars.*three point five percent/);
  assert.match(textOf('opening'), /3\.5%.*S&P 500.* 1\.5%/);
  assert.equal(show.chapters[1].symbol, 'BIMO');
});

for (const speakGains of ['amounts', 'percentages']) {
  test(`airtime follows the money after the biggest mover, in ${speakGains}`, async () => {
    const small = Array.from({ length: 12 }, (_, at) => closingAt(at, [100.95 - at / 50]));
    const held = { ...Object.fromEntries(small.map(({ symbol }) => [symbol, 8])), WIDE: 1180 };
    const { show } = await eveningShow([...small, closingAt(FUND, [100.3])], { held, speakGains });
    assert.deepEqual(
      show.chapters.slice(1, 3).map(({ symbol }) => symbol),
      ['ALFO', 'WIDE'],
    );
  });
}

test('a list that nearly all fell says how many did', async () => {
  const instruments = Array.from({ length: 18 }, (_, at) => closingAt(at, [at ? 98 : 101]));
  const { textOf, show } = await eveningShow(instruments);
  assert.match(textOf('opening'), /seventeen (of your eighteen )?fell/i);
  assert.equal(show.mood, 'down');
});

test('a yield is read as a percentage, leads nothing and is no benchmark', async () => {
  const bond = {
    symbol: '^TNX',
    type: 'index',
    displayName: '10-Year Treasury Yield',
    currency: 'USD',
  };
  const quotes = [closingAt(bond, [4.1, 4.25]), closingAt(0, [101]), closingAt(FUND, [100.5])];
  const { text, show, textOf } = await eveningShow(quotes, {
    quotes,
    held: { ALFO: 1 },
    length: 'long',
  });
  assert.match(text, /4\.25%.*4\.1%|4\.1% to 4\.25%/);
  assert.doesNotMatch(text, /points|3\.7%|beat|trails|your stocks/);
  assert.doesNotMatch(textOf('opening'), /TNX/);
  assert.equal(show.chapters[1].symbol, 'ALFO');
});

test('two pairs differ in at least a third of their optional facts', async () => {
  const instruments = inventedInstruments(15, { date: WEDNESDAY });
  const held = Object.fromEntries(instruments.slice(0, -1).map(({ symbol }) => [symbol, 10]));
  const factsOf = async (pair) => {
    const { show } = await eveningShow(instruments, { held, cohostIds: pair.split(' ') });
    return show.optionalFacts.map(({ kind, symbol }) => `${kind} ${symbol}`);
  };
  const pairs = await Promise.all(
    ['nora marcus', 'bella theo', 'priya emma', 'felix george'].map(factsOf),
  );
  for (const facts of pairs) {
    for (const others of pairs.filter((each) => each !== facts)) {
      assert.ok(facts.filter((fact) => !others.includes(fact)).length >= facts.length / 3);
    }
  }
});

test("on a short list, a cohost's beat is not joined by every other beat", async () => {
  const instruments = inventedInstruments(3, { date: WEDNESDAY });
  const kindsWith = async (...cohostIds) =>
    (await eveningShow(instruments, { cohostIds })).show.optionalFacts.map(({ kind }) => kind);
  const [risk, neither] = [await kindsWith('emma', 'priya'), await kindsWith('george', 'priya')];
  assert.ok(risk.includes('worstDay') && !risk.includes('versus'), String(risk));
  assert.ok(neither.includes('versus') && !neither.includes('worstDay'), String(neither));
});
