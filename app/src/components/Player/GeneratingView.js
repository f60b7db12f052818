import { useSelector } from 'react-redux';
import { cohostNames } from '../../services/playback/tracks';
import { selectCurrentContent } from '../../store/playerSlice';
import { GhostButton } from './GhostButton';
import { Interlude } from './Interlude';
import { ProgressLine } from './ProgressLine';
import { SpeakingCohosts } from './SpeakingCohosts';

function stepOf(briefing, { queued, reconnecting, segments }) {
  if (reconnecting) return [0.5, 'The connection dropped. Trying again…'];
  if (queued) return [0.35, 'The studio is busy. Waiting for a turn…'];
  if (!briefing.serverId) return [0.2, 'Checking prices and headlines…'];
  if (segments.length === 0) return [0.55, 'Writing the script…'];
  return [0.85, `${cohostNames(briefing)} are at the microphone…`];
}

export function GeneratingView({ briefing, onCancel }) {
  const [share, message] = stepOf(briefing, useSelector(selectCurrentContent));
  return (
    <Interlude
      art={<SpeakingCohosts cohostIds={briefing.cohostIds} size={104} />}
      title="Making your briefing"
      message={message}
    >
      <ProgressLine label="Progress" share={share} />
      <GhostButton label="Cancel" onPress={onCancel} />
    </Interlude>
  );
}
