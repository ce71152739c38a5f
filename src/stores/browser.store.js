import { create } from 'zustand';

/** What only the browser app has. */
export const useBrowser = create(() => ({
  // Every file of the app is on the device.
  isStored: false,
  hasUpdate: false,
  // The browser's own offer to install the app.
  installPrompt: null,
  isHintHidden: false,
  // How far the banner pushes the screens down.
  bannerHeight: 0,
}));
