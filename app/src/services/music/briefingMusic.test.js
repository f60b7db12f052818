import { THEME_RECORDINGS } from '../../../assets/themes';
import { setOwnMusic } from '../../store/ownMusicSlice';
import { createAppStore } from '../../store/store';
import { setPreferences } from '../library/edits';
import { musicForBriefing, waitingMusic } from './briefingMusic';

jest.mock('../platform/clipFiles', () => jest.requireActual('../platform/clipFiles.web'));
jest.mock('../../../assets/themes', () => ({
  THEME_RECORDINGS: { 'jazz-bright-bed': 1, 'jazz-bright-bed-drums': 2 },
}));

const clips = { intro: 'INTRO', sting: 'STING', outro: 'OUTRO' };

function stateWith(music, own = null) {
  const store = createAppStore();
  store.dispatch(setPreferences({ music }));
  store.dispatch(setOwnMusic(own));
  return store.getState();
}

test('clips leave the device only while own music is the theme', () => {
  expect(musicForBriefing(stateWith({ themeTrackId: 'own' }, { clips })).clips).toEqual(clips);
  expect(musicForBriefing(stateWith({ themeTrackId: 'jazz' }, { clips })).clips).toBeUndefined();
});

test('a linked device without the clips plays a built-in theme and says why', () => {
  expect(musicForBriefing(stateWith({ themeTrackId: 'own', musicVolume: 0.3 }))).toEqual({
    music: expect.objectContaining({ themeTrackId: 'newsroom', musicVolume: 0.3 }),
    notice: 'Your own music is not on this device, so Newsroom plays here.',
  });
});

test('the waiting music follows the theme, its remix and the volume', () => {
  const jazz = { themeTrackId: 'jazz', musicVolume: 0.3, remixes: { jazz: { drums: false } } };
  expect(waitingMusic(stateWith(jazz))).toEqual({
    sound: THEME_RECORDINGS['jazz-bright-bed'],
    volume: 0.3,
  });
  expect(waitingMusic(stateWith({ themeTrackId: 'own' }, { clips })).sound.uri).toMatch(/INTRO$/);
  expect(waitingMusic(stateWith({ themeTrackId: 'none' }))).toBeNull();
  expect(waitingMusic(stateWith({ musicVolume: 0 }))).toBeNull();
});
