import { formatCount } from '../../text.js';
import { DAY_MS, MINUTE_MS } from '../../time.js';
import { declareTopics } from '../inbox/topics.js';
import { isOpen } from './status.js';

declareTopics({
  reminder: {
    icon: 'alarm',
    one: ({ title, dueAt }, { when }) => ({ title: `Reminder: ${title}`, body: `Due ${when(dueAt)}` }),
    many: (count) => `Reminders for ${formatCount(count)} tasks`,
  },
});

/** How long after its time a reminder that was missed is still worth showing. */
export const REMINDER_LIFE_MS = DAY_MS;

/** A task's reminder as `{id, at}`, or null. The server's push and the device's backup share the id. */
export const reminderOf = (task) => {
  if (!task.dueAt || !task.reminderOffsetMin || !isOpen(task)) return null;
  const at = Date.parse(task.dueAt) - task.reminderOffsetMin * MINUTE_MS;
  return { id: `task:${task.id}:${at}`, at };
};
