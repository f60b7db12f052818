import { Refusal } from '#core/refusal.js';

/** Gives `{value}`, or `{error}` with the message of a Refusal. Any other error is a fault. */
export function attempt(action) {
  try {
    return { value: action() };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}
