import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { TALK_LEVELS } from '#core/cohosts.js';
import { setPreferences } from '../../services/library/edits';
import { selectPreferences } from '../../store/librarySlice';
import { ChoiceDialog, Row } from '../ui';

const LABEL = 'How much talk';
const OPTIONS = TALK_LEVELS.map(({ id, name, description }) => ({
  id,
  label: name,
  detail: description,
}));

export function TalkChoice() {
  const dispatch = useDispatch();
  const { talk } = useSelector(selectPreferences);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="chatbubbles-outline"
        label={LABEL}
        value={OPTIONS.find(({ id }) => id === talk).label}
        onPress={() => setChoosing(true)}
      />
      <ChoiceDialog
        visible={choosing}
        title={LABEL}
        options={OPTIONS}
        chosen={talk}
        onChoose={(id) => dispatch(setPreferences({ talk: id }))}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
