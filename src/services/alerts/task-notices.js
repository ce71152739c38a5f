import { assignmentNotice } from '../../utils/alerts';
import { keep, recall } from './memory';
import { PushService } from './push';

export const setReminders = async (reminders) => {
  const scheduled = await PushService.scheduledIds();
  for (const id of scheduled) if (!reminders.some((one) => one.id === id)) await PushService.cancel(id);
  for (const reminder of reminders) if (!scheduled.includes(reminder.id)) await PushService.schedule(reminder);
};

/** One notice for all that others assigned since the last look. The first look on a device is silent. */
export const noticeAssignments = async (member, tasks, aloud) => {
  const name = `assigned:${member.id}`;
  const since = await recall(name);
  const fresh = tasks.filter((task) => task.assignedBy !== member.userId && task.assignedAt > (since ?? ''));
  if (since !== null && !fresh.length) return;
  if (since !== null && aloud) await PushService.show(assignmentNotice(fresh));
  await keep(
    name,
    fresh.reduce((latest, { assignedAt }) => (assignedAt > latest ? assignedAt : latest), ''),
  );
};
