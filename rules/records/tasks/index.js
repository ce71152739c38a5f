import { thoseWho } from '../../access/audiences.js';
import { Kind } from '../../engine/kind.js';
import { TASK_FIELDS } from './fields.js';
import { correctFutureTimes } from './future-times.js';
import { tellAssignees } from './news.js';
import { taskOperations } from './operations.js';
import { isOpen } from './status.js';

export * from './create.js';
export * from './fields.js';
export * from './reminders.js';
export * from './status.js';

export const tasks = new Kind({
  name: 'tasks',
  noun: 'task',
  fields: TASK_FIELDS,
  visibility: thoseWho('task.see'),
  ageing: { from: 'completedAt' },
  keys: { openAtSite: (task) => (isOpen(task) ? task.locationId : null) },
  lookups: ['locationId', 'assigneeId', 'openAtSite'],
  operations: taskOperations,
  watches: { tasks: [correctFutureTimes, tellAssignees] },
  reads: { list: true, one: true },
});
