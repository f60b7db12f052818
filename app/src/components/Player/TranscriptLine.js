import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { seekTo } from '../../services/playback/controls';
import { fonts, space, textSize } from '../../theme/index.js';
import { night } from '../../theme/night';
import { maskAmounts } from '../../utils/maskAmounts';
import { AppText, Touchable } from '../ui/index.js';

/** One turn. Only its colour changes as it is spoken, so the lines around it never move. */
export const TranscriptLine = memo(function TranscriptLine(props) {
  const { segment, speakerName, opensChapter, spoken, hideAmounts, onSeek, ref } = props;
  const { text, personal, chapter, startMs } = segment;
  const voiced = startMs != null;
  function playFromHere() {
    if (!voiced) return;
    seekTo(startMs);
    onSeek();
  }
  return (
    <View>
      {opensChapter && (
        <View style={styles.chapter}>
          <AppText
            role="heading"
            aria-level={2}
            variant="captionStrong"
            color={night.dim}
            style={styles.chapterTitle}
          >
            {chapter.title}
          </AppText>
          <View style={styles.rule} />
        </View>
      )}
      <Touchable
        ref={ref}
        testID="transcript-line"
        aria-current={spoken}
        aria-disabled={!voiced}
        accessibilityHint="Plays from this line"
        onPress={playFromHere}
        style={styles.line}
      >
        <AppText variant="captionStrong" color={spoken ? night.warning : night.dim}>
          {speakerName}
        </AppText>
        <AppText color={spoken ? 'onBrand' : night.dim} style={styles.words}>
          {hideAmounts && personal ? maskAmounts(text) : text}
        </AppText>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  chapter: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.md },
  chapterTitle: { flexShrink: 1, letterSpacing: 1, textTransform: 'uppercase' },
  rule: { flexGrow: 1, height: 1, backgroundColor: night.track },
  line: { paddingVertical: space.sm },
  words: { fontFamily: fonts.semibold, fontSize: textSize(18), lineHeight: textSize(27) },
});
