import { EventEmitter, once } from 'node:events';
import { Workspace } from '../../models/accounts.model.js';
import { OWN_REVISION } from '../writes/revisions.js';

const emitter = new EventEmitter().setMaxListeners(0);
const heard = new Map();

/** Wakes the requests held on a workspace, unless this state of it has been announced before. */
export const announce = ({ id, epoch, counter }) => {
  const last = heard.get(id);
  if (last?.epoch === epoch && last.counter >= counter) return;
  heard.set(id, { epoch, counter });
  emitter.emit(id);
};

/**
 * Call this before reading a workspace. The function it returns resolves to true once the workspace has changed
 * since the call, or to false when `signal` aborts.
 */
export const watchFromNow = (workspaceId) => {
  const known = heard.get(workspaceId);
  return async (signal) => {
    if (signal.aborted) return false;
    if (heard.get(workspaceId) !== known) return true;
    return once(emitter, workspaceId, { signal }).then(
      () => true,
      () => false,
    );
  };
};

/** How many requests this process is holding until the workspace changes. */
export const countHeldOn = (workspaceId) => emitter.listenerCount(workspaceId);

/** Hears of changes that other server processes commit. Returns a function that stops listening. */
export const listenToOtherProcesses = () => {
  let stream;
  let retry;
  const listen = () => {
    // Taking the lock is no news, and this process announces its own commits.
    const [counter, revision] = ['counter', 'revision'].map((field) => `updateDescription.updatedFields.${field}`);
    const isOthersCommit = { [counter]: { $exists: true }, [revision]: { $not: OWN_REVISION } };
    const news = { $match: { $or: [{ operationType: { $ne: 'update' } }, isOthersCommit] } };
    stream = Workspace.collection.watch([news], { fullDocument: 'updateLookup' });
    stream.on('change', ({ fullDocument: workspace }) => workspace && announce(workspace));
    // Whatever changed while no stream was open is found by reading again.
    stream.once('resumeTokenChanged', () => emitter.eventNames().forEach((id) => id === 'error' || emitter.emit(id)));
    const listenAgain = () => {
      clearTimeout(retry);
      retry = setTimeout(listen, 1000).unref();
    };
    stream.on('error', listenAgain);
    // A restore replaces the collection, which ends the stream.
    stream.on('change', ({ operationType }) => operationType === 'invalidate' && listenAgain());
  };
  listen();
  return async () => {
    await stream.close();
    clearTimeout(retry);
  };
};
