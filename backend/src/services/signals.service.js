import { EventEmitter, once } from 'node:events';
import { Workspace } from '../models/accounts.model.js';

const emitter = new EventEmitter().setMaxListeners(0);
const counters = new Map();

export const announce = (workspaceId, counter) => {
  if (counter <= counters.get(workspaceId)) return;
  counters.set(workspaceId, counter);
  emitter.emit(workspaceId);
};

/** Resolves to true once the workspace's counter has passed `counter`, or to false when `signal` aborts. */
export const changeAfter = async (workspaceId, counter, signal) => {
  if (signal.aborted) return false;
  if (counters.get(workspaceId) > counter) return true;
  return once(emitter, workspaceId, { signal }).then(
    () => true,
    () => false,
  );
};

/** Hears of changes that other server processes commit. Returns a function that stops listening. */
export const listenToOtherProcesses = () => {
  let stream;
  let retry;
  const listen = () => {
    stream = Workspace.collection.watch([], { fullDocument: 'updateLookup' });
    stream.on('change', ({ fullDocument: workspace }) => workspace && announce(workspace.id, workspace.counter));
    stream.on('error', () => {
      retry = setTimeout(listen, 1000).unref();
    });
  };
  listen();
  return async () => {
    await stream.close();
    clearTimeout(retry);
  };
};
