import { retryBriefing } from '../../services/playback/commands';
import { night } from '../../theme/night';
import { Button, Icon } from '../ui/index.js';
import { Interlude } from './Interlude';
import { LastBriefingButton } from './LastBriefingButton';

export function FailedView({ briefing }) {
  return (
    <Interlude
      alert
      art={<Icon name="mic-off-outline" size={64} color={night.warning} />}
      title="This briefing didn't make it"
      message={briefing.error}
    >
      <Button block variant="light" icon="refresh" label="Retry" onPress={retryBriefing} />
      <LastBriefingButton briefing={briefing} />
    </Interlude>
  );
}
