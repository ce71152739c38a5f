import { FOUNDER_ROLE } from '@field-service/rules';
import { commit } from '../writes/commit.js';

// Small enough that another writer waits well under a quarter of a second for its turn.
const SITES_PER_COMMIT = 250;

/** Runs operations with the programme as their author. `itemsOf(tx)` gives them. */
export const actAsProgramme = ({ id, workspaceId, title }, itemsOf) =>
  commit(workspaceId, async (tx) => {
    const actor = { workspaceId, userId: id, name: title, role: FOUNDER_ROLE, isServer: true };
    const items = itemsOf(tx);
    await tx.loadWanted();
    const outcomes = await tx.runRules(() => items.map((item) => tx.perform(actor, item)));
    const refused = outcomes.find(({ refusal }) => refusal);
    if (refused) throw refused.refusal;
  });

/** Reviews sites, each given as `{locationId, share?, joinedOn?}`, in batches. */
export const reviewSites = async (programme, sites, today, signal) => {
  for (let start = 0; start < sites.length; start += SITES_PER_COMMIT) {
    signal?.throwIfAborted();
    await actAsProgramme(programme, (tx) => {
      ['members', 'programmes', 'templates'].forEach((kind) => tx.want(kind));
      return sites.slice(start, start + SITES_PER_COMMIT).map((site) => {
        tx.want('locations', 'id', site.locationId);
        tx.want('programmeSites', 'locationId', site.locationId);
        return { op: 'programmeSite.review', payload: { ...site, id: tx.newId(), programmeId: programme.id, today } };
      });
    });
  }
};
