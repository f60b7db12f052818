import { useState } from 'react';
import { formatPrice } from '#core/money/format.js';
import { majorUnitCost, minorUnitHint } from '#core/valuation/minor-units.js';
import { locale } from '../../utils/locale';

// Each question is the props of a Dialog.

export const discardQuestion = (onKeep, onDiscard) => ({
  title: 'Discard what you typed?',
  onClose: onKeep,
  actions: [
    { label: 'Keep editing', variant: 'secondary', onPress: onKeep },
    { label: 'Discard', variant: 'danger', onPress: onDiscard },
  ],
});

/**
 * `submit` saves a valid form, but first asks about a cost that looks typed in pence: the keyboard
 * may have hidden the hint under its field.
 */
export function useCheckedSave({ form, costField, quote, save }) {
  const [asking, setAsking] = useState(false);
  const cost = form.values[costField];
  const major = majorUnitCost(cost, quote);
  const answer = (action) => () => {
    setAsking(false);
    action?.();
  };
  const submit = () => {
    if (!form.valid) form.showErrors();
    else if (major) setAsking(true);
    else save();
  };
  if (!asking || !major) return { submit, question: null };

  const [typed, likely] = [cost, major].map((amount) => formatPrice(amount, quote, { locale }));
  const question = {
    title: minorUnitHint(cost, quote, { locale }),
    message: `You typed ${typed} a share, and the price is ${formatPrice(quote.price, quote, { locale })}.`,
    onClose: answer(),
    actions: [
      { label: `Keep ${typed}`, variant: 'secondary', onPress: answer(save) },
      { label: `Use ${likely}`, onPress: answer(() => form.setValue(costField, major)) },
    ],
  };
  return { submit, question };
}
