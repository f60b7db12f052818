import { useState } from 'react';
import { Dialog, Row } from '../ui';
import { discardQuestion } from './questions';

/**
 * The dialog around a form. A `question` takes the form's place until it is answered,
 * and Back or Escape asks before it loses what was typed. `removal` is `{label, onPress}`.
 */
export function FormDialog({ dirty, question, onSave, onClose, removal, children, ...content }) {
  const [leaving, setLeaving] = useState(false);
  const editing = {
    ...content,
    children: (
      <>
        {children}
        {removal ? <Row danger icon="trash-outline" chevron={false} {...removal} /> : null}
      </>
    ),
    onClose: dirty ? () => setLeaving(true) : onClose,
    actions: [
      { label: 'Cancel', variant: 'secondary', onPress: onClose },
      { label: 'Save', onPress: onSave },
    ],
  };
  const shown = leaving ? discardQuestion(() => setLeaving(false), onClose) : (question ?? editing);
  return <Dialog visible keepOpen {...shown} />;
}
