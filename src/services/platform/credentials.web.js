import { browser } from './browser';

// The page talks to the server that served it.
export const DEFAULT_SERVER = window.location.origin;
export const CHOOSES_SERVER = false;
/** A sign-in lasts as long as the tab, unless the account asks to be `kept` or the app is installed. */
export const ASKS_TO_KEEP = !browser.isInstalled;

const read = (place) => JSON.parse(place.getItem('account'));

const keep = (account) => {
  const isNew = read(localStorage)?.token !== account.token;
  localStorage.setItem('account', JSON.stringify(account));
  // Otherwise a browser that is short of space may erase the outbox.
  if (isNew || browser.isInstalled) navigator.storage?.persist();
};

// Android and desktop browsers share their storage with the app that they install, which so opens signed in.
window.addEventListener('appinstalled', () => read(sessionStorage) && keep(read(sessionStorage)));

export const loadCredentials = async () => {
  const account = read(sessionStorage) ?? read(localStorage);
  if (account && browser.isInstalled) keep(account);
  return account;
};

export const saveCredentials = async (server, account) => {
  sessionStorage.setItem('account', JSON.stringify(account));
  if (account.kept || browser.isInstalled || read(localStorage)?.token === account.token) keep(account);
};

// Another tab may have kept another sign-in.
export const clearCredentials = async (server, token) => {
  sessionStorage.removeItem('account');
  if (read(localStorage)?.token === token) localStorage.removeItem('account');
};
