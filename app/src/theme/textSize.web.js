/** Only rem follows the browser's text size. */
export const textSize = (points) => `${points / 16}rem`;
