import { StyleSheet, View } from 'react-native';
import { useAmounts } from '../../hooks/useAmounts';
import { colors, radius, space } from '../../theme';
import { describeDate } from '../../utils/words';
import { AppText, Icon, Touchable } from '../ui';
import { currencyOf, describeEntry, KINDS } from './kinds';

export function EntryRow({ row, entry, onPress }) {
  const { name, icon } = KINDS[entry.kind];
  const { detail, amount } = describeEntry(entry, useAmounts(), currencyOf(row));
  const impossible = row.impossible.some(({ id }) => id === entry.id);
  return (
    <Touchable
      testID="entry"
      accessibilityHint="Edits this entry"
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.disc, impossible && styles.warned]}>
        <Icon
          name={impossible ? 'alert' : icon}
          size={18}
          color={impossible ? 'warning' : 'brand'}
        />
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="label">{name}</AppText>
          {amount ? (
            <AppText variant="label" style={styles.right}>
              {amount}
            </AppText>
          ) : null}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="muted">
            {describeDate(entry.date)}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="muted" style={styles.right}>
              {detail}
            </AppText>
          ) : null}
        </View>
        {impossible && (
          <AppText variant="caption" color="warning">
            More than you held then. Correct it, or add the purchase that is missing.
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  disc: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.well },
  warned: { backgroundColor: colors.warningWash },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  right: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
