import { byName } from '../format';

const isBlank = ({ name }) => name === null || name === undefined || name === '';
const bySize = ({ name: a }, { name: b }) => (a < b ? -1 : Number(a > b));

/**
 * Sorts rows by a column, blanks last and ties as they were. Rows share few keys, such as a site's id, so only those
 * are compared: by `rankOf(key)`, which is read as people read names if the column `isText`.
 */
export const sortRows = (rows, { keyOf, rankOf = (key) => key, isText }, descending) => {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.rows.push(row);
    else groups.set(key, { name: rankOf(key), rows: [row] });
  }
  const all = [...groups.values()];
  const compare = isText ? byName : bySize;
  const filled = all.filter((group) => !isBlank(group)).sort(descending ? (a, b) => compare(b, a) : compare);
  const sorted = [];
  for (const group of filled.concat(all.filter(isBlank))) for (const row of group.rows) sorted.push(row);
  return sorted;
};

/** A list's groups as one table. However it is sorted, urgent tasks come first and completed ones last. */
export const tableRowsOf = ({ urgent, done, ...byDue }, order, descending) => {
  const parts = [urgent, [].concat(...Object.values(byDue)), done];
  return [].concat(...(order ? parts.map((tasks) => sortRows(tasks, order, descending)) : parts));
};
