import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { usePlayhead } from '../../hooks/usePlayhead';
import { selectSegments } from '../../store/contentsSlice';
import { selectDevice } from '../../store/deviceSlice';
import { selectCohosts } from '../../store/nowPlaying';
import { colors, shadow, space } from '../../theme/index.js';
import { segmentIndexAt } from '../../utils/timeline';
import { Button } from '../ui/index.js';
import { TranscriptLine } from './TranscriptLine';

const STEPS = 4;
const NO_LINES = [];
const FADE = [colors.brand, `${colors.brand}00`];

/** How far through its turn the speech is, in quarters, so that a long turn scrolls as it is read. */
function shareSpoken(segment, ms) {
  if (segment?.endMs == null) return 0;
  const share = (ms - segment.startMs) / (segment.endMs - segment.startMs);
  return Math.min(1, Math.max(0, Math.floor(share * STEPS) / (STEPS - 1)));
}

/** Scrolls with the speech until the listener scrolls it themselves. */
export function Transcript() {
  // Deferred, so that drawing a long transcript never holds up the start of the sound.
  const segments = useDeferredValue(useSelector(selectSegments), NO_LINES);
  const cohosts = useSelector(selectCohosts);
  const hideAmounts = useSelector((state) => selectDevice(state).hideAmounts);
  const index = usePlayhead((ms) => segmentIndexAt(segments, ms));
  const share = usePlayhead((ms) => shareSpoken(segments[index], ms));
  const [following, setFollowing] = useState(true);
  const [viewHeight, setViewHeight] = useState(0);
  const [pageHeight, setPageHeight] = useState(0);
  const animated = !useReducedMotion();
  const scroller = useRef(null);
  const page = useRef(null);
  const spokenLine = useRef(null);
  const follow = useCallback(() => setFollowing(true), []);
  const letGo = () => setFollowing(false);

  useEffect(() => {
    if (!following) return;
    if (index < 0) scroller.current.scrollTo({ y: 0, animated });
    spokenLine.current?.measureLayout(page.current, (_x, top, _width, height) => {
      const spare = viewHeight - height;
      const y = spare > 0 ? top - Math.max(space.md, spare / 4) : top - spare * share;
      scroller.current?.scrollTo({ y: Math.max(0, y), animated });
    });
  }, [following, index, share, viewHeight, pageHeight, animated]);

  return (
    <View style={styles.frame} onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}>
      <ScrollView
        ref={scroller}
        role="region"
        aria-label="Transcript"
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={(_width, height) => setPageHeight(height)}
        onScrollBeginDrag={letGo}
        onTouchMove={letGo}
        onWheel={letGo}
      >
        <View ref={page} collapsable={false} style={styles.page}>
          {segments.map((segment, i) => (
            <TranscriptLine
              key={i}
              ref={i === index ? spokenLine : null}
              segment={segment}
              speakerName={cohosts.find(({ id }) => id === segment.speaker)?.name}
              opensChapter={i > 0 && segment.chapter.index !== segments[i - 1].chapter.index}
              spoken={i === index}
              hideAmounts={hideAmounts}
              onSeek={follow}
            />
          ))}
        </View>
      </ScrollView>
      <LinearGradient colors={FADE} style={[styles.fade, styles.topFade]} />
      <LinearGradient colors={FADE} style={[styles.fade, styles.bottomFade]} />
      {!following && (
        <Button
          variant="light"
          icon="locate"
          label="Follow along"
          onPress={follow}
          style={styles.back}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  fade: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  topFade: { top: 0, height: space.lg },
  bottomFade: { bottom: 0, height: space.xxl, transform: [{ scaleY: -1 }] },
  page: { paddingTop: space.xs, paddingHorizontal: space.xl, paddingBottom: 2 * space.xxl },
  back: { ...shadow, position: 'absolute', bottom: space.sm, alignSelf: 'center' },
});
