import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Chip({ label, icon, ink = 'brand', ground = 'selected', style }) {
  return (
    <View style={[styles.chip, { backgroundColor: colors[ground] }, style]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <AppText variant="captionStrong" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
});
