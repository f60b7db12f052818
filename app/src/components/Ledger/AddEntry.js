import { useState } from 'react';
import { useUndoable } from '../../hooks/useUndoable';
import { setPosition } from '../../services/library/edits';
import { Button, Menu } from '../ui';
import { EntryDialog } from './EntryDialog';
import { KINDS } from './kinds';

/** The button that asks for a kind of entry, and then opens its form. */
export function AddEntry({ row, ...button }) {
  const { id, type, symbol, quantity, avgCost } = row.holding;
  const saveEdit = useUndoable();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  // An index has no position, and a new entry would be in another currency than the old ones.
  const takesEntries = type !== 'index' && row.leftOut?.code !== 'currency-changed';
  const kinds = Object.entries(KINDS).filter(
    ([kind]) => takesEntries && (kind !== 'split' || type === 'stock'),
  );
  const clear = {
    icon: 'close-circle-outline',
    label: 'Clear position',
    danger: true,
    onPress: () => saveEdit(setPosition(id, { quantity: null, avgCost: null }), 'Position cleared'),
  };
  return (
    <>
      <Button icon="add" label="Add entry" onPress={() => setOpen('menu')} {...button} />
      <Menu
        visible={open === 'menu'}
        title={symbol}
        onClose={close}
        items={[
          ...kinds.map(([kind, { icon, action }]) => ({
            icon,
            label: action,
            onPress: () => setOpen(kind),
          })),
          !row.soldOut && (quantity ?? avgCost) && clear,
        ]}
      />
      {KINDS[open] && <EntryDialog row={row} kind={open} onClose={close} />}
    </>
  );
}
