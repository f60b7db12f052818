export const hasShareSheet = Boolean(navigator.share);

/** Closing the sheet without choosing is not a failure. */
export const openShareSheet = (text) =>
  navigator.share({ text }).catch((error) => error.name === 'AbortError' || Promise.reject(error));
