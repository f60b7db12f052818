import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePortraitSize } from '../../hooks/usePortraitSize';
import { selectCurrentContent, selectReconnecting } from '../../store/contentsSlice';
import { space } from '../../theme/index.js';
import { ConnectionCard } from './ConnectionCard';
import { Controls } from './Controls';
import { Scrubber } from './Scrubber';
import { SpeakingCohosts } from './SpeakingCohosts';
import { SubjectCard } from './SubjectCard';
import { Tools } from './Tools';
import { Transcript } from './Transcript';
import { Warning } from './Warning';

function selectTrouble(state) {
  const { unsaved, notice } = selectCurrentContent(state);
  return unsaved ? "This briefing couldn't be saved for offline listening." : notice;
}

export function ListeningView({ briefing }) {
  const size = usePortraitSize();
  const trouble = useSelector(selectTrouble);
  const reconnecting = useSelector(selectReconnecting);
  const roomy = size >= 60;
  return (
    <>
      <View style={[styles.top, roomy && styles.roomy]}>
        {(roomy || !reconnecting) && <SpeakingCohosts size={size} />}
        {reconnecting ? <ConnectionCard briefing={briefing} /> : <SubjectCard />}
      </View>
      <Transcript />
      <View style={[styles.deck, roomy && styles.roomyDeck]}>
        {trouble && <Warning>{trouble}</Warning>}
        <Scrubber />
        <Controls playSize={roomy ? 80 : 64} />
        <Tools briefing={briefing} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  roomy: { gap: space.md, paddingTop: space.sm },
  deck: { gap: space.xs, paddingHorizontal: space.sm + 2, paddingBottom: space.xs },
  roomyDeck: { gap: space.sm, paddingBottom: space.md },
});
