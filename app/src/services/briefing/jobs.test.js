import { launchRig } from '../../../testing/listeningRig';

let rig, tech;
beforeEach(async () => {
  rig = await launchRig();
  tech = rig.addPortfolio('Tech');
});

test('a full server is asked again when it says', async () => {
  rig.server.refusals.push([429, 'Full.', { 'retry-after': '10' }]);
  await rig.generate(tech);
  await rig.wait(9);
  expect([rig.status(), rig.server.briefings.length]).toEqual(['Generating', 0]);
  await rig.wait(1);
  expect(rig.server.briefings).toHaveLength(1);
});

test.each([
  ['everything', /./],
  ['the request', /^post/],
  ['the polls', /^get \/briefing/],
])('a server that hangs on %s fails the briefing at 30 s', async (_name, silent) => {
  await rig.generate(tech, 'finish');
  rig.jump(3_600_000);
  rig.server.set({ silent });
  await rig.generate(tech);
  await rig.wait(29);
  expect(rig.current().status).toBe('generating');
  await rig.wait(1);
  expect([rig.status(), rig.current().error]).toEqual(['Failed', expect.stringMatching(/answer/)]);
});

test('a briefing that the server is still working on is waited for', async () => {
  const made = await rig.generate(tech);
  await rig.wait(45);
  await rig.act(made.stream);
  expect(rig.status()).toBe('Playing');
});

test('a restart fails a briefing that the server has lost, or never had', async () => {
  (await rig.generate(tech)).deleted = true;
  rig = await launchRig({ earlier: rig });
  expect(rig.current().error).toBe('The server no longer has this briefing.');
  rig.server.set({ silent: /^post/ });
  await rig.generate(tech);
  rig = await launchRig({ earlier: rig });
  expect([rig.status(), rig.current().error]).toEqual(['Failed', expect.stringMatching(/closed/)]);
});

test('a delete that does not get through is sent after a restart', async () => {
  const made = await rig.generate(tech, 'stream');
  await rig.setOffline(true);
  await rig.act(rig.briefings.cancelBriefing);
  rig.server.set({ offline: false });
  expect(made.deleted).toBe(false);
  rig = await launchRig({ earlier: rig });
  expect([made.deleted, rig.store.getState().briefings.pendingDeletes]).toEqual([true, []]);
});

describe('erasing every briefing', () => {
  test('silences the player, and offline says what is left on the server', async () => {
    await rig.generate(rig.addPortfolio('Coins'), 'stream');
    await rig.generate(tech, 'stream');
    await rig.setOffline(true);
    await rig.act(() => rig.store.dispatch(rig.library.deletePortfolio(tech)));
    const left = await rig.briefings.eraseBriefings();
    expect(left).toEqual([{ path: '/briefing/1' }, { path: '/briefing/0' }]);
    await rig.setOffline(false);
    expect([rig.sounding(), rig.disk.files.size]).toEqual([null, 0]);
    expect(rig.store.getState()).toMatchObject({ briefings: { list: [], pendingDeletes: [] } });
    expect(rig.store.getState().contents).toEqual({});
  });

  test('deletes one whose request was on its way, and sends none that was being gathered', async () => {
    rig.server.set({ silent: /^post/ });
    await rig.generate(tech);
    rig.server.set({ silent: /./ });
    await rig.generate(rig.addPortfolio('Coins', ['COIN']));
    const erasing = rig.briefings.eraseBriefings();
    await rig.wait(1);
    rig.server.set({ silent: null });
    expect(await erasing).toEqual([]);
    await rig.wait(1);
    expect(rig.server.briefings.map(({ deleted }) => deleted)).toEqual([true]);
  });
});
