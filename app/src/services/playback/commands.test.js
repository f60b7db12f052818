import { describeOnPhones, launchRig } from '../../../testing/listeningRig';

describeOnPhones((os) => {
  let rig, tech;
  beforeEach(async () => {
    rig = await launchRig({ os });
    tech = rig.addPortfolio('Tech');
  });

  test('the stream plays when offered, and the server keeps its copy until it is left', async () => {
    const made = await rig.generate(tech);
    expect(rig.status()).toBe('Generating');
    await rig.act(made.stream);
    expect([rig.status(), rig.sounding()]).toEqual(['Playing', 'stream']);
    await rig.hear(20);
    await rig.act(made.finish);
    expect([rig.sounding(), made.deleted, rig.current().kept]).toEqual(['stream', false, true]);
    await rig.act(rig.controls.pause);
    expect([rig.sounding(), made.deleted]).toEqual([null, true]);
    await rig.act(rig.controls.play);
    expect([rig.sounding(), rig.native.currentTime]).toEqual(['file', 20]);
  });

  test('a failure part-way is said aloud and shown, and Retry makes the briefing afresh', async () => {
    const made = await rig.generate(tech, 'stream');
    await rig.hear(10);
    await rig.act(() => made.fail('The voices failed.'));
    expect([rig.status(), rig.current().error]).toEqual(['Failed', 'The voices failed.']);
    expect(rig.sounding()).toBe('cutShort');
    await rig.act(rig.phone.finishTrack);
    expect([rig.sounding(), rig.native.lockScreen]).toEqual([null, null]);

    await rig.act(rig.briefings.retryBriefing);
    await rig.act(rig.server.briefings[1].finish);
    expect([rig.status(), rig.sounding(), rig.position()]).toEqual(['Playing', 'file', 0]);
  });

  test('cancelling, or generating again, stops the work on the server', async () => {
    const [first, second] = [await rig.generate(tech, 'stream'), await rig.generate(tech)];
    await rig.act(rig.briefings.cancelBriefing);
    expect([first.deleted, second.deleted, rig.disk.files.size]).toEqual([true, true, 0]);
  });

  test('a finished briefing plays again from the start', async () => {
    await rig.generate(tech, 'finish');
    await rig.hear(120);
    await rig.act(rig.phone.finishTrack);
    expect([rig.status(), rig.current().positionMs]).toEqual(['Finished', 0]);
    await rig.act(rig.controls.play);
    expect([rig.status(), rig.native.currentTime]).toEqual(['Playing', 0]);
  });

  test('skips land on segments and chapters, and never past what is voiced', async () => {
    await rig.generate(tech, 'stream');
    const after = async (action) => {
      await rig.act(action);
      return rig.native.currentTime;
    };
    const { nextSegment, previousSegment, nextChapter, previousChapter, seekTo } = rig.controls;
    expect(await after(nextSegment)).toBe(4);
    expect(await after(nextChapter)).toBe(56);
    expect(await after(nextChapter)).toBe(56);
    expect(await after(() => seekTo(500_000))).toBe(82);
    expect(await after(previousChapter)).toBe(56);
    expect(await after(previousSegment)).toBe(30);
    expect(await after(previousChapter)).toBe(0);
  });

  test("a card's one tap resumes what was just begun, makes a new one later, and replays offline", async () => {
    const tap = () => rig.act(() => rig.briefings.playPortfolio(tech));
    await tap();
    await rig.act(rig.server.briefings[0].finish);
    await rig.hear(20);
    await rig.act(rig.briefings.closeBriefing);
    await tap();
    expect([rig.sounding(), rig.native.currentTime]).toEqual(['file', 20]);

    rig.jump(3_600_000);
    await tap();
    await rig.act(rig.server.briefings[1].stream);
    expect(rig.sounding()).toBe('stream');
    await rig.setOffline(true);
    await tap();
    expect(rig.sounding()).toBe('file');
  });
});
