// Voices what the player says when it has no server to ask, and the silence that it can loop.
import { writeFile } from 'node:fs/promises';
import { COHOSTS } from '#core/cohosts.js';
import { openMp3Encoder } from '../server/audio/mp3.js';
import { SAMPLE_RATE } from '../server/voices/model/kokoro.js';
import { renderSpokenAssets } from './spoken-assets.js';

const ANNOUNCEMENTS = {
  signalLost: "We've lost the connection. We'll go on from here if it comes back.",
  cutShort: "Sorry, the rest of this briefing isn't available.",
  saved:
    "We can't get a new briefing just now, so Radio Mode is going on with a saved one. Its prices are not current.",
  anotherSaved: 'Next, another saved briefing, with earlier prices.',
  skipped: "We couldn't get that briefing, so we're moving on.",
  savedEnding:
    "That's the end of the list. You heard saved briefings, so prices may have moved since.",
  skippedEnding: "That's the end of the list. We couldn't get every briefing.",
};

const [{ voice }] = COHOSTS;
await renderSpokenAssets(
  'announcements',
  Object.entries(ANNOUNCEMENTS).map(([name, spoken]) => ({ name, voice, spoken })),
);

// Chrome gives no lock-screen controls to a track of five seconds or less.
const { encode, finish } = await openMp3Encoder(32);
const silence = Buffer.concat([encode(new Float32Array(6 * SAMPLE_RATE)), finish()]);
await writeFile(new URL('../app/assets/silence.mp3', import.meta.url), silence);
