import { byUrgency, isOpen } from '@field-service/rules';
import { tasksOfDay } from '../planning/today';

/** A person's `tasks` on a day that runs between two instants: those `active`, how many are done, and those `waiting`. */
export const workOfDay = (tasks, day, start, end) => ({
  active: tasks.filter((task) => isOpen(task) && task.status === 'active').sort(byUrgency),
  waiting: tasksOfDay(tasks, day, end).filter(({ status }) => status === 'pending'),
  doneCount: tasks.filter(({ completedAt }) => completedAt && completedAt >= start && completedAt < end).length,
});
