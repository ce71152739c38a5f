import { byName } from '../format';
import { Numbering } from '../lists';

const isBlank = ({ name }) => name === null || name === undefined || name === '';
const bySize = ({ name: a }, { name: b }) => (a < b ? -1 : Number(a > b));

const sortedKeys = (keys, { rankOf = (key) => key, isText }) =>
  keys
    .map((key) => ({ key, name: rankOf(key) }))
    .filter((ranked) => !isBlank(ranked))
    .sort(isText ? byName : bySize)
    .map(({ key }) => key);

const numbered = (rows, keyOf) => {
  const known = new Numbering();
  return { numbers: rows.map((row) => known.numberOf(keyOf(row))), known };
};

/**
 * Sorts rows in an `order`, blanks last and ties as they were. Many rows share a `keyOf(row)`, such as a site's id, so
 * only the keys are compared: by `rankOf(key)`, as people read names if it `isText`. An order that knows its
 * `keysInOrder()` needs neither, and one may have its rows' keys `numbered(rows)` already.
 */
export const sortRows = (rows, order, descending) => {
  const { length } = rows;
  if (length < 2) return rows;
  const { numbers, known } = order.numbered?.(rows) ?? numbered(rows, order.keyOf);

  // A counting sort, whose plain loops are quick even the first time that they run.
  const sizes = new Int32Array(known.values.length);
  for (let at = 0; at < length; at += 1) sizes[numbers[at]] += 1;
  const isUsed = (key, number) => sizes[number] > 0;
  const keys = order.keysInOrder?.() ?? sortedKeys(known.values.filter(isUsed), order);
  const places = new Int32Array(sizes.length);
  let taken = 0;
  const makeRoom = (number) => {
    if (!sizes[number]) return;
    places[number] = taken;
    taken += sizes[number];
    sizes[number] = 0;
  };
  (descending ? keys.reverse() : keys).forEach((key) => makeRoom(known.numbers.get(key)));
  for (let number = 0; taken < length; number += 1) makeRoom(number);
  const sorted = rows.slice();
  for (let at = 0; at < length; at += 1) sorted[places[numbers[at]]++] = rows[at];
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
