import { describeOnPhones, launchRig } from '../../../testing/listeningRig';

describeOnPhones((os) => {
  let rig, made;
  beforeEach(async () => {
    rig = await launchRig({ os });
    made = await rig.generate(rig.addPortfolio('Tech'), 'stream');
    await rig.hear(17);
  });

  const place = () => [rig.status(), rig.sounding(), rig.native.currentTime];

  async function loseSignal() {
    await rig.setOffline(true);
    await rig.act(rig.phone.runDry);
  }

  test('in a tunnel the audio in hand plays out, music and a word fill the wait, and it goes on', async () => {
    await rig.setOffline(true);
    await rig.hear(3);
    expect(place()).toEqual(['Playing', 'stream', 20]);
    await rig.act(rig.phone.runDry);
    expect([rig.status(), rig.native.playing, rig.native.loop]).toEqual([
      'Reconnecting',
      true,
      true,
    ]);
    await rig.hear(3);
    expect(rig.sounding()).toBe('signalLost');
    await rig.act(rig.phone.finishTrack);
    await rig.hear(60);
    expect([rig.native.playing, rig.native.loop]).toEqual([true, true]);
    await rig.setOffline(false);
    expect(place()).toEqual(['Playing', 'stream', 20]);
  });

  test('a dead spot that gives no error is noticed within seconds of the stall', async () => {
    rig.server.set({ silent: /./ });
    await rig.act(rig.phone.runDry);
    await rig.hear(8);
    expect([rig.status(), rig.sounding()]).toEqual(['Reconnecting', 'signalLost']);
    await rig.act(rig.phone.finishTrack);
    rig.server.set({ silent: null });
    await rig.act(made.finish);
    expect(place()).toEqual(['Playing', 'file', 17]);
  });

  test('slow voices only make it wait', async () => {
    await rig.act(rig.phone.runDry);
    await rig.wait(20);
    expect([rig.status(), rig.sounding()]).toEqual(['Buffering', null]);
    await rig.act(rig.phone.refill);
    expect(place()).toEqual(['Playing', 'stream', 17]);
  });

  test('after five minutes without signal it pauses, and does not come back by itself', async () => {
    await loseSignal();
    await rig.hear(3);
    await rig.act(rig.phone.finishTrack);
    rig.jump(5 * 60_000);
    await rig.hear(1);
    await rig.setOffline(false);
    expect([rig.status(), rig.sounding(), rig.position()]).toEqual(['Paused', null, 17_000]);
  });

  test('Retry keeps the place while the server has the briefing, and starts afresh once not', async () => {
    await loseSignal();
    await expect(rig.briefings.retryBriefing()).rejects.toMatchObject({ offline: true });
    [rig.server, rig.phone].forEach((each) => each.set({ offline: false }));
    await rig.act(rig.briefings.retryBriefing);
    expect(place()).toEqual(['Playing', 'stream', 17]);

    await loseSignal();
    Object.assign(made, { deleted: true });
    rig.server.set({ offline: false });
    await rig.act(rig.briefings.retryBriefing);
    expect([rig.status(), rig.server.briefings.length]).toEqual(['Generating', 2]);
  });

  test('a broken stream is loaded again at the same place, from the MP3 once that is whole', async () => {
    await rig.act(rig.phone.breakTrack);
    rig.jump(1000);
    await rig.act(made.stream);
    expect(place()).toEqual(['Playing', 'stream', 17]);
    await rig.act(made.finish);
    await rig.act(rig.phone.breakTrack);
    expect(place()).toEqual(['Playing', 'file', 17]);
  });

  test('a restart without signal part-way resumes on reconnecting, however much later', async () => {
    await rig.act(rig.controls.pause);
    await rig.setOffline(true);
    rig = await launchRig({ earlier: rig });
    await rig.wait(120);
    expect([rig.status(), rig.content().segments.length]).toEqual(['Reconnecting', 4]);
    made.finish();
    await rig.setOffline(false);
    await rig.wait(5);
    expect([rig.status(), rig.sounding(), made.deleted]).toEqual(['Paused', null, true]);
    await rig.act(rig.controls.play);
    expect(place()).toEqual(['Playing', 'file', 17]);
  });

  test('a full disk does not stop the stream', async () => {
    rig.disk.full = true;
    await rig.act(made.finish);
    expect([rig.status(), rig.content().unsaved, made.deleted]).toEqual(['Playing', true, false]);
    await rig.act(rig.phone.breakTrack);
    expect(rig.status()).toBe('Failed');
  });
});
