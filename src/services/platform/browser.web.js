import { MINUTE_MS } from '@field-service/rules';
import { v4 as uuidFrom } from 'uuid';
import { Workbox } from 'workbox-window';
import { useBrowser } from '../../stores/browser.store';
import { onForeground } from './foreground';

const UPDATE_CHECK_MS = 15 * MINUTE_MS;

const phoneOf = ({ userAgent, maxTouchPoints }) => {
  if (/Android/.test(userAgent)) return 'android';
  // An iPad calls itself a Mac.
  return /iPhone|Macintosh/.test(userAgent) && maxTouchPoints > 0 ? 'ios' : null;
};

// A new version is stored whole beside the running one, and waits until the user reloads or closes every tab.
const startServiceWorker = async () => {
  const worker = new Workbox('/service-worker.js');
  worker.addEventListener('waiting', () => useBrowser.setState({ hasUpdate: true }));
  navigator.serviceWorker.ready.then(() => useBrowser.setState({ isStored: true }));
  await worker.register();
  const check = () => worker.update().catch(() => {});
  setInterval(check, UPDATE_CHECK_MS);
  onForeground(check);
  window.addEventListener('online', check);
};

export const browser = {
  /** False on plain HTTP, where browsers allow no service worker and no location. */
  isSecure: window.isSecureContext,
  isInstalled: matchMedia('(display-mode: standalone)').matches,
  /** `ios`, `android`, or null at a desk. */
  phone: phoneOf(navigator),

  start() {
    // Plain HTTP has random numbers, but not this call, which expo-crypto makes for each new record's id.
    crypto.randomUUID ??= () => uuidFrom({ random: crypto.getRandomValues(new Uint8Array(16)) });
    useBrowser.setState({ isHintHidden: localStorage.getItem('hint') === 'hidden' });
    window.addEventListener('beforeinstallprompt', (installPrompt) => {
      installPrompt.preventDefault();
      useBrowser.setState({ installPrompt });
    });
    window.addEventListener('appinstalled', browser.hideHint);
    if (navigator.serviceWorker) startServiceWorker().catch((error) => console.warn('The app is not stored:', error));
  },

  hideHint() {
    useBrowser.setState({ isHintHidden: true });
    localStorage.setItem('hint', 'hidden');
  },

  /** Shows the browser's own question, which can be asked once. */
  install() {
    useBrowser.getState().installPrompt?.prompt();
    useBrowser.setState({ installPrompt: null });
  },

  /** Starts the app again, in its newest version. Other tabs carry on until their own user reloads them. */
  async reload() {
    const waiting = (await navigator.serviceWorker?.getRegistration())?.waiting;
    if (!waiting) return location.reload();
    waiting.addEventListener('statechange', () => waiting.state !== 'activating' && location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  },
};
