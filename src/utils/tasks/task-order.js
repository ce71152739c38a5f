import { byName } from '../format';
import { addTo } from '../lists';

const isBlank = ({ name }) => name === null || name === undefined || name === '';
const bySize = ({ name: a }, { name: b }) => (a < b ? -1 : Number(a > b));

const sortedKeys = (keys, { rankOf = (key) => key, isText }) =>
  keys
    .map((key) => ({ key, name: rankOf(key) }))
    .filter((ranked) => !isBlank(ranked))
    .sort(isText ? byName : bySize)
    .map(({ key }) => key);

/**
 * Sorts rows in an `order`, blanks last and ties as they were. Many rows share a `keyOf(row)`, such as a site's id, so
 * only the keys are compared: by `rankOf(key)`, as people read names if it `isText`. An order that knows its
 * `keysInOrder()` needs neither, and one may have a quicker way to the `keysOf(rows)`.
 */
export const sortRows = (rows, order, descending) => {
  const groups = new Map();
  (order.keysOf?.(rows) ?? rows.map(order.keyOf)).forEach((key, at) => addTo(groups, key, rows[at]));
  const keys = order.keysInOrder?.() ?? sortedKeys([...groups.keys()], order);
  const sorted = [];
  const take = (key) => {
    groups.get(key)?.forEach((row) => sorted.push(row));
    groups.delete(key);
  };
  (descending ? keys.reverse() : keys).forEach(take);
  [...groups.keys()].forEach(take);
  return sorted;
};

export const BY_DUE = { keyOf: ({ dueAt }) => dueAt };

const isByDue = (tasks) =>
  tasks.every(({ dueAt }, at) => !at || !dueAt || (tasks[at - 1].dueAt && tasks[at - 1].dueAt <= dueAt));

// Open tasks mostly come by due date already, and hardly two share one, which would make this the slowest sort. The
// `telling` ones show whether they do.
const sortOpen = (tasks, telling, order, descending) => {
  if (order !== BY_DUE || !isByDue(telling)) return sortRows(tasks, order, descending);
  if (!descending) return tasks;
  const datedCount = tasks.findLastIndex(BY_DUE.keyOf) + 1;
  return tasks.slice(0, datedCount).reverse().concat(tasks.slice(datedCount));
};

/** A list's groups as one table. However it is sorted, urgent tasks come first and completed ones last. */
export const tableRowsOf = ({ urgent, done, ...byDue }, order, descending) => {
  const others = [].concat(...Object.values(byDue));
  if (!order) return urgent.concat(others, done);
  // Only Today is ever rearranged: it then holds the day's plan, and stands first.
  const telling = [].concat(
    ...Object.values(byDue).map((tasks) => (tasks === byDue.today ? tasks : tasks.slice(0, 1))),
  );
  return sortOpen(urgent, urgent, order, descending).concat(
    sortOpen(others, telling, order, descending),
    sortRows(done, order, descending),
  );
};
