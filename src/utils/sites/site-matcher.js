import { joined } from './site-tree';

/** What a leaf's sites add to a group, side by side. Neighbours on the map lie far apart in memory, and are slow to visit. */
export const columnsOf = (leaf) => {
  const column = (field) => leaf.sites.map((site) => site[field]);
  return (leaf.columns ??= {
    numbers: column('number'),
    xs: column('x'),
    ys: column('y'),
    pending: column('pending'),
    active: column('active'),
    overdue: column('overdue'),
    urgent: column('urgent'),
    defective: column('defective'),
  });
};

/**
 * The group of those of a leaf's sites whose numbers are marked in `passed`, without visiting any of them.
 * The sums are local variables because a phone adds to those faster than to an object's fields.
 */
const groupOfMarked = (leaf, passed) => {
  const columns = columnsOf(leaf);
  const { numbers, xs, ys } = columns;
  const parts = [];
  // prettier-ignore
  let pending = 0, active = 0, overdue = 0, urgent = 0, defective = 0;
  // prettier-ignore
  let sumX = 0, sumY = 0, west = 180, east = -180, bottom = 180, top = -180;
  for (let index = 0; index < numbers.length; index += 1) {
    if (!passed[numbers[index]]) continue;
    const x = xs[index];
    const y = ys[index];
    parts.push(leaf.sites[index]);
    pending += columns.pending[index];
    active += columns.active[index];
    overdue += columns.overdue[index];
    urgent += columns.urgent[index];
    defective += columns.defective[index];
    sumX += x;
    sumY += y;
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < bottom) bottom = y;
    if (y > top) top = y;
  }
  const count = parts.length;
  if (count < 2) return parts[0] ?? null;
  const [x, y] = [sumX / count, sumY / count];
  return { parts, count, pending, active, overdue, urgent, defective, x, y, west, east, bottom, top };
};

/**
 * Returns a function from a snapshot of the site index to the group of its sites that pass `test`, or null. With no
 * `test`, all pass. The first call tests every site in one sweep, and later ones only those in leaves that are new.
 */
export const createMatcher = (test) => {
  const known = new WeakMap();
  let isFirst = true;
  const match = (node, passed) => {
    let group = known.get(node);
    if (group === undefined) {
      if (node.quarters) group = joined(node.quarters.map((quarter) => match(quarter, passed)).filter(Boolean));
      else group = passed ? groupOfMarked(node, passed) : joined(test ? node.sites.filter(test) : node.sites);
      known.set(node, group);
    }
    return group;
  };
  return (snapshot) => {
    const passed = isFirst && test && snapshot.passing(test).passed;
    isFirst = false;
    return match(snapshot.tree, passed);
  };
};

/** The sites that pass `test` as a group with only a `count` and `parts`, or null. It is all that a list needs. */
export const plainGroupOf = ({ byNumber, passing }, test) => {
  const { passed, count } = passing(test);
  if (!count) return null;
  return {
    count,
    get parts() {
      return byNumber.filter((site, number) => site && passed[number]);
    },
  };
};
