import { useWindowDimensions } from 'react-native';

/** Portraits shrink on a short screen or with large text, to leave room for the words. */
export function usePortraitSize() {
  const { height, fontScale } = useWindowDimensions();
  const room = height / Math.max(1, fontScale);
  if (room < 700) return 44;
  return room < 1000 ? 88 : 132;
}
