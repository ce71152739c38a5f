import { declareRefusals, Refusal } from '../../errors.js';
import { authorNameOf } from '../history/authors.js';

declareRefusals({
  task_exists: [409, ({ name, title }) => `${name} already has an open task “${title}”.`],
  task_removed: [404, 'This task was removed before your change arrived. An editor can restore it.'],
  task_not_removed: [409, 'This task has not been removed.'],
  task_reopened: [409, ({ name }) => `${name} reopened this task after you completed it, so it stays open.`],
  task_worked_on: [409, ({ name }) => `${name} has worked on this task since you last saw it, so it was not removed.`],
});

export const alreadyCompleted = (task, { records }) =>
  new Refusal('task_completed', { name: authorNameOf(records, task.completedBy) });
