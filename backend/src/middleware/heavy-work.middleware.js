import { promisify } from 'node:util';
import { createFairQueue } from '../services/load/fair-queue.js';

// One workspace never fills every place, so another's small job does not wait behind its large ones.
const USUAL_SIZE = { atOnce: 2, atOnceEach: 1, waiting: 20, waitingEach: 4 };

/** A signal that aborts if the caller leaves before they have been answered. */
const callerSignal = (res) => {
  const leaving = new AbortController();
  const abortIfUnanswered = () => res.writableEnded || leaving.abort();
  if (res.closed) abortIfUnanswered();
  else res.once('close', abortIfUnanswered);
  return leaving.signal;
};

/**
 * A short queue for one sort of work that takes much time or memory, fair between workspaces. Past its end, callers get
 * 429. Put it after the access check and around the body's parser, so that a request which waits holds no memory:
 *
 *     const queued = heavyWorkQueue();
 *     router.post('/things', memberWho('thing.make'), queued(json, async (req, res, signal) => …));
 *
 * The place is held until the handler has ended. It should end early when `signal` aborts, by throwing.
 */
export const heavyWorkQueue = (size) => {
  const takeTurn = createFairQueue({ ...USUAL_SIZE, ...size });
  return (...steps) => {
    const [parsers, handler] = [steps.slice(0, -1).flat(), steps.at(-1)];
    return async (req, res) => {
      const signal = callerSignal(res);
      const endTurn = await takeTurn(req.member.workspaceId, signal);
      try {
        for (const parse of parsers) await promisify(parse)(req, res);
        signal.throwIfAborted();
        await handler(req, res, signal);
      } finally {
        endTurn();
      }
    };
  };
};

/** The queue that all PDF and Excel files share. */
export const queuedExport = heavyWorkQueue();
