import { isOpen } from '@field-service/rules';
import { sortsOfTask } from './site-task-filter';

const END = -1;

/**
 * Divides the open tasks among sites. `numberById` numbers the sites from 0, and `numberNew(id)` one that it lacks.
 * Returns `tasksAt(number)`, and each site's `taskSorts` by its number.
 *
 * A site's tasks are chained by their places in the list. That is much quicker than adding each to its site's own list,
 * since those lie all over memory.
 */
export const tasksBySite = (tasks, numberById, numberNew, now) => {
  const mostSites = numberById.size + tasks.length;
  const firstPlace = new Int32Array(mostSites).fill(END);
  const nextPlace = new Int32Array(tasks.length);
  const taskSorts = new Uint8Array(mostSites);
  for (let place = tasks.length - 1; place >= 0; place -= 1) {
    const task = tasks[place];
    if (!isOpen(task)) continue;
    const number = numberById.get(task.locationId) ?? numberNew(task.locationId);
    nextPlace[place] = firstPlace[number];
    firstPlace[number] = place;
    taskSorts[number] |= sortsOfTask(task, now);
  }
  const tasksAt = (number) => {
    const found = [];
    for (let place = firstPlace[number]; place !== END; place = nextPlace[place]) found[found.length] = tasks[place];
    return found;
  };
  return { tasksAt, taskSorts };
};
