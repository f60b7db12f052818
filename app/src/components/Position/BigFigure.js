import { useWindowDimensions } from 'react-native';
import { AppText } from '../ui';

// Points of screen width that one character needs, margins included.
const SIZES = [
  { variant: 'display', points: 27 },
  { variant: 'heading', points: 20 },
];

/** A headline figure, in the largest type that keeps it on one line. */
export function BigFigure({ largest = 'display', children, ...text }) {
  const { width } = useWindowDimensions();
  const fitting = SIZES.slice(SIZES.findIndex(({ variant }) => variant === largest)).find(
    ({ points }) => children.length * points <= width,
  );
  return (
    <AppText
      variant={fitting?.variant ?? 'cardTitle'}
      maxFontSizeMultiplier={1.3}
      style={{ flexShrink: 1 }}
      {...text}
    >
      {children}
    </AppText>
  );
}
