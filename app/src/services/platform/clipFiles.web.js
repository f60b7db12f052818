/** A browser plays a clip from memory. */
export function eraseClipFiles() {}

export const clipSource = (clip) => ({ uri: `data:audio/mpeg;base64,${clip}` });
