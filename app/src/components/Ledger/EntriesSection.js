import { useState } from 'react';
import { AppText, Row, Section } from '../ui';
import { AddEntry } from './AddEntry';
import { EntryDialog } from './EntryDialog';
import { EntryRow } from './EntryRow';
import { newestFirst } from './kinds';

const SHOWN = 5;

/** A holding's latest entries, and the first that cannot be true, however old it is. */
export function EntriesSection({ row, onShowAll }) {
  const { entries, type } = row.holding;
  const [editing, setEditing] = useState(null);
  if (type === 'index' && entries.length === 0) return null;

  const listed = newestFirst(entries).filter(
    ({ id }, place) => place < SHOWN || id === row.impossible[0]?.id,
  );
  return (
    <Section title="Entries" action={<AddEntry variant="tonal" row={row} />}>
      {entries.length === 0 && (
        <AppText color="muted">
          Add dated purchases, sales and dividends to see your realised gain and your return over
          time.
        </AppText>
      )}
      {listed.map((entry) => (
        <EntryRow key={entry.id} row={row} entry={entry} onPress={() => setEditing(entry)} />
      ))}
      {entries.length > listed.length && (
        <Row label={`All ${entries.length} entries`} onPress={onShowAll} />
      )}
      {editing && <EntryDialog row={row} entry={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
