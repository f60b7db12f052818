import { useSelector } from 'react-redux';
import { resumeBriefing } from '../../services/playback/commands';
import { selectKeptBriefings } from '../../store/briefingsSlice';
import { GhostButton } from './GhostButton';

/** Offers the portfolio's last whole briefing, if it has one, in place of `briefing`. */
export function LastBriefingButton({ briefing: { portfolioId }, style }) {
  const last = useSelector((state) => portfolioId && selectKeptBriefings(state, portfolioId)[0]);
  if (!last) return null;
  return (
    <GhostButton
      label="Play the last briefing"
      onPress={() => resumeBriefing(last.id)}
      style={style}
    />
  );
}
