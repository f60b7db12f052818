import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Provider } from 'react-redux';
import { createAppStore } from '../../store/store';
import { Menu } from '../ui';
import { EditDialog } from './EditDialog';

const holding = {
  type: 'stock',
  symbol: 'ACME',
  quantity: '10',
  avgCost: '100',
  quoteCurrency: 'USD',
};
const quote = {
  type: 'stock',
  symbol: 'ACME',
  price: 120,
  currency: 'USD',
  asOf: new Date().toISOString(),
};

function openEditor(row) {
  const handlers = { onSave: jest.fn(), onClose: jest.fn() };
  render(
    <Provider store={createAppStore()}>
      <EditDialog row={{ holding, quote, ...row }} {...handlers} />
    </Provider>,
  );
  return handlers;
}

test('the form shows how it read "1,234", and saves that', () => {
  const { onSave } = openEditor();
  fireEvent.changeText(screen.getByLabelText('Quantity'), '1,234');
  expect(screen.getByText('$148,080.00')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onSave).toHaveBeenCalledWith({ quantity: '1234', avgCost: '100' });
});

test('a cost in the old currency is not offered under the new one', () => {
  openEditor({ quote: { ...quote, currency: 'EUR' }, leftOut: { code: 'currency-changed' } });
  expect(screen.getByLabelText('Average cost (EUR)').props.value).toBe('');
});

test('the back button asks before it loses typed text', () => {
  const { onClose } = openEditor();
  fireEvent.changeText(screen.getByLabelText('Quantity'), '11');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Quantity').props.value).toBe('11');
});

test('on iOS a menu’s choice waits until the menu has gone', () => {
  const onPress = jest.fn();
  render(<Menu visible title="Tech" items={[{ label: 'Rename', onPress }]} onClose={() => {}} />);
  fireEvent.press(screen.getByText('Rename'));
  expect(onPress).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onPress).toHaveBeenCalledTimes(1);
});
