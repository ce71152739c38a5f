import { Refusal } from '@field-service/rules';

/**
 * Returns `takeTurn(owner, signal)`, which resolves to the function that ends the turn. At most `atOnce` turns run, and
 * `atOnceEach` for one owner. A free place goes to the owner who was served longest ago. A caller is refused as `busy`
 * if `waitingEach` of their own or `waiting` in all are ahead, or after `patienceMs`. An aborted signal leaves the queue.
 */
export const createFairQueue = ({ atOnce, atOnceEach, waiting, waitingEach, patienceMs = 30_000, retryAfterS = 5 }) => {
  const owners = new Map();
  const total = { running: 0, waiting: 0, served: 0 };
  const busy = () => new Refusal('busy', { seconds: retryAfterS });
  const hasRoomFor = (owner) => total.running < atOnce && owner.running < atOnceEach;

  const forgetIfIdle = (owner) => {
    if (!owner.running && !owner.waiters.size) owners.delete(owner.key);
  };

  const admitNext = () => {
    let next;
    for (const owner of total.waiting ? owners.values() : []) {
      if (owner.waiters.size && hasRoomFor(owner) && (!next || owner.servedAs < next.servedAs)) next = owner;
    }
    const [admit] = next?.waiters ?? [];
    admit?.();
  };

  const startTurn = (owner) => {
    owner.running += 1;
    total.running += 1;
    owner.servedAs = total.served += 1;
    return () => {
      owner.running -= 1;
      total.running -= 1;
      admitNext();
      forgetIfIdle(owner);
    };
  };

  const wait = (owner, signal) =>
    new Promise((resolve, reject) => {
      const stopWaiting = () => {
        owner.waiters.delete(admit);
        total.waiting -= 1;
        clearTimeout(timer);
        signal?.removeEventListener('abort', leave);
      };
      const admit = () => {
        stopWaiting();
        resolve(startTurn(owner));
      };
      const leave = () => {
        stopWaiting();
        forgetIfIdle(owner);
        reject(signal?.aborted ? signal.reason : busy());
      };
      const timer = setTimeout(leave, patienceMs);
      signal?.addEventListener('abort', leave);
      owner.waiters.add(admit);
      total.waiting += 1;
    });

  return async (key, signal) => {
    signal?.throwIfAborted();
    const owner = owners.get(key) ?? { key, running: 0, servedAs: 0, waiters: new Set() };
    const mustWait = !hasRoomFor(owner);
    if (mustWait && (owner.waiters.size >= waitingEach || total.waiting >= waiting)) throw busy();
    owners.set(key, owner);
    return mustWait ? wait(owner, signal) : startTurn(owner);
  };
};
