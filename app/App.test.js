import { fireEvent, render, screen } from '@testing-library/react-native';
import App from './App';
import { client } from './src/api/client';

jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-linking', () => ({ createURL: () => 'portfoliopodcast://' }));
jest.mock('expo-audio', () => require('./testing/fakeExpoAudio'));
jest.mock('./src/services/background', () => ({ startBackground: () => {} }));
jest.mock('./src/services/listening', () => ({ startListening: () => {} }));

const apple = { type: 'stock', symbol: 'AAPL', displayName: 'Apple' };
const REPLIES = {
  '/search': [{ ...apple, exchange: '' }],
  '/quotes': [
    { ...apple, price: 120, prevClose: 118, currency: 'USD', asOf: new Date().toISOString() },
  ],
  '/fundamentals': [{ ...apple, week52Low: 90, week52High: 130 }],
};

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('the phone’s screens lead from first launch to a gain, and a screen reader can remove it', async () => {
  jest.useFakeTimers();
  client.defaults.adapter = async (config) => ({
    status: 200,
    data: REPLIES[config.url] ?? [],
    config,
  });
  render(<App />);
  for (const name of ['Skip', 'Get started', 'Create your first portfolio']) await press(name);
  type('Portfolio name', 'Tech');
  await press('Create');
  fireEvent.press(screen.getByText('Tech'));

  await press('Add item');
  fireEvent.press(await screen.findByTestId('result-AAPL'));
  await screen.findByText('$120.00');
  type('Quantity', '10');
  type('Average cost (USD)', '100');
  await press('Save');
  expect(await screen.findByTestId('total-gain')).toHaveTextContent('+$200.00 (+20.0%)');

  const remove = { nativeEvent: { actionName: 'remove' } };
  fireEvent(screen.getByTestId('holding-AAPL'), 'accessibilityAction', remove);
  expect(screen.queryByTestId('holding-AAPL')).toBeNull();
  await press('Undo');
  fireEvent.press(screen.getByTestId('holding-AAPL'));
  await screen.findByLabelText('52-week range $90.00 to $130.00, now $120.00');
}, 120_000);
