import { AppText } from '../ui/index.js';

/** Words on indigo that keep to one line, so that large text never pushes the controls away. */
export function OneLine({ variant = 'caption', color = 'onBrandMuted', ...text }) {
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      {...text}
    />
  );
}
