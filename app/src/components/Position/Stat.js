import { View } from 'react-native';
import { AppText } from '../ui';

/** A figure under its name. */
export function Stat({ label, style, children }) {
  return (
    <View accessible style={[{ flexShrink: 1 }, style]}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      {children}
    </View>
  );
}
