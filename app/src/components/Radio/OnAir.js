import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useElapsedMs } from '../../hooks/usePlayhead';
import { usePortraitSize } from '../../hooks/usePortraitSize';
import { openPlayer } from '../../services/playback/commands';
import { playNextPortfolio } from '../../services/radio/radio';
import { selectTimeline, selectTitle } from '../../store/nowPlaying';
import { selectRadio, selectUpNext } from '../../store/radioSlice';
import { radius, space } from '../../theme/index.js';
import { night } from '../../theme/night';
import { describeMoment } from '../../utils/words';
import { PlayButton } from '../Player/PlayButton';
import { ProgressLine } from '../Player/ProgressLine';
import { SpeakingCohosts } from '../Player/SpeakingCohosts';
import { StatusLine } from '../Player/StatusLine';
import { SubjectCard } from '../Player/SubjectCard';
import { AppText, Button, IconButton } from '../ui/index.js';

function Played() {
  const { totalMs } = useSelector(selectTimeline);
  const elapsedMs = useElapsedMs();
  return <ProgressLine label="Played" share={totalMs && elapsedMs / totalMs} />;
}

const Side = (props) => <IconButton size={30} color="onBrand" style={styles.side} {...props} />;

export function OnAir({ briefing, onStop }) {
  const [next] = useSelector(selectUpNext);
  const title = useSelector(selectTitle);
  const saved = useSelector((state) => selectRadio(state).reached.at(-1)?.outcome === 'saved');
  const now = useNow();
  const size = usePortraitSize();
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.page, size < 60 && styles.tight]}>
        <SpeakingCohosts size={size} />
        <View role="group" aria-label="Now playing" style={styles.now}>
          <AppText
            variant="display"
            color="onBrand"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
          <StatusLine detail={saved && `saved ${describeMoment(briefing.createdAt, now)}`} />
        </View>
        <Played />
        <SubjectCard />
        <View role="group" aria-label="Up next" style={styles.next}>
          <AppText color="onBrandMuted">Up next</AppText>
          <AppText variant="label" color="onBrand" style={styles.title}>
            {next?.name ?? 'End of the list'}
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.deck}>
        <View style={styles.controls}>
          <Side icon="reader-outline" label="Transcript" onPress={openPlayer} />
          <PlayButton size={size < 60 ? 64 : 80} />
          <Side
            icon="play-skip-forward"
            label="Next portfolio"
            disabled={!next}
            onPress={playNextPortfolio}
          />
        </View>
        <Button block variant="tonal" icon="stop" label="Stop" onPress={onStop} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tight: { gap: space.sm },
  now: { alignItems: 'center' },
  title: { maxWidth: '100%' },
  next: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: night.track,
    borderRadius: radius.card,
  },
  deck: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xl },
  side: { width: 64, height: 64 },
});
