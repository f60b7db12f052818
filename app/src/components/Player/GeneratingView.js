import { useSelector } from 'react-redux';
import { selectCurrentContent } from '../../store/contentsSlice';
import { selectCohostNames } from '../../store/nowPlaying';
import { GhostButton } from './GhostButton';
import { Interlude } from './Interlude';
import { LastBriefingButton } from './LastBriefingButton';
import { ProgressLine } from './ProgressLine';
import { SpeakingCohosts } from './SpeakingCohosts';

function stepOf(briefing, { queued, reconnecting, segments }, cohostNames) {
  if (reconnecting) return [0.5, 'The connection dropped. Trying again…'];
  if (queued && !briefing.serverId) return [0.35, 'The server is busy. Waiting for a turn…'];
  if (!briefing.serverId) return [0.2, 'Checking prices and headlines…'];
  if (segments.length === 0) return [0.55, 'Writing the script…'];
  return [0.85, `${cohostNames} are at the microphone…`];
}

export function GeneratingView({ briefing, onCancel }) {
  const content = useSelector(selectCurrentContent);
  const [share, message] = stepOf(briefing, content, useSelector(selectCohostNames));
  return (
    <Interlude art={<SpeakingCohosts size={104} />} title="Making your briefing" message={message}>
      <ProgressLine label="Progress" share={share} />
      {content.reconnecting && <LastBriefingButton briefing={briefing} />}
      <GhostButton label="Cancel" onPress={onCancel} />
    </Interlude>
  );
}
