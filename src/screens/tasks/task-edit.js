import { isOpen } from '@field-service/rules';
import { editOf } from '../../hooks/useOperation';

/** One part of a `task.update`. Its base names the status seen, so that it cannot reassign work finished meanwhile. */
export const taskEdit = (task, values) => {
  const [payload, base] = editOf(task, values);
  return { payload, base: { ...base, status: task.status } };
};

export const changesSomething = ({ payload }) => Object.keys(payload).length > 1;

const UNDONE_FIELDS = ['assigneeId', 'dueAt', 'reminderOffsetMin', 'plannedOn', 'plannedOrder'];

/**
 * The edits that take back an action which turned the tasks `before` into those `after`. A task that has been finished
 * since is left alone, and so is a field that has been changed again.
 */
export const undoingEdits = (before, after, records) =>
  before
    .flatMap((old, at) => {
      const task = records.get('tasks', old.id);
      if (!task || !isOpen(task)) return [];
      const untouched = UNDONE_FIELDS.filter((field) => task[field] === after[at][field]);
      return taskEdit(task, Object.fromEntries(untouched.map((field) => [field, old[field]])));
    })
    .filter(changesSomething);
