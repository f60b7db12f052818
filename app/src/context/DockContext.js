import { createContext } from 'react';

/**
 * What the navigator adds to a Screen: a `dock` at its foot and an `overlay` on its page, and
 * whether a tab bar lies under it.
 */
export const DockContext = createContext({ dock: null, overlay: null, aboveTabs: false });
