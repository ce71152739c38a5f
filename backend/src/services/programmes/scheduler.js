import { dayOf, nowInstant } from '@field-service/rules';
import { LRUCache } from 'lru-cache';
import { Workspace } from '../../models/accounts.model.js';
import { createSerialQueues } from '../load/serial-queues.js';
import { keepUp } from './keep-up.js';
import { findOwed } from './owed.js';

const enqueue = createSerialQueues();
/** For each workspace, the moment at which this process last left nothing undone. */
const caughtUpAt = new LRUCache({ max: 10_000 });

const momentOf = ({ epoch, latest, timeZone }) =>
  [epoch, latest.programmes, latest.programmeSites, latest.locations, timeZone, dayOf(nowInstant(), timeZone)].join();

const isCaughtUp = (workspace) => caughtUpAt.get(workspace.id) === momentOf(workspace);

/** Does all that a workspace's programmes are owed, and resolves to the workspace. */
export const catchUp = (workspaceId, signal) =>
  enqueue(workspaceId, async () => {
    const workspace = await Workspace.collection.findOne({ id: workspaceId });
    if (!workspace || isCaughtUp(workspace)) return workspace;
    const moment = momentOf(workspace);
    for (const programme of await findOwed(workspace)) await keepUp(programme, workspace, signal);
    caughtUpAt.set(workspaceId, moment);
    return workspace;
  });

/** The repeating job. While nothing changes and the day stays the same, it reads only the workspaces. */
export const runProgrammes = async (signal) => {
  const projection = { id: 1, epoch: 1, latest: 1, timeZone: 1 };
  const workspaces = await Workspace.collection.find({ 'latest.programmes': { $gt: 0 } }, { projection }).toArray();
  const failures = [];
  for (const { id } of workspaces.filter((workspace) => !isCaughtUp(workspace))) {
    await catchUp(id, signal).catch((error) => failures.push(error));
  }
  if (failures.length) throw failures[0];
};
