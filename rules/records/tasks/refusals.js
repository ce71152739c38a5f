import { declareRefusals, Refusal } from '../../errors.js';

declareRefusals({
  task_exists: [409, ({ name, title }) => `${name} already has an open task “${title}”.`],
  task_not_removed: [409, 'This task has not been removed.'],
});

export const alreadyCompleted = (task, decision) =>
  new Refusal('task_completed', { name: decision.memberOf(task.completedBy)?.name ?? 'Someone' });
