import { Text } from 'react-native';
import { colors, face } from '../../theme';

const TITLES = new Set(['display', 'title', 'heading', 'cardTitle']);

/** `color` is a name from the theme, or any colour. */
export function AppText({
  variant = 'body',
  color,
  align,
  style,
  maxFontSizeMultiplier = 2,
  ...text
}) {
  const name = color ?? (TITLES.has(variant) ? 'brand' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        face(variant, maxFontSizeMultiplier),
        { color: colors[name] ?? name, textAlign: align, minWidth: 0 },
        style,
      ]}
      {...text}
    />
  );
}
