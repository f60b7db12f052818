/** Only rem follows the browser's text size. `maxScale` is a phone's maxFontSizeMultiplier. */
export const textSize = (points, maxScale) =>
  maxScale ? `min(${points / 16}rem, ${points * maxScale}px)` : `${points / 16}rem`;
