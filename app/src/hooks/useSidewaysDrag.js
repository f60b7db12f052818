import { usePanGesture } from 'react-native-gesture-handler';

// Gesture Handler 3.3 forgets a detector's touchAction unless its gesture has it too. Its own
// Swipeable does not, so in a phone's browser no page scrolls under one.
const touchAction = 'pan-y';

const sideways = (config) => ({ runOnJS: true, failOffsetY: [-10, 10], touchAction, ...config });

/**
 * A GestureDetector's props for a sideways drag inside a page, which a finger that sets off up or
 * down still scrolls. `config` is that of `usePanGesture`.
 */
export const useSidewaysDrag = (config) => ({
  gesture: usePanGesture(sideways(config)),
  touchAction,
});
