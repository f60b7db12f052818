import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../theme';
import { useGuardedPress } from './useGuardedPress';

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable({ label, role = 'button', disabled, style, onPress, ...pressable }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={useGuardedPress(onPress)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
