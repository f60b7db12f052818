import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOnline } from '../../hooks/useOnline';
import { useNow } from '../../hooks/useNow';
import { generateBriefing, openPlayer, resumeBriefing } from '../../services/playback/commands';
import { selectPlayableBriefing } from '../../store/briefingsSlice';
import { selectHoldings } from '../../store/librarySlice';
import { space } from '../../theme/index.js';
import { describeMoment } from '../../utils/words';
import { clockText } from '../../utils/timeline';
import { AppText, Button, Icon, Touchable } from '../ui/index.js';

function LastBriefing({ briefing: { id, createdAt, durationMs, positionMs } }) {
  const now = useNow();
  const begun = positionMs > 0;
  const length = durationMs && `${clockText(durationMs - positionMs)}${begun ? ' left' : ''}`;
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
          {[describeMoment(createdAt, now), length].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A portfolio's main action, and its last briefing unless that is already in the mini-player. */
export function BriefingActions({ portfolioId }) {
  const online = useOnline();
  const holdings = useSelector((state) => selectHoldings(state, portfolioId));
  const last = useSelector((state) => selectPlayableBriefing(state, portfolioId));
  const currentId = useSelector((state) => state.player.currentId);

  function generate() {
    generateBriefing({ portfolioId });
    openPlayer();
  }

  return (
    <>
      {last && last.id !== currentId && <LastBriefing briefing={last} />}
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
  last: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
