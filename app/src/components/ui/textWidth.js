import { PixelRatio } from 'react-native';
import { textSize } from '../../theme';

/** A width that grows with the listener's text size, on a phone and in the browser. */
export const textWidth = (points) => textSize(points * PixelRatio.getFontScale());
