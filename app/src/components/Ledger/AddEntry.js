import { useState } from 'react';
import { Button, Menu } from '../ui';
import { EntryDialog } from './EntryDialog';
import { KINDS } from './kinds';

/** The button that asks for a kind of entry, and then opens its form. */
export function AddEntry({ row, ...button }) {
  const { type, symbol } = row.holding;
  const [open, setOpen] = useState(null);
  // An index has no position, and a new entry must not be in another currency than the old ones.
  if (type === 'index' || row.leftOut?.code === 'currency-changed') return null;

  const close = () => setOpen(null);
  const items = Object.entries(KINDS)
    .filter(([kind]) => kind !== 'split' || type === 'stock')
    .map(([kind, { icon, action }]) => ({ icon, label: action, onPress: () => setOpen(kind) }));
  return (
    <>
      <Button icon="add" label="Add entry" onPress={() => setOpen('menu')} {...button} />
      <Menu visible={open === 'menu'} title={symbol} items={items} onClose={close} />
      {KINDS[open] && <EntryDialog row={row} kind={open} onClose={close} />}
    </>
  );
}
