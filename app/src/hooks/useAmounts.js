import { useSelector } from 'react-redux';
import { formatMoney, formatPrice, formatQuantity } from '#core/money/format.js';
import { selectDevice } from '../store/deviceSlice';
import { locale } from '../utils/locale';

const SHOWN = {
  hidden: false,
  money: (amount, currency, options) => formatMoney(amount, currency, { locale, ...options }),
  unitCost: (cost, currency) =>
    currency ? formatPrice(cost, { currency }, { locale }) : formatQuantity(cost, { locale }),
  quantity: (quantity) => formatQuantity(quantity, { locale }),
  twinNotice: (holding) => holding.twinNotice,
};

const mask = () => '••••';
const HIDDEN = {
  hidden: true,
  money: mask,
  unitCost: mask,
  quantity: mask,
  // The full notice names the other device's quantity and cost.
  twinNotice: (holding) =>
    holding.twinNotice && 'Another device has a different position for this item.',
};

/** Writers for what the listener holds. A form passes `reveal`, since it is opened on purpose. */
export function useAmounts({ reveal = false } = {}) {
  const hide = useSelector((state) => selectDevice(state).hideAmounts);
  return hide && !reveal ? HIDDEN : SHOWN;
}
