import { useLocal } from '../../hooks/useLocal';
import { useOlder } from '../../hooks/useOlder';
import { NONE } from '../../utils/filters';
import { TaskIndex } from '../../utils/tasks/task-index';
import { groupTasks } from '../../utils/tasks/task-list';

const idOf = (filter) => (filter && filter !== NONE ? filter : undefined);

/**
 * With the list filtered to Completed: the server's older `tasks` that pass the filters and are not among those that
 * the device holds. The server narrows them by person and region, and the device by the rest.
 */
export const useOlderTasks = (filters, ends) => {
  const isOffered = filters.status === 'completed' && !filters.due;
  const params = { status: 'completed', assigneeId: idOf(filters.assigneeId), regionId: idOf(filters.regionId) };
  const { items, ...paging } = useOlder('tasks', params);
  const tasks = useLocal(['tasks', 'older', filters, items.length], ['tasks', 'locations'], (records) => {
    const missing = isOffered ? items.filter(({ id }) => !records.get('tasks', id)) : [];
    return groupTasks(new TaskIndex(records, missing), filters, ends).done;
  });
  return { ...paging, isOffered, tasks };
};
