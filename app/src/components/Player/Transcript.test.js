import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { playhead } from '../../services/playback/playhead';
import { contentChanged } from '../../store/contentsSlice';
import { setDevice } from '../../store/deviceSlice';
import { briefingCued } from '../../store/playerSlice';
import { store } from '../../store/store';
import { maskAmounts } from '../../utils/maskAmounts';
import { Transcript } from './Transcript';

// With amounts hidden each line passes through this as it is drawn, which shows what is drawn.
jest.mock('../../utils/maskAmounts', () => ({ maskAmounts: jest.fn((text) => text) }));

const script = (count) =>
  Array.from({ length: count }, (_, index) => ({
    ...{ speaker: 'nora', text: `${index}`, personal: true, chapter: { index: 0 } },
    ...{ startMs: index * 5000, endMs: index * 5000 + 4600 },
  }));

function linesDrawnBy(change) {
  maskAmounts.mockClear();
  act(() => void change());
  return maskAmounts.mock.calls.flat();
}

test('playback and a growing script redraw only the lines that change', () => {
  const receive = (count) => store.dispatch(contentChanged({ id: 'a', segments: script(count) }));
  store.dispatch(setDevice({ hideAmounts: true }));
  store.dispatch(briefingCued({ id: 'a' }));
  receive(30);
  render(
    <Provider store={store}>
      <Transcript />
    </Provider>,
  );
  expect(linesDrawnBy(() => playhead.set(4000))).toEqual([]);
  expect(linesDrawnBy(() => playhead.set(5200))).toEqual(['0', '1']);
  expect(linesDrawnBy(() => receive(31))).toEqual(['30']);
});
