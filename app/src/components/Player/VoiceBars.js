import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const BEATS_MS = [380, 260, 460];

function Bar({ beatMs, color }) {
  const scale = useSharedValue(0.3);
  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: beatMs }), -1, true));
    return () => cancelAnimation(scale);
  }, [beatMs, scale]);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, pulse]} />;
}

/** The sign that someone is speaking. Reanimated holds it still under "reduce motion". */
export function VoiceBars({ color }) {
  return (
    <View aria-hidden style={styles.bars}>
      {BEATS_MS.map((beatMs) => (
        <Bar key={beatMs} beatMs={beatMs} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 2 },
  bar: { width: 3, height: 12, borderRadius: 2 },
});
