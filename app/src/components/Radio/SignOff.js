import { useSelector } from 'react-redux';
import { startRadio } from '../../services/radio/radio';
import { selectRadio } from '../../store/radioSlice';
import { GhostButton } from '../Player/GhostButton';
import { Interlude } from '../Player/Interlude';
import { Button, Icon } from '../ui/index.js';

function summaryOf(reached) {
  if (reached.length === 0)
    return ['Nothing to play yet', 'Add an item to a portfolio, then tune in.'];
  const played = reached.filter(({ outcome }) => outcome !== 'skipped').length;
  if (played === reached.length) return ["That's every portfolio", "You're all caught up."];
  const tally = `${played} of ${reached.length} played.`;
  return ['Some briefings could not be made', `${tally} Check your connection and try again.`];
}

/** What Radio Mode shows after its one pass. */
export function SignOff({ onDone }) {
  const { reached } = useSelector(selectRadio);
  const [title, message] = summaryOf(reached);
  return (
    <Interlude
      art={<Icon name="radio-outline" size={64} color="brandSoft" />}
      title={title}
      message={message}
    >
      <Button block variant="light" label="Done" onPress={onDone} />
      {reached.length > 0 && <GhostButton label="Start again" onPress={startRadio} />}
    </Interlude>
  );
}
