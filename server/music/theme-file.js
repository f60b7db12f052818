import { readFile, stat } from 'node:fs/promises';
import { excerptFor } from '#core/music/cuts.js';
import { checkFileSize } from '#core/music/file.js';
import { Refusal } from '#core/refusal.js';
import { makeClip } from './clip.js';
import { readTrack } from './read-track.js';

async function readMusicFile(path) {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new Refusal('no_file', 'There is no such file.');
  checkFileSize(stats.size);
  return readFile(path);
}

/** The clips that the app would propose for the music file at `path`. */
export async function clipsFromFile(path) {
  try {
    const track = await readTrack([await readMusicFile(path)]);
    const clips = {};
    for (const [part, beat] of Object.entries(track.proposal)) {
      clips[part] = await makeClip(excerptFor(track, part, beat));
    }
    return clips;
  } catch ({ code, message }) {
    throw new Refusal(code, `Cannot use ${path} as the theme. ${message}`);
  }
}
