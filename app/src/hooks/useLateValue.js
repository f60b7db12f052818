import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

/**
 * For what is slow to work out: `value` once the rest of the screen has been drawn, and null until
 * then. It does not change while another screen is in front.
 */
export function useLateValue(value) {
  const [shown, setShown] = useState(value);
  if (useIsFocused() && shown !== value) setShown(value);
  return useDeferredValue(shown, null);
}
