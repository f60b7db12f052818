import { useSelector } from 'react-redux';
import { startRadio } from '../../services/radio/radio';
import { selectRadio } from '../../store/radioSlice';
import { countOf } from '../../utils/words';
import { GhostButton } from '../Player/GhostButton';
import { Interlude } from '../Player/Interlude';
import { Button, Icon } from '../ui/index.js';

function savedWords(saved, played) {
  if (saved < played) return `You heard ${countOf(saved, 'saved briefing')}`;
  return saved === 1 ? 'This was a saved briefing' : 'These were saved briefings';
}

function summaryOf(reached) {
  const count = (wanted) => reached.filter(({ outcome }) => outcome === wanted).length;
  const [saved, skipped] = [count('saved'), count('skipped')];
  const played = reached.length - skipped;
  const age = saved > 0 ? `${savedWords(saved, played)}, so prices may have moved since.` : null;
  if (reached.length === 0) {
    return ['Nothing to play yet', 'Add an item to a portfolio, then tune in.'];
  }
  if (skipped === 0) return ["That's every portfolio", age ?? "You're all caught up."];
  const advice = age ?? 'Check your connection and try again.';
  return ['Some briefings could not be made', `${played} of ${reached.length} played. ${advice}`];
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
      {reached.length > 0 && <GhostButton label="Start again" onPress={() => startRadio()} />}
    </Interlude>
  );
}
