// Safari reads the address only once the listener has agreed to the download.
const FREE_AFTER_MS = 60_000;

/** A download belongs to the listener, not to the app. */
export function eraseExports() {}

export async function shareFile({ name, content, mimeType }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), FREE_AFTER_MS);
}
