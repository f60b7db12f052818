import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/index.js';
import { night } from '../../theme/night';
import { AppText, Touchable } from '../ui/index.js';

/** The lesser action on the indigo gradient. */
export function GhostButton({ label, style, ...touchable }) {
  return (
    <Touchable style={[styles.button, style]} {...touchable}>
      <AppText variant="label" color="onBrand" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: 48,
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: night.glass,
  },
});
