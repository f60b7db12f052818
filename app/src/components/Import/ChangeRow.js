import { StyleSheet, View } from 'react-native';
import { isBalance, isTrade } from '#core/ledger/entries.js';
import { useAmounts } from '../../hooks/useAmounts';
import { colors, space } from '../../theme';
import { countOf } from '../../utils/words';
import { AppText, Row } from '../ui';

const NOUNS = { buy: 'purchase', sell: 'sale', dividend: 'dividend', fee: 'fee', split: 'split' };

const countsOf = (entries) =>
  Object.entries(NOUNS).flatMap(([kind, noun]) => {
    const count = entries.filter((entry) => entry.kind === kind).length;
    return count > 0 ? countOf(count, noun) : [];
  });

function noticesOf({ item, after, added }) {
  const balance = after.entries.findLast(isBalance);
  const isCovered = (entry) => isTrade(entry) && entry.date <= balance.date;
  const isTypedLater = balance && !added.includes(balance) && added.some(isCovered);
  return [
    ...item.notices,
    !item.quote && 'No price was found, so it has no value yet',
    isTypedLater && 'Earlier trades count as part of the position that you entered',
  ].filter(Boolean);
}

/** One instrument as it will be after the import. */
export function ChangeRow({ change, ruled, onPress }) {
  const { item, before, after, added } = change;
  const { quantity, unitCost } = useAmounts({ reveal: true });
  const describe = (position) => {
    if (!position.quantity) return 'No position';
    if (position.quantity === '0') return 'Sold out';
    const cost = position.avgCost && ` at ${unitCost(position.avgCost, item.quoteCurrency)}`;
    return quantity(position.quantity) + (cost ?? ', no cost');
  };
  const details = [
    item.displayName !== item.symbol && item.displayName,
    countsOf(added).join(', '),
    before && describe(before) !== describe(after) && `Before: ${describe(before)}`,
  ];
  return (
    <View style={[styles.change, ruled && styles.ruled]}>
      <Row
        testID={`import-${item.symbol}`}
        label={item.symbol}
        value={describe(after)}
        detail={details.filter(Boolean).join('\n')}
        onPress={onPress}
      />
      {noticesOf(change).map((notice) => (
        <AppText key={notice} variant="caption" color="warning">
          {notice}.
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { paddingBottom: space.xs },
  ruled: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
});
