import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BEATS, MANNERS } from '#core/cohosts.js';
import { randomPortrait } from '../components/Cohosts/portrait/parts';
import { DescribedChoices } from '../components/OwnCohost/DescribedChoices';
import { EditorFooter } from '../components/OwnCohost/EditorFooter';
import { NameAndPortrait } from '../components/OwnCohost/NameAndPortrait';
import { PortraitChoices } from '../components/OwnCohost/PortraitChoices';
import { VoiceChoices } from '../components/OwnCohost/VoiceChoices';
import { discardQuestion } from '../components/Position/questions';
import { Dialog, IconButton, Screen } from '../components/ui';
import { useSnackbar } from '../context/SnackbarContext';
import { useCohostDraft } from '../hooks/useCohostDraft';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useUndoable } from '../hooks/useUndoable';
import { seatCohost } from '../services/cohosts/seats';
import { deleteOwnCohost, saveOwnCohost } from '../services/library/edits';
import { newId } from '../services/platform/random';
import { selectOwnCohosts } from '../store/librarySlice';
import { attempt } from '../utils/attempt';

const newCohost = () => ({
  id: newId(),
  name: '',
  portrait: randomPortrait(),
  voice: { id: 'af_heart', speed: 1, blend: { id: 'bf_emma', weight: 0.5 } },
  manner: MANNERS[0].id,
  beat: BEATS[0].id,
});

/** Edits the cohost `cohostId`, or makes one who then takes `seat`. */
export default function OwnCohostScreen({ navigation, route }) {
  const { cohostId, seat } = route.params;
  const dispatch = useDispatch();
  const show = useSnackbar();
  const saveUndoably = useUndoable();
  const saved = useSelector(selectOwnCohosts).find(({ id }) => id === cohostId);
  const { cohost, setter, voices, dirty } = useCohostDraft(saved ?? newCohost);
  const guard = useLeaveGuard(dirty);
  const nameField = useRef(null);
  const [triedToSave, setTriedToSave] = useState(false);
  const name = cohost.name.trim();

  function add() {
    const { error } = attempt(() => dispatch(saveOwnCohost(cohost)));
    if (!error) dispatch(seatCohost(cohost.id, seat));
    show({ message: error ?? `${name} joins the show` });
    return !error;
  }
  const update = () => !dirty || saveUndoably(saveOwnCohost(cohost), `Saved ${name}`);

  function save() {
    setTriedToSave(true);
    if (!name) nameField.current.focus();
    else if (cohostId ? update() : add()) guard.finish();
  }

  function remove() {
    saveUndoably(deleteOwnCohost(saved.id), `Deleted ${saved.name}`);
    guard.finish();
  }

  return (
    <Screen
      title={cohostId ? 'Edit cohost' : 'New cohost'}
      onBack={navigation.goBack}
      actions={
        saved && <IconButton icon="trash-outline" label={`Delete ${saved.name}`} onPress={remove} />
      }
      footer={<EditorFooter cohost={cohost} voices={voices} onSave={save} />}
    >
      <NameAndPortrait
        ref={nameField}
        cohost={cohost}
        error={triedToSave && !name && 'Give your cohost a name.'}
        onChangeText={setter('name')}
      />
      <PortraitChoices portrait={cohost.portrait} onChange={setter('portrait')} />
      <VoiceChoices voice={cohost.voice} onChange={setter('voice')} />
      <DescribedChoices
        title="Manner"
        choices={MANNERS}
        value={cohost.manner}
        onChange={setter('manner')}
      />
      <DescribedChoices
        title="Beat"
        choices={BEATS}
        value={cohost.beat}
        onChange={setter('beat')}
      />
      <Dialog
        {...discardQuestion(guard.stay, guard.leave)}
        visible={guard.asking}
        title={cohostId ? 'Discard your changes?' : 'Discard this cohost?'}
      />
    </Screen>
  );
}
