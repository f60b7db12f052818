import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radius, space, textSize } from '../../theme';
import { AppText } from './AppText';

/** Takes every TextInput prop. */
export function Field({ label, error, hint, style, onFocus, onBlur, ...input }) {
  const [focused, setFocused] = useState(false);
  const track = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{label}</AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint || undefined}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={[styles.input, focused && styles.focused, error && styles.invalid, style]}
        {...input}
      />
      {error ? (
        <AppText role="alert" variant="caption" color="loss">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    borderRadius: radius.input,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.well,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textSize(16),
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.loss },
});
