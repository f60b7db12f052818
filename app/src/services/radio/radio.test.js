import { launchRig } from '../../../testing/listeningRig';

const HOUR = 3_600_000;
let rig, ids, subscription;

beforeEach(async () => {
  rig = await launchRig({ os: 'android' });
  ids = [rig.addPortfolio('Tech'), rig.addPortfolio('Empty', []), rig.addPortfolio('Coins')];
  subscription = require('./subscription');
  await subscription.buyRadioMode();
});

const start = () => rig.act(require('./radio').startRadio);
const made = (index) => rig.server.briefings.at(index);
const titles = () => rig.server.briefings.map(({ request }) => request.title);
const radio = () => rig.store.getState().radio;
const onAir = () => rig.native.playing && (rig.native.loop ? 'bridge' : rig.current().title);
const jump = (ms) => jest.setSystemTime(Date.now() + ms);

async function startAndHearTech(seconds) {
  await start();
  await rig.act(made(-1).finish);
  await rig.hear(seconds);
}

test('it plays each portfolio with items once, in order, with no timer firing', async () => {
  await startAndHearTech(50);
  await rig.act(rig.phone.lock);
  expect([onAir(), titles()]).toEqual(['Tech', ['Tech']]);
  await rig.hear(15);
  expect(titles()).toEqual(['Tech', 'Coins']);
  await rig.act(made(1).finish);
  await rig.act(rig.phone.finishTrack);
  expect([onAir(), rig.native.activations]).toEqual(['Coins', 1]);
  await rig.act(rig.phone.finishTrack);
  expect([onAir(), radio().phase, titles().length]).toEqual([false, 'finished', 2]);
});

test('the bridge plays at normal speed until the next briefing is ready', async () => {
  rig.setDevice({ speed: 2 });
  await startAndHearTech(1);
  await rig.act(rig.phone.finishTrack);
  await rig.hear(5);
  expect([onAir(), rig.native.rate]).toEqual(['bridge', 1]);
  await rig.act(made(1).stream);
  expect([onAir(), rig.native.rate, rig.native.currentTime]).toEqual(['Coins', 2, 0]);
});

test('a briefing that becomes ready during a call waits for the call to end', async () => {
  await start();
  await rig.act(rig.phone.interrupt);
  await rig.act(made(0).stream);
  expect(onAir()).toBe(false);
  await rig.act(rig.phone.endInterruption);
  expect(onAir()).toBe('Tech');
});

test('a slow news feed is given up on by player events alone', async () => {
  rig.server.slowNews = true;
  await start();
  jump(500);
  await rig.hear(0.5);
  expect(titles()).toEqual(['Tech']);
});

test('a failure plays the cached briefing, or moves on when there is none', async () => {
  await rig.generate(ids[2], 'finish');
  const cachedId = rig.current().id;
  await start();
  await rig.act(() => made(1).fail('No.'));
  await rig.act(() => made(2).fail('No.'));
  expect([onAir(), rig.current().id]).toEqual(['Coins', cachedId]);
  expect(radio().reached.map(({ outcome }) => outcome)).toEqual(['skipped', 'cached']);
});

test('offline with nothing cached, it ends', async () => {
  rig.server.setOffline(true);
  await start();
  expect([onAir(), radio().phase, radio().reached.length]).toEqual([false, 'finished', 2]);
});

test('deleting the portfolio on air moves on to the next', async () => {
  await startAndHearTech(5);
  await rig.act(() => rig.store.dispatch(rig.library.deletePortfolio(ids[0])));
  await rig.act(made(1).stream);
  expect(onAir()).toBe('Coins');
});

test('a briefing prepared before a long pause is made afresh', async () => {
  await startAndHearTech(100);
  await rig.act(made(1).finish);
  jump(HOUR);
  await rig.act(rig.phone.finishTrack);
  expect(titles()).toEqual(['Tech', 'Coins', 'Coins']);
});

test('Stop silences it and withdraws the briefing being prepared', async () => {
  await startAndHearTech(100);
  await rig.act(rig.briefings.closeBriefing);
  expect([onAir(), radio().phase, made(1).deleted]).toEqual([false, 'off', true]);
});

test('on expiry the briefing finishes, the paywall shows, and renewing carries on', async () => {
  const { navigationRef } = require('../platform/navigation');
  const dispatch = jest.fn();
  navigationRef.current = {
    isReady: () => true,
    getCurrentRoute: () => ({ name: 'Radio' }),
    dispatch,
  };
  await startAndHearTech(5);
  jump(31 * 24 * HOUR);
  await rig.hear(5);
  expect([onAir(), dispatch.mock.calls]).toEqual(['Tech', []]);
  await rig.act(rig.phone.finishTrack);
  expect([onAir(), radio().phase]).toEqual([false, 'locked']);
  expect(dispatch.mock.calls[0][0]).toMatchObject({
    type: 'REPLACE',
    payload: { name: 'Paywall' },
  });

  await subscription.buyRadioMode();
  await start();
  expect(titles()).toEqual(['Tech', 'Coins']);
});

test('when it cannot be verified, the entitlement is trusted for under 72 hours', async () => {
  const { EntitlementService } = require('./EntitlementService');
  jest.spyOn(EntitlementService, 'getEntitlement').mockRejectedValue(new Error('Unreachable'));
  jump(71 * HOUR);
  expect(await subscription.checkRadioMode()).toBe(true);
  jump(HOUR);
  expect(await subscription.checkRadioMode()).toBe(false);
});

test('the entitlement is checked at launch', async () => {
  jump(31 * 24 * HOUR);
  rig = await launchRig({ earlier: rig });
  expect(rig.store.getState().entitlement.radioMode).toBe(false);
});
