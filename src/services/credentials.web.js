// The page talks to the server that served it, and a sign-in lasts as long as the tab.
export const DEFAULT_SERVER = window.location.origin;
export const CHOOSES_SERVER = false;

export const loadCredentials = async () => JSON.parse(sessionStorage.getItem('account'));

export const saveCredentials = async (server, account) => sessionStorage.setItem('account', JSON.stringify(account));

export const clearCredentials = async () => sessionStorage.removeItem('account');
