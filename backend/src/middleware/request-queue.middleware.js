import { createFairQueue } from '../services/load/fair-queue.js';
import { callerSignal } from './heavy-work.middleware.js';

/** Returns `takePlace(owner, res)`, which waits for a place in a fair queue and holds it until the answer has gone. */
export const requestQueue = (size) => {
  const takeTurn = createFairQueue(size);
  return async (owner, res) => {
    const endTurn = await takeTurn(owner, callerSignal(res));
    if (res.closed) endTurn();
    else res.once('close', endTurn);
  };
};
