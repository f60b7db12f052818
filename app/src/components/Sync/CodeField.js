import { Field } from '../ui/index.js';

export const CodeField = (field) => (
  <Field
    autoFocus
    autoCapitalize="characters"
    autoComplete="off"
    autoCorrect={false}
    spellCheck={false}
    returnKeyType="go"
    {...field}
  />
);
