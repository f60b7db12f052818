import { StyleSheet, View } from 'react-native';
import { valuePortfolio } from '#core/valuation/portfolio.js';
import { useAmounts } from '../../hooks/useAmounts';
import { useNow } from '../../hooks/useNow';
import { colors, radius, space } from '../../theme';
import { describeReason } from '../../utils/words';
import { AppText } from '../ui';
import { Figure } from './Figure';
import { Gain } from './Gain';

/** The `holding` as a form would leave it, and what that is worth in its own currency. */
export function PositionPreview({ holding, quote, currency }) {
  const { money, quantity, unitCost } = useAmounts({ reveal: true });
  const now = useNow();
  const quotes = quote ? [quote] : [];
  const [row] = valuePortfolio({ holdings: [holding], quotes, currency, now }).rows;
  const { own, soldOut, leftOut } = row;
  if (!own && !leftOut) return null;

  const read = [
    row.quantity && quantity(row.quantity),
    row.avgCost && `at ${unitCost(row.avgCost, currency)}`,
  ];
  const position = soldOut ? 'Sold out' : read.filter(Boolean).join(' ');
  return (
    <View aria-live="polite" style={styles.well}>
      {position ? <Figure label="Position" value={position} /> : null}
      {own && !soldOut && (
        <>
          <Figure label={`Value in ${own.currency}`} value={money(own.value, own.currency)} />
          <Figure label="Gain">
            <Gain reveal amount={own.gain} pct={row.gainPct} currency={own.currency} />
          </Figure>
        </>
      )}
      {own?.realised && own.realised !== '0' && (
        <Figure label="Realised so far">
          <Gain reveal amount={own.realised} currency={own.currency} />
        </Figure>
      )}
      {leftOut && (
        <AppText variant="caption" color="muted">
          {describeReason(leftOut)}, so there is no gain to show yet.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { padding: space.md, borderRadius: radius.button, backgroundColor: colors.well },
});
