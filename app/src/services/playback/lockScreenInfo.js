import { createSelector } from '@reduxjs/toolkit';
import { onChange } from '../../store/listeners';
import { selectCohostNames, selectTimeline, selectTitle } from '../../store/nowPlaying';
import { selectSourceKind, selectWantsSound } from '../../store/playerSlice';
import { selectRadioIsOn } from '../../store/radioSlice';
import { select } from '../../store/store';
import { bundledUri } from '../platform/bundledUri';

const ARTWORK = require('../../../assets/icon.png');

// It stays up between Radio Mode's briefings: Android will not start its service from behind a lock.
const selectIsInUse = (state) =>
  selectRadioIsOn(state) || selectWantsSound(state) || selectSourceKind(state) !== null;

const selectMetadata = createSelector(
  [selectIsInUse, selectTitle, selectCohostNames],
  (isInUse, title = 'Radio Mode', artist) =>
    isInUse ? { title, artist, albumTitle: 'Portfolio Podcast' } : null,
);

/** The listeners that keep the lock screen up to date. Sound never waits for its picture. */
export function lockScreenListeners(lockScreen) {
  let artworkUrl;
  function update() {
    const metadata = select(selectMetadata);
    try {
      if (metadata) lockScreen.show({ ...metadata, artworkUrl });
      else lockScreen.hide();
    } catch {
      // The controls matter more than the picture, and the sound more than either.
      if (!artworkUrl) return;
      artworkUrl = undefined;
      update();
    }
  }
  bundledUri(ARTWORK).then(
    (url) => {
      artworkUrl = url;
      update();
    },
    () => {},
  );
  return [
    onChange(selectMetadata, update),
    onChange(
      (state) => selectTimeline(state).totalMs,
      (totalMs) => lockScreen.setLength?.(totalMs),
    ),
  ];
}
