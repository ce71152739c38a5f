import { createFairQueue } from '../load/fair-queue.js';

const takeTurn = createFairQueue({ atOnce: 4, atOnceEach: 1, waiting: 5000, waitingEach: 1000, patienceMs: 20_000 });

/** Runs the read of a full page in its turn, so that a crowd of first syncs leaves time and memory for everyone else. */
export const asLargeRead = async ({ workspaceId }, read) => {
  const endTurn = await takeTurn(workspaceId);
  return read().finally(endTurn);
};
