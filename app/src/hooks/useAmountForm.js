import { useState } from 'react';
import { formatForEditing } from '#core/money/format.js';
import { parseAmount } from '#core/money/parse.js';
import { attempt } from '../utils/attempt';
import { locale } from '../utils/locale';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const textOf = (amount) => formatForEditing(amount, { locale });

/**
 * Fields of amounts, named by the keys of `initial`. `values` are read as they are typed, and are
 * null where blank or unreadable. Errors wait for `showErrors`, since "0." is on its way to "0.5".
 */
export function useAmountForm(initial, { required = false } = {}) {
  const [pristine] = useState(() => mapValues(initial, textOf));
  const [texts, setTexts] = useState(pristine);
  const [submitted, setSubmitted] = useState(false);

  const readings = mapValues(texts, (text) =>
    text.trim() || required ? attempt(() => parseAmount(text, locale)) : {},
  );
  const values = mapValues(readings, ({ value }) => value ?? null);
  const setText = (name, text) => setTexts((current) => ({ ...current, [name]: text }));

  return {
    values,
    dirty: Object.keys(texts).some((name) => texts[name] !== pristine[name]),
    valid: Object.values(readings).every(({ error }) => !error),
    setValue: (name, amount) => setText(name, textOf(amount)),
    showErrors: () => setSubmitted(true),
    field: (name) => ({
      value: texts[name],
      error: submitted ? readings[name].error : undefined,
      onChangeText: (text) => setText(name, text),
      inputMode: 'decimal',
      autoComplete: 'off',
    }),
  };
}
