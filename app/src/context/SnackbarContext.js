import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

const Current = createContext(null);
const Show = createContext(() => {});

export function SnackbarProvider({ children }) {
  const [snack, show] = useState(null);
  useEffect(() => {
    if (!snack) return undefined;
    AccessibilityInfo.announceForAccessibility(snack.message);
    const timer = setTimeout(() => show(null), snack.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [snack]);
  return (
    <Show.Provider value={show}>
      <Current.Provider value={snack}>{children}</Current.Provider>
    </Show.Provider>
  );
}

/** Gives `show({message, action: {label, onPress}})`; `show(null)` takes the message away. */
export const useSnackbar = () => useContext(Show);

export const useCurrentSnack = () => useContext(Current);
