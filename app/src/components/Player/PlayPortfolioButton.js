import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useBriefingPrefetch } from '../../hooks/useBriefingPrefetch';
import { useOnline } from '../../hooks/useOnline';
import { openOnAir, playPortfolio } from '../../services/playback/commands';
import { pause } from '../../services/playback/controls';
import { selectBriefings, selectCurrentBriefing } from '../../store/briefingsSlice';
import { selectHoldings, selectPortfolios } from '../../store/librarySlice';
import { selectBriefingToReplay } from '../../store/nowPlaying';
import { selectWantsSound } from '../../store/playerSlice';
import { colors, radius } from '../../theme/index.js';
import { Icon, Touchable } from '../ui/index.js';

/** Fetching ahead for twenty portfolios would flood the feed, so it is for the top and the recent. */
const selectIsLikely = (state, id) =>
  selectPortfolios(state)
    .slice(0, 2)
    .some((portfolio) => portfolio.id === id) ||
  selectBriefings(state)
    .slice(-3)
    .some(({ portfolioId }) => portfolioId === id);

/** Plays a portfolio from its card, in one tap. */
export function PlayPortfolioButton({ portfolio: { id, name } }) {
  const online = useOnline();
  const isEmpty = useSelector((state) => selectHoldings(state, id).length === 0);
  const hasKept = useSelector((state) => Boolean(selectBriefingToReplay(state, id, false)));
  const onAir = useSelector(
    (state) => selectWantsSound(state) && selectCurrentBriefing(state)?.portfolioId === id,
  );
  useBriefingPrefetch(id, { enabled: useSelector((state) => selectIsLikely(state, id)) });
  if (isEmpty) return null;

  function listen() {
    playPortfolio(id);
    openOnAir();
  }

  return (
    <Touchable
      label={`${onAir ? 'Pause' : 'Play'} ${name}`}
      disabled={!online && !hasKept && !onAir}
      onPress={onAir ? pause : listen}
      style={styles.disc}
    >
      <Icon
        name={onAir ? 'pause' : 'play'}
        size={24}
        color="onBrand"
        style={!onAir && styles.nudged}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  nudged: { marginLeft: 3 },
});
