import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useBriefingPrefetch } from '../../hooks/useBriefingPrefetch';
import { useOnline } from '../../hooks/useOnline';
import { useNow } from '../../hooks/useNow';
import { generateBriefing, openPlayer, resumeBriefing } from '../../services/playback/commands';
import { selectKeptBriefings } from '../../store/briefingsSlice';
import { selectHoldings } from '../../store/librarySlice';
import { selectBriefingToReplay } from '../../store/nowPlaying';
import { space } from '../../theme/index.js';
import { describeMoment } from '../../utils/words';
import { lengthText } from '../../utils/timeline';
import { AppText, Button, Icon, IconButton, Touchable } from '../ui/index.js';
import { RecentBriefingsButton } from './RecentBriefingsButton';

function LastBriefing({ briefing }) {
  const { id, createdAt, positionMs } = briefing;
  const now = useNow();
  const begun = positionMs > 0;
  function listen() {
    resumeBriefing(id);
    openPlayer();
  }
  return (
    <Touchable onPress={listen} style={styles.last}>
      <Icon name="play-circle" size={28} color="brandMid" />
      <View style={styles.words}>
        <AppText variant="label" color="brand" maxFontSizeMultiplier={1.3}>
          {begun ? 'Resume' : 'Play'} last briefing
        </AppText>
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {[describeMoment(createdAt, now), lengthText(briefing)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A portfolio's main action, and its last briefing unless that is already in the mini-player. */
export function BriefingActions({ portfolioId }) {
  const online = useOnline();
  const holdings = useSelector((state) => selectHoldings(state, portfolioId));
  const last = useSelector((state) => selectBriefingToReplay(state, portfolioId, online));
  const keptCount = useSelector((state) => selectKeptBriefings(state, portfolioId).length);
  const currentId = useSelector((state) => state.player.currentId);
  useBriefingPrefetch(portfolioId);

  function generate() {
    generateBriefing({ portfolioId });
    openPlayer();
  }

  return (
    <>
      {last && last.id !== currentId && (
        <View style={styles.replay}>
          <LastBriefing briefing={last} />
          {keptCount > 1 && (
            <RecentBriefingsButton portfolioId={portfolioId} Trigger={IconButton} />
          )}
        </View>
      )}
      <Button
        block
        icon={online ? 'mic' : 'cloud-offline-outline'}
        label="Generate briefing"
        accessibilityHint={online ? undefined : 'Needs a connection'}
        disabled={!online || holdings.length === 0}
        onPress={generate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  replay: { flexDirection: 'row', alignItems: 'center' },
  last: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
