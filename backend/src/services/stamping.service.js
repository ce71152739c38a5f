import { codeKeyOf, KINDS } from '@field-service/rules';
import mongoose from 'mongoose';
import { Workspace } from '../models/accounts.model.js';
import { Notice } from '../models/notices.model.js';
import { Departure, RECORDS } from '../models/records.model.js';
import { EVERYONE } from './sight.service.js';
import { isGone, withoutInternals } from './views.service.js';

const CHILD_KINDS = ['notes', 'history'];
const FEEDS = [...KINDS, 'departures', 'notices'];

// Devices may have dropped a completed task, so one that is reopened enters their sight too.
const sightChanged = (task, before) =>
  task.assigneeId !== before.assigneeId ||
  task.deleted ||
  (before.completedAt && task.completedAt !== before.completedAt);

/** A record with what the server adds to it. `json` is what the feed sends, made once instead of on every read. */
const storedForm = (tx, kind, id) => {
  const record = { ...tx.tables[kind].get(id) };
  if (kind === 'locations') record.codeKey = codeKeyOf(record);
  if (CHILD_KINDS.includes(kind)) {
    const task = tx.tables.tasks.get(record.taskId);
    Object.assign(record, { readerId: task ? task.assigneeId : EVERYONE, closedAt: task?.completedAt ?? null });
    if (task?.deleted) record.deleted = true;
  }
  if (kind !== 'members' && !isGone(kind, record)) record.json = JSON.stringify(withoutInternals(record));
  return record;
};

/** Gives each changed record its number in the change feed and writes it. Returns the workspace's new counter. */
export const writeChanges = async (tx) => {
  const { tables, originals } = tx;
  const workspaceId = tx.workspace.id;
  let { counter } = tx.workspace;
  const latest = { ...Object.fromEntries(FEEDS.map((name) => [name, counter])), ...tx.workspace.latest };
  const stamp = (model, record, isNew) => {
    record.seq = latest[model.collection.name] = counter += 1;
    if (isNew) tx.write(model, 'insertOne', { document: record });
    else tx.write(model, 'replaceOne', { filter: { workspaceId, id: record.id }, replacement: record, upsert: true });
  };
  const changed = Object.fromEntries(KINDS.map((kind) => [kind, new Set(originals[kind].keys())]));
  const edited = [...originals.tasks].filter(([, before]) => before);

  // Notes and history age with their task.
  for (const [taskId, before] of edited) {
    const { completedAt: closedAt } = tables.tasks.get(taskId);
    if (!closedAt || closedAt === before.completedAt) continue;
    const closing = { filter: { workspaceId, taskId }, update: { $set: { closedAt } } };
    CHILD_KINDS.forEach((kind) => tx.write(RECORDS[kind], 'updateMany', closing));
  }

  // They also follow it into and out of sight, so they are stamped again with it.
  const moved = edited.filter(([id, before]) => sightChanged(tables.tasks.get(id), before));
  for (const [id] of moved) CHILD_KINDS.forEach((kind) => tx.want(kind, 'taskId', id));
  await tx.loadWanted();
  for (const [taskId, { assigneeId: formerId }] of moved) {
    const { assigneeId } = tables.tasks.get(taskId);
    const [notes, history] = CHILD_KINDS.map((kind) => tx.where(kind, 'taskId', taskId).map(({ id }) => id));
    notes.forEach((id) => changed.notes.add(id));
    history.forEach((id) => changed.history.add(id));
    if (assigneeId === formerId) continue;
    if (assigneeId) tx.write(Departure, 'deleteOne', { filter: { workspaceId, id: `${assigneeId}:${taskId}` } });
    const ids = { tasks: [taskId], notes, history };
    if (formerId) stamp(Departure, { workspaceId, id: `${formerId}:${taskId}`, readerId: formerId, ids });
  }

  for (const kind of KINDS) {
    const isNew = (id) => originals[kind].has(id) && !originals[kind].get(id);
    changed[kind].forEach((id) => stamp(RECORDS[kind], storedForm(tx, kind, id), isNew(id)));
  }
  tx.notices.forEach((notice) => stamp(Notice, notice, true));

  const own = tx.workspaceChanges && { ...tx.workspaceChanges, seq: ++counter };
  const update = { $set: { ...own, counter, latest, liveLocations: tx.liveLocations } };
  if (counter > tx.workspace.counter) tx.write(Workspace, 'updateOne', { filter: { id: workspaceId }, update });
  if (tx.writes.length) await mongoose.connection.getClient().bulkWrite(tx.writes, { session: tx.session });
  return counter;
};
