import { z } from 'zod';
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

/** zod checks a list's items before its length, which is slow on a huge list. This counts first. */
export const boundedList = (item, most, message = `expected at most ${most} items`) =>
  z.preprocess((input, context) => {
    if (Array.isArray(input) && input.length > most) {
      context.issues.push({ code: 'custom', message, input });
    }
    return input;
  }, z.array(item).max(most));
