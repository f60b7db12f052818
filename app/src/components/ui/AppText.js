import { Text } from 'react-native';
import { colors, type } from '../../theme';

const TITLES = new Set(['display', 'title', 'heading', 'cardTitle']);

/** `color` is a name from the theme, or any colour. */
export function AppText({ variant = 'body', color, align, style, ...text }) {
  const name = color ?? (TITLES.has(variant) ? 'brand' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[type[variant], { color: colors[name] ?? name, textAlign: align }, style]}
      {...text}
    />
  );
}
