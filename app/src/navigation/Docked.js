import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { OfflineBar } from '../components/OfflineBar';
import { MiniPlayer } from '../components/Player/MiniPlayer';
import { Snackbar } from '../components/Snackbar';
import { DockContext } from '../context/DockContext';

const PLAYERS = new Set(['Player', 'Radio']);

/** Gives the screen in front the offline bar, the mini-player and the snackbar. */
export function Docked({ route, aboveTabs = false, children }) {
  const focused = useIsFocused();
  const withMiniPlayer = !PLAYERS.has(route.name);
  const value = useMemo(() => {
    const dock = (
      <>
        <OfflineBar />
        {withMiniPlayer && <MiniPlayer />}
      </>
    );
    return { aboveTabs, dock: focused && dock, overlay: focused && <Snackbar /> };
  }, [aboveTabs, focused, withMiniPlayer]);
  return <DockContext.Provider value={value}>{children}</DockContext.Provider>;
}
