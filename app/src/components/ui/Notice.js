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

/** `action` is `{label, onPress}`. */
export function Notice({ tone = 'info', icon, message, action, style, children }) {
  const look = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: look.ground }, style]}
    >
      <Icon name={icon ?? look.icon} size={20} color={look.ink} />
      <View style={styles.body}>
        <AppText>{message}</AppText>
        {children}
        {action && <Button variant="light" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.button },
  body: { flex: 1, gap: space.xs },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
