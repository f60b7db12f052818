import { launchRig } from '../../../testing/listeningRig';

let rig, tech;
beforeEach(async () => {
  rig = await launchRig();
  tech = rig.addPortfolio('Tech');
});

const source = () => rig.native.source.uri.split('.').pop();
const keptFiles = () => [...rig.disk.files.keys()].filter((name) => name.endsWith('.mp3'));
const prefer = (patch) => rig.store.dispatch(rig.library.setPreferences(patch));

describe('generating', () => {
  test('the stream plays when offered, and the server keeps its copy until it is left', async () => {
    const made = await rig.generate(tech);
    expect(rig.status()).toBe('Generating');
    await rig.act(made.stream);
    expect([rig.status(), source()]).toEqual(['Playing', 'm3u8']);
    await rig.hear(20);
    await rig.act(made.finish);
    expect([source(), made.deleted, keptFiles().length]).toEqual(['m3u8', false, 1]);
    await rig.act(rig.playback.pause);
    expect([source(), made.deleted, rig.native.currentTime]).toEqual(['mp3', true, 20]);
    expect(rig.native.playing).toBe(false);
  });

  test('gains are sent only as far as "Speak my gains" allows', async () => {
    const sent = async (speakGains) => {
      if (speakGains) prefer({ speakGains, currency: 'USD' });
      return (await rig.generate(tech)).request.gains;
    };
    expect(await sent(null)).toBeUndefined();
    expect(await sent('off')).toBeUndefined();
    expect(JSON.stringify(await sent('percentages'))).not.toMatch(/"(value|gain|dayChange)":"/);
    expect((await sent('amounts')).total).toMatchObject({ value: '1200', gain: '200' });

    const items = [{ type: 'stock', symbol: 'AAPL', displayName: 'Apple' }];
    await rig.act(() =>
      rig.briefings.generateBriefing({ shared: { code: 'A', name: 'B', items } }),
    );
    expect(rig.server.briefings.at(-1).request).not.toHaveProperty('gains');
  });

  test("a portfolio's own theme is used", async () => {
    rig.store.dispatch(rig.library.setPortfolioTheme(tech, 'none'));
    expect((await rig.generate(tech)).request.music.themeTrackId).toBe('none');
  });

  test('a news feed that never answers does not hold the start', async () => {
    rig.server.slowNews = true;
    await rig.generate(tech);
    await rig.wait(400);
    expect(rig.server.briefings[0].request).toMatchObject({ news: [], quotes: [{ price: 120 }] });
  });

  test('a full server is asked again when it says', async () => {
    rig.server.refusals.push([429, 'Full.', { 'retry-after': '10' }]);
    await rig.generate(tech);
    await rig.wait(9000);
    expect([rig.status(), rig.server.briefings.length]).toEqual(['Generating', 0]);
    await rig.wait(1000);
    expect(rig.server.briefings).toHaveLength(1);
  });

  test('a failure gives its reason and keeps the last good briefing', async () => {
    await rig.generate(tech, 'finish');
    const good = keptFiles();
    const made = await rig.generate(tech, 'stream');
    await rig.act(() => made.fail('The voices failed.'));
    expect([rig.status(), rig.current().error]).toEqual(['Failed', 'The voices failed.']);
    expect([rig.native.playing, keptFiles()]).toEqual([false, good]);

    await rig.act(rig.briefings.retryBriefing);
    await rig.act(rig.server.briefings[2].finish);
    expect([rig.status(), keptFiles()]).toEqual(['Playing', [`${rig.current().id}.mp3`]]);
  });

  test('cancelling, or generating again, stops the work on the server', async () => {
    const [first, second] = [await rig.generate(tech), await rig.generate(tech)];
    await rig.act(rig.briefings.cancelBriefing);
    expect([first.deleted, second.deleted, rig.disk.files.size]).toEqual([true, true, 0]);
  });
});

describe('recovery', () => {
  test('a dropped connection resumes at the same place', async () => {
    await rig.generate(tech, 'stream');
    await rig.hear(17);
    await rig.act(() => [rig.server.setOffline(true), rig.phone.breakTrack()]);
    expect(rig.status()).toBe('Reconnecting');
    rig.server.setOffline(false);
    await rig.wait(1000);
    expect([rig.status(), rig.native.currentTime]).toEqual(['Playing', 17]);
  });

  test('a broken stream goes on from the MP3 when that is whole', async () => {
    const made = await rig.generate(tech, 'stream');
    await rig.hear(17);
    await rig.act(made.finish);
    await rig.act(rig.phone.breakTrack);
    expect([rig.status(), source(), rig.native.currentTime]).toEqual(['Playing', 'mp3', 17]);
  });

  test('a connection lost before any sound fails', async () => {
    await rig.generate(tech);
    rig.server.setOffline(true);
    await rig.wait(17_000);
    expect([rig.status(), rig.current().error]).toEqual([
      'Failed',
      expect.stringMatching(/reached/),
    ]);
  });

  test('a restart picks a briefing up where it was, without playing', async () => {
    const made = await rig.generate(tech, 'stream');
    await rig.hear(30);
    rig = await launchRig({ earlier: rig });
    await rig.act(made.finish);
    expect([rig.status(), rig.position(), made.deleted]).toEqual(['Paused', 30_000, true]);
    await rig.act(rig.playback.play);
    expect([source(), rig.native.currentTime]).toEqual(['mp3', 30]);
  });

  test('a restart fails a briefing that the server has lost, or never had', async () => {
    (await rig.generate(tech)).deleted = true;
    rig = await launchRig({ earlier: rig });
    expect(rig.current().error).toBe('The server no longer has this briefing.');
    rig.server.slowNews = true;
    await rig.generate(tech);
    rig = await launchRig({ earlier: rig });
    expect([rig.status(), rig.current().error]).toEqual([
      'Failed',
      expect.stringMatching(/closed/),
    ]);
  });

  test('a full disk does not stop the stream', async () => {
    rig.disk.full = true;
    const made = await rig.generate(tech, 'finish');
    const { unsaved } = rig.store.getState().player.contents[rig.current().id];
    expect([rig.status(), unsaved, made.deleted]).toEqual(['Playing', true, false]);
    await rig.act(rig.phone.breakTrack);
    expect(rig.status()).toBe('Failed');
  });
});

describe('the cache', () => {
  test("it holds each portfolio's latest briefing, and no transcript in AsyncStorage", async () => {
    const coins = rig.addPortfolio('Coins');
    for (const id of [tech, coins, tech, coins, tech]) await rig.generate(id, 'finish');
    expect(rig.disk.files.size).toBe(4);
    expect(await rig.storage.getItem('store/briefings')).toMatch(/^(?!.*Line 0).*Coins/);
  });

  test('a kept briefing plays offline after a restart, with its transcript and speed', async () => {
    rig.setDevice({ speed: 2 });
    await rig.generate(tech, 'finish');
    rig.server.setOffline(true);
    rig = await launchRig({ earlier: rig });
    await rig.act(rig.playback.play);
    expect([rig.status(), rig.native.rate]).toEqual(['Playing', 2]);
    expect(rig.store.getState().player.contents[rig.current().id].segments).toHaveLength(2);
  });

  test('a finished briefing plays again from the start', async () => {
    await rig.generate(tech, 'finish');
    await rig.hear(120);
    await rig.act(rig.phone.finishTrack);
    expect([rig.status(), rig.current().positionMs]).toEqual(['Finished', 0]);
    await rig.act(rig.playback.play);
    expect([rig.status(), rig.native.currentTime]).toEqual(['Playing', 0]);
  });

  test.each([
    ['deleting its portfolio', () => rig.store.dispatch(rig.library.deletePortfolio(tech))],
    ['erasing everything', () => rig.briefings.eraseBriefings()],
  ])('%s silences a briefing and removes it everywhere', async (_name, action) => {
    const made = await rig.generate(tech, 'stream');
    await rig.act(made.finish);
    await rig.act(action);
    expect([rig.native.playing, rig.disk.files.size, made.deleted]).toEqual([false, 0, true]);
    expect(rig.store.getState().briefings.list).toEqual([]);
  });
});
