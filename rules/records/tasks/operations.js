import { z } from 'zod';
import { bodyOf, yesOrNo } from '../../schemas/fields.js';
import { createTask } from './create.js';
import { updateTask } from './edit.js';
import { newTaskSchema, statusSchema, taskSchema } from './fields.js';
import { requireEvidenceFor } from './overtaken.js';
import { removeTask, restoreTask } from './removal.js';
import { changeStatus } from './status-change.js';
import { isOpen } from './status.js';

// A whole record may be sent back with its changes, so a `status` is ignored unless it is all that was asked for.
const editSchema = taskSchema.extend({ status: z.unknown(), ifUnchanged: yesOrNo('ifUnchanged') }).partial();

const markOpened = ({ id }, decision) => {
  const task = decision.findEver('tasks', id);
  requireEvidenceFor(task, decision);
  if (!task.urgent || task.openedAt || !isOpen(task) || task.assigneeId !== decision.actor.userId) return task;
  decision.log({ taskId: id }, 'opened');
  return decision.update('tasks', task, { openedAt: decision.at });
};

const hasCode =
  (...codes) =>
  ({ code }) =>
    codes.includes(code);

const audit = ({ title }) => ({ name: title });

// A refusal that `isHarmless` needs nobody's attention. What `isQuiet` is sent unasked, and is not counted as work.
export const taskOperations = {
  'task.create': {
    needs: 'task.edit',
    schema: newTaskSchema,
    run: createTask,
    isHarmless: hasCode('task_exists'),
  },
  'task.update': { needs: 'task.edit', schema: editSchema, run: updateTask },
  'task.delete': {
    needs: 'task.edit',
    schema: bodyOf({}),
    run: removeTask,
    audit,
    isHarmless: hasCode('task_removed', 'not_found'),
  },
  'task.restore': {
    needs: 'task.edit',
    schema: bodyOf({}),
    run: restoreTask,
    audit,
    isHarmless: hasCode('task_not_removed'),
  },
  'task.status': { needs: 'task.work', schema: statusSchema, run: changeStatus },
  'task.open': { needs: 'task.work', schema: bodyOf({}), run: markOpened, isQuiet: true, isHarmless: () => true },
};
