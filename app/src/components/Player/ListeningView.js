import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePortraitSize } from '../../hooks/usePortraitSize';
import { selectCurrentContent } from '../../store/playerSlice';
import { space } from '../../theme/index.js';
import { night } from '../../theme/night';
import { AppText } from '../ui/index.js';
import { Controls } from './Controls';
import { Scrubber } from './Scrubber';
import { SpeakingCohosts } from './SpeakingCohosts';
import { SubjectCard } from './SubjectCard';
import { Transcript } from './Transcript';

function selectTrouble(state) {
  const { reconnecting, unsaved } = selectCurrentContent(state);
  if (reconnecting) return 'Connection lost. Your place is kept.';
  return unsaved ? "This briefing couldn't be saved for offline listening." : null;
}

export function ListeningView({ cohostIds }) {
  const size = usePortraitSize();
  const trouble = useSelector(selectTrouble);
  const roomy = size >= 60;
  return (
    <>
      <View style={[styles.top, roomy && styles.roomy]}>
        <SpeakingCohosts cohostIds={cohostIds} size={size} />
        <SubjectCard />
      </View>
      <Transcript />
      <View style={[styles.deck, roomy && styles.roomyDeck]}>
        {trouble && (
          <AppText
            role="status"
            variant="caption"
            color={night.warning}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {trouble}
          </AppText>
        )}
        <Scrubber />
        <Controls playSize={roomy ? 80 : 64} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  roomy: { gap: space.md, paddingTop: space.sm },
  deck: { paddingHorizontal: space.sm + 2, paddingBottom: space.sm },
  roomyDeck: { gap: space.xs, paddingBottom: space.xl },
});
