import { createContext } from 'react';

/** What the navigator puts at the foot of a screen, and whether a tab bar lies under it. */
export const DockContext = createContext({ dock: null, aboveTabs: false });
