import { isOpen } from '@field-service/rules';
import { useCallback, useMemo, useState } from 'react';
import { useLocal } from '../../hooks/useLocal';
import { filterTasks, groupTasks, NO_FILTERS, rowsOf } from '../../utils/task-list';
import { useGroupOf, useTasks } from './useTasks';

/** The list's filters, rows and selection. `chosenIds` is null unless tasks are being selected. */
export const useTaskList = () => {
  const tasks = useTasks();
  const groupOf = useGroupOf();
  const siteOf = useLocal(['tasks', 'sites'], ['locations'], (records) => ({
    find: (task) => records.get('locations', task.locationId),
  })).find;
  const [filters, setFilters] = useState(NO_FILTERS);
  const [chosenIds, setChosenIds] = useState(null);
  const isSelecting = chosenIds !== null;

  const shown = useMemo(
    () => filterTasks(isSelecting ? tasks.filter(isOpen) : tasks, filters, { siteOf, groupOf }),
    [tasks, isSelecting, filters, siteOf, groupOf],
  );
  const groups = useMemo(() => groupTasks(shown, groupOf), [shown, groupOf]);
  const rows = useMemo(() => rowsOf(groups), [groups]);

  const toggle = useCallback((id) => {
    setChosenIds((before) => {
      const ids = new Set(before);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);
  const choose = (some) => setChosenIds(some && new Set(some.map(({ id }) => id)));
  const chooseMatching = (wanted) => {
    setFilters(wanted);
    choose(filterTasks(tasks, wanted, { siteOf, groupOf }));
  };
  // An action never reaches a task that the filters hide.
  const chosen = chosenIds && shown.filter(({ id }) => chosenIds.has(id));

  return { tasks, shown, groups, rows, siteOf, filters, setFilters, chosenIds, chosen, toggle, choose, chooseMatching };
};
