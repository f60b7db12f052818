import { briefingAdded, briefingChanged } from '../../store/briefingsSlice';
import { setDevice } from '../../store/deviceSlice';
import { store } from '../../store/store';
import { downloadThemes } from './themes.web';

jest.mock('../../../assets/themes', () => ({
  THEME_RECORDINGS: { stored: '/stored.mp3', first: '/first.mp3', second: '/second.mp3' },
}));

test('themes are fetched one at a time, after onboarding, and not while a briefing arrives', async () => {
  const fetched = [];
  let finishFile;
  globalThis.navigator ??= {};
  globalThis.caches = { match: async (url) => url === '/stored.mp3' };
  globalThis.fetch = async (url) => {
    fetched.push(url);
    return { arrayBuffer: () => new Promise((resolve) => (finishFile = resolve)) };
  };
  async function fetchedAfter(step) {
    step();
    await new Promise(setImmediate);
    return fetched;
  }
  const dispatching = (action) => () => store.dispatch(action);

  expect(await fetchedAfter(downloadThemes)).toEqual([]);
  expect(await fetchedAfter(dispatching(setDevice({ onboarded: true })))).toEqual(['/first.mp3']);
  store.dispatch(briefingAdded({ id: 'b', status: 'generating', kept: false }));
  expect(await fetchedAfter(finishFile)).toEqual(['/first.mp3']);
  const kept = dispatching(briefingChanged({ id: 'b', kept: true }));
  expect(await fetchedAfter(kept)).toEqual(['/first.mp3', '/second.mp3']);
});
