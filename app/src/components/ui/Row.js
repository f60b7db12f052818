import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A line of a Section or a Menu. Without `onPress` it only informs. */
export function Row({ icon, label, detail, value, danger, chevron = true, trailing, ...control }) {
  const Box = control.onPress ? Touchable : View;
  return (
    <Box style={styles.row} {...control}>
      {icon && <Icon name={icon} color={danger ? 'loss' : 'brand'} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="label" color={danger ? 'loss' : 'text'} style={styles.label}>
            {label}
          </AppText>
          {value != null && (
            <AppText color="muted" style={styles.value}>
              {value}
            </AppText>
          )}
        </View>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {control.onPress && chevron && !trailing && (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
