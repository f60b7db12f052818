import { BEATS, MANNERS, VOICES } from '#core/cohosts.js';
import { daysBefore, DAY_MS } from '#core/market/history.js';
import { launchRig } from '../../../testing/listeningRig';

let rig, tech;
beforeEach(async () => {
  rig = await launchRig();
  tech = rig.addPortfolio('Tech');
});

const sent = async (portfolioId = tech) => (await rig.generate(portfolioId)).request;
const holdings = () => rig.select(require('../../store/librarySlice').selectHoldings, tech);

test('gains are sent only as far as "Speak my gains" allows, and never for a shared portfolio', async () => {
  const gainsWith = async (speakGains) => {
    await rig.prefer({ speakGains, currency: 'USD' });
    return (await sent()).gains;
  };
  expect((await sent()).gains).toBeUndefined();
  expect(await gainsWith('off')).toBeUndefined();
  expect(JSON.stringify(await gainsWith('percentages'))).not.toMatch(/"(value|gain|dayChange)":"/);
  expect((await gainsWith('amounts')).total).toMatchObject({
    ...{ value: '1200', gain: '200' },
    periods: { week: { gain: '20' } },
  });

  const shared = { code: 'A', name: 'B', items: [{ type: 'stock', symbol: 'AAPL' }] };
  await rig.act(() => rig.briefings.generateBriefing({ shared }));
  expect(rig.server.briefings.at(-1).request).toMatchObject({ title: 'B' });
  expect(rig.server.briefings.at(-1).request).not.toHaveProperty('gains');
});

test('it carries news, history, the market, the talk and pronunciations', async () => {
  await rig.prefer({ talk: 'chatty' });
  rig.store.dispatch(rig.library.setSayAs(holdings()[0].id, 'Apple'));
  const both = [{ symbol: 'AAPL' }, { symbol: '^GSPC' }];
  expect(await sent()).toMatchObject({
    ...{ news: both, history: both, market: both[1], talk: 'chatty' },
    pronunciations: [{ symbol: 'AAPL', sayAs: 'Apple' }],
  });
});

test("a portfolio's own theme is used, and own music that is not here is explained", async () => {
  rig.store.dispatch(rig.library.setPortfolioTheme(tech, 'none'));
  expect([(await sent()).music.themeTrackId, rig.content().notice]).toEqual(['none', undefined]);
  rig.store.dispatch(rig.library.setPortfolioTheme(tech, 'own'));
  expect((await sent()).music.themeTrackId).toBe('newsroom');
  expect(rig.content().notice).toMatch(/not on this device/);
});

test('an own cohost is sent, and stays with the briefing after being deleted', async () => {
  const voice = { id: VOICES[0].id, speed: 1, blend: { id: VOICES[1].id, weight: 0.5 } };
  const gran = { name: 'Gran', portrait: {}, voice, manner: MANNERS[0].id, beat: BEATS[0].id };
  const id = require('../platform/random').newId();
  rig.store.dispatch(rig.library.saveOwnCohost({ id, ...gran }));
  await rig.prefer({ cohostIds: [id, 'nora'] });
  expect((await rig.generate(tech, 'finish')).request.ownCohosts).toMatchObject([gran]);
  await rig.act(() => rig.store.dispatch(rig.library.deleteOwnCohost(id)));
  rig = await launchRig({ earlier: rig });
  const { selectCohosts } = require('../../store/nowPlaying');
  expect(rig.select(selectCohosts)).toMatchObject([{ name: 'Gran' }, { name: 'Nora' }]);
});

describe('on a slow feed', () => {
  const MARKET = /^get \/(?!briefing)/;
  const preferences = { speakGains: 'amounts', currency: 'USD' };
  const sentWithin = async (ms) => {
    await rig.generate(tech);
    await rig.act(() => jest.advanceTimersByTimeAsync(ms));
    return rig.server.briefings[0]?.request;
  };

  async function fetchAheadThenSlowDown(chosen) {
    await rig.prefer(chosen);
    await require('../../api/market').loadQuotes(holdings());
    await require('./request').prefetchRequest(holdings(), chosen);
    rig.jump(59_000);
    rig.server.set({ silent: MARKET });
  }

  test('a currency for which the feed has no rate is not waited for again', async () => {
    await fetchAheadThenSlowDown({ ...preferences, currency: 'JPY' });
    expect((await sentWithin(300)).gains.total.leftOut).toEqual(['AAPL']);
  });

  test('what was fetched ahead goes out whole within 300 ms of the tap', async () => {
    await fetchAheadThenSlowDown(preferences);
    expect(await sentWithin(300)).toMatchObject({
      ...{ quotes: [{ price: 120 }], news: [{}, {}], history: [{}, {}], market: {} },
      gains: { total: { gain: '200' } },
    });
  });

  test('news and history that never come do not hold the start', async () => {
    rig.server.set({ silent: /news|history/ });
    expect(await sentWithin(300)).toMatchObject({ news: [], history: [], quotes: [{}] });
  });

  test('old prices are not passed off as new', async () => {
    await require('../../api/market').loadQuotes(holdings());
    rig.jump(10 * 60_000);
    rig.server.set({ silent: MARKET });
    expect(await sentWithin(1000)).toBeUndefined();
    await rig.wait(16);
    expect(rig.server.briefings[0].request.quotes).toMatchObject([{ stale: true }]);
  });

  test('gains wait to hear of a split', async () => {
    await rig.prefer(preferences);
    rig.jump(10 * DAY_MS);
    rig.server.set({ silent: /history/, splits: [[daysBefore(Date.now(), 1), 4, 1]] });
    expect(await sentWithin(2000)).toBeUndefined();
    await rig.act(() => rig.server.set({ silent: null }));
    expect(JSON.stringify(rig.server.briefings[0].request)).not.toContain('"1200"');
  });

  test('gains do not wait for past exchange rates', async () => {
    await rig.prefer({ ...preferences, currency: 'EUR' });
    rig.jump(10 * DAY_MS);
    rig.server.set({ silent: /rates\/history/ });
    expect(await sentWithin(1000)).toBeDefined();
  });
});

describe('the memory', () => {
  const remembered = async (portfolioId) =>
    (await sent(portfolioId)).memory.told.map(([key]) => key);

  test('holds only what was heard, lasts through a restart, and goes with its own symbols', async () => {
    await rig.generate(tech, 'finish');
    await rig.hear(35);
    await rig.act(rig.controls.nextSegment);
    await rig.hear(35);
    rig = await launchRig({ earlier: rig });
    expect(await remembered(tech)).toEqual(['AAPL|story|0', 'AAPL|story|2']);
    expect(await remembered(rig.addPortfolio('Coins', ['COIN']))).toEqual([]);
  });

  test('leaves out what the lock screen sought past or into', async () => {
    await rig.generate(tech, 'finish');
    await rig.act(() => rig.phone.seekOnLockScreen(75));
    await rig.hear(40);
    expect(await remembered(tech)).toEqual(['AAPL|story|3']);
  });

  test('is erased with the rest of the store', async () => {
    await rig.generate(tech, 'finish');
    await rig.hear(35);
    expect(await rig.storage.getItem('store/memory')).toContain('AAPL');
    await rig.briefings.eraseBriefings();
    await require('../../store/store').persistence.erase({});
    expect(await rig.storage.getItem('store/memory')).toBeNull();
    expect(await remembered(rig.addPortfolio('Again'))).toEqual([]);
  });
});
