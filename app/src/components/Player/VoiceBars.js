import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE = { from: { transform: [{ scaleY: 0.3 }] }, to: { transform: [{ scaleY: 1 }] } };

// Declared animations run off the JavaScript thread, in the browser too.
const BEATS = [380, 260, 460].map((animationDuration) => ({
  animationName: PULSE,
  animationDuration,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
}));

/** The sign that someone is speaking. */
export function VoiceBars({ color }) {
  const moving = !useReducedMotion();
  return (
    <View aria-hidden style={styles.bars}>
      {BEATS.map((beat, index) => (
        <Animated.View
          key={index}
          style={[styles.bar, { backgroundColor: color }, moving && beat]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 2 },
  bar: { width: 3, height: 12, borderRadius: 2 },
});
