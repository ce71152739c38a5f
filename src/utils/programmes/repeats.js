import { dayOf } from '@field-service/rules';

/** The ways that a task's form offers to repeat it. Its programme's own form can set any other. */
export const REPEATS = {
  daily: { every: { count: 1, unit: 'day' }, leadDays: 0 },
  weekly: { every: { count: 1, unit: 'week' }, leadDays: 3 },
  fortnightly: { every: { count: 2, unit: 'week' }, leadDays: 7 },
  monthly: { every: { count: 1, unit: 'month' }, leadDays: 7 },
  quarterly: { every: { count: 3, unit: 'month' }, leadDays: 14 },
  halfYearly: { every: { count: 6, unit: 'month' }, leadDays: 14 },
  yearly: { every: { count: 1, unit: 'year' }, leadDays: 28 },
};

/** What `programme.create` takes to make a task with a due date repeat in one of those ways. */
export const repeatOf = ({ id, title, description, durationMin, templateId, assigneeId, dueAt }, way, timeZone) => ({
  ...REPEATS[way],
  ...{ title, description, durationMin, templateId, assigneeId, timeZone },
  taskId: id,
  startOn: dayOf(dueAt, timeZone),
});
