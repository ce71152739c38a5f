import { createContext } from 'react';

/**
 * Where a screen stands at a desk: `{isFirst, onClose?}`. The first of its pane has nothing there to go back to, and
 * only a panel can be closed.
 */
export const PaneContext = createContext({ isFirst: false });

/** A control that every tab has in its header, before its own. */
export const TabActionContext = createContext(null);
