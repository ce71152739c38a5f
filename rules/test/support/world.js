import { decide, MINUTE_MS, RecordSet, toInstant } from '../../index.js';

const START = Date.parse('2026-03-02T09:00:00Z');
const PEOPLE = { admin: 'admin', editor: 'editor', viewer: 'viewer', other: 'viewer', gone: 'viewer' };

/** The instant some minutes after 09:00. */
export const minute = (minutes) => toInstant(START + minutes * MINUTE_MS);

/** A workspace with five members, of whom "gone" was removed, a "site", and a pending "task" for "viewer". */
export const createWorld = () => {
  const records = new RecordSet();
  let ids = 0;
  let clock = 0;
  for (const [id, role] of Object.entries(PEOPLE)) {
    const removedAt = id === 'gone' ? minute(0) : null;
    records.set('members', id, { id, userId: id, name: id, role, workspaceId: 'w', removedAt });
  }

  /** Decides an operation and stores its changes. Unless told otherwise it is done a minute after the last. */
  const act = (who, op, payload, { now = minute((clock += 1)), at = now, ...rest } = {}) => {
    const context = { actor: records.get('members', who), records, now, newId: () => `id-${(ids += 1)}` };
    const outcome = decide({ op, payload, at, ...rest }, context);
    outcome.changes.forEach(({ kind, record }) => records.set(kind, record.id, record));
    return outcome;
  };

  act('admin', 'location.create', { id: 'site', name: 'Pump', lat: 50, lng: 8 });
  act('editor', 'task.create', { id: 'task', title: 'Inspect', locationId: 'site', assigneeId: 'viewer' });
  return {
    records,
    act,
    move: (who, from, status, item) => act(who, 'task.status', { id: 'task', from, status }, item),
    edit: (who, fields, item) => act(who, 'task.update', { id: 'task', ...fields }, item),
    task: () => records.get('tasks', 'task'),
    history: () => records.where('history', 'taskId', 'task'),
  };
};
