import { useSelector } from 'react-redux';
import { formatMoney, formatPrice, formatQuantity } from '#core/money/format.js';
import { selectDevice } from '../store/deviceSlice';
import { locale } from '../utils/locale';

// An item added offline has no currency until it has a price.
const SHOWN = {
  hidden: false,
  money: (amount, currency, options) =>
    currency
      ? formatMoney(amount, currency, { locale, ...options })
      : formatQuantity(amount, { locale }),
  unitCost: (cost, currency) =>
    currency ? formatPrice(cost, { currency }, { locale }) : formatQuantity(cost, { locale }),
  quantity: (quantity) => formatQuantity(quantity, { locale }),
};

const mask = () => '••••';
const HIDDEN = { hidden: true, money: mask, unitCost: mask, quantity: mask };

/** Writers for what the listener holds. A form passes `reveal`, since it is opened on purpose. */
export function useAmounts({ reveal = false } = {}) {
  const hide = useSelector((state) => selectDevice(state).hideAmounts);
  return hide && !reveal ? HIDDEN : SHOWN;
}
