import { can } from '../../access/permissions.js';
import { OUTCOME_LABELS } from '../../labels.js';
import { tellDesk } from '../defects/news.js';
import { openDefect } from '../defects/operations.js';
import { changeStatus } from '../tasks/status-change.js';

/** An "Issue found" opens a defect with the visit's id, unless it only repeats that its task's checks failed. */
export const reportIssue = ({ id, locationId, taskId, note }, severity, decision) => {
  if (!note && decision.records.where('answers', 'taskId', taskId).some(({ failed }) => failed)) return;
  openDefect({ id, locationId, visitId: id, text: note || OUTCOME_LABELS.issue, severity }, decision);
};

/** The desk hears of a "No access", and its task is paused. */
export const reportNoAccess = ({ locationId, note }, task, decision) => {
  const about = task && !task.deleted ? { kind: 'tasks', id: task.id } : { kind: 'locations', id: locationId };
  tellDesk('no_access', about, { locationId, text: note }, decision);
  const isUnderWay = task?.status === 'active' && !task.deleted && task.locationId === locationId;
  if (isUnderWay && can(decision.actor, 'task.work', task)) {
    changeStatus({ id: task.id, from: 'active', status: 'pending' }, decision);
  }
};
