import pLimit from 'p-limit';

const kept = new Map();

/** A browser opens six connections to a server, and the app needs some of them meanwhile. */
const fewAtOnce = pLimit(3);

async function fetchSound(asset) {
  const reply = await fetch(asset);
  if (!reply.ok) throw new Error(reply.statusText);
  kept.set(asset, { uri: URL.createObjectURL(await reply.blob()) });
}

/** A browser fetches bundled sounds, so hold them in memory to play at once and offline. */
export function keepSounds(assets) {
  for (const asset of assets) {
    if (kept.has(asset)) continue;
    kept.set(asset, asset);
    fewAtOnce(fetchSound, asset).catch(() => kept.delete(asset));
  }
}

export const keptSound = (asset) => kept.get(asset) ?? asset;
