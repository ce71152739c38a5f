import { isOpen } from '@field-service/rules';
import { sortsOfTask } from './site-task-filter';

/**
 * Divides the open tasks among sites. `numberById` numbers the sites from 0, and `numberNew(id)` one that it lacks.
 * Returns `tasksAt(number)`, and each site's `taskSorts` by its number.
 *
 * The tasks are counted, and then sorted into one list. That is much quicker than adding each to its site's own list,
 * since those lie all over memory.
 */
export const tasksBySite = (tasks, numberById, numberNew, now) => {
  const { length } = tasks;
  const mostSites = numberById.size + length;
  const siteNumbers = new Int32Array(length).fill(-1);
  const starts = new Int32Array(mostSites + 1);
  const taskSorts = new Uint8Array(mostSites);
  for (let place = 0; place < length; place += 1) {
    const task = tasks[place];
    if (!isOpen(task)) continue;
    const number = numberById.get(task.locationId) ?? numberNew(task.locationId);
    siteNumbers[place] = number;
    starts[number] += 1;
    taskSorts[number] |= sortsOfTask(task, now);
  }
  // Each count becomes the end of its site's stretch, which moves down to its start as the stretch is filled.
  for (let number = 1, { size } = numberById; number <= size; number += 1) starts[number] += starts[number - 1];
  const sorted = new Array(starts[numberById.size]);
  for (let place = length - 1; place >= 0; place -= 1) {
    const number = siteNumbers[place];
    if (number >= 0) sorted[(starts[number] -= 1)] = tasks[place];
  }
  return { tasksAt: (number) => sorted.slice(starts[number], starts[number + 1]), taskSorts };
};
