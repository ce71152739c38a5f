import { useSession } from '../../stores/session.store';
import { endSession } from '../api/account';
import { storage } from '../platform/storage';

// A sign-out is kept until the server has heard of it. What is kept is the session's id, which can end it and no more.

const prefix = () => `sign-out|${useSession.getState().serverUrl}|`;

export const sessionIdOf = (token) => JSON.parse(atob(token.split('.')[1].replace(/-/g, '+').replace(/_/g, '/'))).jti;

const send = (key) =>
  endSession(key.split('|').at(-1))
    .then(() => storage.remove([key]))
    .catch(() => {});

/** Tells the server of the sign-outs that it has not heard of, if it can be reached. */
export const sendSignOuts = async () => {
  const keys = await storage.keys().catch(() => []);
  await Promise.all(keys.filter((key) => key.startsWith(prefix())).map(send));
};

export const queueSignOut = async (token) => {
  const key = prefix() + sessionIdOf(token);
  // A full disk must not keep anyone signed in.
  await storage.write([[key, 'unsent']]).catch(() => {});
  send(key);
};
