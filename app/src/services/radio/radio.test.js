import { describeOnPhones, launchRig } from '../../../testing/listeningRig';
import { launchRadioRig } from '../../../testing/radioRig';

const HOUR = 3_600_000;
const MONTH = 31 * 24 * HOUR;

describeOnPhones((os) => {
  let rig, made, onAir, titles;
  beforeEach(async () => {
    rig = await launchRadioRig(os);
    ({ made, onAir, titles } = rig);
  });

  test('it plays each portfolio with items once, in order, with no timer firing', async () => {
    await rig.startAndHearTech(50);
    await rig.act(rig.phone.lock);
    expect([onAir(), titles()]).toEqual(['Tech', ['Tech']]);
    await rig.hear(15);
    expect(titles()).toEqual(['Tech', 'Coins']);
    expect(made(1).request.memory.told).toHaveLength(4);
    await rig.act(made(1).finish);
    await rig.finishTrack();
    expect([onAir(), rig.native.activations]).toEqual(['Coins', 1]);
    await rig.finishTrack();
    expect([onAir(), rig.radio().phase, titles().length]).toEqual([null, 'finished', 2]);
  });

  test("the portfolio's theme plays at the chosen volume and at 1× until its briefing is ready", async () => {
    rig.setDevice({ speed: 2 });
    await rig.prefer({ music: { themeTrackId: 'none', musicVolume: 0.3 } });
    rig.store.dispatch(rig.library.setPortfolioTheme(rig.coins, 'jazz'));
    await rig.start();
    expect(onAir()).toBe('silence');
    await rig.act(made(0).finish);
    await rig.finishTrack();
    await rig.hear(5);
    expect([onAir(), rig.native.volume, rig.native.rate]).toEqual([
      expect.stringMatching('jazz'),
      0.3,
      1,
    ]);
    expect([rig.status(), rig.native.lockScreen.metadata.title]).toEqual(['Generating', 'Coins']);
    await rig.act(made(1).stream);
    expect(rig.native).toMatchObject({ playing: true, volume: 1, rate: 2, currentTime: 0 });
  });

  test('a briefing that becomes ready during a call waits for the call to end', async () => {
    await rig.start();
    await rig.act(rig.phone.interrupt);
    await rig.act(made(0).stream);
    expect(onAir()).toBe(null);
    await rig.act(rig.phone.endInterruption);
    expect(onAir()).toBe('Tech');
  });

  test('a slow news feed is given up on by player events alone', async () => {
    rig.server.set({ silent: /news/ });
    await rig.start();
    await rig.hear(1);
    expect(titles()).toEqual(['Tech']);
  });

  test('deleting the portfolio on air moves on to the next', async () => {
    await rig.startAndHearTech(5);
    await rig.act(() => rig.store.dispatch(rig.library.deletePortfolio(rig.tech)));
    await rig.act(made(1).stream);
    expect(onAir()).toBe('Coins');
  });

  test('a briefing prepared before a long pause is made afresh', async () => {
    await rig.startAndHearTech(100);
    await rig.act(made(1).finish);
    rig.jump(HOUR);
    await rig.finishTrack();
    expect(titles()).toEqual(['Tech', 'Coins', 'Coins']);
  });

  test('Stop silences it and withdraws the briefing being prepared', async () => {
    await rig.startAndHearTech(100);
    await rig.act(rig.briefings.closeBriefing);
    expect([onAir(), rig.radio().phase, made(1).deleted]).toEqual([null, 'off', true]);
  });
});

describe('the entitlement', () => {
  let rig, check;
  beforeEach(async () => {
    rig = await launchRadioRig('android');
    check = jest.spyOn(require('./EntitlementService').EntitlementService, 'getEntitlement');
  });

  test.each([
    ['at that paywall carries on', (params) => params, 'Coins'],
    ['from Settings starts from the top', () => undefined, 'Tech'],
    ['at that paywall an hour later does too', (params) => (rig.jump(HOUR), params), 'Tech'],
  ])(
    'on expiry the briefing finishes and the paywall shows; renewing %s',
    async (_name, renew, next) => {
      const dispatch = jest.fn();
      const navigation = {
        isReady: () => true,
        getCurrentRoute: () => ({ name: 'Radio' }),
        dispatch,
      };
      require('../platform/navigation').navigationRef.current = navigation;
      await rig.startAndHearTech(5);
      rig.jump(MONTH);
      await rig.hear(5);
      expect([rig.onAir(), dispatch.mock.calls]).toEqual(['Tech', []]);
      await rig.finishTrack();
      const [{ type, payload }] = dispatch.mock.lastCall;
      expect([rig.onAir(), type, payload.name]).toEqual([null, 'REPLACE', 'Paywall']);

      await rig.subscription.buyRadioMode();
      await rig.start(renew(payload.params));
      expect(rig.titles()).toEqual(['Tech', next]);
    },
  );

  test('while a slow check goes on, music plays and the last briefing is not shown as finished', async () => {
    await rig.startAndHearTech(5);
    check.mockReturnValue(new Promise(() => {}));
    await rig.finishTrack();
    expect([rig.status(), rig.native.playing, rig.native.loop]).toEqual(['Moving on', true, true]);
  });

  test('when it cannot be verified, it is trusted for under 72 hours', async () => {
    check.mockRejectedValue(new Error('Unreachable'));
    rig.jump(71 * HOUR);
    expect(await rig.subscription.checkRadioMode()).toBe(true);
    rig.jump(HOUR);
    expect(await rig.subscription.checkRadioMode()).toBe(false);
  });

  test('it is checked at launch', async () => {
    await rig.act(() => rig.jump(MONTH));
    const { store } = await launchRig({ earlier: rig });
    expect(store.getState().entitlement.radioMode).toBe(false);
  });
});
