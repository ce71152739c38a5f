import { counted, nowInstant } from '@field-service/rules';
import { useOperation } from '../../hooks/useOperation';
import { tell, tellUndone } from '../../services/platform/toast';
import { recordsNow } from '../../stores/records.store';
import { losesReminder } from '../../utils/tasks/due';
import { changesSomething, taskEdit, undoingEdits } from './task-edit';

const partsFor = (tasks) => tasks.map(({ id }) => ({ payload: { id } }));

const handedTo = (userId) =>
  userId ? `assigned to ${recordsNow().where('members', 'userId', userId)[0].name}` : 'left unassigned';

/** Says what became of `count` tasks. `undo()` resolves to those that it put back, or to null if it was refused. */
const offerUndo = (count, outcome, undo) => {
  const onPress = async () => {
    const undone = await undo();
    if (undone) tellUndone(count - undone.length, 'task');
  };
  tell(`${counted(count, 'task')} ${outcome}`, { action: { label: 'Undo', onPress } });
};

/**
 * Changes many tasks as one action, says how many, and offers to undo it. Each action resolves to the tasks changed,
 * or to null if it was refused, which changes none.
 */
export const useBulkEdit = () => {
  const { runMany, isPending } = useOperation();

  const putBack = async (before, after) => {
    const tasks = await runMany('task.update', undoingEdits(before, after, recordsNow()));
    // Handing a task over paused it.
    const workers = new Map(before.filter(({ status }) => status === 'active').map((old) => [old.id, old.assigneeId]));
    const paused = tasks?.filter(
      ({ id, status, assigneeId }) => status === 'pending' && workers.get(id) === assigneeId,
    );
    if (paused?.length) await runMany('task.status', partsFor(paused), { from: 'pending', status: 'active' });
    return tasks;
  };

  const edit = async (tasks, values, outcome = 'changed') => {
    const now = nowInstant();
    const withoutReminder = { ...values, reminderOffsetMin: null };
    const edits = tasks.map((task) =>
      taskEdit(task, losesReminder(task, values.dueAt, now) ? withoutReminder : values),
    );
    const before = tasks.filter((_, at) => changesSomething(edits[at]));
    const after = await runMany('task.update', edits.filter(changesSomething));
    if (after?.length) offerUndo(after.length, outcome, () => putBack(before, after));
    else if (after) tell('Nothing needed changing');
    return after;
  };

  const remove = async (tasks) => {
    const removed = await runMany('task.delete', partsFor(tasks));
    const isStillRemoved = ({ id }) => recordsNow().get('tasks', id)?.deleted !== false;
    if (removed) {
      offerUndo(removed.length, 'removed', () => runMany('task.restore', partsFor(removed.filter(isStillRemoved))));
    }
    return removed;
  };

  const createAt = async (sites, values) => {
    const parts = sites.map(({ id }) => ({ payload: { locationId: id } }));
    const created = await runMany('task.create', parts, values);
    const isUnstarted = ({ id }) => {
      const task = recordsNow().get('tasks', id);
      return task && !task.deleted && !task.startedAt;
    };
    if (created)
      offerUndo(created.length, 'created', () => runMany('task.delete', partsFor(created.filter(isUnstarted))));
    return created;
  };

  const reassign = (tasks, assigneeId) => edit(tasks, { assigneeId }, handedTo(assigneeId));
  return { isPending, edit, reassign, remove, createAt };
};
