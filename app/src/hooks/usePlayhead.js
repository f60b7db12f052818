import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { playhead } from '../services/playback/playhead';
import { selectSegments } from '../store/contentsSlice';
import { segmentIndexAt } from '../utils/timeline';

/** Redraws only when `pick(positionMs)` gives a new value. */
export const usePlayhead = (pick) =>
  useSyncExternalStore(playhead.subscribe, () => pick(playhead.get()));

export const useElapsedMs = () => usePlayhead((ms) => Math.floor(ms / 1000) * 1000);

/** The segment being spoken, or undefined during the opening music. */
export function useSpokenSegment() {
  const segments = useSelector(selectSegments);
  return segments[usePlayhead((ms) => segmentIndexAt(segments, ms))];
}
