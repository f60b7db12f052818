import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

const DIRECTIONS = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(DIRECTIONS).map((name) => ({ name }));
const SWIPES_WITHOUT_STEP = 20;

/** React Native's view around the native slider hides it from VoiceOver, so this takes the swipes. */
export function Slider({ accessibilityLabel, accessibilityValue, style, ...slider }) {
  const { value, minimumValue = 0, maximumValue, step, onValueChange } = slider;

  function adjust({ nativeEvent }) {
    const stride = step ?? (maximumValue - minimumValue) / SWIPES_WITHOUT_STEP;
    const next = value + DIRECTIONS[nativeEvent.actionName] * stride;
    onValueChange(Math.min(maximumValue, Math.max(minimumValue, next)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={accessibilityValue}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjust}
      style={[styles.frame, style]}
    >
      <NativeSlider {...slider} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center' } });
