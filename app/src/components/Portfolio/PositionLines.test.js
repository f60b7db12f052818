import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { setDevice } from '../../store/deviceSlice';
import { createAppStore } from '../../store/store';
import { PositionLines } from './PositionLines';

test.each([
  [false, /quantity 37/],
  [true, /^Another device has a different position/],
])('with hideAmounts %s, a twin’s notice reads %s', (hideAmounts, notice) => {
  const store = createAppStore();
  store.dispatch(setDevice({ hideAmounts }));
  const holding = { twinNotice: 'Also added on another device with quantity 37.' };
  render(
    <Provider store={store}>
      <PositionLines row={{ holding }} />
    </Provider>,
  );
  expect(screen.getByText(notice)).toBeTruthy();
});
