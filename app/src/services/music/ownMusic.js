import { nanoid } from '@reduxjs/toolkit';
import { CLIP_PARTS } from '#core/music/clips.js';
import { cutAt, heightsOf } from '#core/music/cuts.js';
import { checkFileSize } from '#core/music/file.js';
import { forgetClips, loadClip, uploadMusic } from '../../api/music';
import { setOwnMusic } from '../../store/ownMusicSlice';
import { setPortfolioTheme, setPreferences } from '../library/edits';
import { eraseClipFiles } from '../platform/clipFiles';
import { pickMusicFile } from '../platform/musicFile';

const titleOf = (fileName) => fileName.replace(/(.)\.\w{1,4}$/, '$1');

/**
 * Asks for a music file and gives it as a track with an `id` and a `name`, or null if the listener
 * cancels. `onProgress({name, sent})` follows the upload from 0 to 1.
 */
export const pickTrack = ({ signal, onProgress }) =>
  pickMusicFile(async (file) => {
    checkFileSize(file.size);
    const name = titleOf(file.name);
    const report = (sent) => onProgress({ name, sent });
    report(0);
    return {
      ...(await uploadMusic(file.body, { signal, onProgress: report })),
      id: nanoid(),
      name,
    };
  });

/** `cuts` holds the beat on which each part starts. */
export async function loadClips(track, cuts, parts = CLIP_PARTS) {
  const entryOf = async (part) => [part, await loadClip(track, part, cuts[part])];
  return Object.fromEntries(await Promise.all(parts.map(entryOf)));
}

/** Drops the clips that were only tried. */
export function closeTrack() {
  forgetClips();
  eraseClipFiles();
}

export const saveOwnMusic = (track, cuts, clips) =>
  setOwnMusic({
    name: track.name,
    waveform: heightsOf(track, cutAt(track, 'intro', cuts.intro), 40),
    clips,
  });

export const removeOwnMusic = () => (dispatch) => {
  dispatch(setOwnMusic(null));
  eraseClipFiles();
};

/** Sets one portfolio's theme, or with no `portfolioId` the usual one. */
export const chooseTheme = (portfolioId, themeTrackId) =>
  portfolioId
    ? setPortfolioTheme(portfolioId, themeTrackId)
    : setPreferences({ music: { themeTrackId } });
