import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { pullPages } from './aged-workspace.js';

/**
 * Sends a pull that waits for news, and resolves once the stand-in holds it, to `{answer}`, the promise of its answer.
 * A change made any sooner could overtake the request. `pull(cursor)` may send it in place of the plain call.
 */
export const holdPull = async (client, pull = (cursor) => client.get(`/sync?cursor=${cursor}&wait=25`)) => {
  const { cursor, workspace } = (await pullPages(client)).at(-1);
  const countHeld = async () => (await fetch(`${client.url}/held/${workspace.id}`)).json();
  const others = await countHeld();
  let hasEnded = false;
  const end = () => (hasEnded = true);
  const answer = pull(cursor);
  answer.then(end, end);
  while ((await countHeld()) <= others) {
    assert.ok(!hasEnded, 'The pull ended without being held.');
    await sleep(10);
  }
  return { answer };
};
