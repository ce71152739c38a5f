import { Session } from '../../models/accounts.model.js';

const watchers = new Set();

/** Calls `onEnd` within a second of the session's end, in whichever process. Returns a function that stops watching. */
export const onSessionEnd = ({ id }, onEnd) => {
  const watcher = { id, onEnd };
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

/** One read of an index serves every watcher. */
export const noticeEndedSessions = async () => {
  const watching = [...watchers];
  if (!watching.length) return;
  const standing = new Set(await Session.collection.distinct('id', { id: { $in: watching.map(({ id }) => id) } }));
  for (const watcher of watching) {
    if (!standing.has(watcher.id) && watchers.delete(watcher)) watcher.onEnd();
  }
};
