import { Refusal } from './refusal.js';

/** One line that names the field and its fault, such as `quotes.0.price: expected a number`. */
export const describeIssue = (path, message) =>
  path.length > 0 ? `${path.join('.')}: ${message}` : message;

export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal('invalid_input', describeIssue(path, message));
}
