import { useState } from 'react';
import { localDate } from '#core/ledger/dates.js';
import { isBalance } from '#core/ledger/entries.js';
import { useAmountForm } from '../../hooks/useAmountForm';
import { useEditPreview } from '../../hooks/useEditPreview';
import { useUndoable } from '../../hooks/useUndoable';
import { addEntry, deleteEntry, editEntry } from '../../services/library/edits';
import { describeDate } from '../../utils/words';
import { FormDialog } from '../Position/FormDialog';
import { PositionPreview } from '../Position/PositionPreview';
import { useCheckedSave } from '../Position/questions';
import { SwitchRow } from '../ui';
import { EntryFields } from './EntryFields';
import { currencyOf, KINDS, rulesOf } from './kinds';

/** A balance dated after `date` that the entry would count on top of, unless it is part of it. */
function laterBalance({ entries }, { kind, date }, entry) {
  if (!['buy', 'sell', 'split'].includes(kind)) return undefined;
  const place =
    entry && !entry.inLaterBalance ? entries.findIndex(({ id }) => id === entry.id) : undefined;
  return entries.slice(0, place).find((other) => isBalance(other) && other.date > date);
}

/** Adds an entry of a `kind`, or edits an `entry`. It shows the position that saving would give. */
export function EntryDialog({ row, entry, kind = entry.kind, onClose }) {
  const { holding, quote } = row;
  const { name, action, help, fields, unitField } = KINDS[kind];
  const saveEdit = useUndoable();
  const [opened] = useState(() => entry ?? { kind, date: localDate(Date.now()) });
  const [chosen, setChosen] = useState({});
  const choose = (field) => (value) => setChosen({ ...chosen, [field]: value });
  const form = useAmountForm(
    Object.fromEntries(Object.keys(fields).map((field) => [field, opened[field]])),
    rulesOf(kind, entry),
  );

  // Only the changes are written, so another device's edit to the rest stays.
  const changes = { ...chosen, ...form.changes };
  const dirty = Object.keys(changes).length > 0;
  const draft = { ...opened, ...changes };
  const balance = laterBalance(holding, draft, entry);
  const edit = entry
    ? editEntry(entry.id, changes)
    : addEntry(holding.id, {
        ...draft,
        inLaterBalance: (balance && draft.inLaterBalance) || undefined,
      });
  const { value: after, error } = useEditPreview(holding.id, form.valid && edit);

  const finish = (change, verb) => {
    saveEdit(change, `${name} ${verb}`);
    onClose();
  };
  const remove = () => finish(deleteEntry(entry.id), 'deleted');
  const save = () => after && (dirty ? finish(edit, 'saved') : onClose());
  const { submit, question } = useCheckedSave({ form, costField: unitField, quote, save });
  const priced = { quote, currency: currencyOf(row) };

  return (
    <FormDialog
      dirty={dirty}
      title={entry ? `Edit ${name.toLowerCase()}` : action}
      message={help}
      error={error}
      question={question}
      removal={entry && { label: 'Delete this entry', onPress: remove }}
      onSave={submit}
      onClose={onClose}
    >
      <EntryFields
        {...{ kind, form, priced }}
        autoFocus={!entry}
        date={draft.date}
        onDate={choose('date')}
        onSubmit={submit}
      />
      {balance && (
        <SwitchRow
          label="Already in my balance"
          detail={`Your position of ${describeDate(balance.date)} includes it.`}
          value={draft.inLaterBalance}
          onChange={choose('inLaterBalance')}
        />
      )}
      {kind === 'split' && entry && (
        <SwitchRow
          label="Already counted"
          detail="My earlier entries are in the new shares."
          value={draft.counted}
          onChange={choose('counted')}
        />
      )}
      {after && !fields.amount && <PositionPreview holding={after} {...priced} />}
    </FormDialog>
  );
}
