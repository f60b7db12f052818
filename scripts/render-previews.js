// Voices each cohost's preview line into the app's assets.
import { COHOSTS } from '#core/cohosts.js';
import { renderSpokenAssets } from './spoken-assets.js';

await renderSpokenAssets(
  'previews',
  COHOSTS.map(({ id, voice, preview }) => ({ name: id, voice, spoken: preview })),
);
