import { StyleSheet, View } from 'react-native';
import { useAmounts } from '../../hooks/useAmounts';
import { colors, radius, space } from '../../theme';
import { describeWeight } from '../../utils/words';
import { currencyOf } from '../Ledger/kinds';
import { ConversionNote } from '../Portfolio/SummaryNotes';
import { Figure } from '../Position/Figure';
import { Gain } from '../Position/Gain';
import { GainFigures } from '../Position/GainFigures';

export function PositionFigures({ row, totalPending }) {
  const { holding, own, shown, soldOut, weight, dayLabel } = row;
  const { money, quantity, unitCost } = useAmounts();
  const amounts = !row.pending && (shown ?? own);
  const { currency } = amounts || {};
  const converted = amounts && currency !== own.currency;
  const held = amounts && !soldOut;
  return (
    <>
      {held && <Figure label="Value" value={money(amounts.value, currency)} />}
      <Figure label="Quantity" value={soldOut ? 'Sold out' : quantity(holding.quantity)} />
      {!soldOut && (
        <Figure label="Average cost" value={unitCost(holding.avgCost, currencyOf(row))} />
      )}
      {held && (
        <>
          <Figure label="Cost" value={money(amounts.cost, currency)} />
          {weight && !totalPending && (
            <Figure label="Share of total" value={describeWeight(weight)} />
          )}
          <Figure label={dayLabel}>
            <Gain amount={amounts.dayChange} currency={currency} />
          </Figure>
        </>
      )}
      {held && converted && (
        <>
          <Figure label={`Value in ${own.currency}`} value={money(own.value, own.currency)} />
          <Figure label={`Gain in ${own.currency}`}>
            <Gain amount={own.gain} currency={own.currency} />
          </Figure>
        </>
      )}
      {amounts && (
        <View style={styles.gains}>
          <GainFigures figures={{ ...row, ...amounts }} soldOut={soldOut} />
        </View>
      )}
      {converted && <ConversionNote currency={currency} currencyGain={row.currencyGain} />}
    </>
  );
}

const styles = StyleSheet.create({
  gains: {
    gap: space.xs,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
});
