import { dequal } from 'dequal';
import { memo, useDeferredValue, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useRemoveHolding } from '../../hooks/useRemoveHolding';
import { colors, radius, space } from '../../theme';
import { Sparkline } from '../Chart/Sparkline';
import { QuoteRow } from '../Quote';
import { AppText, Icon } from '../ui';
import { PositionLines } from './PositionLines';

const ACTION_WIDTH = 112;
const FIRST_ROWS = 6;
const ACTIONS = [{ name: 'remove', label: 'Remove' }];

function RemoveAction() {
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-outline" color="onBrand" />
      <AppText variant="captionStrong" color="onBrand">
        Remove
      </AppText>
    </View>
  );
}

// Each valuation makes new rows, most of them equal to the last.
const HoldingCard = memo(function HoldingCard({ row, loading, totalPending, onOpen, onRemove }) {
  const { holding, quote, history, own, leftOut, pending } = row;
  // In the browser, the click that ends a drag would also open the holding.
  const dragged = useRef(false);
  return (
    <Swipeable
      overshootRight={false}
      // A drag to the right is the navigator's way back.
      dragOffsetFromLeft={Number.MAX_SAFE_INTEGER}
      rightThreshold={ACTION_WIDTH * 0.75}
      renderRightActions={RemoveAction}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableOpen={() => onRemove(holding)}
    >
      <QuoteRow
        item={holding}
        quote={quote}
        loading={loading}
        chart={quote && history && <Sparkline quote={quote} history={history} />}
        testID={`holding-${holding.symbol}`}
        onPress={() => dragged.current || onOpen(holding)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'remove' && onRemove(holding)
        }
      >
        {!pending && (own || leftOut || holding.conflict) && (
          <PositionLines row={row} totalPending={totalPending} />
        )}
      </QuoteRow>
    </Swipeable>
  );
}, dequal);

export function HoldingList({ rows, ...shared }) {
  const remove = useRemoveHolding();
  // The screen opens with the rows that fit on it, and the rest follow.
  const opened = useDeferredValue(true, false);
  return (
    <GestureHandlerRootView style={styles.list}>
      {(opened ? rows : rows.slice(0, FIRST_ROWS)).map((row) => (
        <HoldingCard key={row.holding.id} row={row} onRemove={remove} {...shared} />
      ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  action: {
    width: ACTION_WIDTH - space.sm,
    // Kept off the card's edge, where its red would tint the corners.
    margin: 1,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    backgroundColor: colors.loss,
  },
});
