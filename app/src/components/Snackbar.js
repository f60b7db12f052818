import { StyleSheet, View } from 'react-native';
import { useCurrentSnack } from '../context/SnackbarContext';
import { colors, radius, shadow, space, TARGET } from '../theme';
import { AppText, Touchable } from './ui';

/** Floats above the foot of its parent, so that nothing under a thumb moves when it goes. */
export function Snackbar() {
  const { snack, act } = useCurrentSnack();
  if (!snack) return null;
  return (
    <View role="status" style={[styles.bar, !snack.action && styles.inert]}>
      <AppText color="onBrand" style={styles.message}>
        {snack.message}
      </AppText>
      {snack.action && (
        <Touchable key={snack.id} onPress={act} style={styles.action}>
          <AppText variant="label" color="warningFill">
            {snack.action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadow,
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    width: '92%',
    maxWidth: 608,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
