import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Figure } from './Figure';
import { Gain } from './Gain';

const isSomething = (amount) => amount != null && Number(amount) !== 0;

/** Whether there is more to tell than the gain on what is held. A null `realised` is unknown. */
export const hasOtherGains = ({ realised, income, currencyGain }) =>
  realised === null || [realised, income, currencyGain].some(isSomething);

/** Each kind of gain that a holding or a total has, and their sum. */
export function GainFigures({ figures, soldOut }) {
  const { currency, gain, gainPct, realised, income, currencyGain, overallGain } = figures;
  const line = (label, amount, pct) => (
    <Figure label={label}>
      <Gain amount={amount} pct={pct} currency={currency} />
    </Figure>
  );
  if (gain === null || !hasOtherGains(figures)) return line('Gain', gain, gainPct);
  return (
    <>
      {!soldOut && line('Unrealised gain', gain, gainPct)}
      {realised !== '0' && line('Realised gain', realised)}
      {isSomething(income) && line('Dividends less fees', income)}
      {isSomething(currencyGain) && line('Currency moves', currencyGain)}
      {overallGain !== null && <View style={styles.sum}>{line('Overall gain', overallGain)}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  sum: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
});
