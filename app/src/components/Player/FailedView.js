import { useSelector } from 'react-redux';
import { resumeBriefing, retryBriefing } from '../../services/playback/commands';
import { selectKeptBriefing } from '../../store/briefingsSlice';
import { night } from '../../theme/night';
import { Button, Icon } from '../ui/index.js';
import { GhostButton } from './GhostButton';
import { Interlude } from './Interlude';

export function FailedView({ briefing: { portfolioId, error } }) {
  const last = useSelector((state) => portfolioId && selectKeptBriefing(state, portfolioId));
  return (
    <Interlude
      alert
      art={<Icon name="mic-off-outline" size={64} color={night.warning} />}
      title="This briefing didn't make it"
      message={error}
    >
      <Button block variant="light" icon="refresh" label="Retry" onPress={retryBriefing} />
      {last && (
        <GhostButton label="Play the last briefing" onPress={() => resumeBriefing(last.id)} />
      )}
    </Interlude>
  );
}
