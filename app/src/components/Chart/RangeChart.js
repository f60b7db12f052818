import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { nameOf } from '../../utils/words';
import { Stat } from '../Position/Stat';
import { AppText, Segments, textWidth } from '../ui';
import { SeriesChart } from './SeriesChart';

const RANGES = [
  { value: 'week', label: '1W', title: 'Past week' },
  { value: 'month', label: '1M', title: 'Past month' },
  { value: 'ytd', label: 'YTD', title: 'This year' },
  { value: 'year', label: '1Y', title: 'Past year' },
  { value: 'all', label: 'All', title: 'Whole chart' },
].map((range) => ({ ...range, name: `${range.label}, ${range.title}` }));

/**
 * A chart with its choice of range. `choices` come from `useChartChoices`. `drawnRange` is the range
 * that the `series` is for, if there is one yet. `gain` is the period's figure,
 * `basis` says how it was worked out, and `note` what the chart lacks.
 */
export function RangeChart({ choices, drawnRange, gain, basis, note, ...chart }) {
  const { range, onRange, index } = choices;
  const [compare, setCompare] = useState(false);
  const title = RANGES.find(({ value }) => value === drawnRange)?.title;
  const loading = !drawnRange;
  const drawn = !loading && chart.series.points.length > 1;
  return (
    <View testID="chart" style={styles.chart}>
      {drawn ? (
        <SeriesChart
          key={drawnRange}
          {...chart}
          summary={
            <Stat style={styles.summary} label={basis ? `${title} · ${basis}` : title}>
              {gain}
            </Stat>
          }
          indexName={index && nameOf(index.quote)}
          compare={compare}
          onCompare={setCompare}
        />
      ) : (
        <View style={styles.blank}>
          {loading ? (
            <ActivityIndicator aria-label="Loading the chart" color={colors.brandSoft} />
          ) : (
            <AppText color="muted" align="center">
              There are too few past prices to draw this range.
            </AppText>
          )}
        </View>
      )}
      {!loading && note ? (
        <AppText variant="caption" color="warning">
          {note}
        </AppText>
      ) : null}
      <Segments plain label="Range" options={RANGES} value={range} onChange={onRange} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  summary: { flexGrow: 1, flexBasis: textWidth(150) },
  // As tall as a chart with its captions, so that the page keeps still when one arrives.
  blank: { minHeight: 230, alignItems: 'center', justifyContent: 'center' },
});
