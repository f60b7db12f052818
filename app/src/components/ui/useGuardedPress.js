import { useId } from 'react';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_POINTS = 40;

// With a mouse, the browser counts the clicks itself.
const hasMouse = globalThis.matchMedia?.('(pointer: fine)').matches;

let lastTap = {};

function isSecondTap({ pageX, pageY, detail }) {
  if (hasMouse) return detail === 2;
  const distance = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY);
  return distance < DOUBLE_TAP_POINTS && performance.now() - lastTap.time < DOUBLE_TAP_MS;
}

/**
 * When a tap opens or closes something, the second half of a double tap lands on whatever has come
 * under the finger. This gives `onPress` without those taps.
 */
export function useGuardedPress(onPress) {
  const control = useId();
  return (event) => pressUnlessStray(control, event, onPress);
}

function pressUnlessStray(control, event, onPress) {
  const tap = event?.nativeEvent ?? {};
  if (lastTap.control !== control && isSecondTap(tap)) return;
  lastTap = { control, pageX: tap.pageX, pageY: tap.pageY, time: performance.now() };
  onPress?.(event);
}
