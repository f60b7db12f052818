import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';
import { night } from '../../theme/night';

/** `share` is from 0 to 1. Without a `label` it is decoration. */
export function ProgressLine({ share, label, height = 5 }) {
  const percent = Math.round(100 * Math.min(1, share));
  const meaning = label && { role: 'progressbar', 'aria-label': label, 'aria-valuenow': percent };
  return (
    <View style={[styles.track, { height }]} {...meaning}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: night.track,
  },
  fill: { height: '100%', backgroundColor: colors.onBrand },
});
