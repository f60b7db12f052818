import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useElapsedMs, useSpokenSegment } from '../../hooks/usePlayhead';
import { closeBriefing, openOnAir } from '../../services/playback/commands';
import { selectCurrentBriefing } from '../../store/briefingsSlice';
import { selectCohosts, selectTimeline, selectTitle } from '../../store/nowPlaying';
import { selectRadioIsOn } from '../../store/radioSlice';
import { colors, column, radius, space } from '../../theme/index.js';
import { Portrait } from '../Cohosts/Portrait';
import { AppText, IconButton, Touchable } from '../ui/index.js';
import { PlayButton } from './PlayButton';
import { ProgressLine } from './ProgressLine';
import { StatusLine } from './StatusLine';

function Played() {
  const { totalMs } = useSelector(selectTimeline);
  const elapsedMs = useElapsedMs();
  return (
    <View style={styles.played}>
      <ProgressLine share={totalMs && elapsedMs / totalMs} height={2} />
    </View>
  );
}

function Bar({ briefing }) {
  const segment = useSpokenSegment();
  const onRadio = useSelector(selectRadioIsOn);
  const title = useSelector(selectTitle);
  const cohosts = useSelector(selectCohosts);
  const cohost = cohosts.find(({ id }) => id === segment?.speaker) ?? cohosts[0];
  return (
    <View style={styles.margin}>
      <View role="region" aria-label="Mini-player" style={styles.bar}>
        <View style={styles.row}>
          <Touchable
            label="Open player"
            accessibilityHint={title}
            onPress={openOnAir}
            style={styles.open}
          >
            <Portrait cohost={cohost} size={40} />
            <View style={styles.words}>
              <AppText
                variant="label"
                color="onBrand"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
              <StatusLine detail={onRadio ? 'Radio Mode' : segment?.chapter.title} />
            </View>
          </Touchable>
          {briefing.status !== 'failed' && <PlayButton size={44} />}
          <IconButton
            icon="close"
            color="onBrandMuted"
            label="Close player"
            onPress={closeBriefing}
          />
        </View>
        <Played />
      </View>
    </View>
  );
}

export function MiniPlayer() {
  const briefing = useSelector(selectCurrentBriefing);
  return briefing ? <Bar briefing={briefing} /> : null;
}

const styles = StyleSheet.create({
  margin: { ...column, paddingHorizontal: space.sm, paddingVertical: space.xs },
  bar: { overflow: 'hidden', borderRadius: radius.row, backgroundColor: colors.brandMid },
  played: { marginHorizontal: space.md, marginTop: -2, marginBottom: 3 },
  row: { flexDirection: 'row', alignItems: 'center' },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  words: { flex: 1 },
});
