import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useElapsedMs } from '../../hooks/usePlayhead';
import { seekTo } from '../../services/playback/controls';
import { selectScriptDone, selectTimeline } from '../../store/nowPlaying';
import { colors, TARGET } from '../../theme/index.js';
import { night } from '../../theme/night';
import { chapterIndexAt, clockText } from '../../utils/timeline';
import { Slider } from '../Slider/Slider';
import { OneLine } from './OneLine';

const KEY_STEPS_MS = { ArrowLeft: -10_000, ArrowRight: 10_000 };

function ChapterBar({ chapter: { startMs, endMs }, playedMs, reachMs }) {
  const lengthMs = Math.max(1, endMs - startMs);
  const upTo = (ms) => ({ width: `${100 * Math.min(1, Math.max(0, (ms - startMs) / lengthMs))}%` });
  return (
    <View style={[styles.bar, { flexGrow: lengthMs }]}>
      <View style={[styles.fill, { backgroundColor: night.voiced }, upTo(reachMs)]} />
      <View style={[styles.fill, { backgroundColor: colors.onBrand }, upTo(playedMs)]} />
    </View>
  );
}

/** The words under the middle and the end of the bars. No length is given before it is known. */
function captionsOf({ totalMs, reachMs, shownMs, scriptDone }) {
  if (!scriptDone) return ['Still recording', '–:––'];
  if (reachMs === totalMs) return ['', `−${clockText(totalMs - shownMs)}`];
  return [`${Math.floor((100 * reachMs) / totalMs)}% recorded`, `~${clockText(totalMs)}`];
}

/** A bar for each chapter, under a slider. What is voiced but not yet played shows paler. */
export function Scrubber() {
  const { chapters, totalMs, reachMs } = useSelector(selectTimeline);
  const scriptDone = useSelector(selectScriptDone);
  const elapsedMs = useElapsedMs();
  const [drag, setDrag] = useState(null);
  const dragging = useRef(false);
  const shownMs = drag?.toMs ?? elapsedMs;
  const [note, end] = captionsOf({ totalMs, reachMs, shownMs, scriptDone });
  const valueText = `${clockText(shownMs)} of ${clockText(totalMs)}`;
  const dragged = drag && chapters[chapterIndexAt(chapters, drag.toMs)]?.title;

  function grab() {
    dragging.current = true;
    setDrag({ fromMs: elapsedMs, toMs: elapsedMs });
  }

  // A screen reader moves the slider without a drag.
  const move = (toMs) => (dragging.current ? setDrag((now) => ({ ...now, toMs })) : seekTo(toMs));

  function drop(ms) {
    dragging.current = false;
    seekTo(ms);
    setDrag(null);
  }

  return (
    <View>
      <View style={styles.slot}>
        <View style={styles.bars}>
          {chapters.map((chapter) => (
            <ChapterBar
              key={chapter.index}
              chapter={chapter}
              playedMs={shownMs}
              reachMs={reachMs}
            />
          ))}
        </View>
        <Slider
          // The native slider does not read `aria-*`.
          accessibilityLabel="Position"
          accessibilityValue={{ text: valueText }}
          aria-valuemin={0}
          aria-valuemax={Math.round(totalMs / 1000)}
          aria-valuenow={Math.round(shownMs / 1000)}
          aria-valuetext={valueText}
          tabIndex={0}
          tapToSeek
          value={drag?.fromMs ?? elapsedMs}
          maximumValue={Math.max(1, totalMs)}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.onBrand}
          onSlidingStart={grab}
          onValueChange={move}
          onSlidingComplete={drop}
          onKeyDown={({ key }) => KEY_STEPS_MS[key] && seekTo(elapsedMs + KEY_STEPS_MS[key])}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        <OneLine>{clockText(shownMs)}</OneLine>
        <OneLine align="center" style={styles.middle}>
          {dragged || note}
        </OneLine>
        <OneLine>{end}</OneLine>
      </View>
    </View>
  );
}

const THUMB_RADIUS = 10;

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', height: TARGET },
  slider: { ...StyleSheet.absoluteFill },
  bars: { flexDirection: 'row', gap: 2, marginHorizontal: THUMB_RADIUS },
  bar: {
    flexBasis: 0,
    height: 5,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: night.track,
  },
  fill: { position: 'absolute', height: '100%' },
  times: {
    flexDirection: 'row',
    marginTop: -10,
    marginHorizontal: THUMB_RADIUS,
    pointerEvents: 'none',
  },
  middle: { flex: 1 },
});
