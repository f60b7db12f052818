import { useMemo } from 'react';
import { localDate } from '#core/ledger/dates.js';
import { unrecordedDividends } from '#core/ledger/dividends.js';
import { useAmounts } from '../../hooks/useAmounts';
import { useNow } from '../../hooks/useNow';
import { useUndoable } from '../../hooks/useUndoable';
import { addReportedEntries } from '../../services/library/edits';
import { countOf, describeDate, describePrice } from '../../utils/words';
import { AppText, Notice } from '../ui';

/** The dividends that the feed reports and no entry records, the latest first. */
export function Dividends({ row: { holding, history } }) {
  const { money } = useAmounts();
  const saveEdit = useUndoable();
  const today = localDate(useNow());
  const all = useMemo(
    () => unrecordedDividends(holding, history, today),
    [holding, history, today],
  );
  const last = all.at(-1);
  if (!last) return null;

  const answer = (label, entries, message) => ({
    label,
    onPress: () => saveEdit(addReportedEntries(holding.id, entries), message),
  });
  return (
    <Notice
      key={last.date}
      tone="success"
      icon="cash-outline"
      message={`You earned a dividend of ${money(last.amount, history.currency)} on ${describeDate(last.date)}.`}
      action={[
        answer('Add', [last], 'Dividend added'),
        all.length > 1 &&
          answer(`Add all ${all.length}`, all, `${countOf(all.length, 'dividend')} added`),
        answer('Skip', [{ ...last, amount: '0' }], 'Dividend skipped'),
      ]}
    >
      <AppText variant="caption">
        {describePrice(last.perShare, history)} a share, before tax.
      </AppText>
    </Notice>
  );
}
