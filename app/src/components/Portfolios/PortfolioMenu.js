import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useUndoable } from '../../hooks/useUndoable';
import { deletePortfolio, renamePortfolio } from '../../services/library/edits';
import { Dialog, IconButton, Menu } from '../ui';
import { NameDialog } from './NameDialog';

/** A portfolio's options: Rename, the caller's `items`, and Delete. */
export function PortfolioMenu({ portfolio: { id, name }, items = [], onDeleted }) {
  const dispatch = useDispatch();
  const saveEdit = useUndoable();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const remove = () => {
    close();
    onDeleted?.();
    saveEdit(deletePortfolio(id), `Deleted ${name}`);
  };
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${name}`}
        onPress={() => setOpen('menu')}
      />
      <Menu
        visible={open === 'menu'}
        title={name}
        onClose={close}
        items={[
          { icon: 'pencil-outline', label: 'Rename', onPress: () => setOpen('rename') },
          ...items,
          {
            icon: 'trash-outline',
            label: 'Delete',
            danger: true,
            onPress: () => setOpen('delete'),
          },
        ]}
      />
      {open === 'rename' && (
        <NameDialog
          title="Rename portfolio"
          saveLabel="Save"
          initialName={name}
          onSave={(typed) => dispatch(renamePortfolio(id, typed))}
          onClose={close}
        />
      )}
      <Dialog
        visible={open === 'delete'}
        title={`Delete “${name}”?`}
        message="Its items and positions go too, here and on any linked device."
        onClose={close}
        actions={[
          { label: 'Cancel', variant: 'secondary', onPress: close },
          { label: 'Delete portfolio', variant: 'danger', onPress: remove },
        ]}
      />
    </>
  );
}
