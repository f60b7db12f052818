import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle-outline', ink: 'brand', ground: colors.well },
  success: { icon: 'checkmark-circle-outline', ink: 'gain', ground: colors.gainWash },
  warning: { icon: 'alert-circle-outline', ink: 'warning', ground: colors.warningWash },
  error: { icon: 'warning-outline', ink: 'loss', ground: colors.lossWash },
};

/** `action` is Button props, or a list of them. */
export function Notice({ tone = 'info', icon, message, action, style, children }) {
  const look = TONES[tone];
  const actions = [action].flat().filter(Boolean);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: look.ground }, style]}
    >
      <Icon name={icon ?? look.icon} size={20} color={look.ink} />
      <View style={styles.body}>
        <AppText>{message}</AppText>
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((each) => (
              <Button key={each.label} variant="light" {...each} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.button },
  body: { flex: 1, gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});
