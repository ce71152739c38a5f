import { MINUTE_MS, REMINDER_LIFE_MS, REMINDER_OFFSETS_MIN, reminderOf, toInstant } from '@field-service/rules';
import { Schedule } from '../../models/notices.model.js';
import { RECORDS } from '../../models/records.model.js';
import { putInInbox } from '../sync/inbox.js';
import { withPush } from '../feed/push.js';

const TICK_MS = 5000;
// Each look overlaps the last, for a task whose write was still committing when its time came.
const OVERLAP_MS = 2 * TICK_MS;
const TASKS_PER_COMMIT = 1000;
const SCHEDULE = { name: 'reminders' };

/** Selects the tasks whose reminder falls after `from` and up to `to`, as one index range per offset. */
export const remindersBetween = (from, to) => ({
  $or: REMINDER_OFFSETS_MIN.map((offset) => ({
    reminderOffsetMin: offset,
    dueAt: { $gt: toInstant(from + offset * MINUTE_MS), $lte: toInstant(to + offset * MINUTE_MS) },
    completedAt: null,
    deleted: false,
    assigneeId: { $ne: null },
  })),
});

// The tasks are read again in the transaction, because any of them may have changed since they were found.
const pushReminders = async (taskIds, now, send, tx) => {
  const tasks = await tx.find('tasks', { id: { $in: taskIds } });
  const members = await tx.find('members', { userId: { $in: tasks.map((task) => task.assigneeId) }, removedAt: null });
  const memberIds = new Map(members.map(({ userId, id }) => [userId, id]));
  for (const task of tasks) {
    const [reminder, memberId] = [reminderOf(task), memberIds.get(task.assigneeId)];
    if (memberId && reminder && reminder.at <= now) {
      send(memberId, { id: reminder.id, type: 'reminder', taskId: task.id, at: toInstant(reminder.at) });
    }
  }
};

const keepInInboxes = (pushes, tx) =>
  tx.runRules(() => {
    const tasks = pushes.map(({ payload }) => tx.get('tasks', payload.taskId)).filter(Boolean);
    for (const task of tasks) {
      const values = { title: task.title, dueAt: task.dueAt, reminderId: reminderOf(task).id };
      putInInbox(tx, [task.assigneeId], { topic: 'reminder', about: { kind: 'tasks', id: task.id }, values });
    }
  });

const remind = (workspaceId, taskIds, now) =>
  withPush(workspaceId, (send, tx) => pushReminders(taskIds, now, send, tx), keepInInboxes);

/** Sends the reminders that have fallen due since any process last looked. Running it twice sends nothing twice. */
export const sendDueReminders = async (now = Date.now()) => {
  const { doneUntil = now } = (await Schedule.collection.findOne(SCHEDULE)) ?? {};
  const from = Math.max(Math.min(doneUntil, now) - OVERLAP_MS, now - REMINDER_LIFE_MS);
  const workspaces = RECORDS.tasks.collection.aggregate([
    { $match: remindersBetween(from, now) },
    { $group: { _id: '$workspaceId', taskIds: { $push: '$id' } } },
  ]);
  for await (const { _id: workspaceId, taskIds } of workspaces) {
    while (taskIds.length) await remind(workspaceId, taskIds.splice(0, TASKS_PER_COMMIT), now);
  }
  await Schedule.collection.updateOne(SCHEDULE, { $set: { doneUntil: now } }, { upsert: true });
};
