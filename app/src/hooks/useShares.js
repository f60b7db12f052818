import { useSelector } from 'react-redux';
import { selectShares } from '../store/librarySlice.js';
import { useNow } from './useNow.js';

/** The listener's share codes that still work, oldest first. */
export function useShares() {
  const now = useNow();
  return useSelector((state) => selectShares(state, now));
}
