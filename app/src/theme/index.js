import { textSize } from './textSize';

export { colors } from './colors';
export { textSize };

export const fonts = {
  regular: 'Poppins_400Regular',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

const FACES = {
  display: [fonts.bold, 28, 38],
  title: [fonts.bold, 24, 32],
  heading: [fonts.bold, 20, 28],
  cardTitle: [fonts.bold, 16, 24],
  large: [fonts.regular, 16, 25],
  label: [fonts.semibold, 14, 21],
  body: [fonts.regular, 14, 21],
  captionStrong: [fonts.semibold, 12, 18],
  caption: [fonts.regular, 12, 18],
};

export function face(variant, maxScale) {
  const [fontFamily, size, line] = FACES[variant];
  return { fontFamily, fontSize: textSize(size, maxScale), lineHeight: textSize(line, maxScale) };
}

export const type = Object.fromEntries(Object.keys(FACES).map((name) => [name, face(name)]));

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radius = { input: 10, button: 12, row: 14, card: 16, dialog: 20, pill: 999 };

export const TARGET = 44;

export const shadow = { boxShadow: '0 2px 12px rgba(33, 15, 71, 0.12)' };

/** Keeps a page readable on a tablet. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' };
