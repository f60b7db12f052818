import { describeOnPhones, launchRig } from '../../../testing/listeningRig';

describeOnPhones((os) => {
  test('a preview that replaces another is heard, before any briefing has played', async () => {
    const { act, phone } = await launchRig({ os });
    const { playPreview } = require('./preview');
    await act(() => playPreview('nora'));
    await act(() => playPreview('marcus'));
    const heard = phone.players.filter(({ playing }) => playing);
    expect(heard.map(({ source }) => source)).toEqual(['marcus']);
  });
});
