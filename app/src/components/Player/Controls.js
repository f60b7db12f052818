import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePlayhead } from '../../hooks/usePlayhead';
import { seekTo } from '../../services/playback/playback';
import { playhead } from '../../services/playback/playhead';
import { selectSegments } from '../../store/playerSlice';
import { nextStartMs, previousStartMs } from '../../utils/timeline';
import { IconButton } from '../ui/index.js';
import { ChaptersButton } from './ChaptersButton';
import { PlayButton } from './PlayButton';
import { SpeedButton } from './SpeedButton';

const Skip = (props) => <IconButton size={32} color="onBrand" style={styles.skip} {...props} />;

/** Sized for a thumb at arm's length. */
export function Controls({ playSize }) {
  const segments = useSelector(selectSegments);
  const nextMs = usePlayhead((ms) => nextStartMs(segments, ms));
  return (
    <View style={styles.controls}>
      <SpeedButton />
      <Skip
        icon="play-skip-back"
        label="Previous segment"
        onPress={() => seekTo(previousStartMs(segments, playhead.get()))}
      />
      <PlayButton size={playSize} />
      <Skip
        icon="play-skip-forward"
        label="Next segment"
        disabled={nextMs === null}
        onPress={() => seekTo(nextMs)}
      />
      <ChaptersButton />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  skip: { flexGrow: 1, maxWidth: 96, height: 64 },
});
