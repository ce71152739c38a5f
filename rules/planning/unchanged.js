import { declareRefusals, Refusal } from '../errors.js';

declareRefusals({ task_changed: [409, 'This task changed while the plan was being made, so the plan skipped it.'] });

export const PLANNED_FROM = ['assigneeId', 'status', 'locationId', 'dueAt', 'urgent', 'durationMin', 'plannedOn'];

/** What a plan relies on in a task. */
export const plannedFrom = (task) => Object.fromEntries(PLANNED_FROM.map((field) => [field, task[field]]));

export const hasChangedFrom = (seen, task) =>
  PLANNED_FROM.some((field) => seen[field] !== undefined && seen[field] !== task[field]);

export const requireUnchanged = (task, { base }) => {
  if (hasChangedFrom(base, task)) throw new Refusal('task_changed');
};
