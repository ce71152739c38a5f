import { isOpen } from '@field-service/rules';
import { useMemo, useState } from 'react';
import { useLocal } from '../../hooks/useLocal';
import { useSelection } from '../../hooks/useSelection';
import { recordsNow } from '../../stores/records.store';
import { taskIndexOf } from '../../utils/tasks/task-index';
import { groupTasks, NO_FILTERS, openTasksIn, tasksWithIds } from '../../utils/tasks/task-list';
import { useOlderTasks } from './useOlderTasks';
import { useDueEnds, usePreparedIndex } from './useTasks';

const NOTHING_CHOSEN = { chosen: null, hiddenCount: 0, hasAll: false };

/** The chosen tasks that are still open, whether or not they are among the `open` ones listed, and how many are not. */
const chosenAmong = (open, chosenIds, lastAdded) => {
  if (!chosenIds) return NOTHING_CHOSEN;
  const records = recordsNow();
  // Selecting them all needs no search for which they are.
  const listed = lastAdded === open ? open : tasksWithIds(open, chosenIds, records);
  const hasAll = listed.length > 0 && listed.length === open.length;
  if (listed.length === chosenIds.size) return { chosen: listed, hiddenCount: 0, hasAll };
  const chosen = [...chosenIds].map((id) => records.get('tasks', id)).filter((task) => task && isOpen(task));
  return { chosen, hiddenCount: chosen.length - listed.length, hasAll };
};

const narrowedTo = (groups, ids) =>
  Object.fromEntries(Object.entries(groups).map(([name, tasks]) => [name, tasks.filter(({ id }) => ids.has(id))]));

/**
 * The list's filters, groups and selection. `chosen` is null unless tasks are being selected, and outlives any change
 * of the filters, which then hide `hiddenCount` of them.
 */
export const useTaskList = (mayEdit) => {
  const [wanted, setFilters] = useState(NO_FILTERS);
  // Someone who sees only their own tasks has no control with which to clear an assignee.
  const filters = useMemo(() => (mayEdit ? wanted : { ...wanted, assigneeId: null }), [wanted, mayEdit]);
  const selection = useSelection();
  const chosenIds = mayEdit ? selection.chosenIds : null;
  const { lastAdded } = selection;
  const ends = useDueEnds();
  const { held, hasTasks } = useLocal(['tasks', 'list', filters, ends], ['tasks', 'locations'], (records) => {
    const index = taskIndexOf(records);
    return { held: groupTasks(index, filters, ends), hasTasks: index.tasks.length > 0 };
  });
  usePreparedIndex(held);
  const older = useOlderTasks(filters, ends);
  const onlyIds = filters.chosenOnly ? chosenIds : null;
  const groups = useMemo(
    () => (onlyIds ? narrowedTo(held, onlyIds) : { ...held, done: held.done.concat(older.tasks) }),
    [held, older.tasks, onlyIds],
  );
  const selectable = useMemo(() => openTasksIn(groups), [groups]);

  const stop = () => {
    selection.stop();
    if (filters.chosenOnly) setFilters({ ...filters, chosenOnly: false });
  };
  return {
    ...selection,
    ...useMemo(() => chosenAmong(selectable, chosenIds, lastAdded), [selectable, chosenIds, lastAdded]),
    selectable,
    groups,
    ends,
    older,
    filters,
    setFilters,
    chosenIds,
    stop,
    hasTasks: hasTasks || older.isOffered,
    showChosen: () => setFilters({ ...NO_FILTERS, chosenOnly: true }),
  };
};
