import { Refusal } from '../refusal.js';
import { deleteEntry, editEntry } from './entries.js';
import { listNotices } from './notices.js';
import { restored, withRecords } from './records.js';
import { writeAll } from './registers.js';

/** Takes out of the wrong balance whatever the right one states. */
function overrule(library, right, wrong, context) {
  const left = (figure) => (right[figure] === undefined ? wrong[figure] : undefined);
  const figures = { quantity: left('quantity'), avgCost: left('avgCost') };
  return Object.values(figures).some((figure) => figure !== undefined)
    ? editEntry(library, wrong.id, figures, context)
    : deleteEntry(library, wrong.id, context);
}

/** Ends a notice on every device. `choice` is 'kept' or 'other'. */
export function settleNotice(library, id, choice, context) {
  const notice = listNotices(library).find((candidate) => candidate.id === id);
  if (!notice) throw new Refusal('notice_gone', 'This has already been settled.');
  const { kind, table, key, base, holdingId, kept, other } = notice;
  const [right, wrong] = choice === 'other' ? [other, kept] : [kept, other];
  if (kind === 'position') return overrule(library, right, wrong, context);
  if (kind === 'returned') {
    return withRecords(library, 'holdings', [restored(library.holdings[holdingId], context.now)]);
  }
  const changes = { value: right, ...(kind === 'field' && { base }) };
  return writeAll(library, table, [[key, changes]], context.now);
}
