import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** Shows `art` or an `icon`; `action` is Button props. */
export function EmptyState({ art, icon, title, message, action, children }) {
  return (
    <View style={styles.empty}>
      {art}
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={32} />
        </View>
      )}
      <AppText role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
  },
  disc: { padding: space.xl, borderRadius: radius.pill, backgroundColor: colors.selected },
  message: { maxWidth: 340, marginBottom: space.xs },
});
