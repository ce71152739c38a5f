import { can } from '../../access/permissions.js';
import { OUTCOME_LABELS } from '../../labels.js';
import { openDefect } from '../defects/operations.js';
import { STATUS_MOVES } from '../tasks/status.js';

const isStatusChange = (entry) => STATUS_MOVES.some(({ action }) => action === entry.action);

/** An "Issue found" opens a defect with the visit's id, unless it only repeats that its task's checks failed. */
export const reportIssue = ({ id, locationId, taskId, note }, severity, decision) => {
  if (!note && decision.records.where('answers', 'taskId', taskId).some(({ failed }) => failed)) return;
  openDefect({ id, locationId, visitId: id, text: note || OUTCOME_LABELS.issue, severity }, decision);
};

/** A "No access" returns its task to pending, unless that has been worked on since. */
export const returnToPending = (task, decision) => {
  const { actor, records, at } = decision;
  if (task.status !== 'active' || task.deleted || !can(actor, 'task.work', task)) return;
  if (records.where('history', 'taskId', task.id).some((entry) => isStatusChange(entry) && entry.at > at)) return;
  decision.log({ taskId: task.id }, 'paused');
  decision.update('tasks', task, { status: 'pending' });
};
