import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { store } from '../../store/store';
import { Scrubber } from './Scrubber';
import { SpeedButton } from './SpeedButton';

test('the native sliders are named by the props that they read', () => {
  render(
    <Provider store={store}>
      <Scrubber />
      <SpeedButton />
    </Provider>,
  );
  fireEvent.press(screen.getByLabelText('Speed, 1×'));
  const sliders = screen.getAllByRole('adjustable').map(({ props }) => props);
  expect(sliders).toMatchObject([
    { accessibilityLabel: 'Position', accessibilityValue: { text: '0:00 of 0:00' } },
    { accessibilityLabel: 'Speed', accessibilityValue: { text: '1×' } },
  ]);
});
