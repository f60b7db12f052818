import { useState } from 'react';
import { attempt } from '../../utils/attempt';
import { Dialog, Field } from '../ui';

/** Mounted while it is open. `onSave(name)` may throw a Refusal, which shows beside the field. */
export function NameDialog({ title, saveLabel, initialName = '', onSave, onClose }) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState();
  const save = () => {
    const result = attempt(() => onSave(name));
    if (result.error) setError(result.error);
    else onClose();
  };
  return (
    <Dialog
      visible
      keepOpen
      title={title}
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: saveLabel, onPress: save },
      ]}
    >
      <Field
        autoFocus
        selectTextOnFocus
        label="Portfolio name"
        placeholder="Retirement"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
