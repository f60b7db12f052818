import { StyleSheet, View } from 'react-native';
import { valuePortfolio } from '#core/valuation/portfolio.js';
import { useAmounts } from '../../hooks/useAmounts';
import { useNow } from '../../hooks/useNow';
import { colors, radius, space } from '../../theme';
import { AppText } from '../ui';
import { Figure } from './Figure';
import { Gain } from './Gain';

/** What a form has read, and what that position is worth in its own currency. */
export function PositionPreview({ item, position, quote, currency }) {
  const { money, quantity, unitCost } = useAmounts({ reveal: true });
  const now = useNow();
  if (position.quantity == null && position.avgCost == null) return null;

  const holdings = [{ type: item.type, symbol: item.symbol, ...position }];
  const [row] = valuePortfolio({ holdings, quotes: quote ? [quote] : [], currency, now }).rows;
  const read = [
    position.quantity && quantity(position.quantity),
    position.avgCost && `at ${unitCost(position.avgCost, currency)}`,
  ];
  return (
    <View aria-live="polite" style={styles.well}>
      <Figure label="Position" value={read.filter(Boolean).join(' ')} />
      {row.own ? (
        <>
          <Figure label={`Value in ${currency}`} value={money(row.own.value, currency)} />
          <Figure label="Gain">
            <Gain reveal amount={row.own.gain} pct={row.gainPct} currency={currency} />
          </Figure>
        </>
      ) : (
        <AppText variant="caption" color="muted">
          {row.leftOut.message}, so there is no value or gain to show yet.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { padding: space.md, borderRadius: radius.button, backgroundColor: colors.well },
});
