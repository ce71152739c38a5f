import { planReminders, reminderNotice } from '../../utils/tasks/reminders';
import { keep, recall } from './memory';
import { notifier } from './notifier';
import { PushService } from './push';

const pushed = new Set();
// The wording of each reminder that is known to be scheduled as it should be.
let trusted = new Map();
let scheduledSinceStart = {};

export const receiveReminder = ({ type, id }) => type === 'reminder' && pushed.add(id);

export const hasPushedReminders = () => pushed.size > 0;

/** Makes the next `setReminders` schedule afresh, which is when Android applies a newly allowed exact alarm. */
export const distrustReminders = () => trusted.clear();

/** Shows the reminders of these tasks that are due, schedules the soonest of the rest and cancels all others. */
export const setReminders = async (tasks, zone) => {
  const [memory, pending] = [await recall('reminders'), new Set(await notifier.pendingIds())];
  const earlier = notifier.outlivesApp ? memory : { ...memory, scheduled: scheduledSinceStart };
  const { due, coming, shown } = planReminders(tasks, { ...earlier, pushed, pending }, Date.now());
  pushed.clear();
  const wordings = new Map(coming.map(({ id, task }) => [id, [task.title, task.dueAt, zone].join()]));
  const stands = (id) => pending.has(id) && wordings.has(id) && trusted.get(id) === wordings.get(id);
  for (const id of pending) if (!stands(id)) await notifier.cancel(id);
  if (due.length) await PushService.notify(reminderNotice(due, zone));
  const scheduled = {};
  try {
    for (const reminder of coming) {
      if (!stands(reminder.id)) await PushService.notify(reminderNotice([reminder], zone), reminder.at);
      scheduled[reminder.id] = reminder.at;
    }
  } finally {
    trusted = wordings;
    scheduledSinceStart = scheduled;
    await keep('reminders', { shown, scheduled });
  }
};
