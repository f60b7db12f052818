import { unusable } from './faults.js';

export const LEAVE_OUT = { value: 'leave-out', label: 'Leave it out' };

/**
 * A question is `{id, line, title, detail, choices: [{value, label, detail}], reason, fix,
 * otherwise}`. Where nobody can answer, `reason` says what is unclear and `fix` how to settle it.
 *
 * `ask` gives the answer. With none it adds the question to `open` and gives `otherwise`, which
 * must risk no wrong figure; if there is no such choice, it refuses.
 */
export function createAsker(answers) {
  const open = new Map();
  function ask(question) {
    const { id, line, reason, fix, otherwise = LEAVE_OUT.value } = question;
    if (answers[id] === undefined && !open.has(id)) open.set(id, question);
    const answer = answers[id] ?? otherwise;
    if (answer !== LEAVE_OUT.value) return answer;
    const [firstOpen] = open.values();
    throw unusable(reason, { line, fix, question: firstOpen });
  }
  return { ask, open };
}
