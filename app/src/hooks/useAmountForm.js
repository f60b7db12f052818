import { useState } from 'react';
import { formatForEditing } from '#core/money/format.js';
import { parseAmount, readingsOf } from '#core/money/parse.js';
import { attempt } from '../utils/attempt';
import { locale } from '../utils/locale';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const textOf = (amount) => formatForEditing(amount, { locale });

function read(text, { required, mayBeZero } = {}) {
  if (!text.trim() && !required) return {};
  if (mayBeZero && Object.values(readingsOf(text)).includes('0')) return { value: '0' };
  return attempt(() => parseAmount(text, locale));
}

/**
 * Fields of amounts, named by the keys of `initial`, each with any `{required, mayBeZero}` in
 * `rules`. `values` are read as they are typed, and are null where blank or unreadable; `opened` is
 * what the form began with. Errors wait for `showErrors`, since "0." is on its way to "0.5".
 */
export function useAmountForm(initial, rules = {}) {
  const [opened] = useState(initial);
  const [texts, setTexts] = useState(() => mapValues(opened, textOf));
  const [submitted, setSubmitted] = useState(false);

  const readings = mapValues(texts, (text, name) => read(text, rules[name]));
  const values = mapValues(readings, ({ value }) => value ?? null);
  const changed = Object.entries(values).filter(([name]) => texts[name] !== textOf(opened[name]));
  const setText = (name, text) => setTexts((current) => ({ ...current, [name]: text }));

  return {
    opened,
    values,
    changes: Object.fromEntries(changed),
    dirty: changed.length > 0,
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
