import { Refusal } from '../../refusal.js';
import { sortedBy } from '../../sorting.js';

const MOST_LINES_NAMED = 6;
const LONGEST_QUOTED = 40;

export const quoted = (text) =>
  `"${text.length > LONGEST_QUOTED ? `${text.slice(0, LONGEST_QUOTED)}…` : text}"`;

/** Why a row, an instrument or the whole file cannot be used. */
export function unusable(reason, { line, fix, question } = {}) {
  const message = [line && `Line ${line}:`, `${reason}.`, fix].filter(Boolean).join(' ');
  return Object.assign(new Refusal('unusable', message), { reason, line, fix, question });
}

/** Gives `{value}`, or `{fault: {line, reason, fix}}` if `work` refuses. */
export function attemptAt(line, work) {
  try {
    return { value: work() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const reason = error.reason ?? error.message.replace(/\.$/, '');
    return { fault: { line: error.line ?? line, reason, fix: error.fix } };
  }
}

/** Faults with one reason as one, which lists their `lines`, in the file's order. */
export function byReason(faults) {
  const reasons = new Map();
  for (const fault of sortedBy(faults, ({ line }) => line)) {
    if (!reasons.has(fault.reason)) reasons.set(fault.reason, { ...fault, lines: [] });
    reasons.get(fault.reason).lines.push(fault.line);
  }
  return [...reasons.values()];
}

/** "line 4", or "lines 2, 3, 5, 6, 8, 9 and 12 more". */
export function linesOf({ line, lines = [line] }) {
  const unnamed = lines.length - MOST_LINES_NAMED;
  const named = lines.slice(0, MOST_LINES_NAMED).join(', ');
  return `line${lines.length > 1 ? 's' : ''} ${named}${unnamed > 0 ? ` and ${unnamed} more` : ''}`;
}
