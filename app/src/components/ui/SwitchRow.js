import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Row } from './Row';

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ value, onChange, ...row }) {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.page },
});
