import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import {
  addEntry,
  addHolding,
  createPortfolio,
  editEntry,
  setPosition,
} from '../../services/library/edits';
import { selectHoldings } from '../../store/librarySlice';
import { createAppStore } from '../../store/store';
import { EntryDialog } from '../Ledger/EntryDialog';
import { Menu } from '../ui';
import { EditDialog } from './EditDialog';

const ACME = { type: 'stock', symbol: 'ACME' };
const quote = { ...ACME, price: 120, currency: 'USD', asOf: new Date().toISOString() };

let store, portfolioId, id;

beforeEach(() => {
  store = createAppStore();
  portfolioId = store.dispatch(createPortfolio({ name: 'Tech' }));
  const position = { quantity: '10', avgCost: '100', quoteCurrency: 'USD' };
  id = store.dispatch(addHolding(portfolioId, { ...ACME, ...position }));
});

const held = () => selectHoldings(store.getState(), portfolioId)[0];
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const save = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

function open(Form, { row, ...props } = {}) {
  const onClose = jest.fn();
  function Current() {
    const [holding] = useSelector((state) => selectHoldings(state, portfolioId));
    return <Form row={{ holding, quote, ...row }} onClose={onClose} {...props} />;
  }
  render(
    <Provider store={store}>
      <Current />
    </Provider>,
  );
  return { onClose };
}

test('the form shows how it read "1,234", and saves that', () => {
  open(EditDialog);
  type('Quantity', '1,234');
  expect(screen.getByText('$148,080.00')).toBeTruthy();
  save();
  expect(held()).toMatchObject({ quantity: '1234', avgCost: '100' });
});

test('a cost in the old currency is neither shown nor kept under the new one', () => {
  const row = { quote: { ...quote, currency: 'EUR' }, leftOut: { code: 'currency-changed' } };
  open(EditDialog, { row });
  expect(screen.getByLabelText('Average cost (EUR)').props.value).toBe('');
  save();
  expect(held()).toMatchObject({ quantity: '10', avgCost: null, quoteCurrency: 'EUR' });
});

test('a quantity that arrives while the form is open stays when only the cost is changed', () => {
  open(EditDialog);
  act(() => void store.dispatch(setPosition(id, { quantity: '25' })));
  type('Average cost (USD)', '90');
  save();
  expect(held()).toMatchObject({ quantity: '25', avgCost: '90' });
});

test('so does a change to another figure of an open entry', () => {
  store.dispatch(addEntry(id, { kind: 'buy', quantity: '5', price: '110', fee: '2' }));
  const entry = held().entries.at(-1);
  open(EntryDialog, { entry });
  act(() => void store.dispatch(editEntry(entry.id, { quantity: '6' })));
  type('Price paid (USD)', '111');
  type('Fee (USD)', '');
  save();
  const { quantity, price, fee } = held().entries.at(-1);
  expect([quantity, price, fee]).toEqual(['6', '111', undefined]);
});

test('free shares are saved on the day chosen in the phone’s date picker', () => {
  open(EntryDialog, { kind: 'buy' });
  type('Quantity bought', '10');
  type('Price paid (USD)', '0.00');
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(2024, 1, 29, 23, 30),
  );
  save();
  expect(held().entries.at(-1)).toMatchObject({ date: '2024-02-29', price: '0' });
  expect(held()).toMatchObject({ quantity: '20', avgCost: '50' });
});

test('the back button asks before it loses typed text', () => {
  const { onClose } = open(EditDialog);
  type('Quantity', '11');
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
