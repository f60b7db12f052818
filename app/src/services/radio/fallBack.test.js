import { describeOnPhones } from '../../../testing/listeningRig';
import { launchRadioRig } from '../../../testing/radioRig';

describeOnPhones((os) => {
  let rig, made, onAir;
  beforeEach(async () => {
    rig = await launchRadioRig(os);
    ({ made, onAir } = rig);
  });

  async function saveBoth() {
    for (const id of [rig.tech, rig.coins]) await rig.generate(id, 'finish');
  }

  /** All that is heard from now to the end, if no briefing has to be waited for. */
  async function theRest() {
    const heard = [];
    while (onAir() && !rig.native.loop) {
      heard.push(onAir());
      await rig.finishTrack();
    }
    return heard;
  }

  test('within seconds of losing the signal it goes on with saved briefings, and says so', async () => {
    await saveBoth();
    await rig.start();
    await rig.act(made(-1).stream);
    await rig.hear(10);
    await rig.setOffline(true);
    await rig.act(rig.phone.runDry);
    expect(rig.native.playing).toBe(true);
    await rig.hear(3);
    expect(await theRest()).toEqual(['saved', 'Tech', 'anotherSaved', 'Coins', 'savedEnding']);
    expect([rig.outcomes(), rig.native.lockScreen]).toEqual([['saved', 'saved'], null]);
  });

  test('in a dead spot that gives no error, a saved briefing follows eight seconds of music', async () => {
    await saveBoth();
    rig.server.set({ silent: /./ });
    await rig.start();
    await rig.hear(8);
    expect(onAir()).toBe('saved');
  });

  test('a moment without signal costs no fresh briefing', async () => {
    await saveBoth();
    await rig.start();
    await rig.setOffline(true);
    await rig.hear(2);
    await rig.setOffline(false);
    await rig.hear(10);
    await rig.act(made(-1).stream);
    expect([rig.sounding(), rig.outcomes()]).toEqual(['stream', ['fresh']]);
  });

  test('a failure moves on, or plays the saved briefing where there is one', async () => {
    await rig.generate(rig.coins, 'finish');
    await rig.start();
    await rig.act(made(1).fail);
    expect(await theRest()).toEqual(['skipped']);
    await rig.act(made(2).fail);
    expect(await theRest()).toEqual(['saved', 'Coins', 'savedEnding']);
    expect(rig.outcomes()).toEqual(['skipped', 'saved']);
  });

  test('offline with nothing saved, it says so and ends', async () => {
    await rig.setOffline(true);
    await rig.start();
    expect([await theRest(), rig.radio().phase]).toEqual([['skippedEnding'], 'finished']);
  });

  test('a failure during a call makes no sound until the call is over', async () => {
    await saveBoth();
    await rig.start();
    await rig.act(rig.phone.interrupt);
    await rig.act(made(-1).fail);
    expect(onAir()).toBe(null);
    await rig.act(rig.phone.endInterruption);
    expect(onAir()).toBe('saved');
  });

  describe('once "Speak my gains" is turned down', () => {
    beforeEach(() => rig.prefer({ speakGains: 'amounts', currency: 'USD' }));

    test('the briefings on air and prepared are made again without them', async () => {
      await rig.startAndHearTech(70);
      await rig.act(made(1).finish);
      await rig.prefer({ speakGains: 'off' });
      expect(rig.native.loop).toBe(true);
      await rig.act(made(2).finish);
      await rig.finishTrack();
      expect([rig.titles(), rig.native.loop]).toEqual([['Tech', 'Coins', 'Tech', 'Coins'], true]);
      const withGains = rig.server.briefings.map(({ request }) => 'gains' in request);
      expect(withGains).toEqual([true, true, false, false]);
    });

    test.each(['off', 'percentages'])(
      'to %s, no saved briefing with amounts plays',
      async (speakGains) => {
        await saveBoth();
        await rig.prefer({ speakGains });
        await rig.setOffline(true);
        await rig.start();
        expect(await theRest()).toEqual(['skippedEnding']);
      },
    );
  });
});
