import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: colors.brand, ink: colors.onBrand },
  secondary: { ground: colors.well, ink: colors.brand },
  tonal: { ground: colors.selected, ink: colors.brand },
  danger: { ground: colors.loss, ink: colors.onBrand },
  light: { ground: colors.page, ink: colors.brand },
  text: { ground: 'transparent', ink: colors.brandMid },
};

/** A pill; `block` makes it the full-width button that ends a form. */
export function Button({ label, variant, icon, disabled, busy, block, style, ...touchable }) {
  const { ground, ink } = VARIANTS[variant ?? 'primary'];
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.pill, block && styles.block, { backgroundColor: ground }, style]}
      {...touchable}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <AppText variant={block ? 'cardTitle' : 'label'} color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: 24,
  },
  block: { alignSelf: 'stretch', minHeight: 52, borderRadius: radius.button },
  label: { flexShrink: 1, textAlign: 'center' },
});
