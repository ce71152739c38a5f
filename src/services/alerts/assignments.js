import { assignmentNotice } from '../../utils/alerts';
import { keep, recall } from './memory';
import { PushService } from './push';

/** One notice for all that others assigned since the last look. The first look on a device is silent. */
export const noticeAssignments = async (member, tasks, aloud) => {
  const name = `assigned:${member.id}`;
  const since = await recall(name);
  const fresh = tasks.filter((task) => task.assignedBy !== member.userId && task.assignedAt > (since ?? ''));
  if (since !== null && !fresh.length) return;
  if (since !== null && aloud) await PushService.notify(assignmentNotice(fresh));
  const latest = fresh.reduce((time, { assignedAt }) => (assignedAt > time ? assignedAt : time), '');
  await keep(name, latest);
};
