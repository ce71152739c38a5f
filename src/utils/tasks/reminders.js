import { REMINDER_LIFE_MS, reminderOf, TOPICS } from '@field-service/rules';
import { formatWhen } from '../format';

// iOS keeps 64 pending notifications.
const MAX_SCHEDULED = 60;

/**
 * Decides which reminders are `due` to show now and which are `coming`, so that each shows once, whether the
 * server's push or the device's own schedule is first. `pushed` and `pending` are sets of ids: what the server has
 * sent, and what the system still holds. `shown` and `scheduled` give the time of each id that was, earlier.
 */
export const planReminders = (tasks, { pushed, pending, shown = {}, scheduled = {} }, now) => {
  const fired = Object.entries(scheduled).filter(([id, at]) => at <= now && !pending.has(id));
  const isAlive = (at) => at > now - REMINDER_LIFE_MS;
  const done = new Map([...Object.entries(shown), ...fired].filter(([, at]) => isAlive(at)));
  const [due, coming] = [[], []];
  for (const task of tasks) {
    const { id, at } = reminderOf(task) ?? {};
    if (!id || !isAlive(at) || done.has(id)) continue;
    // Android can sit on a reminder for an hour past its time.
    if (pushed.has(id) || (pending.has(id) && at <= now)) due.push({ id, at, task });
    else if (at > now) coming.push({ id, at, task });
  }
  due.forEach(({ id, at }) => done.set(id, at));
  return { due, coming: coming.sort((a, b) => a.at - b.at).slice(0, MAX_SCHEDULED), shown: Object.fromEntries(done) };
};

export const reminderNotice = (reminders, zone) => {
  const { one, many } = TOPICS.reminder;
  if (reminders.length > 1) return { title: many(reminders.length) };
  const [{ id, task }] = reminders;
  return { id, ...one(task, { when: (instant) => formatWhen(instant, zone) }), data: { taskId: task.id } };
};
