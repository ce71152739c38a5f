import { Session } from '../../models/accounts.model.js';
import { IN_FORCE, KeySecret } from '../../models/key-secrets.model.js';

const watchers = new Set();

/** Calls `onEnd` within a second of the session's end, in whichever process. Returns a function that stops watching. */
export const onSessionEnd = ({ id }, onEnd) => {
  const watcher = { id, onEnd };
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

/** Two reads of an index serve every watcher. An API key's session has the key's id, and ends when it is revoked. */
export const noticeEndedSessions = async () => {
  const watching = [...watchers];
  if (!watching.length) return;
  const watched = { id: { $in: watching.map(({ id }) => id) } };
  const standing = new Set([
    ...(await Session.collection.distinct('id', watched)),
    ...(await KeySecret.collection.distinct('id', { ...watched, ...IN_FORCE })),
  ]);
  for (const watcher of watching) {
    if (!standing.has(watcher.id) && watchers.delete(watcher)) watcher.onEnd();
  }
};
