import { useEffect, useMemo, useState } from 'react';
import { useLocal } from '../../hooks/useLocal';
import { useSelection } from '../../hooks/useSelection';
import { useRecords } from '../../stores/records.store';
import { taskIndexOf } from '../../utils/tasks/task-index';
import { groupTasks, NO_FILTERS, openTasksIn } from '../../utils/tasks/task-list';
import { useOlderTasks } from './useOlderTasks';
import { useDueEnds } from './useTasks';

const PREPARED_AT_ONCE = 3000;
const PAUSE_MS = 20;

// Gets the index ready for a search in slices after the list is drawn, so that neither has to wait for it.
const prepareInSlices = () => {
  let timer;
  const next = () => {
    if (taskIndexOf(useRecords.getState().records).prepare(PREPARED_AT_ONCE)) timer = setTimeout(next, PAUSE_MS);
  };
  timer = setTimeout(next, PAUSE_MS);
  return () => clearTimeout(timer);
};

/** The list's filters, groups and selection. `chosen` is null unless tasks are being selected. */
export const useTaskList = () => {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { chosenIds, ...selection } = useSelection();
  const ends = useDueEnds();
  const { held, hasTasks } = useLocal(['tasks', 'list', filters, ends], ['tasks', 'locations'], (records) => {
    const index = taskIndexOf(records);
    return { held: groupTasks(index, filters, ends), hasTasks: index.tasks.length > 0 };
  });
  useEffect(prepareInSlices, [held]);
  const older = useOlderTasks(filters, ends);
  const groups = useMemo(() => ({ ...held, done: held.done.concat(older.tasks) }), [held, older.tasks]);

  // An action never reaches a task that the filters hide, or that has been completed meanwhile.
  const chosen = useMemo(
    () => chosenIds && openTasksIn(groups).filter(({ id }) => chosenIds.has(id)),
    [chosenIds, groups],
  );

  return { groups, hasTasks, older, filters, setFilters, chosenIds, chosen, ...selection };
};
