import { launchRig } from '../../../testing/listeningRig';
import version1 from '../../../testing/samples/storage-version-1.json';

jest.mock('../platform/shareFile', () => ({ shareFile: jest.fn() }));

let rig, tech;
beforeEach(async () => {
  rig = await launchRig();
  tech = rig.addPortfolio('Tech');
});

const keptIds = () => [...rig.disk.files.keys()].flatMap((name) => name.match(/.*(?=\.mp3)/) ?? []);

async function keep(portfolioId, count = 1) {
  const ids = [];
  while (ids.length < count) {
    await rig.generate(portfolioId, 'finish');
    ids.push(rig.current().id);
  }
  return ids;
}

test("a portfolio's last seven are kept, and a failure displaces none", async () => {
  const coins = await keep(rig.addPortfolio('Coins'));
  const ids = await keep(tech, 9);
  await rig.act((await rig.generate(tech)).fail);
  expect(keptIds()).toEqual([...coins, ...ids.slice(2)]);
  expect(await rig.storage.getItem('store/briefings')).toMatch(/^(?!.*Line 0).*Coins/);
  await rig.act(() => rig.briefings.resumeBriefing(ids[2]));
  expect([rig.status(), rig.native.source.uri]).toEqual(['Playing', expect.stringMatching(ids[2])]);
});

test("past 250 MB the oldest go, but never a portfolio's latest", async () => {
  rig.disk.bytes = 60e6;
  const coins = await keep(rig.addPortfolio('Coins'), 2);
  const ids = await keep(tech, 4);
  expect(keptIds()).toEqual([coins[1], ...ids.slice(1)]);
});

test('deleting its portfolio silences a briefing and removes it everywhere', async () => {
  const made = await rig.generate(tech, 'stream');
  await rig.act(made.finish);
  await rig.act(() => rig.store.dispatch(rig.library.deletePortfolio(tech)));
  expect([rig.sounding(), rig.disk.files.size, made.deleted]).toEqual([null, 0, true]);
  expect([rig.store.getState().briefings.list, rig.native.lockScreen]).toEqual([[], null]);
});

test.each(['library', 'briefings'])(
  'no audio is removed while the %s cannot be read',
  async (name) => {
    const ids = await keep(tech);
    await rig.storage.setItem(`store/${name}`, '{"version":99,"data":{}}');
    rig = await launchRig({ earlier: rig });
    expect(keptIds()).toEqual(ids);
  },
);

test('after a backup is restored, briefings whose audio was left out are not offered', async () => {
  await keep(tech);
  rig.disk.files = new Map([['stray.mp3', '']]);
  rig = await launchRig({ earlier: rig });
  expect([rig.store.getState().briefings.list, rig.disk.files.size]).toEqual([[], 0]);
});

test('a briefing saved by version 1 plays offline from its place, with its transcript', async () => {
  const { lastCuedId: id } = version1['store/briefings'].data;
  const line = { speaker: 'emma', text: 'Hello.', spoken: 'Hello.', author: 'arranged' };
  const chapter = { index: 0, kind: 'opening', title: 'Opening' };
  const segments = [{ ...line, chapter, personal: false, startMs: 4000, endMs: 15_000 }];
  rig = await launchRig({
    stored: Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]),
    files: [
      [`${id}.mp3`, 'audio'],
      [`${id}.json`, { format: 1, segments, quotes: [{ symbol: 'AAPL' }] }],
    ],
  });
  await rig.setOffline(true);
  await rig.act(rig.controls.play);
  await rig.hear(4);
  expect([rig.sounding(), rig.position(), rig.content().segments]).toEqual([
    'file',
    17_000,
    segments,
  ]);
  expect(rig.native.lockScreen.metadata).toMatchObject({
    title: 'Tech 📈',
    artist: 'Emma and Theo',
  });
});

test.each([
  ['Tech 📈', 'Tech'],
  ['../Épargne: "A/B"?', 'Épargne A B'],
  ['📈', 'Briefing'],
])('the audio of %s is handed over as %s, with its date', async (title, name) => {
  const [id] = await keep(tech);
  await require('./saveAudio').saveAudio({ id, title, createdAt: '2025-03-03T09:41:00' });
  expect(require('../platform/shareFile').shareFile.mock.lastCall[0]).toMatchObject({
    name: `${name} 2025-03-03 09.41.mp3`,
    content: rig.disk.files.get(`${id}.mp3`),
  });
});
