import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePlayhead } from '../../hooks/usePlayhead';
import {
  nextChapter,
  nextSegment,
  previousChapter,
  previousSegment,
} from '../../services/playback/controls';
import { selectSegments } from '../../store/contentsSlice';
import { selectTimeline } from '../../store/nowPlaying';
import { nextChapterMs, nextStartMs } from '../../utils/timeline';
import { IconButton } from '../ui/index.js';
import { PlayButton } from './PlayButton';

const Skip = (props) => <IconButton size={30} color="onBrand" style={styles.skip} {...props} />;

/** Sized for a thumb at arm's length. */
export function Controls({ playSize }) {
  const segments = useSelector(selectSegments);
  const { chapters } = useSelector(selectTimeline);
  const onLastSegment = usePlayhead((ms) => nextStartMs(segments, ms) === null);
  const onLastChapter = usePlayhead((ms) => nextChapterMs(chapters, ms) === null);
  return (
    <View style={styles.controls}>
      <Skip icon="play-skip-back" label="Previous chapter" onPress={previousChapter} />
      <Skip icon="play-back" label="Previous segment" onPress={previousSegment} />
      <PlayButton size={playSize} />
      <Skip
        icon="play-forward"
        label="Next segment"
        disabled={onLastSegment}
        onPress={nextSegment}
      />
      <Skip
        icon="play-skip-forward"
        label="Next chapter"
        disabled={onLastChapter}
        onPress={nextChapter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  skip: { flexGrow: 1, maxWidth: 96, height: 64 },
});
