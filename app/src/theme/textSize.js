/** A phone scales points by the listener's text size itself. */
export const textSize = (points) => points;
