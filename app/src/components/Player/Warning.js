import { night } from '../../theme/night';
import { AppText } from '../ui/index.js';

export function Warning({ children }) {
  return (
    <AppText
      role="status"
      variant="caption"
      color={night.warning}
      align="center"
      maxFontSizeMultiplier={1.3}
    >
      {children}
    </AppText>
  );
}
