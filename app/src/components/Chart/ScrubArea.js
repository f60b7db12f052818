import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSidewaysDrag } from '../../hooks/useSidewaysDrag';
import { PLOT } from './Plot';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A screen reader's swipes cross any range in about this many.
const SWIPES = 24;

/**
 * Chooses one of `count` points by a finger, the arrow keys or a screen reader, and none (null) when
 * they leave. A finger that sets off up or down scrolls the page. `children` is given the width.
 */
export function ScrubArea({ label, valueText, count, cursor, onCursor, children }) {
  const [width, setWidth] = useState(0);
  const last = count - 1;
  const choose = (index) => onCursor(Math.max(0, Math.min(last, Math.round(index))));
  const follow = ({ x }) => choose((last * (x - PLOT.inset)) / (width - 2 * PLOT.inset));
  const leave = () => onCursor(null);
  const drag = useSidewaysDrag({
    activeOffsetX: [-4, 4],
    onBegin: follow,
    onUpdate: follow,
    onFinalize: leave,
  });

  const stride = Math.ceil(count / SWIPES);
  const steps = {
    ...{ ArrowLeft: -1, ArrowRight: 1, Home: -count, End: count },
    ...{ decrement: -stride, increment: stride },
  };
  const step = (name) => steps[name] && choose((cursor ?? last) + steps[name]);

  return (
    <GestureHandlerRootView style={styles.area}>
      <GestureDetector {...drag}>
        <View
          accessible
          // On iOS, role="slider" does not let VoiceOver adjust it.
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={last}
          aria-valuenow={cursor ?? last}
          aria-valuetext={valueText}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
          onKeyDown={({ key }) => step(key)}
          onBlur={leave}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.area}
        >
          <View style={styles.drawing}>{width > 0 && children(width)}</View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  area: { height: PLOT.height },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
