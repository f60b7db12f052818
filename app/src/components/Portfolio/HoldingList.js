import { dequal } from 'dequal';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useRemoveHolding } from '../../hooks/useRemoveHolding';
import { space } from '../../theme';
import { Sparkline } from '../Chart/Sparkline';
import { QuoteRow } from '../Quote';
import { PositionLines } from './PositionLines';
import { SwipeToRemove } from './SwipeToRemove';

const FIRST_ROWS = 4;
const ACTIONS = [{ name: 'remove', label: 'Remove' }];

// Each valuation makes new rows, most of them equal to the last.
const HoldingCard = memo(function HoldingCard({ row, loading, totalPending, onOpen, onRemove }) {
  const { holding, quote, history, own, leftOut, pending } = row;
  return (
    <SwipeToRemove onRemove={() => onRemove(holding)}>
      {(dragging) => (
        <QuoteRow
          item={holding}
          quote={quote}
          loading={loading}
          chart={quote && history && <Sparkline quote={quote} history={history} />}
          testID={`holding-${holding.symbol}`}
          onPress={() => dragging || onOpen(holding)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'remove' && onRemove(holding)
          }
        >
          {!pending && (own || leftOut || holding.conflict) && (
            <PositionLines row={row} totalPending={totalPending} />
          )}
        </QuoteRow>
      )}
    </SwipeToRemove>
  );
}, dequal);

export function HoldingList({ rows, loading, ...shared }) {
  const remove = useRemoveHolding();
  // The screen opens with the rows that fit on it, and the rest follow.
  const opened = useDeferredValue(true, false);
  return (
    <GestureHandlerRootView style={styles.list}>
      {(opened ? rows : rows.slice(0, FIRST_ROWS)).map((row) => (
        <HoldingCard
          key={row.holding.id}
          row={row}
          loading={loading && !row.quote}
          onRemove={remove}
          {...shared}
        />
      ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
