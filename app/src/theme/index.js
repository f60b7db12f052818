import { textSize } from './textSize';

export { colors } from './colors';
export { textSize };

export const fonts = {
  regular: 'Poppins_400Regular',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

const face = (fontFamily, size, line) => ({
  fontFamily,
  fontSize: textSize(size),
  lineHeight: textSize(line),
});

export const type = {
  display: face(fonts.bold, 28, 38),
  title: face(fonts.bold, 24, 32),
  heading: face(fonts.bold, 20, 28),
  cardTitle: face(fonts.bold, 16, 24),
  large: face(fonts.regular, 16, 25),
  label: face(fonts.semibold, 14, 21),
  body: face(fonts.regular, 14, 21),
  captionStrong: face(fonts.semibold, 12, 18),
  caption: face(fonts.regular, 12, 18),
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radius = { input: 10, button: 12, row: 14, card: 16, dialog: 20, pill: 999 };

export const TARGET = 44;

export const shadow = { boxShadow: '0 2px 12px rgba(33, 15, 71, 0.12)' };

/** Keeps a page readable on a tablet. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' };
