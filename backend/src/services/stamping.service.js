import { codeKeyOf, KINDS } from '@field-service/rules';
import { Workspace } from '../models/accounts.model.js';
import { Departure, RECORDS } from '../models/records.model.js';
import { EVERYONE } from './sight.service.js';

const CHILD_KINDS = ['notes', 'history'];

const sightChanged = (task, before) =>
  task.assigneeId !== before.assigneeId || task.deleted || (before.completedAt && !task.completedAt);

/** Gives each changed record its number in the change feed and writes it. Returns the workspace's new counter. */
export const writeChanges = async (tx) => {
  const { session, tables, originals } = tx;
  const workspaceId = tx.workspace.id;
  let { counter } = tx.workspace;
  const changed = Object.fromEntries(KINDS.map((kind) => [kind, new Set(originals[kind].keys())]));
  const replace = (record) => ({
    replaceOne: { filter: { workspaceId, id: record.id }, replacement: record, upsert: true },
  });

  // Notes and history follow their task into and out of sight, so they are stamped again with it.
  const moved = [...originals.tasks].filter(([id, before]) => before && sightChanged(tables.tasks.get(id), before));
  for (const [id] of moved) CHILD_KINDS.forEach((kind) => tx.want(kind, 'taskId', id));
  await tx.loadWanted();
  const departures = [];
  for (const [taskId, { assigneeId: formerId }] of moved) {
    const { assigneeId } = tables.tasks.get(taskId);
    const [notes, history] = CHILD_KINDS.map((kind) => tx.where(kind, 'taskId', taskId).map(({ id }) => id));
    notes.forEach((id) => changed.notes.add(id));
    history.forEach((id) => changed.history.add(id));
    if (assigneeId === formerId) continue;
    departures.push({ deleteOne: { filter: { workspaceId, id: `${assigneeId}:${taskId}` } } });
    if (!formerId) continue;
    const ids = { tasks: [taskId], notes, history };
    departures.push(replace({ workspaceId, id: `${formerId}:${taskId}`, readerId: formerId, ids, seq: ++counter }));
  }
  if (departures.length) await Departure.collection.bulkWrite(departures, { session });

  for (const kind of KINDS) {
    const writes = [...changed[kind]].map((id) => {
      const record = { ...tables[kind].get(id), seq: ++counter };
      if (kind === 'locations') record.codeKey = codeKeyOf(record);
      if (CHILD_KINDS.includes(kind)) {
        const task = tables.tasks.get(record.taskId);
        Object.assign(record, { readerId: task ? task.assigneeId : EVERYONE }, task?.deleted && { deleted: true });
      }
      const isNew = originals[kind].has(id) && !originals[kind].get(id);
      return isNew ? { insertOne: { document: record } } : replace(record);
    });
    if (writes.length) await RECORDS[kind].collection.bulkWrite(writes, { session });
  }

  const own = tx.workspaceChanges && { ...tx.workspaceChanges, seq: ++counter };
  const $set = { ...own, counter, liveLocations: tx.liveLocations };
  if (counter > tx.workspace.counter) await Workspace.collection.updateOne({ id: workspaceId }, { $set }, { session });
  return counter;
};
