// The page talks to the server that served it.
export const DEFAULT_SERVER = window.location.origin;
export const CHOOSES_SERVER = false;
/** A sign-in lasts as long as the tab, unless the account asks to be `kept`. */
export const ASKS_TO_KEEP = true;

const read = (place) => JSON.parse(place.getItem('account'));

export const loadCredentials = async () => read(sessionStorage) ?? read(localStorage);

export const saveCredentials = async (server, account) => {
  const text = JSON.stringify(account);
  sessionStorage.setItem('account', text);
  if (account.kept) localStorage.setItem('account', text);
};

// Another tab may have kept another sign-in.
export const clearCredentials = async (server, token) => {
  sessionStorage.removeItem('account');
  if (read(localStorage)?.token === token) localStorage.removeItem('account');
};
