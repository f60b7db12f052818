import { useState } from 'react';
import { Dialog } from '../ui';

/** The dialog around a `useAmountForm`. Back or Escape asks before it loses what was typed. */
export function FormDialog({ form, title, message, onSave, onClose, children }) {
  const [asking, setAsking] = useState(false);
  const editing = {
    title,
    message,
    children,
    onClose: form.dirty ? () => setAsking(true) : onClose,
    actions: [
      { label: 'Cancel', variant: 'secondary', onPress: onClose },
      { label: 'Save', onPress: onSave },
    ],
  };
  return (
    <Dialog
      visible
      keepOpen
      {...(asking ? discardQuestion(() => setAsking(false), onClose) : editing)}
    />
  );
}

export const discardQuestion = (onKeep, onDiscard) => ({
  title: 'Discard what you typed?',
  onClose: onKeep,
  actions: [
    { label: 'Keep editing', variant: 'secondary', onPress: onKeep },
    { label: 'Discard', variant: 'danger', onPress: onDiscard },
  ],
});
