import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { buyRadioMode } from '../../services/radio/subscription';
import { store } from '../../store/store';
import { SubscriptionSection } from './SubscriptionSection';

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ navigate() {} }) }));

test('it shows a purchase made after a failed restore, and still does 73 hours later', async () => {
  jest.useFakeTimers();
  render(
    <Provider store={store}>
      <SubscriptionSection />
    </Provider>,
  );
  await act(async () => fireEvent.press(screen.getByText('Restore purchase')));
  expect(screen.getByText(/^No current purchase/)).toBeVisible();
  fireEvent.press(screen.getByText('Not subscribed'));
  await act(buyRadioMode);
  expect(screen.queryByText(/^No current purchase/)).toBeNull();

  jest.setSystemTime(Date.now() + 73 * 3_600_000);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByText(/^Active until/)).toBeVisible();
});
