/** A share link opens a second tab; unless each follows the other's saves, one would undo them. */
export const onSavedElsewhere = (listener) =>
  window.addEventListener('storage', ({ key }) => listener(key));
