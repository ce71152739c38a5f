import { FOUNDER_ROLE } from '@field-service/rules';
import { recordsInJson } from '../../database/record-json.js';
import { RECORDS } from '../../models/records.model.js';
import { Pace } from '../load/pace.js';
import { only } from '../reads/projection.js';
import { findWorkspace } from '../reads/workspaces.js';
import { commit } from '../writes/commit.js';

const [FEWEST_SITES, MOST_SITES] = [100, 500];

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

const sitesVersionOf = ({ epoch, latest }) => `${epoch} ${latest.locations}`;

/** The batch's sites, and the version of the workspace's sites that they are no older than. */
const readAhead = async (workspaceId, batch) => {
  const version = sitesVersionOf(await findWorkspace(workspaceId));
  const query = { workspaceId, id: { $in: batch.map(({ locationId }) => locationId) } };
  // A review changes no site, so each can be read as devices get it, which is several times quicker to decode.
  const options = { projection: only('json'), batchSize: batch.length + 1 };
  const found = await RECORDS.locations.collection.find(query, options).toArray();
  const jsons = found.map(({ json }) => json);
  return { version, sites: recordsInJson('locations', jsons) };
};

const provideSites = (tx, batch, early) => {
  if (early?.version === sitesVersionOf(tx.workspace)) tx.provide('locations', early.sites);
  else batch.forEach(({ locationId }) => tx.want('locations', 'id', locationId));
};

const reviewBatch = async (programme, batch, early, today, pace) => {
  let startedAt;
  await actAsProgramme(programme, (tx) => {
    startedAt = performance.now();
    ['members', 'programmes', 'templates'].forEach((kind) => tx.want(kind));
    provideSites(tx, batch, early);
    return batch.map((site) => {
      tx.want('programmeSites', 'locationId', site.locationId);
      return { op: 'programmeSite.review', payload: { id: tx.newId(), programmeId: programme.id, today, ...site } };
    });
  });
  pace.note(batch.length, startedAt);
};

/** Reviews sites, each given as `{locationId, share?, joinedOn?}`. Each batch is read while the one before is written. */
export const reviewSites = async (programme, sites, today, signal) => {
  const left = [...sites];
  const pace = new Pace(FEWEST_SITES, MOST_SITES);
  let [batch, early] = [left.splice(0, pace.size), null];
  while (batch.length) {
    signal?.throwIfAborted();
    const next = left.splice(0, pace.size);
    const [, nextEarly] = await Promise.all([
      reviewBatch(programme, batch, early, today, pace),
      // If this fails, the next transaction reads its sites itself.
      next.length ? readAhead(programme.workspaceId, next).catch(() => null) : null,
    ]);
    [batch, early] = [next, nextEarly];
  }
};
