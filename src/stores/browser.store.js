import { create } from 'zustand';

/** In a browser: whether a new version waits, its own offer to install the app, and whether the hint was put away. */
export const useBrowser = create(() => ({ hasUpdate: false, installPrompt: null, isHintHidden: false }));
