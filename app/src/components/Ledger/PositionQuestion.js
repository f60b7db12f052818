import { priceInMinorUnits } from '#core/valuation/minor-units.js';
import { useAmounts } from '../../hooks/useAmounts';
import { useUndoable } from '../../hooks/useUndoable';
import { addReportedEntries, correctHolding, editEntry } from '../../services/library/edits';
import { describeDate, describePrice } from '../../utils/words';
import { Notice } from '../ui';
import { KINDS } from './kinds';

// A question is `{message, answers}`, and an answer is `[label, edit, what was done]`.

function splitQuestion({ holding: { id, symbol }, pendingSplits: [split] }) {
  if (!split) return null;
  const ratio = KINDS.split.describe(split);
  return {
    message: `${symbol} split ${ratio} on ${describeDate(split.date)}. Apply it, unless you entered your shares as they are now.`,
    answers: [
      ['Apply', addReportedEntries(id, [split]), 'Split applied'],
      ['Already counted', addReportedEntries(id, [{ ...split, counted: true }]), 'Split noted'],
    ],
  };
}

function penceQuestion({ holding, quote }, { hidden }) {
  const doubt = priceInMinorUnits(holding, quote);
  if (!doubt) return null;
  const { entry, field, major } = doubt;
  const [price, ...costs] = [quote.price, entry[field], major].map((it) =>
    describePrice(it, quote),
  );
  const [typed, likely] = hidden ? ['what I typed', 'a hundredth'] : costs;
  const asked = hidden
    ? 'far more. Was that in pence or cents?'
    : `${typed}. Did you mean ${likely}?`;
  return {
    message: `${holding.symbol} costs ${price} a share, and you typed ${asked}`,
    answers: [
      [`Use ${likely}`, editEntry(entry.id, { [field]: major }), 'Cost corrected'],
      [`Keep ${typed}`, correctHolding(holding.id, quote), 'Cost kept'],
    ],
  };
}

/** The first question that keeps one of `rows` out of the figures. Each is answered in one tap. */
export function PositionQuestion({ rows }) {
  const amounts = useAmounts();
  const saveEdit = useUndoable();
  const question = rows
    .map((row) => penceQuestion(row, amounts) ?? splitQuestion(row))
    .find(Boolean);
  if (!question) return null;
  return (
    <Notice
      key={question.message}
      tone="warning"
      icon="help-circle-outline"
      message={question.message}
      action={question.answers.map(([label, edit, done]) => ({
        label,
        onPress: () => saveEdit(edit, done),
      }))}
    />
  );
}
