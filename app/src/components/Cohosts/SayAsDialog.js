import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SAY_AS_LENGTH } from '#core/cohosts.js';
import { sayName } from '#core/speech/index.js';
import { useUndoable } from '../../hooks/useUndoable';
import { useVoiceSamples } from '../../hooks/useVoiceSamples';
import { canSay, holdingLine } from '../../services/cohosts/sampleLines';
import { setSayAs } from '../../services/library/edits';
import { selectChosenCohosts } from '../../store/librarySlice';
import { FormDialog } from '../Position/FormDialog';
import { Field, Notice } from '../ui';
import { HearButton } from './HearButton';

const UNREADABLE = 'The voices cannot read this as a name. Spell it as it sounds in English.';

export function SayAsDialog({ holding, onClose }) {
  const saveUndoably = useUndoable();
  const voices = useVoiceSamples();
  const [lead] = useSelector(selectChosenCohosts);
  const [text, setText] = useState(holding.sayAs ?? '');
  const sayAs = text.trim() || null;
  const dirty = sayAs !== holding.sayAs;
  const unreadable = sayAs !== null && !canSay(sayAs);

  function finish(next) {
    const message = `${holding.symbol} will be said ${next ? `as “${next}”` : 'as usual'}`;
    if (next !== holding.sayAs) saveUndoably(setSayAs(holding.id, next), message);
    onClose();
  }
  const save = () => unreadable || finish(sayAs);

  return (
    <FormDialog
      title={`Say ${holding.symbol} as`}
      dirty={dirty}
      onSave={save}
      onClose={onClose}
      removal={holding.sayAs && { label: 'Say it as usual', onPress: () => finish(null) }}
    >
      <Field
        autoFocus
        label="How it sounds"
        hint="Such as “en vidia”. Screens keep the real name."
        placeholder={sayName({ ...holding, sayAs: null }).spoken}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={SAY_AS_LENGTH}
        value={text}
        error={unreadable && UNREADABLE}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <HearButton
        voices={voices}
        id={holding.id}
        samples={[{ lines: [holdingLine(lead, { ...holding, sayAs })] }]}
        label={`Hear ${lead.name} say it`}
        disabled={unreadable}
      />
      {voices.error && <Notice tone="warning" message={voices.error.message} />}
    </FormDialog>
  );
}
