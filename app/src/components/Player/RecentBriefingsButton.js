import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { KEPT_MEGABYTES, KEPT_PER_PORTFOLIO } from '../../services/briefing/bounds';
import { openPlayer, resumeBriefing } from '../../services/playback/commands';
import { selectKeptBriefings } from '../../store/briefingsSlice';
import { selectPlayer } from '../../store/playerSlice';
import { lengthText } from '../../utils/timeline';
import { describeMoment } from '../../utils/words';
import { Row } from '../ui/index.js';
import { ListButton } from './ListButton';

const BOUNDS = `This device keeps the last ${KEPT_PER_PORTFOLIO} of each portfolio, up to ${KEPT_MEGABYTES} MB in all.`;

function BriefingRows({ briefings, onChosen }) {
  const currentId = useSelector((state) => selectPlayer(state).currentId);
  const now = useNow();
  return briefings.map((briefing) => (
    <Row
      key={briefing.id}
      icon={briefing.id === currentId ? 'volume-high' : 'play-outline'}
      label={describeMoment(briefing.createdAt, now).replace(/^./, (first) => first.toUpperCase())}
      value={lengthText(briefing)}
      aria-current={briefing.id === currentId}
      chevron={false}
      onPress={() => {
        onChosen();
        resumeBriefing(briefing.id);
        openPlayer();
      }}
    />
  ));
}

export function RecentBriefingsButton({ portfolioId, ...button }) {
  const briefings = useSelector((state) => selectKeptBriefings(state, portfolioId));
  return (
    <ListButton
      title="Recent briefings"
      message={BOUNDS}
      icon="time-outline"
      disabled={briefings.length === 0}
      {...button}
    >
      {(close) => <BriefingRows briefings={briefings} onChosen={close} />}
    </ListButton>
  );
}
