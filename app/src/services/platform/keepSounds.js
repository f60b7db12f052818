/** On a phone, bundled sounds are part of the installed app. */
export function keepSounds() {}

export const keptSound = (asset) => asset;
