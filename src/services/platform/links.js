import { Linking } from 'react-native';
import { APP_SCHEME } from '../../utils/invites';

let kept = null;

/** The link that the app was opened with, if any. */
export const openingLink = async () => Linking.getInitialURL();

/** Calls the handler with each link that arrives while the app is open. Returns a function that stops that. */
export const onLink = (handler) => {
  const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
  return () => subscription.remove();
};

export const linkTo = (path) => APP_SCHEME + path;

/** Says where the members' screens are to begin, once there is a member. */
export const keepLink = (link) => {
  kept = link;
};

/** Gives the kept link to the navigator that is about to start, once. */
export const takeKeptLink = () => {
  const link = kept;
  kept = null;
  return link;
};

/** Only a browser has an address bar to put the kept link in. */
export const showKeptLink = () => {};
