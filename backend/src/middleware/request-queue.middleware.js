import { createFairQueue } from '../services/load/fair-queue.js';

/** Returns `takePlace(owner, res)`, which waits for a place in a fair queue and holds it until the answer has gone. */
export const requestQueue = (size) => {
  const takeTurn = createFairQueue(size);
  return async (owner, res) => {
    const leaving = new AbortController();
    let onClose = () => leaving.abort();
    if (res.closed) onClose();
    res.once('close', () => onClose());
    onClose = await takeTurn(owner, leaving.signal);
  };
};
