import { byName } from '../format';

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
 * `keysInOrder()` needs neither.
 */
export const sortRows = (rows, order, descending) => {
  const groups = new Map();
  for (const row of rows) {
    const key = order.keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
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

// Open tasks mostly come by due date already, and hardly two share one, which would make this the slowest sort.
const isByDue = (tasks) =>
  tasks.every(({ dueAt }, at) => !at || !dueAt || (tasks[at - 1].dueAt && tasks[at - 1].dueAt <= dueAt));
const sortOpen = (tasks, order, descending) => {
  if (order !== BY_DUE || !isByDue(tasks)) return sortRows(tasks, order, descending);
  if (!descending) return tasks;
  const dated = tasks.filter(BY_DUE.keyOf);
  return dated.reverse().concat(tasks.slice(dated.length));
};

/** A list's groups as one table. However it is sorted, urgent tasks come first and completed ones last. */
export const tableRowsOf = ({ urgent, done, ...byDue }, order, descending) => {
  const others = [].concat(...Object.values(byDue));
  if (!order) return urgent.concat(others, done);
  return sortOpen(urgent, order, descending).concat(
    sortOpen(others, order, descending),
    sortRows(done, order, descending),
  );
};
