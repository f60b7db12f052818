import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../ui';

/** A name with its figure at the right, or under it when both do not fit. */
export function Figure({ label, value, children }) {
  return (
    <View accessible style={styles.figure}>
      <AppText color="muted" style={styles.shrink}>
        {label}
      </AppText>
      <View style={styles.value}>{children ?? <AppText variant="label">{value}</AppText>}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingVertical: 3 },
  shrink: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto', alignItems: 'flex-end' },
});
