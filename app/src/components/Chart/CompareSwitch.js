import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Gain } from '../Position/Gain';
import { AppText, Icon, Touchable } from '../ui';
import { INDEX_COLOR } from './Plot';

/** Shows an index's move over the range, and draws its line when switched on. */
export function CompareSwitch({ name, pct, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityHint="Compares the chart with this index"
      onPress={() => onChange(!value)}
      style={[styles.pill, value && styles.on]}
    >
      {value ? <View style={styles.swatch} /> : <Icon name="add" size={14} />}
      <View style={styles.words}>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {name}
        </AppText>
        <Gain variant="captionStrong" pct={pct} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: 150,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.button,
  },
  on: { borderColor: colors.brand },
  swatch: { width: 14, height: 2, borderRadius: 1, backgroundColor: INDEX_COLOR },
  words: { flexShrink: 1, alignItems: 'flex-end' },
});
