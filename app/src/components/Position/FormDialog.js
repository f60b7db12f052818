import { useState } from 'react';
import { Dialog } from '../ui';
import { discardQuestion } from './questions';

/**
 * The dialog around a form. A `question` takes the form's place until it is answered,
 * and Back or Escape asks before it loses what was typed.
 */
export function FormDialog({ dirty, question, onSave, onClose, ...content }) {
  const [leaving, setLeaving] = useState(false);
  const editing = {
    ...content,
    onClose: dirty ? () => setLeaving(true) : onClose,
    actions: [
      { label: 'Cancel', variant: 'secondary', onPress: onClose },
      { label: 'Save', onPress: onSave },
    ],
  };
  const shown = leaving ? discardQuestion(() => setLeaving(false), onClose) : (question ?? editing);
  return <Dialog visible keepOpen {...shown} />;
}
