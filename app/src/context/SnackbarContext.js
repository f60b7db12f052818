import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

const Current = createContext({});
const Show = createContext(() => {});

/** Messages with an action pile up, so that taking one's action brings back the one before. */
function withSnack(snacks, snack) {
  const earlier = snack.action ? snacks.filter(({ action }) => action) : [];
  return [...earlier, { ...snack, id: earlier.length }];
}

export function SnackbarProvider({ children }) {
  const [snacks, setSnacks] = useState([]);
  const snack = snacks.at(-1);
  const show = useCallback((next) => setSnacks((all) => withSnack(all, next)), []);

  useEffect(() => {
    if (!snack) return undefined;
    AccessibilityInfo.announceForAccessibility(snack.message);
    const timer = setTimeout(() => setSnacks([]), snack.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [snack]);

  const current = useMemo(() => {
    const act = () => {
      setSnacks((all) => all.slice(0, -1));
      snack.action.onPress();
    };
    return { snack, act };
  }, [snack]);

  return (
    <Show.Provider value={show}>
      <Current.Provider value={current}>{children}</Current.Provider>
    </Show.Provider>
  );
}

/** Gives `show({message, action: {label, onPress}})`. */
export const useSnackbar = () => useContext(Show);

export const useCurrentSnack = () => useContext(Current);
