import { counted } from '@field-service/rules';
import { useOperation } from '../../hooks/useOperation';
import { tell } from '../../services/platform/toast';
import { changesSomething, taskEdit } from './task-edit';

/** Changes many tasks as one action and says how many, then calls `onDone`. A refusal changes none. */
export const useBulkEdit = (onDone) => {
  const { runMany, isPending } = useOperation();
  const apply = async (op, parts, outcome) => {
    if (parts.length && !(await runMany(op, parts))) return;
    tell(parts.length ? `${counted(parts.length, 'task')} ${outcome}` : 'Nothing needed changing');
    onDone?.();
  };
  const update = (tasks, values, outcome) =>
    apply('task.update', tasks.map((task) => taskEdit(task, values)).filter(changesSomething), outcome);

  return {
    isPending,
    reassign: (tasks, assigneeId) => update(tasks, { assigneeId }, 'reassigned'),
    reschedule: (tasks, dueAt) => update(tasks, { dueAt }, 'rescheduled'),
    remove: (tasks) =>
      apply(
        'task.delete',
        tasks.map(({ id }) => ({ payload: { id } })),
        'removed',
      ),
  };
};
