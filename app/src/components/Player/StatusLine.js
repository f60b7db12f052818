import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPlayerStatus } from '../../store/nowPlaying';
import { AppText } from '../ui/index.js';

const Words = (props) => (
  <AppText
    variant="caption"
    color="onBrandMuted"
    numberOfLines={1}
    maxFontSizeMultiplier={1.3}
    {...props}
  />
);

/** The briefing's state, then a `detail`. */
export function StatusLine({ detail }) {
  return (
    <View style={styles.line}>
      <Words testID="player-status" style={styles.state}>
        {useSelector(selectPlayerStatus)}
      </Words>
      {detail ? <Words style={styles.detail}>· {detail}</Words> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 4, maxWidth: '100%' },
  state: { flexShrink: 0 },
  detail: { flexShrink: 1 },
});
