import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText } from '../ui';

const MOST_CELLS = 9;

/** One line of the file, each cell under its heading. Nothing if the line is not a row. */
export function RowExcerpt({ table: { header, rows }, line }) {
  const cells = (rows.find((row) => row.line === line)?.cells ?? [])
    .map((text, index) => ({ text, index, heading: header.cells[index] }))
    .filter(({ text }) => /[^-0.,\s]/.test(text))
    .slice(0, MOST_CELLS);
  if (cells.length === 0) return null;
  return (
    <View style={styles.well}>
      <AppText variant="captionStrong" color="brand">
        Line {line} of your file
      </AppText>
      <View style={styles.cells}>
        {cells.map(({ text, index, heading }) => (
          <View key={index} style={styles.cell}>
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {heading || ' '}
            </AppText>
            <AppText variant="captionStrong" numberOfLines={2}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  cell: { maxWidth: '100%' },
});
