import { useSelector } from 'react-redux';
import { startRadio } from '../../services/radio';
import { selectRadio } from '../../store/radioSlice';
import { GhostButton } from '../Player/GhostButton';
import { Interlude } from '../Player/Interlude';
import { Button, Icon } from '../ui/index.js';

function summaryOf(turns) {
  if (turns.length === 0)
    return ['Nothing to play yet', 'Add an item to a portfolio, then tune in.'];
  const played = turns.filter(({ outcome }) => outcome !== 'skipped').length;
  if (played === turns.length) return ["That's every portfolio", "You're all caught up."];
  const tally = `${played} of ${turns.length} played.`;
  return ['Some briefings could not be made', `${tally} Check your connection and try again.`];
}

/** What Radio Mode shows after its one pass. */
export function SignOff({ onDone }) {
  const { turns } = useSelector(selectRadio);
  const [title, message] = summaryOf(turns);
  return (
    <Interlude
      art={<Icon name="radio-outline" size={64} color="brandSoft" />}
      title={title}
      message={message}
    >
      <Button block variant="light" label="Done" onPress={onDone} />
      {turns.length > 0 && <GhostButton label="Start again" onPress={startRadio} />}
    </Interlude>
  );
}
