import { describeOnPhones, launchRig } from '../../../testing/listeningRig';

describeOnPhones((os) => {
  let rig, phone, native;
  beforeEach(async () => {
    rig = await launchRig({ os });
    ({ phone, native } = rig);
    await rig.generate(rig.addPortfolio('Tech'), 'finish');
    await rig.hear(33);
  });

  test('check 10: audio goes on while locked, pauses for a call and resumes after', async () => {
    await rig.act(() => rig.setDevice({ speed: 1.5 }));
    await rig.act(phone.lock);
    await rig.hear(2);
    expect([rig.status(), rig.position()]).toEqual(['Playing', 36_000]);

    await rig.act(phone.interrupt);
    await rig.hear(60);
    expect([native.playing, rig.status(), rig.position()]).toEqual([false, 'Paused', 36_000]);

    await rig.act(phone.endInterruption);
    expect([native.playing, rig.status(), native.rate]).toEqual([true, 'Playing', 1.5]);
    expect(rig.position()).toBe(34_000);
  });

  test('the lock screen shows the briefing, with artwork and seek buttons', () => {
    expect(native.lockScreen).toMatchObject({
      metadata: {
        title: 'Tech',
        artist: 'Nora and Marcus',
        artworkUrl: expect.stringMatching(/^file:.*png$/),
      },
      options: { showSeekBackward: true, showSeekForward: true, isLiveStream: false },
    });
    expect(native.options.keepAudioSessionActive).toBe(true);
  });

  test('a briefing that was paused stays paused after a call', async () => {
    await rig.act(rig.controls.pause);
    await rig.act(phone.interrupt);
    await rig.act(phone.endInterruption);
    expect([native.playing, rig.position()]).toEqual([false, 33_000]);
  });

  test('a call pauses a briefing that was resumed from the lock screen', async () => {
    await rig.act(phone.pressLockScreenButton);
    expect(rig.status()).toBe('Paused');
    await rig.act(phone.pressLockScreenButton);
    expect(rig.status()).toBe('Playing');
    await rig.act(phone.interrupt);
    expect(native.playing).toBe(false);
  });

  test('a briefing that was closed during a call does not come back after it', async () => {
    await rig.act(phone.interrupt);
    await rig.act(rig.briefings.closeBriefing);
    await rig.act(phone.endInterruption);
    expect(native.playing).toBe(false);
  });

  test('the lock-screen button still works for a second briefing', async () => {
    await rig.act(rig.briefings.closeBriefing);
    await rig.generate(rig.addPortfolio('Coins'), 'stream');
    expect(native.lockScreen.metadata.title).toBe('Coins');
    await rig.act(phone.pressLockScreenButton);
    expect(native.playing).toBe(false);
  });

  test('a pause is not undone by a status event that was already on its way', async () => {
    await rig.act(() => {
      phone.pass(1);
      rig.controls.pause();
    });
    expect(native.playing).toBe(false);
  });

  test('a call pauses it after a seek and after a stall', async () => {
    await rig.act(() => rig.controls.seekTo(54_000));
    await rig.act(phone.runDry);
    await rig.act(phone.refill);
    expect([native.playing, native.currentTime]).toEqual([true, 54]);
    await rig.act(phone.interrupt);
    expect([native.playing, rig.status()]).toEqual([false, 'Paused']);
  });

  test('a call that comes during a stall is not talked over', async () => {
    await rig.act(phone.runDry);
    await rig.act(phone.interrupt);
    await rig.act(phone.refill);
    expect(native.playing).toBe(false);
  });

  test('Play during a call waits for the call to end', async () => {
    await rig.act(() => rig.setDevice({ speed: 1.5 }));
    await rig.act(phone.interrupt);
    await rig.act(rig.controls.play);
    expect(native.playing).toBe(false);
    await rig.act(phone.endInterruption);
    expect([rig.status(), native.rate]).toEqual(['Playing', 1.5]);
  });

  test('when Bluetooth drops it pauses, and nothing that follows starts the loudspeaker', async () => {
    const made = await rig.generate(rig.current().portfolioId, 'stream');
    await rig.hear(10);
    await rig.act(phone.dropBluetooth);
    await rig.act(made.finish);
    await rig.act(phone.interrupt);
    await rig.act(phone.endInterruption);
    expect([native.playing, rig.status()]).toEqual([false, 'Paused']);
  });

  test('a lock screen that fails does not fail the briefing', async () => {
    await rig.act(rig.briefings.closeBriefing);
    phone.set({ lockScreenFails: true });
    await rig.generate(rig.addPortfolio('Coins'), 'finish');
    expect([rig.status(), rig.sounding(), native.lockScreen]).toEqual(['Playing', 'file', null]);
  });

  test('renaming the portfolio on air renames it on the lock screen', async () => {
    rig.store.dispatch(rig.library.renamePortfolio(rig.current().portfolioId, 'Pension'));
    expect(native.lockScreen.metadata.title).toBe('Pension');
  });

  test('a preview pauses the briefing, has two layers, and gives way to the briefing', async () => {
    const { playPreview } = require('../previews/preview');
    const ends = [];
    const preview = (name, layer) => playPreview(name, { layer, onEnd: () => ends.push(name) });
    const heard = () => phone.players.filter((p) => p.playing).map((p) => p.source);
    await rig.act(() => [preview('one'), preview('theme'), preview('nora', 'voice')]);
    expect([heard(), ends]).toEqual([['theme', 'nora'], ['one']]);
    await rig.act(rig.controls.play);
    expect([heard(), ends]).toEqual([[native.source], ['one', 'theme', 'nora']]);
  });
});
